import { sumOf } from '../core/numbers';
import {
  addDays,
  dayOf,
  endOfDay,
  instantAt,
  startOfDay,
  timeOfDay,
  type Day,
} from '../core/time';
import type { ServiceOrder } from '../orders/records';
import { priorities } from '../orders/terms';

export const WORKDAY_HOURS = 8;
export const WEEK_DAYS = 7;
const START_FROM_TRAY = '08:00';

/** One person's day. */
export interface Shift {
  assigneeId: string;
  day: Day;
}

export const mondayOf = (day: Day) =>
  addDays(day, -((new Date(day).getUTCDay() + 6) % WEEK_DAYS));

export const daysFrom = (first: Day, length = WEEK_DAYS) =>
  Array.from({ length }, (_, index) => addDays(first, index));

export const shiftOf = (
  {
    assigneeId,
    scheduledStart,
  }: Partial<Pick<ServiceOrder, 'assigneeId' | 'scheduledStart'>>,
  zone: string,
): Shift | null =>
  assigneeId && scheduledStart
    ? { assigneeId, day: dayOf(scheduledStart, zone) }
    : null;

export const sameShift = (a: Shift | null, b: Shift | null) =>
  a?.assigneeId === b?.assigneeId && a?.day === b?.day;

/** Rounded, so that tenths of an hour that add up to 8 are not a hair over it. */
export const hoursOf = (work: readonly { estimatedHours: number }[]) =>
  Math.round(sumOf(work, one => one.estimatedHours) * 1000) / 1000;

/** The hours already in a shift, without the order that is being moved. */
export function loadOf(
  orders: readonly ServiceOrder[],
  { assigneeId, day }: Shift,
  moved: ServiceOrder,
  zone: string,
) {
  const [from, to] = [startOfDay(day, zone), endOfDay(day, zone)];
  return hoursOf(
    orders.filter(
      order =>
        order.assigneeId === assigneeId &&
        order.id !== moved.id &&
        order.status !== 'cancelled' &&
        order.scheduledStart !== null &&
        order.scheduledStart >= from &&
        order.scheduledStart <= to,
    ),
  );
}

export const isOverloaded = (hours: number) => hours > WORKDAY_HOURS;

/** When an order dropped on a day starts: at the time of day that it had. */
export const startOn = (
  { scheduledStart }: ServiceOrder,
  day: Day,
  zone: string,
) =>
  instantAt(
    day,
    scheduledStart === null ? START_FROM_TRAY : timeOfDay(scheduledStart, zone),
    zone,
  );

/** For each person with work in the week, their orders on each of its days, by start. */
export function weekByPerson(
  orders: readonly ServiceOrder[],
  monday: Day,
  zone: string,
) {
  // Comparing with eight midnights is far cheaper than a zone conversion for each order.
  const midnights = daysFrom(monday, WEEK_DAYS + 1).map(day =>
    startOfDay(day, zone),
  );
  const weeks = new Map<string, ServiceOrder[][]>();
  const startOf = (order: ServiceOrder) => order.scheduledStart ?? 0;
  for (const order of orders) {
    const index = midnights.findIndex(at => at > startOf(order)) - 1;
    if (index < 0 || !order.assigneeId || order.status === 'cancelled')
      continue;
    const week = weeks.get(order.assigneeId) ?? [];
    weeks.set(order.assigneeId, week);
    (week[index] ??= []).push(order);
  }
  for (const week of weeks.values())
    week.forEach(day =>
      day.sort((a, b) => startOf(a) - startOf(b) || a.number - b.number),
    );
  return weeks;
}

/** Orders that wait for a place, the most urgent first. */
export const trayOf = (orders: readonly ServiceOrder[]) =>
  orders
    .filter(order => order.status === 'pending')
    .sort(
      (a, b) =>
        priorities.indexOf(b.priority) - priorities.indexOf(a.priority) ||
        a.deadline - b.deadline ||
        a.number - b.number,
    );

/** The planned starts of open orders that lie before a moment. */
export const startsLeftBefore = (orders: readonly ServiceOrder[], at: number) =>
  orders.flatMap(({ open, scheduledStart }) =>
    open && scheduledStart !== null && scheduledStart < at
      ? scheduledStart
      : [],
  );
