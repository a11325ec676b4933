import { readFileSync } from 'node:fs';
import { addDays, dayOf } from '@models/core/time';
import { storedForOffline } from '../browser/visit';
import { withWards } from '../kit/wards';
import { test as base } from './cameraFixture';
import { button, choice, dialog, expect, field, pick, text } from './fixtures';

const test = base.extend({
  plant: async ({ plant }, provide) => provide(await withWards(plant)),
});

const departmentOf = (plant, tag) =>
  expect.poll(async () => (await plant.asset(tag)).departmentId);

test('check 9: a scanned asset is transferred in four taps, logged, and listed under its new department', async ({
  plant,
  camera,
}) => {
  camera.show((await plant.asset()).qrCode);
  const page = await camera.open(plant.planner);

  await button(page, /^Scan/).click();
  await button(page, 'Transfer').click();
  await choice(page, 'Ward B').click();
  await button(page, 'Transfer 1 asset').click();

  await departmentOf(plant, 'P-7').toBe(plant.id('Ward B'));
  await choice(page, 'Transfers').click();
  await expect(page).toHaveURL(/tab=transfers/);
  await expect(text(page, 'ICU → Ward B')).toBeVisible();
  await button(page, /^Where was it on/).click();
  await expect(dialog(page)).toContainText('Ward B, Bay 3');
  await field(page, 'Date').fill(
    addDays(dayOf(Date.now(), plant.timeZone), -2),
  );
  await expect(dialog(page)).toContainText('No record');

  await page.goto('/assets');
  await button(page, 'Filters').click();
  await pick(page, 'Department', 'ICU');
  await expect(button(page, 'No assets match')).toBeVisible();
  await pick(page, 'Department', 'Ward B');
  await button(page, 'Show 1 asset').click();
  await expect(button(page, /^P-7.*Ward B/)).toBeVisible();
});

test('a batch transfer made offline gets a result per asset, and a way on for the one that was moved meanwhile', async ({
  plant,
  open,
}) => {
  for (const tag of ['P-8', 'P-9']) await plant.addPump(tag);
  await plant.transfer('Ward B', { tag: 'P-9' });
  const page = await open(plant.planner, { path: '/assets' });
  const result = tag => page.getByRole('group', { name: tag });
  await expect(button(page, /^P-9/)).toBeVisible();
  await storedForOffline(page);
  await page.context().setOffline(true);

  await button(page, 'Select assets').click();
  await page.getByRole('checkbox', { name: /^P-7/ }).click();
  await page.getByRole('checkbox', { name: /^P-9/ }).click();
  await button(page, 'Transfer').click();
  await button(page, 'Scan assets').click();
  for (const tag of ['P-8', 'P-7']) {
    await field(page, 'Tag').fill(tag);
    await button(page, 'Find').click();
  }
  await button(page, 'Done').click();
  await choice(page, 'Ward B').click();
  await button(page, 'Transfer 3 assets').click();
  await expect(result('P-7')).toContainText('Waiting');
  await expect(result('P-9')).toContainText('It is already in Ward B');

  await plant.transfer('Ward C', { tag: 'P-8', by: plant.planner2 });
  await page.context().setOffline(false);
  await expect(result('P-7')).toContainText('Transferred');
  await expect(result('P-8')).toContainText(
    'Omar Diaz moved it first. It is now in Ward C, Bay 3.',
  );

  await button(page, 'Review').click();
  await button(page, 'Transfer from there').click();
  await button(dialog(page), 'Transfer').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  expect((await plant.logOf('P-8')).map(entry => entry.toDeptName)).toEqual([
    'ICU',
    'Ward C',
    'Ward B',
  ]);
  expect(await plant.logOf('P-7')).toHaveLength(2);
});

test('assets are ticked in the form, and one that was moved meanwhile goes on the second try', async ({
  plant,
  open,
}) => {
  await plant.addPump('P-8');
  const page = await open(plant.planner, {
    size: 'desk',
    path: '/assets/transfer',
  });
  await button(page, /^Add from the list/).click();
  await field(dialog(page), 'Search').fill('icu');
  await button(page, 'Choose all 2').click();
  await button(page, 'Done').click();
  await choice(page, 'Ward B').click();

  await plant.transfer('Ward C', { tag: 'P-8', by: plant.planner2 });
  await expect(text(page, 'Ward C · Bay 3')).toBeVisible();
  await button(page, 'Transfer 2 assets').click();
  await button(page, 'Try that one again').click();
  await button(page, 'Transfer 1 asset').click();
  for (const tag of ['P-7', 'P-8'])
    await departmentOf(plant, tag).toBe(plant.id('Ward B'));
});

test('an undone move stays in the log and its export, and out of what was in the ward', async ({
  plant,
  open,
}) => {
  await plant.addPump('P-8');
  await plant.transfer('Ward B', { by: plant.planner2, note: '=Loan' });
  await plant.transfer('Ward B', { tag: 'P-8' });
  const page = await open(plant.planner, {
    size: 'desk',
    path: `/assets/${plant.assetId}?tab=transfers`,
  });
  await button(page, 'Undo this move').click();
  await choice(page, 'Wrong asset').click();
  await button(page, 'Undo move').click();
  await departmentOf(plant, 'P-7').toBe(plant.departmentId);

  await page.goto('/transfers');
  await button(page, 'Filters').click();
  await pick(page, 'Department', 'Ward B');
  await pick(page, 'Person', 'Omar Diaz');
  await button(page, 'Show entries').click();
  await expect(button(page, /^P-\d/)).toHaveText([/P-7.*ICU.*→Ward B.*Undone/]);
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split(/\r?\n/);
  expect(lines.slice(1)).toEqual([
    expect.stringMatching(
      /P-7,Infusion pump,2,Transferred,ICU,Bay 3,Ward B,Bay 3,Omar Diaz,"?'=Loan"?,Yes,$/,
    ),
  ]);

  await button(page, /^What was here on/).click();
  await expect(page.getByRole('heading', { name: '1 asset' })).toBeVisible();
  await expect(button(page, /^P-\d/)).toHaveText([/P-8/]);
});

test('downtime started from an order ends when the order is closed as running again', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('inProgress');
  const page = await open(plant.t1, { path: `/orders/${orderId}` });
  await button(page, 'Start downtime').click();
  await choice(page, 'Leak').click();
  await button(dialog(page), 'Start downtime').click();
  await expect.poll(() => plant.asset()).toMatchObject({ lifecycle: 'down' });

  await button(page, 'Close order').click();
  await field(page, 'Notes').fill('Seal replaced');
  await choice(page, /^Yes/).click();
  await button(dialog(page), 'Close order').click();
  await expect.poll(() => plant.asset()).toMatchObject({ lifecycle: 'active' });
  expect(await plant.all('downtimes')).toMatchObject([
    { orderId, cause: 'Leak', end: expect.any(Number) },
  ]);
});

test('an asset is added with a new location, edited, and given a past stop that is then corrected', async ({
  plant,
  open,
}) => {
  const page = await open(plant.admin, { path: '/assets/new' });
  const day = addDays(dayOf(Date.now(), plant.timeZone), -2);
  await field(page, 'Tag').fill(' p-7');
  await field(page, 'Name').fill('Syringe pump');
  await pick(page, 'Department', 'Ward B');
  await button(page, /^Location: /).click();
  await button(page, 'New location').click();
  await field(dialog(page), 'Name').fill('Store');
  await button(page, 'Save').click();
  await button(page, 'Save asset').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Another asset already has this tag.',
  );
  await field(page, 'Tag').fill('S-1');
  await button(page, 'Save asset').click();

  await button(page, 'Edit').click();
  await field(page, 'Downtime cost per hour').fill('12,50');
  await button(page, 'Save asset').click();

  async function addStop(from, to) {
    await field(page, 'Stopped').fill(day);
    await field(page, 'Stopped time').fill(from);
    await field(page, 'Running again').fill(day);
    await field(page, 'Running again time').fill(to);
    await choice(page, 'Leak').click();
    await button(page, 'Save').click();
  }
  await choice(page, 'Downtime').click();
  await button(page, 'Add past downtime').click();
  await addStop('08:00', '10:00');
  await button(page, /^Correct the downtime/).click();
  await field(page, 'Reason').fill('Per the ward log');
  await addStop('08:00', '12:00');
  await expect(text(page, '$50.00')).toBeVisible();
  await button(page, 'Add past downtime').click();
  await addStop('11:00', '13:00');
  await expect(page.getByRole('alert')).toContainText('overlaps');

  await expect
    .poll(() => plant.all('downtimes'))
    .toMatchObject([
      { costPerHour: 1250, corrections: [{ reason: 'Per the ward log' }] },
    ]);
  expect(await plant.all('transfers')).toContainEqual(
    expect.objectContaining({ assetTag: 'S-1', toLocationName: 'Store' }),
  );
});
