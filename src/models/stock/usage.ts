import { groupBy } from 'es-toolkit';
import moment from 'moment-timezone';
import { sumOf } from '../core/numbers';
import type { PartLine } from '../orders/terms';
import type { Consumption } from './records';

export const usageRanges = {
  week: { count: 7, of: 'day' },
  month: { count: 30, of: 'day' },
  halfYear: { count: 6, of: 'month' },
  year: { count: 12, of: 'month' },
} as const;

export type UsageRange = keyof typeof usageRanges;

/** When each of a range's days or months starts, in the company's zone. The last one holds today. */
export function periodStarts(range: UsageRange, today: string, zone: string) {
  const { count, of } = usageRanges[range];
  return Array.from({ length: count }, (_, index) =>
    moment
      .tz(today, zone)
      .subtract(count - 1 - index, of)
      .startOf(of)
      .valueOf(),
  );
}

export const byPeriod = (used: readonly Consumption[], starts: number[]) =>
  starts.map((start, index) => ({
    start,
    used: used.filter(
      ({ at }) => at >= start && at < (starts[index + 1] ?? Infinity),
    ),
  }));

export const costOf = (lines: readonly { cost: number }[]) =>
  sumOf(lines, line => line.cost);

/** Sums up each group of issues, costliest first. What was wholly returned is left out. */
function totalled<Total extends object>(
  used: readonly Consumption[],
  key: 'itemId' | 'orderId',
  describe: (first: Consumption, group: Consumption[]) => Total,
) {
  const kept = used.filter(({ qty }) => qty > 0);
  return Object.values(groupBy(kept, issue => issue[key]))
    .flatMap(group =>
      group[0] ? [{ ...describe(group[0], group), cost: costOf(group) }] : [],
    )
    .sort((a, b) => b.cost - a.cost);
}

/** An item's unit is fixed once it is issued, so its quantities can be added. */
export const byItem = (used: readonly Consumption[]): PartLine[] =>
  totalled(used, 'itemId', ({ itemId, itemName, unit }, group) => ({
    itemId,
    itemName,
    unit,
    qty: sumOf(group, issue => issue.qty),
  }));

/** An order mixes units, so it has a cost and lines but no quantity of its own. */
export const byOrder = (used: readonly Consumption[]) =>
  totalled(used, 'orderId', ({ orderId, orderNumber, orderTitle }, group) => ({
    orderId,
    number: orderNumber,
    title: orderTitle,
    lines: byItem(group),
  }));
