import { difference, isEqual, memoize, union } from 'es-toolkit';
import type { KpiDigest } from '@models/kpi/records';
import { removePages, writePages } from './pages';
import { FORMAT, pack, unpack, type Store } from './store';

/** Someone else renewed the digest meanwhile. Starting again builds on their work. */
export class Overtaken extends Error {}

const pagesIn = (books: KpiDigest['books'] = {}) => Object.values(books).flat();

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

  return {
    cursors,
    pagesOf: (name: string) => books[name] ?? [],

    /** Gives the function that unpacks a book, since many fit in memory only while they are packed. */
    async fetch<Item>(name: string) {
      const packed = rewritten.get(name) ?? (await fetchBook(name));
      return () => (packed ? unpack<Item[]>(packed) : []);
    },

    forget: (name: string) => void fetchBook.cache.delete(name),

    rewrite: (name: string, items: unknown[]) =>
      void rewritten.set(name, pack(items)),

    /** Writes new pages beside the old, switches to them and to the new cursors at once, and clears up. */
    async save() {
      if (rewritten.size === 0 && isEqual(cursors, usable?.cursors ?? {}))
        return;
      await Promise.all(
        [...rewritten].map(async ([name, packed]) => {
          books[name] = await writePages(store, packed);
        }),
      );

      const { switched, inUse } = await store.transact(async transaction => {
        const [current] = (await transaction.read([ref])) as [KpiDigest | null];
        // A commit whose reply was lost is run again, and then finds its own pages in use.
        if (current?.rev !== stored?.rev)
          return { switched: false, inUse: current?.books };
        const fields = { format: FORMAT, cursors, books };
        transaction.write(companyId, [{ ...ref, kind: 'patch', fields }]);
        return { switched: true, inUse: books };
      });
      const known = union(pagesIn(stored?.books), pagesIn(books));
      await removePages(store, difference(known, pagesIn(inUse)));
      if (!switched) throw new Overtaken();
    },
  };
}

export type Digest = Awaited<ReturnType<typeof openDigest>>;
