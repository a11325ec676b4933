import { launchWithCamera } from '../browser/fakeCamera';
import { newDevice, signIn, type Size } from '../browser/visit';
import { expect, test as base } from './fixtures';

export const test = base.extend({
  /** `show` holds QR codes up to the camera of the devices that `open` signs in. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  camera: async ({}, provide) => {
    const { browser, show, close } = await launchWithCamera();
    const faults = [];
    await provide({
      show,
      async open(person, { size = 'phone' as Size, path = '/' } = {}) {
        const page = await newDevice(browser, size, faults);
        await page.goto(path);
        await signIn(page, person);
        return page;
      },
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    await close();
    expect(faults).toEqual([]);
  },
});
