import { button, choice } from '../e2e/fixtures';
import { shots } from './shots';

const order =
  (key, tail = '') =>
  id =>
    `/orders/${id(`order ${key}`)}${tail}`;
const request =
  (key, tail = '') =>
  id =>
    `/requests/${id(`request ${key}`)}${tail}`;
const press =
  (...names) =>
  async page => {
    for (const name of names) await button(page, name).last().click();
  };

shots([
  { name: 'orders', as: 'planner', path: '/orders' },
  { name: 'orders-empty', as: 'planner', path: '/orders', empty: true },
  { name: 'orders-closed', as: 'technician', path: '/orders?show=closed' },
  {
    name: 'orders-filters',
    as: 'planner',
    path: '/orders',
    act: press('Filters'),
  },
  { name: 'order', as: 'planner', path: order('seal') },
  { name: 'order-paused', as: 'manager', path: order('gearbox') },
  { name: 'order-closed', as: 'technician', path: order('valve') },
  { name: 'order-summary', as: 'technician', path: order('jam') },
  { name: 'order-missing', as: 'planner', path: '/orders/nothing' },
  {
    name: 'order-menu',
    as: 'planner',
    path: order('seal'),
    act: press('More actions'),
  },
  {
    name: 'order-checklist',
    as: 'technician',
    path: order('seal'),
    act: press(/^Checklist/),
  },
  {
    name: 'order-pause-offline',
    as: 'technician',
    path: order('seal'),
    async act(page) {
      await page.context().setOffline(true);
      await press('Pause')(page);
      await choice(page, 'Waiting for parts').click();
    },
  },
  {
    name: 'order-close',
    as: 'technician',
    path: order('seal'),
    act: press('Close order'),
  },
  {
    name: 'order-cancel',
    as: 'planner',
    path: order('gearbox'),
    act: press('More actions', 'Cancel order', 'Adjust'),
  },
  {
    name: 'order-hand-over',
    as: 'planner',
    path: order('seal'),
    act: press(/^Assignee/),
  },
  { name: 'order-history', as: 'planner', path: order('seal', '/history') },
  {
    name: 'order-deadline',
    as: 'planner',
    path: order('seal', '/history'),
    act: press('Edit deadline'),
  },
  { name: 'order-labor', as: 'technician', path: order('seal', '/labor') },
  { name: 'order-edit', as: 'planner', path: order('seal', '/edit') },
  { name: 'order-new', as: 'planner', path: '/orders/new' },
  { name: 'requests', as: 'planner', path: '/orders?show=requests' },
  { name: 'requests-mine', as: 'requester', path: '/orders' },
  { name: 'requests-empty', as: 'requester', path: '/orders', empty: true },
  { name: 'request', as: 'planner', path: request('chiller') },
  { name: 'request-progress', as: 'requester', path: request('seal') },
  {
    name: 'request-approve',
    as: 'planner',
    path: request('chiller'),
    act: press('Approve'),
  },
  {
    name: 'request-reject',
    as: 'planner',
    path: request('chiller'),
    act: press('Reject'),
  },
  {
    name: 'request-new',
    as: 'requester',
    path: id => `/requests/new?assetId=${id('P-101')}`,
  },
  { name: 'request-edit', as: 'requester', path: request('chiller', '/edit') },
]);
