import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { MediaStore } from '@services/media/MediaStore';

const pathOf = (key: string) => `${DocumentDirectoryPath}/media-store/${key}`;

async function clear(path: string) {
  if (await exists(path)) await unlink(path);
}

/** Keeps files in the app's folder on one phone, where no other device can open them. */
const localStore: MediaStore = {
  async put({ uri }, key) {
    const path = pathOf(key);
    const arriving = `${path}.part`;
    await mkdir(path.slice(0, path.lastIndexOf('/')));
    // iOS neither copies nor moves over a file that exists.
    await clear(arriving);
    await copyFile(uri, arriving);
    await clear(path);
    await moveFile(arriving, path);
  },
  getUrl: async key => `file://${pathOf(key)}`,
  remove: key => clear(pathOf(key)),
};

export default localStore;
