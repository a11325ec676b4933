import { button, choice, expect, field, text } from '../e2e/fixtures';
import { shots } from './shots';

const as = 'admin';
const profile = key => id => `/admin/profiles/${id(key)}`;
const showInvited = page => choice(page, /^Invited/).click();

shots([
  {
    name: 'setup-guide',
    as,
    path: '/',
    empty: true,
    act: page => expect(text(page, 'Add a department')).toBeVisible(),
  },
  { name: 'admin', as, path: '/admin' },
  { name: 'admin-company', as, path: '/admin/company' },
  { name: 'admin-users', as, path: '/admin/users' },
  { name: 'admin-invited', as, path: '/admin/users', act: showInvited },
  {
    name: 'admin-invited-empty',
    as,
    path: '/admin/users',
    empty: true,
    act: showInvited,
  },
  { name: 'admin-user', as, path: id => `/admin/users/${id('Ravi Kumar')}` },
  {
    name: 'admin-user-deactivated',
    as,
    path: id => `/admin/users/${id('Piet de Vries')}`,
  },
  { name: 'admin-user-new', as, path: '/admin/users/new' },
  {
    name: 'admin-login',
    as,
    path: '/admin/users/new',
    empty: true,
    async act(page) {
      await field(page, 'Name').fill('Noor Aziz');
      await choice(page, 'No mailbox').click();
      await choice(page, 'Requester').click();
      await button(page, 'Create login').click();
      await expect(button(page, 'Copy')).toBeVisible();
    },
  },
  { name: 'admin-profiles', as, path: '/admin/profiles' },
  { name: 'admin-profile', as, path: profile('requester') },
  { name: 'admin-profile-root', as, path: profile('admin') },
  { name: 'admin-profile-new', as, path: '/admin/profiles/new' },
  {
    name: 'admin-profile-losses',
    as,
    path: profile('planner'),
    async act(page) {
      await page.getByRole('checkbox', { name: 'See stock' }).click();
      await button(page, 'Save').click();
    },
  },
  { name: 'support', as: 'technician', path: '/support' },
  { name: 'support-empty', as, path: '/support', empty: true },
  { name: 'support-inbox', as, path: '/inbox' },
  { name: 'support-inbox-empty', as, path: '/inbox', empty: true },
  { name: 'support-thread', as, path: id => `/inbox/${id('Ravi Kumar')}` },
]);
