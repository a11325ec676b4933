import { storedForOffline } from '../browser/visit';
import { button, choice, dialog, expect, field, test, text } from './fixtures';

test('of two tabs, each shows the work of the other, and it is sent once', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const first = await open(plant.t1);
  await storedForOffline(first);
  const context = first.context();
  const second = await context.newPage();
  await second.goto(`/orders/${orderId}/history`);
  await expect(text(second, 'Approved')).toBeVisible();
  const sent = [];
  context.on(
    'request',
    request =>
      request.url().endsWith('/changes') &&
      sent.push(...(request.postDataJSON()?.data.input.changes ?? [])),
  );

  await context.setOffline(true);
  await button(first, 'Start').click();
  await expect(text(second, 'Started')).toBeVisible();
  await button(second, 'Comment').click();
  await second.getByRole('textbox').fill('Valve is seized');
  await button(second, 'Add comment').click();
  await expect(
    text(first, 'Offline · 2 changes will be sent later'),
  ).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => plant.read('orders', orderId))
    .toMatchObject({ status: 'inProgress', eventCount: 5 });
  for (const page of [first, second])
    await expect(text(page, /^Waiting$/)).toBeHidden();
  expect(sent.map(change => change.name)).toEqual([
    'order.start',
    'order.comment',
  ]);
});

test('where both sides set the same field, the user sees both and chooses, and the rest is still sent', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const page = await open(plant.planner, { path: `/orders/${orderId}` });
  await button(page, /^Deadline/).click();
  await page.context().setOffline(true);
  await field(page, 'New deadline').fill('2040-05-05');
  await choice(page, 'Equipment in use').click();
  await button(page, 'Save deadline').click();
  await button(page, 'Start').click();
  const deadline = Date.parse('2040-02-02T17:00Z');
  await plant.planner2.does('order.deadline', {
    orderId,
    deadline,
    reason: 'Audit is coming',
  });

  await page.context().setOffline(false);
  await expect(dialog(page)).toContainText(
    /2 Feb 2040.*Audit is coming.*5 May 2040/,
  );
  // A dialog hears keys only once it has taken the focus, a moment after it shows.
  await expect(button(page, 'Keep theirs')).toBeFocused();
  await page.keyboard.press('Escape');
  await button(page, /2 changes are not synced/).click();
  await button(page, 'Retry').click();
  await button(page, 'Keep theirs').click();

  await expect(text(page, 'Everything is synced')).toBeVisible();
  expect(await plant.read('orders', orderId)).toMatchObject({
    deadline,
    status: 'inProgress',
  });
});
