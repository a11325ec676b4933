import type { PartRequestStatus } from './records';

/** A status as a code means "not while the part request is in this status". */
export type StockRefusal =
  | PartRequestStatus
  | 'skuTaken'
  | 'nothingChanged'
  | 'unitFixed'
  | 'unitChanged'
  | 'stillOnHand'
  | 'overLimit'
  | 'movedSinceCount'
  | 'shortBeforeCount'
  | 'countTooOld'
  | 'tooManyRequests'
  | 'notAuthor'
  | 'orderEnded'
  | 'overRequested'
  | 'overOnHand'
  | 'overIssued';

export type StockNotice =
  'low' | 'requested' | 'approved' | 'rejected' | 'issued';
