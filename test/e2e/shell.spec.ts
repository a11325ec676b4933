import { centreOf } from '../browser/dragging';
import { button, dialog, expect, field, link, test } from './fixtures';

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
  await expect(listed).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(listed).toHaveCSS('background-color', 'rgb(21, 31, 50)');
  await expect(title).toHaveCSS('color', 'rgb(241, 245, 249)');

  await page.setViewportSize({ width: 507, height: 768 });
  await expect(link(page, 'Schedule')).toBeHidden();
  await expect(listed).toBeHidden();
  await expect(title).toHaveValue('Belt slips');
});

test('a tap outside a sheet closes it, and does not press what lies under it', async ({
  plant,
  open,
}) => {
  const page = await open(plant.planner, { path: '/orders' });
  const { x, y } = await centreOf(button(page, 'New order'));
  await button(page, 'Filters').tap();
  await expect(dialog(page)).toBeVisible();

  await page.touchscreen.tap(x, y);
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Filters').tap();
  await expect(page).toHaveURL(/\/orders$/);
});
