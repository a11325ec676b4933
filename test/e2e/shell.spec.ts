import { centreOf } from '../browser/dragging';
import { button, dialog, expect, field, link, test, text } from './fixtures';

test('splitting a tablet’s screen or darkening the system keeps what is being typed', async ({
  plant,
  open,
}) => {
  await plant.order();
  const page = await open(plant.planner, {
    size: 'portrait',
    path: '/orders/new',
  });
  const title = field(page, 'Title');
  const listed = button(page, /Seal is leaking/);
  await title.fill('Belt slips');
  // A touch screen's Return sends nothing, which would mark the missing asset.
  await title.press('Enter');
  await expect(title).not.toBeFocused();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(listed).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(listed).toHaveCSS('background-color', 'rgb(21, 31, 50)');
  await expect(title).toHaveCSS('color', 'rgb(241, 245, 249)');

  await page.setViewportSize({ width: 507, height: 768 });
  await expect(link(page, 'Schedule')).toBeHidden();
  await expect(listed).toBeHidden();
  await expect(title).toHaveValue('Belt slips');
});

test('a sheet outlasts turning the phone, and a tap outside closes it without pressing what lies under it', async ({
  plant,
  open,
}) => {
  const page = await open(plant.planner, { path: '/orders' });
  const { x, y } = await centreOf(button(page, 'New order'));
  await button(page, 'Filters').tap();
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Dismiss').tap({ trial: true });
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'Dismiss').tap({ trial: true });

  await page.touchscreen.tap(x, y);
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Filters').tap();
  await expect(page).toHaveURL(/\/orders$/);
});

for (const size of ['phone', 'desk'])
  test(`a double tap presses one button, not what takes its place (${size})`, async ({
    plant,
    open,
  }) => {
    const orderId = await plant.order();
    const page = await open(plant.t1, { size, path: `/orders/${orderId}` });
    async function doubleTap(name, result) {
      const centre = await centreOf(button(page, name));
      // Dead centre is the gap between two successors.
      const [x, y] = [centre.x + 40, centre.y];
      await page.mouse.click(x, y);
      // A toast that is still sliding in would catch the second tap.
      await result.hover({ trial: true });
      await page.mouse.move(x, y);
      await page.mouse.down({ clickCount: 2 });
      await page.mouse.up({ clickCount: 2 });
    }

    await doubleTap('Start', text(page, '#1 started'));
    await expect(dialog(page)).toBeHidden();

    await doubleTap('Close order', button(page, 'Dismiss'));
    await expect(dialog(page).getByRole('alert')).toBeHidden();
    await field(page, 'Notes').fill('Seal replaced');
    await button(dialog(page), 'Close order').click();
    await expect
      .poll(() => plant.read('orders', orderId))
      .toMatchObject({ status: 'closed', notes: 'Seal replaced' });
  });

test('Back retraces more screens than stay mounted', async ({
  plant,
  open,
}) => {
  const page = await open(plant.planner, { size: 'desk' });
  const others = ['transfers', 'plans', 'export', 'support', 'sync'];
  const steps = ['assets', ...others, 'schedule', ...others];
  for (const step of steps) {
    await link(page, new RegExp(step, 'i')).click();
    await expect(page).toHaveURL(`/${step}`);
  }
  for (const step of steps.reverse().slice(1)) {
    await page.goBack();
    await expect(link(page, new RegExp(step, 'i'))).toHaveAttribute(
      'aria-current',
      'page',
    );
    await expect(page).toHaveURL(`/${step}`);
  }
});
