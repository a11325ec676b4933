import { newId } from '@services/device/ids';
import { button, expect, field, test, text } from './fixtures';

test('changing the password shuts out older tokens, while this device stays in and sends its queue', async ({
  plant,
  open,
}) => {
  const { t1 } = plant;
  const orderId = await plant.order();
  const onLostPhone = async () =>
    (await t1.call('account.standing', {})).refusal?.code;
  const status = async () => (await plant.read('orders', orderId)).status;
  expect(await onLostPhone()).toBeUndefined();

  const page = await open(t1, { serviceWorkers: 'block' });
  await page.route('**/changes', route => route.abort());
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();

  await page.goto('/account');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(t1.password);
  await field(page, 'New password').fill(newId());
  await page.route('**/account', route => route.abort());
  await button(page, 'Save').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await page.unroute('**/account');
  await expect.poll(onLostPhone).toBe('session.signInAgain');

  expect(await status()).toBe('scheduled');
  await page.unroute('**/changes');
  await expect.poll(status, { timeout: 45_000 }).toBe('inProgress');

  await plant.decide(draft =>
    draft.patch('users', t1.id, { name: 'Ravi Rao' }),
  );
  await expect(text(page, 'Ravi Rao')).toBeVisible();
});
