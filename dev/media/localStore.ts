import {
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { clearPath } from '@services/media/clearPath';
import type { MediaStore } from '@services/media/MediaStore';

const pathOf = (key: string) => `${DocumentDirectoryPath}/media-store/${key}`;

/** Keeps files in the app's folder on one phone, where no other device can open them. */
const localStore: MediaStore = {
  async put({ uri }, key) {
    const path = pathOf(key);
    const arriving = `${path}.part`;
    await mkdir(path.slice(0, path.lastIndexOf('/')));
    // iOS neither copies nor moves over a file that exists.
    await clearPath(arriving);
    await copyFile(uri, arriving);
    await clearPath(path);
    await moveFile(arriving, path);
  },
  getUrl: async key => `file://${pathOf(key)}`,
  remove: key => clearPath(pathOf(key)),
};

export default localStore;
