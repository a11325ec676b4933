import { button, expect, field, link, test } from './fixtures';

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
