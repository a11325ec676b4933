import { readFile } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { pick } from '@react-native-documents/picker';
import { backedOut, fetchDocument } from '../media/pickedDocument';
import type { PickSpreadsheet } from './ports';

export const pickSpreadsheet: PickSpreadsheet = async () => {
  // Android's providers label CSV files with many types, so none is filtered out.
  const [picked] = await pick().catch((error: unknown) => {
    if (backedOut(error)) return [];
    throw error;
  });
  if (!picked) return null;

  const { uri, name, size } = await fetchDocument(picked);
  return {
    name,
    size,
    read: async () =>
      fromBase64(await readFile(decodeURIComponent(uri), 'base64')),
  };
};
