import type { Catalogue } from '@models/queries/catalogues';
import { matches, sortOrder, type Query } from '@models/queries/query';
import type { AnyRecord, Collection, Ref } from '@models/records';
import { recordAt, tableOf, type Tables } from '@store/records';

/** Something kept live: a query, one record, or a whole catalogue synced by cursor. */
export type Feed = { query: Query } | { ref: Ref } | { catalogue: Catalogue };

export const feedKey = (feed: Feed) => JSON.stringify(feed);

export const queryFeed = <C extends Collection>(query: Query<C>): Feed => ({
  query: query as unknown as Query,
});

export const collectionOf = (feed: Feed) =>
  'query' in feed
    ? feed.query.collection
    : 'ref' in feed
      ? feed.ref.collection
      : feed.catalogue;

export const covers = (feed: Feed, record: AnyRecord) =>
  'query' in feed
    ? matches(feed.query, record)
    : !('ref' in feed) || feed.ref.id === record.id;

/** Cached records that should be in the server's answer and are not: they have changed or gone. */
export function outdated(
  tables: Tables,
  feed: Feed,
  answer: AnyRecord[],
): Ref[] {
  if ('catalogue' in feed) return [];
  if ('ref' in feed)
    return answer.length === 0 && recordAt(tables, feed.ref) ? [feed.ref] : [];

  const { collection, limit } = feed.query;
  const order = sortOrder(feed.query);
  const present = new Set(answer.map(({ id }) => id));
  // A full page says nothing of what sorts after it.
  const edge =
    answer.length < limit
      ? null
      : answer.reduce((last, record) =>
          order(record, last) > 0 ? record : last,
        );
  return Object.values(tableOf(tables, collection))
    .filter(
      record =>
        !present.has(record.id) &&
        covers(feed, record) &&
        (!edge || order(record, edge) < 0),
    )
    .map(({ id }) => ({ collection, id }));
}
