import type { Day } from '../core/time';
import type { ServiceOrder } from '../orders/records';
import type { PreventivePlan } from './records';

interface Person {
  id: string;
  name: string;
}

export interface PersonLane {
  kind: 'person';
  id: string;
  person: Person;
  /** The day that names the row in place of its person. */
  titledBy?: Day;
  cells: { day: Day; orders: ServiceOrder[] }[];
}

export interface ComingLane {
  kind: 'coming';
  id: string;
  cells: { day: Day; plans: PreventivePlan[] }[];
}

/** A row of the board. */
export type Lane = PersonLane | ComingLane;

/**
 * A row for each technician. Planners get one only with work that week, or if there is nobody
 * else. Someone who can no longer be assigned keeps theirs, so that no order is hidden.
 */
export function personLanes(
  assignable: readonly (Person & { plans: boolean })[],
  weeks: ReadonlyMap<string, ServiceOrder[][]>,
  days: readonly Day[],
): PersonLane[] {
  const onlyPlanners = assignable.every(person => person.plans);
  const known = new Set(assignable.map(person => person.id));
  const former = [...weeks]
    .filter(([id]) => !known.has(id))
    .map(([id, week]) => ({ id, name: week.flat()[0]?.assigneeName ?? '' }));
  return [
    ...assignable.filter(
      ({ id, plans }) => !plans || onlyPlanners || weeks.has(id),
    ),
    ...former,
  ].map(person => ({
    kind: 'person',
    id: person.id,
    person,
    cells: days.map((day, index) => ({
      day,
      orders: weeks.get(person.id)?.[index] ?? [],
    })),
  }));
}

export const onlyDay = <Row extends Lane>(lane: Row, day: Day): Row => ({
  ...lane,
  cells: lane.cells.filter(cell => cell.day === day),
});

/** One person's week as a row for each day. */
export const agendaOf = (lane: PersonLane): Lane[] =>
  lane.cells.map(({ day }) => ({
    ...onlyDay(lane, day),
    id: day,
    titledBy: day,
  }));
