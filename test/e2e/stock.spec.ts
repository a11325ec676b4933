import { storedForOffline } from '../browser/visit';
import { stockroom } from '../kit/stockroom';
import {
  button,
  choice,
  dialog,
  expect,
  field,
  link,
  pick,
  test,
  text,
} from './fixtures';

async function submit(page, fields, action) {
  for (const [label, typed] of Object.entries(fields))
    await field(page, label).fill(typed);
  await button(page, action).last().click();
}

test('check 8: issuing more than is on hand is refused, and issuing less records a consumption', async ({
  plant,
  open,
}) => {
  const store = await stockroom(plant);
  const orderId = await plant.order('inProgress');
  const [ravi, sam] = await Promise.all([
    open(plant.t1, { path: `/orders/${orderId}` }),
    open(plant.storekeeper),
  ]);
  await button(ravi, 'Request a part').click();
  await pick(ravi, 'Item', 'Seal kit');
  await expect(text(ravi, '3 pcs on hand')).toBeVisible();
  await submit(ravi, { Quantity: '5' }, 'Send request');

  await button(sam, 'Issue').click();
  await expect(field(sam, 'Quantity')).toHaveValue('5');
  await button(dialog(sam), 'Issue').click();
  await expect(dialog(sam).getByRole('alert')).toHaveText(
    'Only 3 pcs on hand.',
  );
  expect(await plant.all('consumptions')).toEqual([]);

  await submit(sam, { Quantity: '2' }, 'Issue');
  await expect(text(sam, '1 pcs on hand · minimum 2 pcs')).toBeVisible();
  expect(await store.item()).toMatchObject({ onHand: 1000 });
  expect(await plant.all('consumptions')).toMatchObject([
    { orderId, qty: 2000, cost: 2000 },
  ]);

  await button(ravi, 'Parts: 1').click();
  await expect(button(ravi, 'Seal kit 2 pcs $20.00')).toBeVisible();
  await choice(ravi, 'Quantity (pcs)').click();
  await expect(button(ravi, 'Seal kit $20.00 2 pcs')).toBeVisible();
});

test('a storekeeper adds an item, receives and counts it as they type numbers, and reads its ledger', async ({
  plant,
  open,
}) => {
  await stockroom(plant);
  const page = await open(plant.storekeeper, { path: '/stock', size: 'desk' });

  await button(page, 'New item').click();
  await submit(
    page,
    {
      Name: 'Gear oil',
      SKU: 'sk-35 ',
      Unit: 'L',
      'On hand': '1,5',
      Minimum: '4',
      'Unit cost': '10',
    },
    'Save item',
  );
  await expect(text(page, 'Another item has this SKU.')).toBeVisible();
  await submit(page, { SKU: 'GO-220' }, 'Save item');

  await button(page, 'Receive').click();
  await submit(page, { Quantity: '4,500', 'Unit cost': '$14' }, 'Save receipt');
  await expect(text(page, '“4,500” can be read two ways')).toBeVisible();
  await submit(page, { Quantity: '4,5' }, 'Save receipt');
  await expect(choice(page, 'Low stock 0')).toBeVisible();

  await button(page, 'Count').click();
  await submit(page, { 'Counted on the shelf': '3.75' }, 'Save count');
  await expect(page.getByText(/^Balance /)).toHaveText([
    'Balance 3.75',
    'Balance 6',
    'Balance 1.5',
  ]);

  await button(page, 'More actions').click();
  await button(page, 'Edit item').click();
  await submit(page, { Shelf: 'C4' }, 'Save item');
  await expect
    .poll(async () =>
      (await plant.all('stockItems')).find(({ sku }) => sku === 'GO-220'),
    )
    .toMatchObject({ onHand: 3750, unitCost: 1300, shelf: 'C4' });

  await choice(page, 'Low stock 1').click();
  await expect(button(page, /Gear oil/)).toBeVisible();
  await expect(button(page, /Seal kit/)).toBeHidden();
  await choice(page, 'All 2').click();
  await page.getByRole('searchbox').fill('sk35');
  await expect(button(page, /Seal kit/)).toBeVisible();
  await expect(button(page, /GO-220/)).toBeHidden();
});

test('a part requested offline survives a restart and reaches the store', async ({
  plant,
  open,
}) => {
  await stockroom(plant);
  const orderId = await plant.order('inProgress');
  const page = await open(plant.t1, { path: '/stock' });
  await button(page, /Seal kit/).click();
  await expect(button(page, /Seal is leaking/)).toBeVisible();
  await storedForOffline(page);

  await page.context().setOffline(true);
  await button(page, /Seal is leaking/).click();
  await expect(text(page, '3 pcs on hand')).toBeVisible();
  await submit(page, { Quantity: '2' }, 'Send request');
  await expect(
    text(page, 'Offline · 1 change will be sent later'),
  ).toBeVisible();
  await page.goto(`/orders/${orderId}`);
  await expect(button(page, 'Parts: 1 waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => plant.all('partRequests'))
    .toMatchObject([{ orderId, qty: 2000, status: 'requested' }]);
});

test('a part issued offline before a count is charged, and the ledger says why stock stays as counted', async ({
  plant,
  open,
}) => {
  const store = await stockroom(plant);
  await store.request(await plant.order(), 2);
  const page = await open(plant.storekeeper, {
    path: `/stock/${store.itemId}`,
  });
  await button(page, 'Issue').click();
  await page.context().setOffline(true);
  await button(dialog(page), 'Issue').click();
  await expect(text(page, /1 change will be sent/)).toBeVisible();
  await store.count(1);

  await page.context().setOffline(false);
  await expect(text(page, /showed these as missing/)).toBeVisible();
  expect(await store.item()).toMatchObject({ onHand: 1000 });
  expect(await plant.all('consumptions')).toMatchObject([{ cost: 2000 }]);
});

test('a return goes back on the shelf and comes off the consumption chart', async ({
  plant,
  open,
}) => {
  const store = await stockroom(plant, { onHand: 5000, minLevel: 0 });
  await store.issue(await store.request(await plant.order(), 5), 5);
  const page = await open(plant.storekeeper, { path: '/part-requests' });

  await choice(page, 'Issued').click();
  await button(page, 'Return to stock').click();
  await submit(page, { Quantity: '2' }, 'Return to stock');
  await expect(text(page, '2 pcs returned')).toBeVisible();
  expect(await store.item()).toMatchObject({ onHand: 2000 });

  await page.goto('/consumption');
  await choice(page, '7 days').click();
  await expect(page).toHaveURL(/range=week/);
  await expect(button(page, /Seal kit.*3 pcs.*\$30\.00/)).toBeVisible();
  await expect(button(page, /^\w+ \d+ \w+: \$30\.00$/)).toBeVisible();
});

test('Back keeps what is typed in a sheet of the list beside the screen', async ({
  plant,
  open,
}) => {
  const store = await stockroom(plant);
  const partRequestId = await store.request(await plant.order(), 2);
  await plant.storekeeper.does('part.approve', { partRequestId });
  const page = await open(plant.storekeeper, { size: 'desk' });
  await link(page, /^Part requests/).click();
  await button(page, 'Reject').click();
  await field(page, 'Details').fill('Use the kit in the van');

  await page.goBack();
  await expect(page).toHaveURL('/');
  await button(dialog(page), 'Reject request').click();
  await expect
    .poll(() => plant.read('partRequests', partRequestId))
    .toMatchObject({ reason: 'Use the kit in the van' });
  await expect(page.getByRole('searchbox')).toBeHidden();
});
