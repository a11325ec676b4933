import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { DAY, HOUR } from '@models/core/time';
import { button, choice, dialog, expect, field, test, text } from './fixtures';

async function fillInstant(page, label, moment) {
  const [day, time] = moment.split(' ');
  await field(dialog(page), label).fill(day);
  await field(dialog(page), `${label} time`).fill(time);
}

async function exported(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  const csv = readFileSync(await download.path(), 'utf8');
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('check 10: stops of 2 h and 4 h in 100 h show 94% availability and an MTTR of 3 h', async ({
  plant,
  open,
}) => {
  const page = await open(plant.planner, {
    path: `/assets/${plant.assetId}?tab=downtime`,
  });
  for (const [start, end] of [
    ['2025-06-02 08:00', '2025-06-02 10:00'],
    ['2025-06-03 08:00', '2025-06-03 12:00'],
  ]) {
    await button(page, 'Add past downtime').click();
    await fillInstant(page, 'Stopped', start);
    await fillInstant(page, 'Running again', end);
    await choice(dialog(page), 'Leak').click();
    await button(dialog(page), 'Save').click();
    await expect(dialog(page)).toBeHidden();
  }

  await page.goto('/dashboards');
  await button(page, /– \w+ \d{4}$/).click();
  await fillInstant(page, 'From', '2025-06-01 00:00');
  await fillInstant(page, 'To', '2025-05-05 04:00');
  await button(page, 'Show figures').click();
  await expect(text(page, 'The end must be after the start')).toBeVisible();
  await fillInstant(page, 'To', '2025-06-05 04:00');
  await button(page, 'Show figures').click();

  await expect(button(page, /^Availability: 94%, down 6 pt/)).toBeVisible();
  await expect(button(page, /^MTBF: 47\sh/)).toBeVisible();
  expect((await exported(page))[0]).toMatchObject({
    'Availability (%)': '94',
    'MTTR (h)': '3',
    'Period hours (h)': '100',
    'Maintenance cost (USD)': '300',
  });

  await button(page, /^MTTR: 3\sh/).click();
  await expect(text(page, '6 h ÷ 2')).toBeVisible();
  await expect(text(page, '2 records')).toBeVisible();
  expect(await exported(page)).toMatchObject([
    { Asset: 'P-7', 'Repair hours (h)': '4' },
    { Asset: 'P-7', 'Repair hours (h)': '2' },
  ]);
  await button(page, /3 Jun 2025, 08:00 – 12:00/).click();
  await expect(button(page, 'Add past downtime')).toBeVisible();
});

test('dashboards say that they need a connection, come back current, and keep their filters in the address', async ({
  plant,
  open,
}) => {
  const page = await open(plant.manager, { size: 'desk', path: '/dashboards' });
  await expect(button(page, /^MTTR: —/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, 'Dashboards need a connection')).toBeVisible();
  const start = Date.now() - 2 * DAY;
  await plant.t1.does('downtime.record', {
    assetId: plant.assetId,
    downtimeId: plant.id('stop'),
    cause: 'Seized',
    start,
    end: start + 5 * HOUR,
  });
  await page.context().setOffline(false);
  await expect(button(page, /^MTTR: 5\sh/)).toBeVisible();

  await button(page, 'All departments').click();
  await choice(dialog(page), 'No department').click();
  await expect(text(page, 'Nothing to count here')).toBeVisible();
  await page.reload();
  await button(page, 'Reset the filters').click();
  await expect(button(page, /^Maintenance cost: \$250\.00/)).toBeVisible();
  await expect(page).toHaveURL(/\/dashboards$/);
});
