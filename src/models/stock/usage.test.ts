import { ZONE } from '../../../test/kit/plant';
import { june } from '../../../test/kit/staffedPlant';
import { HOUR } from '../core/time';
import { byItem, byOrder, byPeriod, periodStarts } from './usage';

const issue = (orderId, itemId, unit, qty, cost) => ({
  orderId,
  itemId,
  unit,
  qty,
  cost,
});
const used = [
  issue('first', 'oil', 'L', 2500, 4100),
  issue('first', 'seal', 'pcs', 1000, 8600),
  issue('second', 'oil', 'L', 500, 900),
  issue('third', 'belt', 'pcs', 0, 0),
];

test('totals keep each unit apart, put the costliest first and leave out what came back', () => {
  expect(byItem(used)).toMatchObject([
    { itemId: 'seal', unit: 'pcs', qty: 1000, cost: 8600 },
    { itemId: 'oil', unit: 'L', qty: 3000, cost: 5000 },
  ]);
  expect(byOrder(used)).toMatchObject([
    { orderId: 'first', cost: 12_700, lines: [{ qty: 1000 }, { qty: 2500 }] },
    { orderId: 'second', cost: 900 },
  ]);
});

test('an issue falls in the company’s own month', () => {
  const periods = byPeriod(
    [{ at: june(1) - 1 }, { at: june(1) }, { at: june(30) }],
    periodStarts('halfYear', '2027-06-30', ZONE),
  );
  expect(periods.map(period => period.used.length)).toEqual([0, 0, 0, 0, 1, 2]);
});

test('days start at local midnight when the clocks change', () => {
  const starts = periodStarts('week', '2027-03-16', ZONE);
  const lengths = starts
    .slice(1)
    .map((start, day) => (start - starts[day]) / HOUR);
  expect(lengths).toEqual([24, 24, 24, 24, 23, 24]);
});
