import { useCallback, useEffect, useMemo } from 'react';
import type { Catalogue } from '@models/queries/catalogues';
import { answer, type Query } from '@models/queries/query';
import { refKey, type Collection } from '@models/records';
import { recordAt, tableOf } from '@store/records';
import { selectView } from '@store/view';
import { feedKey, queryFeed, type Feed } from '@sync/feeds/feed';
import type { Load } from '@ui/states';
import { useOnline, useStored, useWorkspace } from './useWorkspace';

/** Keeps a feed live while the component is mounted. `atHand` says that the cache can answer meanwhile. */
function useFeed(feed: Feed | null, atHand: boolean): Load & { live: boolean } {
  const { feeds } = useWorkspace();
  const online = useOnline();
  const key = feed && feedKey(feed);
  useEffect(
    () => (key ? feeds.keep(JSON.parse(key) as Feed) : undefined),
    [feeds, key],
  );
  const heard = useStored(state => (key ? state.feeds[key] : 'live'));

  const statuses = {
    live: 'ready',
    denied: 'missing',
    failed: 'failed',
  } as const;
  const status = atHand
    ? 'ready'
    : heard
      ? statuses[heard]
      : online
        ? 'loading'
        : 'offline';
  return {
    status,
    live: heard === 'live',
    retry: () => key && feeds.restart(key),
  };
}

/** Every cached record of a kind, by id, with waiting changes applied. */
export const useTable = <C extends Collection>(collection: C) =>
  useStored(state => tableOf(selectView(state).tables, collection));

/** A collection that the device keeps whole, such as assets or departments. */
export function useCatalogue<C extends Catalogue>(collection: C) {
  const byId = useTable(collection);
  const records = useMemo(() => Object.values(byId), [byId]);
  return {
    byId,
    records,
    load: useFeed({ catalogue: collection }, records.length > 0),
  };
}

/** A live query, answered from the cache at once. Null asks nothing. */
export function useQuery<C extends Collection>(query: Query<C> | null) {
  const key = JSON.stringify(query);
  const table = useStored(
    state => query && tableOf(selectView(state).tables, query.collection),
  );
  const records = useMemo(
    () =>
      table ? answer(JSON.parse(key) as Query<C>, Object.values(table)) : [],
    [key, table],
  );
  const load = useFeed(query && queryFeed(query), records.length > 0);
  return {
    records,
    load,
    mayHaveMore: query !== null && records.length >= query.limit,
  };
}

/** One live record. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
) {
  const ref = id && /^[\w-]+$/.test(id) ? { collection, id } : null;
  const record = useStored(state =>
    ref ? recordAt(selectView(state).tables, ref) : undefined,
  );
  const onDeviceOnly = useStored(
    state =>
      ref !== null && record !== undefined && !recordAt(state.records, ref),
  );
  const heard = useFeed(
    ref && !onDeviceOnly ? { ref } : null,
    record !== undefined,
  );
  const load: Load =
    heard.status === 'ready' && !record
      ? { ...heard, status: 'missing' }
      : heard;
  return { record, load };
}

/** Tells whether a record has changes that are waiting or not synced. */
export function useSyncMarks() {
  const marks = useStored(
    state => selectView(state).marks,
    (a, b) =>
      a.size === b.size && [...a].every(([key, mark]) => b.get(key) === mark),
  );
  return useCallback(
    (collection: Collection, id: string) =>
      marks.get(refKey({ collection, id })),
    [marks],
  );
}
