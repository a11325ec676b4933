import { isEqual } from 'es-toolkit';
import { assistantQueries } from '@models/assistant/queries';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import type { CompanyData } from '../companyData';
import type { Entries, Shelf, Summary } from './entries';

const REPAIRS_KEPT = 5000;
/** Writes this recent are read again, in case one stamped earlier was still on its way. */
const SETTLING_MS = 10_000;

type EntryOn<S extends Shelf> =
  Entries[S] extends Map<string, infer Entry> ? Entry : never;

function follower<S extends Shelf, C extends Collection>(
  shelf: S,
  since: (cursor: number) => Query<C>,
  entryOf: (record: Records[C]) => EntryOn<S> | null,
  most = Infinity,
) {
  return async (data: CompanyData, summary: Summary, now: number) => {
    const cursor = summary.cursors[shelf] ?? 0;
    const query = since(cursor);
    const found = new Map<string, EntryOn<S> | null>();
    let latest = cursor;
    let page: Records[C][] = [];
    do {
      page = await data.ask(query, page.at(-1));
      for (const record of page) {
        found.set(record.id, entryOf(record));
        latest = Math.max(latest, record.syncedAt ?? 0);
      }
    } while (page.length === query.limit && found.size < most);

    const entries = summary.entries[shelf] as Map<string, EntryOn<S>>;
    let changed = false;
    for (const [id, entry] of found) {
      changed ||= !isEqual(entries.get(id) ?? null, entry);
      if (entry) entries.set(id, entry);
      else entries.delete(id);
    }
    summary.cursors[shelf] = Math.min(latest, (now - SETTLING_MS) * 1000);
    return { read: found.size, changed };
  };
}

const { changedSince, repairsSince } = assistantQueries;

const followers = {
  assets: follower(
    'assets',
    cursor => changedSince('assetCards', cursor),
    ({ id, tag, name, category, locationId, departmentId, lifecycle }) =>
      lifecycle === 'retired'
        ? null
        : { id, tag, name, category, locationId, departmentId },
  ),
  locations: follower(
    'locations',
    cursor => changedSince('locations', cursor),
    ({ id, name, parentId, archived }) =>
      archived ? null : { id, name, parentId },
  ),
  departments: follower(
    'departments',
    cursor => changedSince('departments', cursor),
    ({ id, name }) => ({ id, name, parentId: null }),
  ),
  items: follower(
    'items',
    cursor => changedSince('stockItems', cursor),
    ({ id, sku, name, archived }) => (archived ? null : { id, sku, name }),
  ),
  repairs: follower(
    'repairs',
    repairsSince,
    ({ assetId, title, endedAt }) =>
      assetId ? { assetId, title, endedAt: endedAt ?? 0 } : null,
    REPAIRS_KEPT,
  ),
};

/** Reads what was written since a shelf's cursor. With no cursor, that builds the shelf. */
export async function catchUp(
  data: CompanyData,
  summary: Summary,
  shelf: Shelf,
  now: number,
) {
  const progress = await followers[shelf](data, summary, now);
  const { repairs } = summary.entries;
  if (repairs.size > REPAIRS_KEPT) {
    [...repairs]
      .sort(([, a], [, b]) => b.endedAt - a.endedAt)
      .slice(REPAIRS_KEPT)
      .forEach(([id]) => repairs.delete(id));
  }
  return progress;
}
