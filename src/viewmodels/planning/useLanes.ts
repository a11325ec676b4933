import { useMemo } from 'react';
import { useFormat } from '@i18n/useFormat';
import { holds } from '@models/access/permissions';
import { sumOf } from '@models/core/numbers';
import type { Day } from '@models/core/time';
import { searchableText, searchFor } from '@models/core/words';
import type { ServiceOrder } from '@models/orders/records';
import { daysFrom, WEEK_DAYS, weekByPerson } from '@models/planning/board';
import {
  agendaOf,
  onlyDay,
  personLanes,
  type ComingLane,
} from '@models/planning/lanes';
import { comingPlans } from '@models/planning/recurrence';
import { useTable } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';
import { useTechnicians } from '../orders/useTechnicians';

interface Framing {
  monday: Day;
  shownDay: Day | null;
  /** What was typed to find a person. */
  typed: string;
  cramped: boolean;
}

/** The rows of the board: everyone's for those who read all orders, and otherwise the user's own. */
export function useLanes(
  orders: readonly ServiceOrder[],
  { monday, shownDay, typed, cramped }: Framing,
) {
  const { actor } = useMember();
  const { today, timeZone } = useFormat();
  const technicians = useTechnicians();
  const plans = useTable('plans');
  const seesAll = holds(actor, 'order.readAll');
  const asAgenda = cramped && !seesAll && !shownDay;

  const { people, days } = useMemo(() => {
    const week = daysFrom(monday);
    const rows = personLanes(
      seesAll ? technicians : [{ ...actor, plans: false }],
      weekByPerson(orders, monday, timeZone),
      week,
    );
    return {
      people: rows,
      days: week.map((day, index) => ({
        day,
        count: sumOf(rows, row => row.cells[index]?.orders.length ?? 0),
      })),
    };
  }, [actor, monday, orders, seesAll, technicians, timeZone]);

  const coming = useMemo((): ComingLane => {
    const due = comingPlans(Object.values(plans), {
      first: monday,
      length: WEEK_DAYS,
      today,
    });
    const cells = daysFrom(monday).map((day, index) => ({
      day,
      plans: due[index] ?? [],
    }));
    return { kind: 'coming', id: 'coming', cells };
  }, [monday, plans, today]);

  const lanes = useMemo(() => {
    if (asAgenda) return people.flatMap(agendaOf);
    const wanted = searchFor(typed);
    const rows = typed
      ? people.filter(({ person }) => wanted(searchableText(person.name)))
      : [coming, ...people];
    return rows
      .map(lane => (shownDay ? onlyDay(lane, shownDay) : lane))
      .filter(
        lane =>
          lane.kind === 'person' ||
          lane.cells.some(cell => cell.plans.length > 0),
      );
  }, [asAgenda, coming, people, shownDay, typed]);

  return {
    lanes,
    days,
    seesAll,
    headcount: people.length,
    rowPerDay: asAgenda || shownDay !== null,
  };
}
