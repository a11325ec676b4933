import { weakMapMemoize } from '@reduxjs/toolkit';
import { partition } from 'es-toolkit';
import { holds } from '@models/access/permissions';
import { fold } from '@models/core/words';
import { isLow } from '@models/stock/quantities';
import { stockQueries } from '@models/stock/queries';
import { recordAt, type ById } from '@store/records';
import { useQuery, useTable } from '../core/useRecords';
import { useMember, useStored } from '../core/useWorkspace';

/** Puts "M8" before "M10". Comparing these is many times quicker on a phone than a collator. */
const sortKey = (name: string) =>
  fold(name).replace(/\d+/g, digits => digits.padStart(8, '0'));

const shelved = weakMapMemoize((byId: ById<'stockItems'>) => {
  const sorted = Object.values(byId)
    .map(item => ({ item, key: `${sortKey(item.name)} ${item.sku}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
  const [archived, all] = partition(sorted, item => item.archived);
  return { all, low: all.filter(isLow), archived };
});

/** The items by name, sorted once for every screen that shows them. */
export const useItemLists = () => shelved(useTable('stockItems'));

/** An item's latest confirmed ledger entry. Counting this device's waiting entries would hide as many of others'. */
export function useSeenSeq(id: string) {
  const seenSeq = useStored(
    ({ records }) =>
      recordAt(records, { collection: 'stockItems', id })?.moveSeq ?? 0,
  );
  return () => ({ seenSeq });
}

/** The part requests that wait for the store, for those who may answer them. */
export const usePartQueue = () =>
  useQuery(
    holds(useMember().actor, 'part.issue') ? stockQueries.waiting() : null,
  );

export const useQueueLength = () => usePartQueue().records.length;
