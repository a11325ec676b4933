import { chunk, range } from 'es-toolkit';
import { PAGE_CHARACTERS, write, type Store } from './store';

/** A transaction holds 10 MiB, and a deleted document counts towards that at its full size. */
const REMOVED_TOGETHER = 10;

/** Stores a packed book, and gives the ids of its pages in order. */
export const writePages = (store: Store, whole: string) =>
  Promise.all(
    range(0, whole.length, PAGE_CHARACTERS).map(async from => {
      const id = store.newServerId();
      const packed = whole.slice(from, from + PAGE_CHARACTERS);
      const record = { id, companyId: store.companyId, packed };
      await write(store, [
        { collection: 'kpiPages', id, kind: 'create', record },
      ]);
      return id;
    }),
  );

export const removePages = (store: Store, ids: string[]) =>
  Promise.all(
    chunk(ids, REMOVED_TOGETHER).map(some =>
      write(
        store,
        some.map(id => ({ collection: 'kpiPages', id, kind: 'remove' })),
      ),
    ),
  );
