import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import Share from 'react-native-share';
import type { SaveFile } from './ports';

export const saveFile: SaveFile = async ({ name, mime, bytes }) => {
  // Android's share provider serves files from the cache folder only.
  const folder = `${CachesDirectoryPath}/outgoing`;
  await mkdir(folder);
  await writeFile(`${folder}/${name}`, toBase64(bytes), 'base64');
  const { success } = await Share.open({
    url: `file://${folder}/${name}`,
    type: mime,
    failOnCancel: false,
  });
  return success ? 'shared' : 'dismissed';
};
