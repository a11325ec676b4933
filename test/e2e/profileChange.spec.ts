import { chooseFiles, photo } from '../browser/chooseFiles';
import { button, dialog, expect, field, link, test, text } from './fixtures';

/** Gives someone another's profile, and waits until their page has long known of it. */
async function move(plant, page, person, like) {
  let asked = 0;
  page.on('request', sent => {
    if (sent.postData()?.includes('account.standing')) asked++;
  });
  await plant.admin.call('admin.editUser', {
    userId: person.id,
    profileId: like.claims.profileId,
  });
  // Until it reloads, a device keeps asking where it stands, with pauses between.
  await expect.poll(() => asked).toBeGreaterThan(2);
}

test('a move to another profile waits for a request that is being written, with its photo', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, {
    size: 'desk',
    path: `/requests/new?assetId=${plant.assetId}&title=Leaking`,
  });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(link(otherTab, 'Requests')).toBeVisible();
  await chooseFiles(page, [photo('Front.png')]);
  await expect(button(page, /Front\.png/).first()).toBeVisible();

  await move(plant, page, plant.requester, plant.t1);
  await expect(link(otherTab, 'Orders')).toBeVisible();
  await expect(text(page, 'Your access has changed')).toBeVisible();
  await button(page, 'Send request').click();

  await expect(link(page, 'Orders')).toBeVisible();
  await expect
    .poll(() => plant.all('attachments'))
    .toMatchObject([{ name: 'Front.png', uploadState: 'uploaded' }]);
  expect(await plant.all('requests')).toMatchObject([{ title: 'Leaking' }]);
  await expect(button(page, 'Send request')).toBeHidden();
});

test('closing notes typed by someone who may no longer work are kept as Not synced', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order('paused');
  const page = await open(plant.t1, {
    size: 'desk',
    path: `/orders/${orderId}`,
  });
  await button(page, 'Close order').click();
  await field(page, 'Notes').fill('Sleeve is scored');

  await move(plant, page, plant.t1, plant.requester);
  await button(dialog(page), 'Close order').click();

  await expect(link(page, 'Orders')).toBeHidden();
  await link(page, 'Sync').click();
  await expect(text(page, 'Not synced')).toBeVisible();
  await expect(text(page, /Sleeve is scored/)).toBeVisible();
  expect((await plant.read('orders', orderId)).status).toBe('paused');
});

test('a half-typed message to the assistant outlasts a move', async ({
  plant,
  open,
}) => {
  const page = await open(plant.requester, {
    size: 'desk',
    path: '/assistant',
  });
  const box = page.getByRole('textbox');
  await box.fill('Pump P-7 is leaking');

  await move(plant, page, plant.requester, plant.t1);
  await box.press('Enter');

  await expect(link(page, 'Orders')).toBeVisible();
  await expect(text(page, 'Pump P-7 is leaking')).toBeVisible();
});

test('a trimmed profile takes effect once the open form is saved', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const page = await open(plant.planner, {
    size: 'desk',
    path: `/orders/${orderId}/edit`,
  });
  await field(page, 'Title').fill('Seal and sleeve');

  const { id, permissions, ...profile } = await plant.read(
    'profiles',
    plant.planner.claims.profileId,
  );
  await plant.admin.call('admin.saveProfile', {
    ...profile,
    profileId: id,
    permissions: permissions.filter(held => held !== 'kpi.view'),
    seenPermissions: permissions,
  });
  await expect(text(page, 'Your access has changed')).toBeVisible();
  await expect(link(page, 'Dashboard')).toBeVisible();
  await button(page, /^Save/).click();

  await expect(link(page, 'Dashboard')).toBeHidden();
  await expect(text(page, 'Your access has changed')).toBeHidden();
  await expect
    .poll(() => plant.read('orders', orderId))
    .toMatchObject({ title: 'Seal and sleeve' });
});

test('a dismissal waits for no form', async ({ plant, open }) => {
  const page = await open(plant.requester, { path: '/requests/new' });
  await field(page, 'Title').fill('Door sticks');
  await plant.admin.call('admin.editUser', {
    userId: plant.requester.id,
    active: false,
  });
  await expect(text(page, 'Your access is turned off')).toBeVisible();
});
