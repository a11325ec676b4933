import type { Stored } from '../core/stored';

/** Quantities are whole thousandths of the item's unit. */
export interface StockItem extends Stored {
  sku: string;
  name: string;
  unit: string;
  onHand: number;
  minLevel: number;
  unitCost: number;
}

export interface StockMove extends Stored {
  itemId: string;
  kind: 'receipt' | 'issue' | 'return' | 'count';
  qty: number;
  at: number;
}

export interface PartRequest extends Stored {
  orderId: string;
  itemId: string;
  qty: number;
  status: 'requested' | 'approved' | 'rejected' | 'issued';
  requestedBy: string;
  decidedBy: string | null;
}

/** One issue to an order. `qty` and `cost` are net of returns. */
export interface Consumption extends Stored {
  orderId: string;
  orderNumber: number;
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
