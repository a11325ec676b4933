import type { Stored } from '../core/stored';

/** Proof that a change was applied, written in the change's own transaction. */
export interface Receipt extends Stored {
  userId: string;
  name: string;
  subject: string;
  /** The version that the next change in the chain builds on. */
  version: number | null;
  at: number;
}

/** Reserves a value, such as a tag, for one record of a company. */
export interface UniqueKey extends Stored {
  ownerId: string;
}

export interface Counter extends Stored {
  lastOrderNumber: number;
}

export interface ChangeRecords {
  receipts: Receipt;
  uniqueKeys: UniqueKey;
  counters: Counter;
}
