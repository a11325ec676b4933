import { booksOver, OPEN_BOOK, REGISTER_BOOK } from '@models/kpi/books';
import type { Accounts } from '@models/kpi/dashboard';
import type { Fact } from '@models/kpi/facts';
import { cut, isWhole, type Span } from '@models/kpi/periods';
import {
  postingsIn,
  registerOf,
  serviceOf,
  type Listing,
} from '@models/kpi/register';
import { openWork, tally, type Share } from '@models/kpi/tally';
import type { Digest } from './digest';
import { endedByBook, endedIn } from './ended';
import type { Store } from './store';
import { summariesIn, type SummaryGrain } from './summaries';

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
  const summaryOf = summariesIn(store, digest, { timeZone, postingsOf, now });

  async function enterEnded(
    span: Span,
    grains: SummaryGrain[],
    enter: (shares: Share[]) => void,
  ): Promise<unknown> {
    if (booksOver(span).flatMap(digest.pagesOf).length === 0) return;
    const [grain, ...finer] = grains;
    if (!grain) return enter(count(await endedIn(digest, span), span));
    const parts = cut(span, grain, timeZone);
    if (parts.length !== 1)
      return Promise.all(parts.map(part => enterEnded(part, grains, enter)));
    return isWhole(span, grain, timeZone)
      ? enter((await summaryOf(span, grain))())
      : enterEnded(span, finer, enter);
  }

  return {
    now,
    timeZone,
    register,
    async enterShares(span, enter) {
      enter(count(live, span));
      await enterEnded(span, ['month', 'day'], enter);
    },
    async enterLines(span, enter) {
      enter(count(live, span));
      for await (const facts of endedByBook(digest, span))
        enter(count(facts, span));
    },
    async backlogAt(to) {
      const ended = await endedIn(digest, { from: to, to: to + 1 });
      return openWork(count([...ended, ...open], { from: -Infinity, to }));
    },
  };
}
