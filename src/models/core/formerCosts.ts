import type { Day } from './time';

/** An hourly cost that has been replaced, and the first day on which it no longer applied. */
export interface FormerCost<Cost = number> {
  until: Day;
  costPerHour: Cost;
}

export function costOn<Cost>(
  day: Day,
  current: Cost,
  former: FormerCost<Cost>[] = [],
) {
  const then = former.find(({ until }) => day < until);
  return then ? then.costPerHour : current;
}

/** A cost that is replaced on the day when it was set never applied. */
export const withFormerCost = <Cost>(
  replaced: FormerCost<Cost>,
  former: FormerCost<Cost>[] = [],
  firstDay: Day,
) =>
  replaced.until <= (former.at(-1)?.until ?? firstDay)
    ? former
    : [...former, replaced];
