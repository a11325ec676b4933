import { groupBy, isEqual } from 'es-toolkit';
import { bookAt, booksOf, OPEN_BOOK, REGISTER_BOOK } from '@models/kpi/books';
import { factKey, factOf, type Fact } from '@models/kpi/facts';
import { kpiQueries } from '@models/kpi/queries';
import type { Source } from '@models/kpi/records';
import { amended, listingOf, type Listing } from '@models/kpi/register';
import { resumed, settledBy } from '@models/queries/bookmark';
import type { Records } from '@models/records';
import type { Digest } from './digest';
import type { Store } from './store';

/** How much of each source one round takes in, so that it fits in a call's time and memory. */
const RECORDS_A_ROUND = 3000;

const BEGINNING = { syncedAt: 0, id: '-' };

/** Puts facts in their books, and takes their earlier versions out of the books they were in. */
async function file(digest: Digest, facts: Fact[]) {
  const read = async (name: string) =>
    new Map(
      (await digest.fetch<Fact>(name))().map(fact => [factKey(fact), fact]),
    );
  const open = await read(OPEN_BOOK);
  const edits: { book: string; key: string; fact?: Fact }[] = [];

  const byHome = groupBy(facts, fact => bookAt(fact.filedAt));
  for (const [home, arrivals] of Object.entries(byHome)) {
    const ended = arrivals.every(fact => open.has(factKey(fact)))
      ? null
      : await read(home);
    for (const fact of arrivals) {
      const key = factKey(fact);
      const earlier = open.get(key) ?? ended?.get(key);
      if (isEqual(earlier, fact)) continue;
      for (const book of earlier ? booksOf(earlier) : [])
        edits.push({ book, key });
      for (const book of booksOf(fact)) edits.push({ book, key, fact });
    }
  }

  const byBook = groupBy(edits, edit => edit.book);
  // One stop with a mistyped year is in hundreds of books, too many to fetch one after another.
  await Promise.all(Object.keys(byBook).map(digest.fetch));
  for (const [name, changes] of Object.entries(byBook)) {
    const book = await read(name);
    for (const { key, fact } of changes) {
      if (fact) book.set(key, fact);
      else book.delete(key);
    }
    digest.rewrite(name, [...book.values()]);
  }
}

/**
 * Takes one round of what was written since the digest's cursors into its books, and says whether
 * that was all. A digest with no cursors is thereby rebuilt from the records.
 */
export async function catchUp(store: Store, digest: Digest, now: number) {
  let complete = true;

  async function news<C extends Source, Item>(
    source: C,
    itemOf: (record: Records[C]) => Item,
  ) {
    const query = kpiQueries.changes(source);
    // A record that is written again between two pages comes twice, and the later one stands.
    const items = new Map<string, Item>();
    let after = resumed(digest.cursors[source] ?? BEGINNING, now);
    digest.cursors[source] = after;
    for (let settled = 0; settled < RECORDS_A_ROUND;) {
      const page = await store.ask(store.companyId, query, after);
      for (const record of page) {
        items.set(record.id, itemOf(record as Records[C]));
        after = { ...after, id: record.id, syncedAt: record.syncedAt ?? 0 };
        if (after.syncedAt > settledBy(now)) continue;
        digest.cursors[source] = after;
        settled++;
      }
      if (page.length < query.limit) return [...items.values()];
    }
    complete = false;
    return [...items.values()];
  }

  const [assets, transfers, ...facts] = await Promise.all([
    news('assets', listingOf.assets),
    news('transfers', listingOf.transfers),
    news('downtimes', factOf.downtimes),
    news('orders', factOf.orders),
    news('requests', factOf.requests),
    news('consumptions', factOf.consumptions),
  ]);
  if (assets.length + transfers.length > 0) {
    const register = (await digest.fetch<Listing>(REGISTER_BOOK))();
    const listings = amended(register, [...assets, ...transfers]);
    if (!isEqual(listings, register)) digest.rewrite(REGISTER_BOOK, listings);
  }
  await file(digest, facts.flat());
  await digest.save();
  return complete;
}
