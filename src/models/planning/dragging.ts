import type { Day } from '../core/time';
import type { ServiceOrder } from '../orders/records';
import { sameShift, shiftOf, startOn, type Shift } from './board';

/** Where a dragged order can be held or let go. */
export type Spot =
  | ({ kind: 'shift' } & Shift)
  | { kind: 'day'; day: Day }
  | { kind: 'tray' }
  | { kind: 'turn'; weeks: number };

type Meaning =
  | { kind: 'stay' }
  | { kind: 'pastDay' }
  | { kind: 'started' }
  | { kind: 'unschedule' }
  | { kind: 'askWho'; scheduledStart: number }
  | { kind: 'book'; scheduledStart: number; shift: Shift };

/** What dropping an order on a spot asks for. A bare date keeps the person that it has. */
export function meaningOf(
  order: ServiceOrder,
  spot: Spot,
  { today, timeZone }: { today: Day; timeZone: string },
): Meaning {
  const current = shiftOf(order, timeZone);
  if (spot.kind === 'turn') return { kind: 'stay' };
  if (spot.kind === 'tray') {
    if (!current) return { kind: 'stay' };
    return { kind: order.startedAt === null ? 'unschedule' : 'started' };
  }
  const assigneeId = spot.kind === 'shift' ? spot.assigneeId : order.assigneeId;
  const shift = assigneeId ? { assigneeId, day: spot.day } : null;
  if (shift && sameShift(shift, current)) return { kind: 'stay' };
  if (spot.day < today) return { kind: 'pastDay' };
  const scheduledStart = startOn(order, spot.day, timeZone);
  return shift
    ? { kind: 'book', shift, scheduledStart }
    : { kind: 'askWho', scheduledStart };
}

/** An order as it was when it was picked up, with the version that the server had confirmed. */
export interface Grip {
  order: ServiceOrder;
  version: number | null;
}

/** What letting go on a spot would do. */
export interface Prospect {
  outlook: 'fine' | 'doubtful' | 'refused';
  text: string;
}

export interface DragRules {
  grip(order: ServiceOrder): Grip;
  prospect(order: ServiceOrder, spot: Spot): Prospect | null;
  /** The order has been held over a spot for a moment. */
  linger(spot: Spot): void;
  /** Whether the order has left its place. */
  drop(grip: Grip, spot: Spot): Promise<boolean>;
  select(order: ServiceOrder): void;
}
