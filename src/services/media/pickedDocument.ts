import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FileAt } from './ports';

/** The picker throws when it is closed with nothing chosen. */
export const backedOut = (error: unknown) =>
  isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

/** A document may live in a cloud drive, which tells its size only by handing it over. */
export async function fetchDocument(
  picked: DocumentPickerResponse,
): Promise<FileAt> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name: picked.name ?? '',
    mime: picked.type ?? '',
    size: (await stat(decodeURIComponent(copy.localUri))).size,
    seconds: null,
  };
}
