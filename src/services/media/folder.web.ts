import { createStore, del, entries, get, set } from 'idb-keyval';
import type { OpenFolder } from './ports';

interface Copy {
  blob: Blob;
  keptAt: number;
}

export const openFolder: OpenFolder = name => {
  const store = createStore(`wrenchwell-files-${name}`, 'files');
  const addresses = new Map<string, string>();
  return {
    async keep(id, { uri, mime }) {
      // A picked file is only a pointer to the disk, where it may be moved or changed.
      const bytes = await (await fetch(uri)).arrayBuffer();
      const blob = new Blob([bytes], { type: mime });
      await set(id, { blob, keptAt: Date.now() } satisfies Copy, store);
      URL.revokeObjectURL(uri);
    },
    list: async () =>
      (await entries<string, Copy>(store)).map(([id, { keptAt }]) => ({
        id,
        keptAt,
      })),
    async uriOf(id) {
      const copy = await get<Copy>(id, store);
      if (!copy) throw new Error(`No copy of ${id}`);
      const uri = addresses.get(id) ?? URL.createObjectURL(copy.blob);
      addresses.set(id, uri);
      return uri;
    },
    async drop(id) {
      await del(id, store);
      URL.revokeObjectURL(addresses.get(id) ?? '');
      addresses.delete(id);
    },
  };
};
