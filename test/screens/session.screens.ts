import { newId } from '@services/device/ids';
import { signIn } from '../browser/visit';
import { button, expect, text } from '../e2e/fixtures';
import { emulatedPlant } from '../kit/emulatedPlant';
import { newcomer } from '../kit/administration';
import { claimAddress } from '../kit/mailbox';
import { shots } from './shots';

const press = name => page => button(page, name).click();

/** Signs in as someone whom a new plant keeps outside. */
const outside = (name, words, loginIn) => ({
  name,
  path: '/sign-in',
  async act(page) {
    await signIn(page, await loginIn(await emulatedPlant()));
    await expect(text(page, words)).toBeVisible();
  },
});

shots([
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-reset', path: '/sign-in', act: press('Forgot password?') },
  { name: 'create-company', path: '/create-company' },
  {
    name: 'create-company-errors',
    path: '/create-company',
    act: press('Create company'),
  },
  outside('welcome-invited', 'invited you as', async plant => {
    const email = `${newId()}@example.com`.toLowerCase();
    await plant.admin.call('admin.invite', { ...newcomer(plant), email });
    return claimAddress(email);
  }),
  outside('welcome-password', 'Choose your password', async plant => {
    const made = await plant.admin.call('admin.createLogin', {
      ...newcomer(plant),
      loginId: newId(),
    });
    return made.value;
  }),
  outside('welcome-deactivated', 'Leave the company', async plant => {
    await plant.admin.call('admin.editUser', {
      userId: plant.t1.id,
      active: false,
    });
    return plant.t1;
  }),
  { name: 'account', as: 'technician', path: '/account' },
  {
    name: 'account-password',
    as: 'technician',
    path: '/account',
    act: press('Change password'),
  },
  {
    name: 'account-leave',
    as: 'technician',
    path: '/account',
    act: press(/^Leave the company/),
  },
]);
