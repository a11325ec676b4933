import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { outPath } from '../../scripts/shell';
import { newDevice, signIn } from '../browser/visit';

/** A size that ends in `-long` shows the company whose text is as long as it may be. */
const SIZES = (process.env.SIZES ?? 'phone,desk').split(',');
const SETTLE_MS = 700;

const devices = new Map();
const faults = [];

async function deviceFor(browser, login, size) {
  const key = `${login.email} ${size}`;
  if (!devices.has(key)) {
    const page = await newDevice(browser, size, faults, {
      serviceWorkers: 'block',
    });
    await page.goto('/');
    await signIn(page, login);
    devices.set(key, page.context());
    await page.close();
  }
  return devices.get(key).newPage();
}

/**
 * Pictures each screen at each size, and checks it with axe. A shot has a `name`, a profile to be
 * seen `as` (none for signed out), a `path` or a function of the sample's `id`, and may be of the
 * `empty` company or `act` on the page first.
 */
export function shots(list) {
  for (const { name, as, path, empty, act } of list) {
    for (const variant of SIZES) {
      const [size, long] = variant.split('-');
      if (long && (empty || !as)) continue;
      test(`${name} ${variant}`, async ({ browser }) => {
        const company = JSON.parse(
          readFileSync(outPath('screens-companies.json'), 'utf8'),
        )[empty ? 'empty' : long ? 'wordy' : 'full'];
        const page = as
          ? await deviceFor(browser, company.logins[as], size)
          : await newDevice(browser, size, faults);
        try {
          await page.goto(
            typeof path === 'function'
              ? path(key => `${company.companyId}-${key.replace(/\W+/g, '-')}`)
              : path,
          );
          await expect(page.getByRole('main')).toBeVisible();
          await expect(
            page
              .getByRole('progressbar', { name: 'Loading' })
              .or(page.getByRole('heading', { name: 'Still opening' })),
          ).toHaveCount(0);
          await act?.(page, size);
          await page.evaluate('document.fonts.ready');
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: outPath('screens', `${name}-${variant}.png`),
          });

          const { violations } = process.env.SKIP_AXE
            ? { violations: [] }
            : await new AxeBuilder({ page })
                .options({ resultTypes: ['violations'] })
                .setLegacyMode()
                .analyze();
          const serious = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical',
          );
          expect([
            ...faults.splice(0),
            ...serious.map(
              ({ id, nodes }) =>
                `${id}: ${nodes[0].html.slice(-200)} ${nodes[0].failureSummary}`,
            ),
          ]).toEqual([]);
        } finally {
          await page.context().setOffline(false);
          await page.close();
        }
      });
    }
  }
}
