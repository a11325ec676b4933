import { addDays, dayOf } from '@models/core/time';
import { storedForOffline } from '../browser/visit';
import { button, choice, dialog, expect, field, test, text } from './fixtures';

const inDays = (plant, days) =>
  addDays(dayOf(Date.now(), plant.timeZone), days);
const onServer = (plant, orderId) =>
  expect.poll(() => plant.read('orders', orderId));
const eventKinds = (plant, orderId) =>
  expect.poll(async () =>
    (await plant.eventsOf(orderId)).map(event => event.kind),
  );

async function editDeadline(page, day, reason) {
  await button(page, 'Edit deadline').click();
  await field(page, 'New deadline').fill(day);
  await field(page, 'New deadline time').fill('16:00');
  await field(page, 'Details').fill(reason);
}

test('check 3: an order with an unticked step cannot be closed', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('inProgress', {
    steps: ['Fit the new seal'],
  });
  const page = await open(plant.t1, { path: `/orders/${orderId}` });

  await button(page, 'Close order').click();
  await field(page, 'Notes').fill('Seal replaced');
  await button(dialog(page), 'Close order').click();
  await expect(page.getByRole('alert')).toContainText(
    'Tick the last step before closing: Fit the new seal',
  );
  expect(await plant.read('orders', orderId)).toMatchObject({
    status: 'inProgress',
  });

  await page.getByRole('checkbox', { name: 'Fit the new seal' }).click();
  await button(dialog(page), 'Close order').click();
  await onServer(plant, orderId).toMatchObject({
    status: 'closed',
    notes: 'Seal replaced',
  });
  await expect(text(page, 'Closed and locked')).toBeVisible();
});

test('check 4: pausing needs a reason, and is logged', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('inProgress');
  const page = await open(plant.t1, { path: `/orders/${orderId}` });

  await button(page, 'Pause').click();
  await field(page, 'Details').fill('   ');
  await button(page, 'Pause order').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose a reason, or type one',
  );
  expect(await plant.read('orders', orderId)).toMatchObject({
    status: 'inProgress',
  });

  await choice(page, 'Waiting for parts').click();
  await button(page, 'Pause order').click();
  await onServer(plant, orderId).toMatchObject({
    status: 'paused',
    reason: 'Waiting for parts',
  });
  await eventKinds(plant, orderId).toEqual([
    'created',
    'approved',
    'scheduled',
    'started',
    'paused',
  ]);
  await button(page, /^History/).click();
  await expect(text(page, 'Waiting for parts')).toBeVisible();
});

test('the browser’s Back asks before it drops the notes typed in a sheet', async ({
  plant,
  open,
}) => {
  await plant.order('inProgress');
  const page = await open(plant.t1, { path: '/orders' });
  await button(page, /In progress.*Seal is leaking/).click();
  await button(page, 'Close order').click();
  await field(page, 'Notes').fill('Sleeve is scored');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Notes')).toHaveValue('Sleeve is scored');
});

test('check 6: the second of two devices to save gets the conflict, and keeps its text', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const path = `/orders/${orderId}/history`;
  const [lena, omar] = await Promise.all([
    open(plant.planner, { path }),
    open(plant.planner2, { path, size: 'desk' }),
  ]);
  await editDeadline(lena, inDays(plant, 5), 'Line runs until the night shift');
  await editDeadline(omar, inDays(plant, 1), 'Seal kit arrives tomorrow');

  await button(omar, 'Save deadline').click();
  await expect(text(lena, 'Currently tomorrow, 16:00')).toBeVisible();
  await button(lena, 'Save deadline').click();

  await expect(dialog(lena)).toContainText('Order changed by someone else');
  await expect(dialog(lena)).toContainText(/Omar Diaz.*Tomorrow, 16:00/);
  expect(await plant.read('orders', orderId)).toMatchObject({
    version: 2,
    eventCount: 4,
  });

  await button(lena, 'Review mine').click();
  await expect(field(lena, 'Details')).toHaveValue(
    'Line runs until the night shift',
  );
  await button(lena, 'Save deadline').click();
  await onServer(plant, orderId).toMatchObject({ version: 3, eventCount: 5 });
});

test('check 7: a deadline edited from the history shows its old and new dates', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('closed', {
    deadline: Date.parse('2040-03-05T17:00Z'),
  });
  const page = await open(plant.planner, {
    path: `/orders/${orderId}/history`,
  });

  await editDeadline(page, '2040-03-09', 'Agreed with production');
  await button(page, 'Save deadline').click();

  await expect(
    text(page, '5 Mar 2040, 12:00 → 9 Mar 2040, 16:00'),
  ).toBeVisible();
  await expect(text(page, 'Agreed with production')).toBeVisible();
  await eventKinds(plant, orderId).toContain('deadlineChanged');
});

test('a pause made offline survives a restart, meets a conflict, and goes through on Retry', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('inProgress');
  const page = await open(plant.t1);
  await expect(button(page, 'Pause')).toBeVisible();
  await storedForOffline(page);

  await page.context().setOffline(true);
  await button(page, 'Pause').click();
  await choice(page, 'End of shift').click();
  await button(page, 'Pause order').click();
  await expect(
    text(page, 'Offline · 1 change will be sent later'),
  ).toBeVisible();
  const pausedBy = Date.now();
  await plant.planner.does('order.deadline', {
    orderId,
    deadline: Date.parse('2040-01-01'),
    reason: 'Parts are late',
  });

  await page.reload();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(text(page, 'Waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expect(dialog(page)).toContainText(
    /Order changed by someone else.*Parts are late.*End of shift/,
  );
  expect(await plant.read('orders', orderId)).toMatchObject({
    status: 'inProgress',
  });
  await button(page, 'Retry').click();

  await onServer(plant, orderId).toMatchObject({
    status: 'paused',
    reason: 'End of shift',
    deadline: Date.parse('2040-01-01'),
  });
  expect(
    (await plant.read('orders', orderId)).labor[0].end,
  ).toBeLessThanOrEqual(pausedBy);
  await expect(text(page, /not synced/i)).toBeHidden();
});
