import { addDays, DAY, type Day } from '../core/time';
import type { PreventivePlan } from './records';

export const daysBetween = (from: Day, to: Day) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** How many due dates have passed with no order. Today's is not missed yet. */
export const missedBy = (
  { nextDue, intervalDays }: Pick<PreventivePlan, 'nextDue' | 'intervalDays'>,
  today: Day,
) => Math.max(0, Math.ceil(daysBetween(nextDue, today) / intervalDays));

/** Its first due date from today on. */
export const dueAfterSkip = (plan: PreventivePlan, today: Day) =>
  addDays(plan.nextDue, missedBy(plan, today) * plan.intervalDays);

export const isBehind = (plan: PreventivePlan, today: Day) =>
  plan.active && plan.nextDue < today;

/** For each of `length` days from `first`, the active plans that come due on it, today or later. */
export function comingPlans(
  plans: readonly PreventivePlan[],
  { first, length, today }: { first: Day; length: number; today: Day },
) {
  const byDay = Array.from({ length }, (): PreventivePlan[] => []);
  const earliest = Math.max(0, daysBetween(first, today));
  for (const plan of plans) {
    if (!plan.active) continue;
    const due = daysBetween(first, plan.nextDue);
    for (let index = Math.max(due, earliest); index < length; index++) {
      if ((index - due) % plan.intervalDays === 0) byDay[index]?.push(plan);
    }
  }
  return byDay;
}
