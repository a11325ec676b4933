import { createHash } from 'node:crypto';
import { memoize, uniq } from 'es-toolkit';
import { booksOver } from '@models/kpi/books';
import type { Fact } from '@models/kpi/facts';
import { cut, spanAround, type Span } from '@models/kpi/periods';
import type { Postings } from '@models/kpi/register';
import { summarise, tally, type Share } from '@models/kpi/tally';
import type { Digest } from './digest';
import { endedIn } from './ended';
import {
  FORMAT,
  pack,
  PAGE_CHARACTERS,
  unpack,
  write,
  type Store,
} from './store';

export type SummaryGrain = 'month' | 'day';

interface Summary {
  /** The assets whose whereabouts it depends on. */
  assetIds: (string | null)[];
  /** By the start of the month, or of each day. */
  shares: Record<number, Share[]>;
}

interface Reckoning {
  timeZone: string;
  postingsOf: Postings;
  now: number;
}

/** The sums of what has ended in a whole month or day, made when first needed and held packed. */
export function summariesIn(
  store: Store,
  digest: Digest,
  { timeZone, postingsOf, now }: Reckoning,
) {
  /** Nothing marks a summary as stale: it is used only while all that it was made from is the same. */
  const basisOf = (month: Span, { assetIds }: Summary) =>
    createHash('sha256')
      .update(
        JSON.stringify([
          FORMAT,
          timeZone,
          month,
          booksOver(month).map(digest.pagesOf),
          assetIds.map(id =>
            postingsOf(id)
              .filter(posting => posting.from < month.to)
              .map(({ to, ...beginning }) => beginning),
          ),
        ]),
      )
      .digest('base64');

  function make(month: Span, grain: SummaryGrain, facts: Fact[]) {
    const summary: Summary = {
      assetIds: uniq(facts.map(fact => fact.assetId)),
      shares: Object.fromEntries(
        cut(month, grain, timeZone).map(span => [
          span.from,
          summarise(tally(facts, span, postingsOf, now)),
        ]),
      ),
    };
    return { basis: basisOf(month, summary), packed: pack(summary) };
  }

  const packedBy = (grain: SummaryGrain) =>
    memoize(async (monthStart: number) => {
      const month = spanAround(monthStart, 'month', timeZone);
      const name = new Date((month.from + month.to) / 2).toISOString();
      const ref = {
        collection: 'kpiSummaries',
        id: `${store.companyId}_${grain}_${name.slice(0, 7)}`,
      } as const;
      const [stored] = await store.readRecords([ref]);
      if (stored && stored.basis === basisOf(month, unpack(stored.packed)))
        return stored.packed;

      const fields = await endedIn(digest, month).then(facts =>
        make(month, grain, facts),
      );
      if (fields.packed.length <= PAGE_CHARACTERS)
        await write(store, [{ ...ref, kind: 'patch', fields }]);
      return fields.packed;
    });
  const packedOf = { month: packedBy('month'), day: packedBy('day') };

  return async ({ from }: Span, grain: SummaryGrain) => {
    const month = spanAround(from, 'month', timeZone);
    const packed = await packedOf[grain](month.from);
    return () => unpack<Summary>(packed).shares[from] ?? [];
  };
}
