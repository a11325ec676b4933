import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { extensionOf } from '@models/media/fileTypes';
import { newId } from '../device/ids';
import type { FileViewer } from './ports';

/** What was opened once opens again with no signal, until the system clears its caches. */
async function download(fromUrl: string, name: string) {
  const path = `${CachesDirectoryPath}/${name}`;
  if (!(await exists(path))) {
    const toFile = `${CachesDirectoryPath}/${newId()}.part`;
    const { statusCode } = await downloadFile({ fromUrl, toFile }).promise;
    if (statusCode !== 200) throw new Error(`The store answered ${statusCode}`);
    await moveFile(toFile, path);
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
