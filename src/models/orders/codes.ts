import type { OrderStatus } from './terms';

/** A status as a code means "not while the order is in this status". */
export type OrderRefusal =
  | OrderStatus
  | 'notAssignee'
  | 'assetRetired'
  | 'cannotWork'
  | 'pastDay'
  | 'handOverReason'
  | 'stepsLeft'
  | 'stepRemoved'
  | 'nothingChanged'
  | 'sameDeadline'
  | 'clockRunning'
  | 'laborBackwards'
  | 'laborInFuture'
  | 'laborOverlaps';
