import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { extensionOf } from '@models/media/fileTypes';
import { clearPath } from './clearPath';
import type { OpenFolder } from './ports';

// Each copy has a directory of its own, whose time says when it was kept: the file's may be years old.
export const openFolder: OpenFolder = name => {
  const root = `${DocumentDirectoryPath}/attachments/${name}`;
  const placeOf = (id: string) => `${root}/${id}`;
  return {
    async keep(id, file) {
      await mkdir(placeOf(id));
      await copyFile(
        decodeURIComponent(file.uri),
        `${placeOf(id)}/file.${extensionOf(file.name)}`,
      );
    },
    async list() {
      await mkdir(root);
      return (await readDir(root)).map(({ name: id, mtime }) => ({
        id,
        keptAt: mtime?.getTime() ?? Date.now(),
      }));
    },
    async uriOf(id) {
      const [file] = await readDir(placeOf(id));
      if (!file) throw new Error(`No copy of ${id}`);
      return `file://${file.path}`;
    },
    drop: id => clearPath(placeOf(id)),
  };
};
