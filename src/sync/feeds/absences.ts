import type { AnyRecord } from '@models/records';
import type { Tables } from '@store/records';
import { outdated, type Feed } from './feed';

/** How far a listener may run behind the reply to a command. */
export const LISTENER_LAG_MS = 30_000;

/**
 * Judges which of the records missing from one listener's answers have really gone. One that
 * reached the cache some other way while it listened may be newer than the answer. That one is
 * spared for a while, and `judgeAgain` is then given the latest answer.
 */
export function watchAbsences(
  feed: Feed,
  atFirst: Tables,
  judgeAgain: (answer: AnyRecord[]) => void,
) {
  let expected = new Set(outdated(atFirst, feed, []).map(({ id }) => id));
  let latest: AnyRecord[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    goneFrom(tables: Tables, answer: AnyRecord[]) {
      const missing = outdated(tables, feed, answer);
      const gone = missing.filter(({ id }) => expected.has(id));
      expected = new Set(answer.map(({ id }) => id));
      latest = answer;
      if (gone.length < missing.length) {
        timer ??= setTimeout(() => {
          timer = undefined;
          for (const { id } of missing) expected.add(id);
          judgeAgain(latest);
        }, LISTENER_LAG_MS);
      }
      return gone;
    },
    stop: () => clearTimeout(timer),
  };
}

export type Absences = ReturnType<typeof watchAbsences>;
