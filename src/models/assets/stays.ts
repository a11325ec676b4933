import { groupBy, takeWhile } from 'es-toolkit';
import {
  endOfDay,
  instantAt,
  MINUTE,
  startOfDay,
  type Day,
} from '../core/time';
import { entryId } from './log';
import type { Transfer } from './records';

/** A stretch in one place. It includes its start and not its end. */
export interface Stay {
  start: number;
  /** Null for the present stay. */
  end: number | null;
  departmentId: string;
  locationId: string;
  /** The asset was out of service throughout. */
  retired: boolean;
  /** The entry that began it, with the names as they were then. */
  entry: Transfer;
}

/** The ids of the moves that these entries undo. */
export const undoneIds = (entries: readonly Transfer[]) =>
  new Set(
    entries.flatMap(({ assetId, voidsSeq }) =>
      voidsSeq === null ? [] : entryId(assetId, voidsSeq),
    ),
  );

/** The entries of one asset's log that still count, oldest first. An undone move never happened. */
export function countedEntries<
  Entry extends Pick<Transfer, 'seq' | 'voidsSeq'>,
>(log: readonly Entry[]) {
  const undone = new Set(log.map(entry => entry.voidsSeq));
  return log
    .filter(({ seq, voidsSeq }) => voidsSeq === null && !undone.has(seq))
    .sort((a, b) => a.seq - b.seq);
}

/** One asset's stays, oldest first, from its log in any order. */
export const staysOf = (log: readonly Transfer[]) =>
  countedEntries(log).map((entry, index, counted): Stay => ({
    start: entry.at,
    end: counted[index + 1]?.at ?? null,
    departmentId: entry.toDeptId,
    locationId: entry.toLocationId,
    retired: entry.kind === 'retired',
    entry,
  }));

export interface Period {
  start: number;
  end: number;
}

/** A whole day, or one minute of it. */
export function periodOf(day: Day, time: string, zone: string): Period {
  if (!time)
    return { start: startOfDay(day, zone), end: endOfDay(day, zone) + 1 };
  const start = instantAt(day, time, zone);
  return { start, end: start + MINUTE };
}

/** Of a log held in part, latest first: the entries with none missing after them, whose stays are certain. */
export const unbrokenPart = (log: readonly Transfer[], logSeq: number) =>
  takeWhile(
    log,
    (entry, index) => entry.seq === Math.max(logSeq, log[0]?.seq ?? 0) - index,
  );

/** "Where was it on…": the stays that share at least a moment with the period. */
export const staysDuring = (stays: readonly Stay[], period: Period) =>
  stays.filter(
    ({ start, end }) =>
      Math.max(start, period.start) < Math.min(end ?? Infinity, period.end),
  );

/** "What was here on…": the stays in service in a department, from all the entries that name it. */
export const staysIn = (
  departmentId: string,
  entries: readonly Transfer[],
  period: Period,
) =>
  Object.values(groupBy(entries, entry => entry.assetId))
    .flatMap(log => staysDuring(staysOf(log), period))
    .filter(stay => stay.departmentId === departmentId && !stay.retired);
