import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Cursor } from '@models/core/stored';
import type {
  AnyRecord,
  Collection,
  Filed,
  Records,
  Ref,
} from '@models/records';

export type ById<C extends Collection = Collection> = Readonly<
  Record<string, Records[C]>
>;

/** The records of one collection that the server has confirmed. */
export interface Table {
  byId: ById;
  /** For a catalogue: how far it has been read. */
  cursor: Cursor | null;
}

export type Tables = Partial<Record<Collection, Table>>;

export const deviceCollections = [
  'companies',
  'profiles',
  'users',
  'colleagues',
  'invitations',
  'departments',
  'locations',
  'assets',
  'assetCards',
  'transfers',
  'downtimes',
  'requests',
  'orders',
  'orderSummaries',
  'events',
  'plans',
  'stockItems',
  'stockMoves',
  'partRequests',
  'consumptions',
  'attachments',
  'chatMessages',
  'supportThreads',
  'supportMessages',
  'notifications',
] as const satisfies readonly Collection[];

export interface News {
  records?: Filed[];
  gone?: Ref[];
  cursors?: Partial<Record<Collection, Cursor>>;
}

export const recordsChanged = createAction<News>('records/changed');
export const recordsArrived = <C extends Collection>(
  collection: C,
  records: Records[C][],
) =>
  recordsChanged({ records: records.map(record => ({ collection, record })) });
export const tablesCleared =
  createAction<readonly Collection[]>('records/cleared');

const emptyTable: Table = { byId: {}, cursor: null };

export const tableOf = <C extends Collection>(tables: Tables, collection: C) =>
  (tables[collection] ?? emptyTable).byId as ById<C>;

export function recordAt<C extends Collection>(
  tables: Tables,
  { collection, id }: Ref<C>,
) {
  const byId = tableOf(tables, collection);
  return Object.hasOwn(byId, id) ? byId[id] : undefined;
}

/** An order brings its latest events with it, so history need not wait for the trigger. */
function recordsFor(
  collection: Collection,
  { collection: source, record }: Filed,
): AnyRecord[] {
  if (source === collection) return [record];
  return collection === 'events' && 'stamp' in record ? record.stamp : [];
}

export function withNews(
  collection: Collection,
  table: Table = emptyTable,
  news: News,
): Table {
  const records =
    news.records?.flatMap(filed => recordsFor(collection, filed)) ?? [];
  const gone = news.gone?.filter(ref => ref.collection === collection) ?? [];
  const cursor = news.cursors?.[collection] ?? table.cursor;
  if (records.length + gone.length === 0)
    return cursor === table.cursor ? table : { ...table, cursor };

  const byId = { ...table.byId };
  for (const { id } of gone) delete byId[id];
  for (const record of records) {
    if ((record.rev ?? 0) >= (byId[record.id]?.rev ?? 0))
      byId[record.id] = record;
  }
  return { byId, cursor };
}

// Written without Immer, whose proxies cost more than one copy of a 5,000-record table.
export const tableReducer =
  (collection: Collection) =>
  (table: Table = emptyTable, action: UnknownAction): Table => {
    if (recordsChanged.match(action))
      return withNews(collection, table, action.payload);
    return tablesCleared.match(action) && action.payload.includes(collection)
      ? emptyTable
      : table;
  };
