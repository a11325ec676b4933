import {
  attempt,
  type Draft,
  type Source,
  type Verdict,
} from '../changes/draft';
import { refKey, type Ref } from '../records';

type Settled<Value> = Exclude<Verdict<Value>, { kind: 'lacking' }>;

/**
 * Joins many decisions into one. Each is rehearsed first, so one that is refused leaves no writes
 * and stops no other, and the records that they lack are fetched together.
 */
export function decideEach<Item, Value>(
  items: readonly Item[],
  decide: (draft: Draft, item: Item) => Value,
) {
  // Outlives a run, because the joined decision starts again after every fetch.
  const asked = new Map<string, Ref>();

  return (draft: Draft) => {
    const rehearsal: Source = {
      partial: false,
      lookup: ref =>
        asked.has(refKey(ref))
          ? (draft.find(ref.collection, ref.id) ?? null)
          : undefined,
    };
    const settled = new Map<Item, Settled<Value>>();
    let waiting = items;
    while (waiting.length > 0) {
      draft.prefetch([...asked.values()]);
      const lacking: Ref[] = [];
      for (const item of waiting) {
        const verdict = attempt(rehearsal, trial => decide(trial, item));
        if (verdict.kind === 'lacking') lacking.push(...verdict.refs);
        else settled.set(item, verdict);
        if (verdict.kind === 'accepted') decide(draft, item);
      }
      for (const ref of lacking) asked.set(refKey(ref), ref);
      waiting = waiting.filter(item => !settled.has(item));
    }
    return settled;
  };
}
