import { button, choice, dialog, field, pick } from '../e2e/fixtures';
import { shots } from './shots';

const item =
  (sku, tail = '') =>
  id =>
    `/stock/${id(sku)}${tail}`;
const part = key => id => `/part-requests/${id(`part ${key}`)}`;
const partsOf = key => id => `/orders/${id(`order ${key}`)}/parts`;
const opens = (name, label?, typed?) => async page => {
  await button(page, name).last().click();
  if (label) await field(page, label).fill(typed);
};
const as = 'storekeeper';

shots([
  { name: 'stock', as, path: '/stock' },
  { name: 'stock-low', as, path: '/stock?show=low' },
  { name: 'stock-empty', as, path: '/stock', empty: true },
  { name: 'stock-home', as, path: '/' },
  { name: 'stock-home-empty', as, path: '/', empty: true },
  { name: 'stock-item', as, path: item('SK-35') },
  {
    name: 'stock-item-ledger',
    as,
    path: item('OR-22'),
    act: page =>
      page
        .getByText(/^Balance/)
        .nth(2)
        .scrollIntoViewIfNeeded(),
  },
  { name: 'stock-item-technician', as: 'technician', path: item('VB-A42') },
  { name: 'stock-item-new', as, path: '/stock/new' },
  { name: 'stock-item-edit', as, path: item('GO-220', '/edit') },
  {
    name: 'stock-receive',
    as,
    path: item('GO-220'),
    act: opens('Receive', 'Quantity', '12,5'),
  },
  {
    name: 'stock-count',
    as,
    path: item('OR-22'),
    act: opens('Count', 'Counted on the shelf', '118'),
  },
  { name: 'part-requests', as, path: '/part-requests' },
  {
    name: 'part-requests-issued',
    as,
    path: '/part-requests',
    async act(page) {
      await choice(page, 'Issued').click();
      await button(page, 'Return to stock').first().waitFor();
    },
  },
  { name: 'part-requests-empty', as, path: '/part-requests', empty: true },
  { name: 'part-request', as, path: part('gearbox BR-30207') },
  { name: 'part-request-issued', as: 'technician', path: part('valve OR-22') },
  {
    name: 'part-issue',
    as,
    path: part('gearbox BR-30207'),
    async act(page) {
      await opens('Issue', 'Quantity', '5')(page);
      await button(dialog(page), 'Issue').click();
    },
  },
  {
    name: 'part-reject',
    as,
    path: part('gearbox BR-30207'),
    act: opens('Reject'),
  },
  {
    name: 'part-return',
    as,
    path: part('gearbox GO-220'),
    act: opens('Return to stock'),
  },
  { name: 'order-parts', as: 'planner', path: partsOf('gearbox') },
  { name: 'order-parts-closed', as: 'technician', path: partsOf('valve') },
  { name: 'order-parts-empty', as: 'technician', path: partsOf('guard') },
  {
    name: 'order-parts-request',
    as: 'technician',
    path: id => `/orders/${id('order seal')}`,
    async act(page) {
      await opens('Request a part', 'Quantity', '3')(page);
      await pick(page, 'Item', 'V-belt A42');
    },
  },
  { name: 'consumption', as: 'manager', path: '/consumption' },
  {
    name: 'consumption-year',
    as: 'manager',
    path: '/consumption',
    act: page => choice(page, '1 year').click(),
  },
  {
    name: 'consumption-order',
    as,
    path: '/consumption',
    async act(page) {
      await choice(page, '7 days').click();
      await opens(/^Filler valve 6 drips/)(page);
    },
  },
  {
    name: 'consumption-empty',
    as: 'manager',
    path: '/consumption',
    empty: true,
  },
]);
