import type { Collection } from '../records';
import type { Query } from './query';

// Firestore keeps `syncedAt` as a Timestamp. Everywhere else it is a number of microseconds.

type TimestampClass = new (seconds: number, nanoseconds: number) => unknown;

export const microsecondsOf = (
  time?: { seconds: number; nanoseconds: number } | null,
) => (time ? time.seconds * 1e6 + Math.floor(time.nanoseconds / 1e3) : 0);

/** A query's conditions, and its position after a record, in the values that Firestore holds. */
export function inStoredTerms<C extends Collection>(
  Timestamp: TimestampClass,
  { where, orderBy }: Query<C>,
  after?: { id: string } | null,
) {
  const stored = (field: string, value: unknown) =>
    field === 'syncedAt' && typeof value === 'number'
      ? new Timestamp(Math.floor(value / 1e6), (value % 1e6) * 1e3)
      : value;
  return {
    conditions: where.map(
      ([field, operator, value]) =>
        [field, operator, stored(field, value)] as const,
    ),
    position: after && [
      ...(orderBy ? [stored(orderBy[0], Reflect.get(after, orderBy[0]))] : []),
      after.id,
    ],
  };
}
