import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Mutex } from 'async-mutex';
import { extensionOf } from '@models/media/fileTypes';
import { newId } from '../device/ids';
import { clearPath } from './clearPath';
import type { FileViewer } from './ports';

// A preview and a tap on Open may ask for one file together, and iOS does not move over a file.
const arrivals = new Mutex();

/** A file is fetched once, until the system clears its caches. */
async function download(fromUrl: string, name: string) {
  const path = `${CachesDirectoryPath}/${name}`;
  if (!(await exists(path))) {
    const toFile = `${CachesDirectoryPath}/${newId()}.part`;
    try {
      const { statusCode } = await downloadFile({ fromUrl, toFile }).promise;
      if (statusCode !== 200)
        throw new Error(`The store answered ${statusCode}`);
      await arrivals.runExclusive(async () => {
        if (!(await exists(path))) await moveFile(toFile, path);
      });
    } finally {
      await clearPath(toFile);
    }
  }
  return `file://${path}`;
}

export const fileViewer: FileViewer = {
  handsOverBy: 'open',
  bring: async (id, { uri, name }) => ({
    uri: uri.startsWith('file:')
      ? uri
      : await download(uri, `${id}.${extensionOf(name)}`),
    release() {},
  }),
  async handOver({ uri, name, mime }) {
    await viewDocument({ uri, mimeType: mime, headerTitle: name });
  },
};
