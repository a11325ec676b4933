import { MINUTE } from '../core/time';

// A write is stamped when it arrives, and may commit after one that arrived later. In microseconds:
const USUAL_DELAY = 10_000 * 1000;
/** Firestore ends a transaction after 270 s. The rest allows for clocks. */
const LONGEST_DELAY = 5 * MINUTE * 1000;

/** How far a summary on the server has read a collection, in the order of its writes. */
export interface Bookmark {
  syncedAt: number;
  /** Writes stamped up to here had all committed before the reading began. */
  sureUpTo?: number;
}

/** The furthest that a bookmark may move now. Later writes are read again next time. */
export const settledBy = (now: number) => now * 1000 - USUAL_DELAY;

/**
 * Where to read on from. At most every five minutes it goes back over what was too recent to be
 * sure of, so no write is missed for good, and a burst such as an import is not read on every call.
 */
export function resumed<Mark extends Bookmark>(mark: Mark, now: number): Mark {
  const { syncedAt, sureUpTo = syncedAt } = mark;
  const sureNow = now * 1000 - LONGEST_DELAY;
  return sureNow - sureUpTo < LONGEST_DELAY
    ? { ...mark, sureUpTo }
    : { ...mark, syncedAt: Math.min(syncedAt, sureUpTo), sureUpTo: sureNow };
}
