import type { Notice } from '../notifications/records';
import { isLow, UNIT } from './quantities';
import type { StockItem } from './records';

/** The alert for a write that took an item below its minimum. Its id names that write, so a repeat adds nothing. */
export function lowStockNotice(
  before: StockItem,
  after: StockItem,
  at: number,
): Notice | null {
  if (isLow(before) || !isLow(after)) return null;
  return {
    id: `${after.id}_low_${after.rev}`,
    companyId: after.companyId,
    kind: 'stock.low',
    values: {
      item: after.name,
      quantity: after.onHand / UNIT,
      minimum: after.minLevel / UNIT,
      unit: after.unit,
    },
    topic: { kind: 'stockItem', id: after.id },
    orderId: null,
    to: { permission: 'stock.manage', departmentId: null },
    // It is news even to the storekeeper who caused it, so nobody's arrives read.
    actorId: '',
    at,
  };
}
