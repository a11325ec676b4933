import { intersectionBy } from 'es-toolkit';
import type { AnyRecord } from '@models/records';
import type { Tables } from '@store/records';
import { outdated, type Feed } from './feed';

/** How far a listener may run behind the reply to a command. */
export const LISTENER_LAG_MS = 30_000;

const idOf = ({ id }: { id: string }) => id;

/**
 * Judges which of the records missing from one listener's answers have really gone. One that
 * reached the cache some other way while it listened may be newer than the answer, and is spared.
 */
export function watchAbsences(feed: Feed, atFirst: Tables) {
  let expected = new Set(outdated(atFirst, feed, []).map(idOf));
  let latest: AnyRecord[] | undefined;
  let doubted: { id: string }[] = [];

  return {
    goneFrom(tables: Tables, answer: AnyRecord[]) {
      const gone = outdated(tables, feed, answer).filter(({ id }) =>
        expected.has(id),
      );
      expected = new Set(answer.map(idOf));
      latest = answer;
      return gone;
    },

    /** Whether a cached record was missing from the answer when this was last asked, and still is. */
    stillInDoubt(tables: Tables) {
      const earlier = doubted;
      doubted = latest ? outdated(tables, feed, latest) : [];
      return intersectionBy(earlier, doubted, idOf).length > 0;
    },
  };
}

export type Absences = ReturnType<typeof watchAbsences>;
