import { difference, isEqual, memoize, range } from 'es-toolkit';
import type { Write } from '@models/changes/draft';
import type { KpiDigest } from '@models/kpi/records';
import {
  FORMAT,
  pack,
  PAGE_CHARACTERS,
  unpack,
  write,
  type Store,
} from './store';

/** Someone else renewed the digest meanwhile. Starting again builds on their work. */
export class Overtaken extends Error {}

const pagesIn = (books: KpiDigest['books'] = {}) => Object.values(books).flat();

const removals = (ids: string[]) =>
  ids.map((id): Write => ({ collection: 'kpiPages', id, kind: 'remove' }));

/** One edition of a company's books, each read when it is first needed. */
export async function openDigest(store: Store) {
  const { companyId } = store;
  const ref = { collection: 'kpiDigests', id: companyId } as const;
  const [stored] = await store.readRecords([ref]);
  const usable = stored?.format === FORMAT ? stored : null;
  const books = { ...usable?.books };
  const cursors = { ...usable?.cursors };
  const rewritten = new Map<string, string>();

  const fetchBook = memoize(async (name: string) => {
    const pages = await store.readRecords(
      (books[name] ?? []).map(id => ({ collection: 'kpiPages', id }) as const),
    );
    if (pages.includes(null)) throw new Overtaken();
    return pages.map(page => page?.packed).join('');
  });

  async function writePages(whole: string) {
    const ids: string[] = [];
    for (const from of range(0, whole.length, PAGE_CHARACTERS)) {
      const id = store.newServerId();
      const packed = whole.slice(from, from + PAGE_CHARACTERS);
      const record = { id, companyId, packed };
      await write(store, [
        { collection: 'kpiPages', id, kind: 'create', record },
      ]);
      ids.push(id);
    }
    return ids;
  }

  return {
    cursors,
    pagesOf: (name: string) => books[name] ?? [],

    /** Gives the function that unpacks a book, since many fit in memory only while they are packed. */
    async fetch<Item>(name: string) {
      const packed = rewritten.get(name) ?? (await fetchBook(name));
      return () => (packed ? unpack<Item[]>(packed) : []);
    },

    rewrite: (name: string, items: unknown[]) =>
      void rewritten.set(name, pack(items)),

    /** Writes new pages beside the old, then switches to them and to the new cursors at once. */
    async save() {
      if (rewritten.size === 0 && isEqual(cursors, usable?.cursors ?? {}))
        return;
      for (const [name, packed] of rewritten)
        books[name] = await writePages(packed);
      const [before, after] = [pagesIn(stored?.books), pagesIn(books)];

      const switched = await store.transact(async transaction => {
        const [current] = await transaction.read([ref]);
        const unchanged = current?.rev === stored?.rev;
        const inUse = pagesIn((current as KpiDigest | null)?.books);
        const fields = { format: FORMAT, cursors, books };
        transaction.write(
          companyId,
          unchanged
            ? [
                { ...ref, kind: 'patch', fields },
                ...removals(difference(before, after)),
              ]
            : // A commit whose reply was lost is run again, and then finds its own pages in use.
              removals(difference(after, [...before, ...inUse])),
        );
        return unchanged;
      });
      if (!switched) throw new Overtaken();
    },
  };
}

export type Digest = Awaited<ReturnType<typeof openDigest>>;
