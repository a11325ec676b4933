import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { ClearScratchFiles } from './ports';

// The pickers, the viewer, exports and the system's image and HTTP caches all write to these two.
export const clearScratchFiles: ClearScratchFiles = async () => {
  for (const folder of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    // iOS keeps a few entries of its own there, which an app may not delete.
    await Promise.allSettled(
      (await readDir(folder)).map(({ path }) => unlink(path)),
    );
  }
};
