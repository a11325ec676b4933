import type { Stored } from '../core/stored';

/** Quantities are whole thousandths of the item's unit. */
export interface StockItem extends Stored {
  sku: string;
  name: string;
  unit: string;
  /** Where it is kept in the store. */
  shelf: string;
  onHand: number;
  minLevel: number;
  /** The weighted average cost of one unit on hand. */
  unitCost: number;
  archived: boolean;
  /** The number of its latest ledger entry, or 0. */
  moveSeq: number;
  /** The latest time in its ledger, or 0. */
  movedAt: number;
  /** When it was last counted, the opening quantity aside, or 0. */
  countedAt: number;
  /** The ledger entry of that count. */
  countSeq?: number;
  /** Once orders have used it, its unit is fixed. */
  everIssued: boolean;
}

/** One line of an item's ledger. It is never changed or deleted. */
export interface StockMove extends Stored {
  itemId: string;
  seq: number;
  /** A correction offsets a receipt, issue or return that a count had seen before it arrived. */
  kind: 'receipt' | 'issue' | 'return' | 'count' | 'correction' | 'revaluation';
  /** What it added to the stock on hand; negative if it took some away. */
  qty: number;
  /** On hand after it. */
  balance: number;
  /** What a count found. Its balance also holds what moved before it arrived. */
  counted?: number;
  /** When the count was taken that this entry corrects, or that replaced this count. */
  laterCountAt?: number;
  /** What one unit of this entry was worth. */
  unitCost: number;
  partRequestId: string | null;
  orderNumber: number | null;
  note: string;
  userId: string;
  userName: string;
  at: number;
  recordedAt: number;
}

export const waitingStatuses = ['requested', 'approved'] as const;
export type PartRequestStatus =
  (typeof waitingStatuses)[number] | 'rejected' | 'withdrawn' | 'issued';

/** It carries enough of its order and item to be read alone, as a storekeeper reads no orders. */
export interface PartRequest extends Stored {
  orderId: string;
  orderNumber: number;
  orderTitle: string;
  orderOpen: boolean;
  assetTag: string | null;
  itemId: string;
  itemName: string;
  sku: string;
  unit: string;
  qty: number;
  note: string;
  status: PartRequestStatus;
  requestedBy: string;
  requestedByName: string;
  requestedAt: number;
  decidedBy: string | null;
  decidedByName: string | null;
  decidedAt: number | null;
  /** Why it was rejected. Null on one that was rejected because its order ended. */
  reason: string | null;
  issuedQty: number;
  returnedQty: number;
}

/** One issue to an order, with the id of its part request. `qty` and `cost` are net of returns. */
export interface Consumption extends Stored {
  orderId: string;
  orderNumber: number;
  orderTitle: string;
  assetId: string | null;
  departmentId: string | null;
  itemId: string;
  itemName: string;
  unit: string;
  qty: number;
  unitCost: number;
  cost: number;
  at: number;
}

export interface StockRecords {
  stockItems: StockItem;
  stockMoves: StockMove;
  partRequests: PartRequest;
  consumptions: Consumption;
}
