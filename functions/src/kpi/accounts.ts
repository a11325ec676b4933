import { createHash } from 'node:crypto';
import { memoize, uniq, uniqBy } from 'es-toolkit';
import { booksOver, OPEN_BOOK, REGISTER_BOOK } from '@models/kpi/books';
import type { Accounts } from '@models/kpi/dashboard';
import { factKey, type Fact } from '@models/kpi/facts';
import { cut, isWhole, spanAround, type Span } from '@models/kpi/periods';
import {
  postingsIn,
  registerOf,
  serviceOf,
  type Listing,
} from '@models/kpi/register';
import {
  openWork,
  summarise,
  tally,
  touching,
  type Share,
} from '@models/kpi/tally';
import type { Digest } from './digest';
import {
  FORMAT,
  pack,
  PAGE_CHARACTERS,
  unpack,
  write,
  type Store,
} from './store';

interface Summary {
  /** The assets whose whereabouts it depends on. */
  assetIds: (string | null)[];
  /** By the start of the month, or of each day. */
  shares: Record<number, Share[]>;
}

/**
 * Answers from a digest that has caught up. What has ended comes from month and day summaries, and
 * only parts of a day from the facts. Hours in service and all that is open are counted live.
 */
export async function accountsIn(
  store: Store,
  digest: Digest,
  timeZone: string,
  now: number,
): Promise<Accounts> {
  const listings = (await digest.fetch<Listing>(REGISTER_BOOK))();
  const open = (await digest.fetch<Fact>(OPEN_BOOK))();
  const live = [...listings.map(serviceOf), ...open];
  const register = registerOf(listings);
  const postingsOf = postingsIn(register, timeZone);
  const count = (facts: Fact[], span: Span) =>
    tally(facts, span, postingsOf, now);

  async function withEnded<Value>(span: Span, work: (facts: Fact[]) => Value) {
    const books = await Promise.all(booksOver(span).map(digest.fetch<Fact>));
    return work(
      uniqBy(
        books.flatMap(unpacked => touching(unpacked(), span)),
        factKey,
      ),
    );
  }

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

  const summariesBy = (grain: 'month' | 'day') =>
    memoize(async (monthStart: number) => {
      const month = spanAround(monthStart, 'month', timeZone);
      const name = new Date((month.from + month.to) / 2).toISOString();
      const ref = {
        collection: 'kpiSummaries',
        id: `${store.companyId}_${grain}_${name.slice(0, 7)}`,
      } as const;
      const [stored] = await store.readRecords([ref]);
      const kept = stored && unpack<Summary>(stored.packed);
      if (kept && stored.basis === basisOf(month, kept)) return kept.shares;

      const made = await withEnded(month, facts => ({
        assetIds: uniq(facts.map(fact => fact.assetId)),
        shares: Object.fromEntries(
          cut(month, grain, timeZone).map(span => [
            span.from,
            summarise(count(facts, span)),
          ]),
        ),
      }));
      const fields = { basis: basisOf(month, made), packed: pack(made) };
      if (fields.packed.length <= PAGE_CHARACTERS)
        await write(store, [{ ...ref, kind: 'patch', fields }]);
      return made.shares;
    });
  const summaries = { month: summariesBy('month'), day: summariesBy('day') };

  async function endedIn(
    span: Span,
    [grain, ...finer]: ('month' | 'day')[],
  ): Promise<Share[]> {
    if (booksOver(span).flatMap(digest.pagesOf).length === 0) return [];
    if (!grain) return withEnded(span, facts => summarise(count(facts, span)));
    const parts = cut(span, grain, timeZone);
    if (parts.length !== 1) {
      const shares = parts.map(part => endedIn(part, [grain, ...finer]));
      return (await Promise.all(shares)).flat();
    }
    if (!isWhole(span, grain, timeZone)) return endedIn(span, finer);
    const month = spanAround(span.from, 'month', timeZone);
    return (await summaries[grain](month.from))[span.from] ?? [];
  }

  return {
    now,
    timeZone,
    register,
    sharesIn: async span => [
      ...(await endedIn(span, ['month', 'day'])),
      ...count(live, span),
    ],
    linesIn: span => withEnded(span, ended => count([...ended, ...live], span)),
    backlogAt: to =>
      withEnded({ from: to, to: to + 1 }, ended =>
        openWork(count([...ended, ...open], { from: -Infinity, to })),
      ),
  };
}
