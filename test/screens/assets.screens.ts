import { button, choice, expect, text } from '../e2e/fixtures';
import { shots } from './shots';

const asset =
  (tag, tail = '') =>
  id =>
    `/assets/${id(tag)}${tail}`;
const transfer =
  (...tags) =>
  id =>
    `/assets/transfer?assetIds=${tags.map(tag => id(tag)).join(',')}`;
const tap = name => page => button(page, name).last().click();
const planner = (name, path, act) => ({ name, as: 'planner', path, act });
const admin = (name, path, act) => ({ name, as: 'admin', path, act });

shots([
  planner('assets', '/assets'),
  planner('assets-filters', '/assets', tap('Filters')),
  planner(
    'assets-no-match',
    id => `/assets?locationId=${id('Yard')}`,
    page => page.getByRole('searchbox').fill('boiler'),
  ),
  admin('assets-selecting', '/assets', async page => {
    await button(page, 'Select assets').click();
    await page.getByRole('checkbox', { name: /^AC-02/ }).click();
    await page.getByRole('checkbox', { name: /^B-01/ }).click();
  }),
  admin('asset', asset('P-101')),
  planner('asset-orders', asset('P-101', '?tab=orders')),
  planner('asset-downtime', asset('P-101', '?tab=downtime')),
  planner('asset-downtime-corrected', asset('LB-03', '?tab=downtime')),
  planner('asset-downtime-correct', asset('LB-03', '?tab=downtime'), page =>
    button(page, /^Correct the downtime/)
      .first()
      .click(),
  ),
  planner(
    'asset-downtime-past',
    asset('PW-1', '?tab=downtime'),
    tap('Add past downtime'),
  ),
  planner('asset-transfers', asset('P-101', '?tab=transfers')),
  planner('asset-transfers-undone', asset('PW-1', '?tab=transfers')),
  planner('asset-where', asset('PW-1', '?tab=transfers'), tap(/^Where was it/)),
  planner('asset-undo', asset('PW-1', '?tab=transfers'), tap('Undo this move')),
  planner('asset-retired', asset('P-090', '?tab=transfers')),
  planner('asset-retire', asset('PW-1'), tap('Retire')),
  planner('asset-sticker', asset('PW-1'), tap('Use an existing sticker')),
  planner('asset-new', '/assets/new'),
  planner('asset-edit', asset('P-101', '/edit')),
  planner('transfer', transfer('P-101', 'AC-02'), page =>
    choice(page, 'Workshop').click(),
  ),
  planner('transfer-move', '/assets/transfer?mode=move'),
  planner('transfer-choosing', '/assets/transfer', async page => {
    await button(page, /^Add from the list/).click();
    await page.getByRole('textbox', { name: 'Search' }).fill('utilities');
    await page.getByRole('checkbox', { name: /^B-01/ }).click();
  }),
  planner('transfer-results', transfer('P-090', 'M-220'), async page => {
    await button(page, /^Keep the department/).click();
    await button(page, /^Location: /).click();
    await choice(page, /^Bench 2/).click();
    await button(page, 'Move 2 assets').click();
  }),
  planner('transfers', '/transfers'),
  planner('transfers-all', '/transfers', page =>
    choice(page, 'All entries').click(),
  ),
  planner('transfers-filters', '/transfers', tap('Filters')),
  planner(
    'transfers-day',
    id => `/transfers/day?departmentId=${id('Utilities')}`,
    page => expect(text(page, 'P-101')).toBeVisible(),
  ),
  admin('departments', '/admin/departments'),
  admin('locations', '/admin/locations'),
  admin('location-menu', '/admin/locations', tap(/^Packing hall/)),
  admin('location-new', '/admin/locations', async page => {
    await button(page, 'New location').click();
    await button(page, 'Save').click();
  }),
  { name: 'asset-card', as: 'requester', path: asset('P-101', '?source=qr') },
  {
    name: 'asset-downtime-start',
    as: 'technician',
    path: asset('B-01'),
    act: tap('Start downtime'),
  },
  {
    name: 'asset-downtime-end',
    as: 'technician',
    path: asset('P-101'),
    act: tap('End downtime'),
  },
  {
    name: 'order-downtime',
    as: 'technician',
    path: id => `/orders/${id('order seal')}/downtime`,
  },
  { ...admin('assets-empty', '/assets'), empty: true },
  { ...admin('transfers-empty', '/transfers'), empty: true },
  { ...admin('departments-empty', '/admin/departments'), empty: true },
  { ...admin('locations-empty', '/admin/locations'), empty: true },
]);
