import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes a file or folder on the phone, if it is there. */
export async function clearPath(path: string) {
  if (await exists(path)) await unlink(path);
}
