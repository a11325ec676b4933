import { useMemo } from 'react';
import { holds } from '@models/access/permissions';
import { addDays, startOfDay, type Day } from '@models/core/time';
import { mondayOf, WEEK_DAYS } from '@models/planning/board';
import { planningQueries } from '@models/planning/queries';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useOpenOrders } from '../orders/useOpenOrders';

/** Every open order that the user may read, and the closed ones of the week around a day. */
export function useWeekOrders(day: Day) {
  const { actor, company } = useMember();
  const monday = mondayOf(day);
  const { records: open, load } = useOpenOrders();
  const { records: closed } = useQuery(
    planningQueries.closedBetween(
      holds(actor, 'order.readAll') ? null : actor.id,
      startOfDay(monday, company.timeZone),
      startOfDay(addDays(monday, WEEK_DAYS), company.timeZone),
    ),
  );
  return {
    monday,
    load,
    orders: useMemo(() => [...open, ...closed], [open, closed]),
  };
}
