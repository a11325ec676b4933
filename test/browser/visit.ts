import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { addresses, HOST } from '../emulators/addresses';
import { hangUpAfterPages } from './hangUp';

export const sizes = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  desk: { viewport: { width: 1440, height: 900 } },
  small: { viewport: { width: 320, height: 640 }, hasTouch: true },
  tablet: { viewport: { width: 1024, height: 768 }, hasTouch: true },
  portrait: { viewport: { width: 768, height: 1024 }, hasTouch: true },
  dark: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
  },
} satisfies Record<string, BrowserContextOptions>;

export type Size = keyof typeof sizes;

/** A browser of its own. Uncaught errors and requests to other hosts are added to `faults`. */
export async function newDevice(
  browser: Browser,
  size: Size,
  faults: string[],
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    ...sizes[size],
    baseURL: addresses().app,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    ...options,
  });
  hangUpAfterPages(context);
  context.on('weberror', error =>
    faults.push(error.error().stack || error.error().message),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      /^(Type|Range|Reference)?Error/.test(message.text())
    )
      faults.push(message.text());
  });
  // No other host can be resolved, so every such request fails. One stopped by the page's policy was never made.
  context.on('requestfailed', request => {
    if (request.failure()?.errorText === 'csp') return;
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== HOST)
      faults.push(`Request to another host: ${request.url()}`);
  });
  return context.newPage();
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden({
    timeout: 60_000,
  });
  await expect(page.getByRole('main')).toBeVisible({ timeout: 60_000 });
}

/** Waits until the app could be reloaded with no signal. */
export async function storedForOffline(page: Page) {
  await page.evaluate('navigator.serviceWorker.ready');
  await page.waitForFunction('navigator.serviceWorker.controller !== null');
}
