import { newId } from '@services/device/ids';
import { followResetLink } from '../kit/mailbox';
import {
  button,
  choice,
  dialog,
  expect,
  field,
  pick,
  test,
  text,
} from './fixtures';

const newAddress = () => `${newId()}@example.com`.toLowerCase();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values))
    await field(page, label).fill(value);
}

async function press(page, ...names) {
  for (const name of names) await button(page, name).last().click();
}

async function setUpPlant(admin) {
  await press(admin, 'Create your company');
  await fill(admin, {
    'Your name': 'Ada Moss',
    'E-mail': newAddress(),
    Password: newId(),
    'Company name': 'Harbor Clinic',
    'Labor rate per hour': '42,50',
  });
  await expect(button(admin, 'Time zone: America / New York')).toBeVisible();
  await pick(admin, 'Currency', 'Euro (EUR)');
  await press(admin, 'Create company');
  await expect(text(admin, 'Set up Harbor Clinic')).toBeVisible();

  for (const [kind, Name] of [
    ['department', 'Surgery'],
    ['location', 'Theatre 1'],
  ]) {
    await press(admin, 'Continue', `New ${kind}`);
    await fill(admin, { Name });
    await press(admin, 'Save', 'Back');
  }
  await press(admin, 'Continue');
  await fill(admin, { Tag: 'AC-1', Name: 'Autoclave' });
  await press(admin, 'Save asset');
  await expect(button(admin, 'Save asset')).toBeHidden();
  await admin.goto('/');
  await press(admin, 'Continue');
}

async function beginUser(admin, Name, profile) {
  await press(admin, 'Add user');
  await fill(admin, { Name });
  await choice(admin, profile).click();
}

async function invite(admin, name, profile) {
  const email = newAddress();
  await beginUser(admin, name, profile);
  await fill(admin, { 'E-mail': email });
  await press(admin, 'Send invitation');
  await expect(text(admin, `Invitation sent to ${email}`)).toBeVisible();
  return followResetLink(email);
}

async function createLogin(admin, name, profile) {
  await beginUser(admin, name, profile);
  await choice(admin, 'No mailbox').click();
  await press(admin, 'Create login');
  const email = await text(dialog(admin), /@/).innerText();
  const password = await text(dialog(admin), /^\w{4}-\w{4}-\w{4}$/).innerText();
  await press(admin, 'Done');
  return { email, password };
}

for (const size of ['phone', 'desk']) {
  test(`a newcomer sets up a company, and its first fault is fixed while the requester watches (${size})`, async ({
    open,
  }) => {
    test.slow();
    const admin = await open(null, { size });
    await setUpPlant(admin);
    const logins = [
      await invite(admin, 'Rita Quinn', 'Requester'),
      await invite(admin, 'Lena Brandt', 'Planner'),
      await createLogin(admin, 'Ravi Kumar', 'Technician'),
    ];
    await press(admin, 'Back');
    await expect(button(admin, 'New request')).toBeVisible();
    await expect(text(admin, 'Set up Harbor Clinic')).toBeHidden();
    await admin.close();

    const [requester, planner, technician] = await Promise.all(
      logins.map(login => open(login, { size })),
    );
    await press(requester, 'Join');
    await press(planner, 'Join');
    await fill(technician, { 'New password': newId() });
    await press(technician, 'Save and continue');
    const watching = words => expect(text(requester, words));

    await press(requester, 'New request');
    await pick(requester, 'Asset', 'AC-1 Autoclave');
    await choice(requester, 'Leaking').click();
    await press(requester, 'Send request');
    await watching('Waiting for a planner').toBeVisible();

    await press(planner, 'Approve');
    await choice(planner, /Ravi/).click();
    await press(dialog(planner), 'Approve');
    await watching('Approved as order #1').toBeVisible();

    await press(technician, 'Start');
    await watching(/^Started$/).toBeVisible();
    await press(technician, 'Pause');
    await choice(technician, 'Waiting for parts').click();
    await press(technician, 'Pause order');
    await watching(/^Paused$/).toBeVisible();
    await press(technician, 'Resume');
    await watching(/^Paused$/).toBeHidden();
    await press(technician, 'Close order');
    await fill(technician, { Notes: 'Door gasket replaced' });
    await press(dialog(technician), 'Close order');
    await watching(/^Closed$/).toBeVisible();
    await watching('Door gasket replaced').toBeVisible();
  });
}
