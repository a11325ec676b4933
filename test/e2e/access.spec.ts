import { newId } from '@services/device/ids';
import { signIn, storedForOffline } from '../browser/visit';
import { addresses } from '../emulators/addresses';
import { tokenFor } from '../kit/accounts';
import { followResetLink } from '../kit/mailbox';
import {
  button,
  choice,
  dialog,
  expect,
  field,
  link,
  test,
  text,
} from './fixtures';

const menuOf = page => page.getByRole('navigation').getByRole('link');

test('check 12: a technician has no Approve button or Admin screens, and a direct approval is refused', async ({
  plant,
  open,
}) => {
  const requestId = newId();
  await plant.t1.does('request.create', {
    requestId,
    assetId: plant.assetId,
    title: 'Alarm is silent',
    priority: 'high',
  });
  const at = { path: `/requests/${requestId}`, size: 'desk' };
  const [admin, technician] = await Promise.all([
    open(plant.admin, at),
    open(plant.t1, at),
  ]);
  await expect(button(admin, 'Approve')).toBeVisible();
  await expect(link(admin, 'Admin')).toBeVisible();

  await expect(text(technician, 'Alarm is silent')).toBeVisible();
  await expect(button(technician, /^Edit/)).toBeVisible();
  await expect(button(technician, 'Approve')).toBeHidden();
  await expect(link(technician, 'Admin')).toBeHidden();
  await technician.goto('/admin/users');
  await expect(text(technician, 'Not part of your profile')).toBeVisible();

  const input = { requestId, orderId: newId() };
  const direct = await plant.t1.call('changes.send', {
    userId: plant.t1.id,
    companyId: plant.companyId,
    sentAt: Date.now(),
    changes: [
      {
        id: newId(),
        name: 'request.approve',
        input,
        at: Date.now(),
        version: 1,
        after: null,
      },
    ],
  });
  expect(direct.value).toMatchObject([
    { refusal: { code: 'common.notAllowed' } },
  ]);
  expect(await plant.read('requests', requestId)).toMatchObject({
    status: 'open',
  });
});

test('an outside provider finishes their own order and sees nothing else, and each change of access shows at once', async ({
  plant,
  open,
}) => {
  const own = await plant.order('scheduled', { title: 'Service the lift' });
  const other = await plant.order('scheduled', { assigneeId: plant.t2.id });
  const [admin, provider] = await Promise.all([
    open(plant.admin, { path: '/admin/profiles/new' }),
    open(plant.t1, { size: 'desk' }),
  ]);
  await field(admin, 'Profile name').fill('Provider');
  await admin
    .getByRole('checkbox', { name: 'Work on their own orders' })
    .click();
  await button(admin, 'Save').click();
  await button(admin, /^Users/).click();
  await button(admin, /Ravi Kumar/).click();
  await choice(admin, 'Provider').click();
  await button(admin, 'Save').click();

  await expect(menuOf(provider)).toHaveText([
    /Home/,
    /Orders/,
    /Schedule/,
    /Notifications/,
    /Support/,
    /Sync/,
    /Provider/,
  ]);
  await link(provider, 'Schedule').click();
  await expect(
    provider.getByRole('heading', { name: /schedule/i }).first(),
  ).toBeVisible();
  await expect(text(provider, /Seal is leaking|Ana M/)).toBeHidden();
  await link(provider, 'Orders').click();
  await button(provider, /Service the lift/).click();
  await expect(text(provider, 'Seal is leaking')).toBeHidden();
  await button(provider, 'Start').click();
  await button(provider, 'Close order').click();
  await field(provider, 'Notes').fill('Ropes and brake checked');
  await button(dialog(provider), 'Close order').click();
  await expect
    .poll(() => plant.read('orders', own))
    .toMatchObject({ status: 'closed' });
  await provider.goto(`/orders/${other}`);
  await expect(text(provider, 'Not available')).toBeVisible();

  await button(admin, /Ravi Kumar/).click();
  await button(admin, 'Deactivate').click();
  await button(dialog(admin), 'Deactivate').click();
  await expect(text(provider, 'Your access is turned off')).toBeVisible();
  await button(admin, 'Restore').click();
  await expect(link(provider, 'Orders')).toBeVisible();
});

test('work left at an offline sign-out is hidden from the next user, and arrives as its author’s', async ({
  plant,
  open,
}) => {
  const orderId = await plant.order();
  const page = await open(plant.t1, { size: 'desk' });
  await expect(button(page, 'Start')).toBeVisible();
  await storedForOffline(page);
  await page.context().setOffline(true);
  await button(page, 'Start').click();
  await button(page, 'Pause').click();
  await choice(page, 'End of shift').click();
  await button(page, 'Pause order').click();
  await button(page, 'Resume').click();

  await link(page, /account/i).click();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText('Not sent yet: 3 changes');
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, plant.t2);
  await expect(text(page, /, Ana$/)).toBeVisible();
  await link(page, 'Sync').click();
  await expect(text(page, 'Everything is synced')).toBeVisible();
  await link(page, /account/i).click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await plant.read('orders', orderId)).toMatchObject({
    status: 'scheduled',
  });

  await signIn(page, plant.t1);
  await expect
    .poll(async () => (await plant.eventsOf(orderId)).slice(3))
    .toMatchObject(
      ['started', 'paused', 'resumed'].map(kind => ({
        kind,
        userId: plant.t1.id,
      })),
    );
});

test('a wrong password keeps the form, a reset link replaces it, and so does the account screen', async ({
  plant,
  open,
}) => {
  const { email } = plant.requester;
  const page = await open(null, { path: '/account' });
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(newId());
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('do not match');

  await button(page, 'Forgot password?').click();
  await button(page, 'Send reset link').click();
  await button(page, 'Done').click();
  const login = await followResetLink(email);
  await signIn(page, login);

  const password = newId();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(plant.requester.password);
  await field(page, 'New password').fill(password);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not your current password.',
  );
  await field(page, 'Current password').fill(login.password);
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  expect(await tokenFor(email, password)).toBeTruthy();
});

test('a first load that cannot finish offers a way out, stale claims mend, and a member can leave', async ({
  plant,
  open,
}) => {
  // As if the function had died before it set the claims.
  await plant.hire(plant.requester.name, 'manager');
  const page = await open(null, { size: 'desk' });
  await page.route(`${addresses().firestore}/**`, route => route.abort());
  await signIn(page, plant.requester);
  await expect(text(page, 'Still opening')).toBeVisible();
  await button(page, 'Sign out').click();
  await page.unrouteAll();

  await signIn(page, plant.requester);
  await expect(link(page, 'Dashboards')).toBeVisible();
  await link(page, /account/i).click();
  await button(page, /^Leave the company/).click();
  await field(page, 'Password').fill(plant.requester.password);
  await button(page, 'Leave for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await plant.read('users', plant.requester.id)).toMatchObject({
    active: false,
    left: true,
  });
});
