import { readFile, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type { PickSpreadsheet } from './ports';

export const pickSpreadsheet: PickSpreadsheet = async () => {
  // Android's providers label CSV files with many types, so none is filtered out.
  const [picked] = await pick().catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return [];
    throw error;
  });
  if (!picked) return null;

  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'incoming' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURI(copy.localUri);
  return {
    name: picked.name ?? '',
    size: (await stat(path)).size,
    read: async () => fromBase64(await readFile(path, 'base64')),
  };
};
