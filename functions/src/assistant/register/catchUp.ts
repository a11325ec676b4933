import { isEqual } from 'es-toolkit';
import { assistantQueries } from '@models/assistant/queries';
import { resumed, settledBy } from '@models/queries/bookmark';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import type { CompanyData } from '../companyData';
import type { Entries, Shelf, Summary } from './entries';

const REPAIRS_KEPT = 5000;

type EntryOn<S extends Shelf> =
  Entries[S] extends Map<string, infer Entry> ? Entry : never;

function follower<S extends Shelf, C extends Collection>(
  shelf: S,
  since: (syncedAt: number) => Query<C>,
  entryOf: (record: Records[C]) => EntryOn<S> | null,
  most = Infinity,
) {
  return async (data: CompanyData, summary: Summary, now: number) => {
    const mark = resumed(summary.bookmarks[shelf] ?? { syncedAt: 0 }, now);
    const query = since(mark.syncedAt);
    const found = new Map<string, EntryOn<S> | null>();
    let latest = mark.syncedAt;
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
    summary.bookmarks[shelf] = {
      ...mark,
      syncedAt: Math.min(latest, settledBy(now)),
    };
    return { read: found.size, changed };
  };
}

const { changedSince, repairsSince } = assistantQueries;

const followers = {
  assets: follower(
    'assets',
    since => changedSince('assetCards', since),
    ({ id, tag, name, category, locationId, departmentId, lifecycle }) =>
      lifecycle === 'retired'
        ? null
        : { id, tag, name, category, locationId, departmentId },
  ),
  locations: follower(
    'locations',
    since => changedSince('locations', since),
    ({ id, name, parentId, archived }) =>
      archived ? null : { id, name, parentId },
  ),
  departments: follower(
    'departments',
    since => changedSince('departments', since),
    ({ id, name }) => ({ id, name, parentId: null }),
  ),
  items: follower(
    'items',
    since => changedSince('stockItems', since),
    ({ id, sku, name, archived }) => (archived ? null : { id, sku, name }),
  ),
  repairs: follower(
    'repairs',
    repairsSince,
    ({ assetId, title, endedAt }) => ({
      assetId,
      title,
      endedAt: endedAt ?? 0,
    }),
    REPAIRS_KEPT,
  ),
};

/** Reads what was written since a shelf's bookmark. With none, that builds the shelf. */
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
