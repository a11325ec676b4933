import { test as base, expect, type Page } from '@playwright/test';
import { newDevice, signIn, type Size } from '../browser/visit';
import { emulatedPlant } from '../kit/emulatedPlant';

export const test = base.extend({
  /** A company of this test's own, with a person per profile and one pump. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  plant: async ({}, provide) => provide(await emulatedPlant()),

  /** Opens the app on a new device, signed in if a person is given. */
  open: async ({ browser }, provide) => {
    const faults = [];
    const pages = [];
    await provide(
      async (
        person,
        { size = 'phone' as Size, path = '/', ...options } = {},
      ) => {
        const page = await newDevice(browser, size, faults, options);
        pages.push(page);
        await page.goto(path);
        if (person) await signIn(page, person);
        return page;
      },
    );
    await Promise.all(pages.map(page => page.context().close()));
    expect(faults).toEqual([]);
  },
});

export { expect };

// Screens underneath stay in the page, so these look only at what a person can see.
export const button = (page: Page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const link = (page: Page, name) => page.getByRole('link', { name });
export const choice = (page: Page, name) => page.getByRole('radio', { name });
export const field = (page: Page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page: Page, words) =>
  page.getByText(words).filter({ visible: true }).first();
export const dialog = (page: Page) => page.getByRole('dialog').last();

export async function pick(page: Page, label, option) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await choice(dialog(page), option).click();
}
