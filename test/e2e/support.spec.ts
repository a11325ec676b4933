import { button, expect, field, link, test, text } from './fixtures';

test('a question written offline reaches the inbox, and its answer comes back as a notification', async ({
  plant,
  open,
}) => {
  const [user, admin] = await Promise.all([
    open(plant.t1, { path: '/support' }),
    open(plant.admin, { size: 'desk' }),
  ]);
  await expect(text(user, 'How can we help?')).toBeVisible();
  await user.context().setOffline(true);
  await field(user, 'Write to support').fill('The label on P-7 is worn');
  await button(user, 'Send').click();
  await expect(user.getByRole('log')).toContainText(/is worn.*Waiting/);
  await user.context().setOffline(false);

  await link(admin, 'Support inbox, 1 new').click();
  await button(admin, /Ravi Kumar.*is worn/).click();
  await expect(user.getByRole('log')).toContainText('Seen');
  await expect(link(admin, /new$/)).toHaveCount(0);

  await button(user, 'Back').click();
  await field(admin, 'Write a reply').fill('A new one is at the store');
  await admin.keyboard.press('Enter');
  await button(user, /Ada Moss replied from support/).click();
  await expect(user.getByRole('log')).toContainText(
    'A new one is at the store',
  );
  await expect(admin.getByRole('log')).toContainText('Seen');
});
