import { z } from 'zod';
import type { StockItem } from './records';

export const QUANTITY_DECIMALS = 3;
/** One whole unit, in the thousandths that quantities are kept in. */
export const UNIT = 10 ** QUANTITY_DECIMALS;
export const MOST_ON_HAND = 100_000_000 * UNIT;

export const levelField = z.number().int().min(0).max(MOST_ON_HAND);
export const quantityField = z.number().int().positive().max(MOST_ON_HAND);

// A quantity times a price can pass 2^53, so the products are taken as big integers.
const worth = (qty: number, unitCost: number) => BigInt(qty) * BigInt(unitCost);

const dividedHalfUp = (total: bigint, divisor: number) =>
  Number((total + BigInt(Math.floor(divisor / 2))) / BigInt(divisor));

/** What a quantity costs, rounded half up to the minor unit. */
export const lineCost = (qty: number, unitCost: number) =>
  dividedHalfUp(worth(qty, unitCost), UNIT);

/** An item's unit cost once more of it has come in at another price. */
export const averageCost = (
  item: Pick<StockItem, 'onHand' | 'unitCost'>,
  qty: number,
  unitCost: number,
) =>
  dividedHalfUp(
    worth(item.onHand, item.unitCost) + worth(qty, unitCost),
    item.onHand + qty,
  );

export const isLow = ({ onHand, minLevel, archived }: StockItem) =>
  !archived && onHand < minLevel;
