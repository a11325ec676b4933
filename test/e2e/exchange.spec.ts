import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { labelPapers, labelSlot } from '@models/exchange/labelPapers';
import { transact } from '@server/data/database';
import { downloadFrom, giveCsv } from '../browser/files';
import { storedForOffline } from '../browser/visit';
import { withAccount } from '../kit/accounts';
import { assetRegister } from '../kit/assetRegister';
import { foundPlant } from '../kit/plant';
import { printedPages } from '../kit/printedPages';
import { test } from './cameraFixture';
import { button, choice, expect, pick, text } from './fixtures';

const tally = (page, name) => page.getByRole('img', { name, exact: true });

test('an empty company imports 1,200 assets, prints their labels and scans one', async ({
  open,
  camera,
}) => {
  test.slow();
  const admin = await withAccount((await foundPlant(transact)).admin);
  const desk = await open(admin, { size: 'desk', path: '/import/assets' });

  await giveCsv(
    button(desk, 'Choose a file'),
    'register.csv',
    assetRegister(1200),
  );
  await expect(text(desk, '5 departments will be added')).toBeVisible();
  await button(desk, 'Import 1,200 assets').click();
  await expect(text(desk, 'Import finished')).toBeVisible({ timeout: 180_000 });
  await expect(tally(desk, 'Added: 1,200')).toBeVisible();

  await button(desk, 'Print labels').click();
  await expect(text(desk, '1,200 labels · 40 sheets')).toBeVisible();
  const sheets = await printedPages(
    await downloadFrom(button(desk, 'Save PDF')),
    [39],
  );
  expect(sheets).toHaveLength(40);
  await desk.close();

  const paper = labelPapers['5160'];
  camera.show(sheets[39].scan({ ...paper, ...labelSlot(paper, 1197) }).code);
  const phone = await camera.open(admin, { path: '/scan' });
  await expect(text(phone, 'Câmara fria 1198')).toBeVisible({
    timeout: 60_000,
  });
  await expect(button(phone, 'New request')).toBeVisible();
});

test('a storekeeper fixes a column, answers two questions, and the export imports back as it is', async ({
  plant,
  open,
}) => {
  const page = await open(plant.storekeeper, { path: '/import/stock' });
  await giveCsv(
    button(page, 'Choose a file'),
    'store.csv',
    createSinglebyteEncoder('windows-1250')(
      'Our ref;Item Name;QTY\n0042;Těsnění;1.250\n0043;=Bearing;4\n0044;Belt;some',
    ),
  );

  await pick(page, 'SKU', 'Our ref');
  await expect(button(page, 'Import')).toBeDisabled();
  await choice(page, '1250').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await choice(page, 'Těsnění').click();
  await expect(text(page, 'Row 4, QTY')).toBeVisible();
  expect(await plant.all('stockItems')).toEqual([]);

  await page.route('**/exchange', route => route.abort(), { times: 1 });
  await button(page, 'Import 2 items').click();
  await button(page, 'Carry on').click();
  await expect(tally(page, 'Added: 2')).toBeVisible();

  await page.goto('/export');
  const exported = await downloadFrom(button(page, 'Export stock'));
  expect(exported.toString()).toContain(
    '0042,Těsnění,pcs,1250,0,0.00,,No\r\n0043,"\'=Bearing",pcs,4,',
  );
  await page.goto('/import/stock');
  await giveCsv(button(page, 'Choose a file'), 'stock.csv', exported);
  await expect(tally(page, 'Already here: 2')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a planner, who cannot add places, picks where rows with none go', async ({
  plant,
  open,
}) => {
  const page = await open(plant.planner, { size: 'desk', path: '/assets' });
  await expect(button(page, /^P-7/)).toBeVisible();
  await button(page, 'Import a spreadsheet').click();
  await giveCsv(button(page, 'Choose a file'), 'new.csv', 'Tag,Name\nL-1,Lamp');
  await pick(page, 'Default department', 'ICU');
  await pick(page, 'Default location', 'Bay 3');
  await button(page, 'Import 1 asset').click();
  await expect(tally(page, 'Added: 1')).toBeVisible();

  const { departmentId, locationId } = plant;
  expect(await plant.all('assets')).toContainEqual(
    expect.objectContaining({ tag: 'L-1', departmentId, locationId }),
  );
});

test('orders are exported, and an order’s report is saved with no connection', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('inProgress', {
    steps: ['Fit the new seal'],
  });
  const page = await open(plant.planner, { path: '/export' });
  expect(
    (await downloadFrom(button(page, 'Export orders'))).toString(),
  ).toContain('1,Seal is leaking,In progress,P-7');

  await storedForOffline(page);
  await page.goto(`/orders/${orderId}`);
  await button(page, 'More actions').click();
  await page.context().setOffline(true);
  const [first] = await printedPages(
    await downloadFrom(button(page, 'Save as PDF')),
  );
  expect(first.text).toContain('Service order #1 Seal is leaking');
  expect(first.text).toContain('Fit the new seal');
});
