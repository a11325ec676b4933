import { useEffect, useMemo, useState } from 'react';
import { answer, sortOrder, type Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import { fetchPage } from '@services/firebase/listen';
import { recordsArrived, tableOf } from '@store/records';
import { selectView } from '@store/view';
import { announce } from './announce';
import { useQuery } from './useRecords';
import { useStored, useWorkspace } from './useWorkspace';

/** History: the first page is live, and `loadMore` reads each later page once. */
export function usePagedQuery<C extends Collection>(query: Query<C> | null) {
  const { backend, store } = useWorkspace();
  const key = JSON.stringify(query);
  const first = useQuery(query);
  const [paging, setPaging] = useState<{
    key: string;
    last: Records[C];
    done: boolean;
  } | null>(null);
  const [fetching, setFetching] = useState(false);
  const reached = paging?.key === key ? paging : null;

  const table = useStored(
    state =>
      reached && query && tableOf(selectView(state).tables, query.collection),
  );
  const records = useMemo(() => {
    if (!reached || !table) return first.records;
    const whole = { ...(JSON.parse(reached.key) as Query<C>), limit: Infinity };
    const order = sortOrder(whole);
    // Older records may be cached too, but with gaps between them.
    return answer(whole, Object.values(table)).filter(
      record => order(record, reached.last) <= 0,
    );
  }, [first.records, reached, table]);
  const hasMore = reached
    ? !reached.done
    : first.mayHaveMore && first.load.live;

  async function loadMore() {
    const last = records.at(-1);
    if (!query || !last || !hasMore || fetching) return;
    setFetching(true);
    const page = await fetchPage(
      backend,
      store.getState().claims.companyId,
      query,
      last,
    );
    setFetching(false);
    if (!page.ok) return announce(page);
    store.dispatch(recordsArrived(query.collection, page.value));
    setPaging({
      key,
      last: page.value.at(-1) ?? last,
      done: page.value.length < query.limit,
    });
  }

  return { records, load: first.load, hasMore, loadMore };
}

/** A value once it has stopped changing, so that typing does not ask the server at every key. */
export function useSettled<Value>(value: Value, milliseconds = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return settled;
}
