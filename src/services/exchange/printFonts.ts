import { readFile, readFileRes } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import { Image } from 'react-native';
import { fetchBytes } from './fetchBytes';
import type { FontFiles } from './ports';

/** An asset is on Metro's server in development, a file in an iOS release, and a raw resource in an Android one. */
async function bundledFont(asset: number) {
  const { uri } = Image.resolveAssetSource(asset);
  if (/^https?:/.test(uri)) return fetchBytes(uri);
  return fromBase64(
    uri.startsWith('file:')
      ? await readFile(decodeURI(uri), 'base64')
      : await readFileRes(`${uri}.ttf`, 'base64'),
  );
}

export const printFonts = async (): Promise<FontFiles> => ({
  regular: await bundledFont(regular),
  bold: await bundledFont(bold),
});
