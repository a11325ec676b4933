import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf?url';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf?url';
import { fetchBytes } from './fetchBytes';
import type { FontFiles } from './ports';

/** The service worker keeps both files, so printing needs no connection. */
export const printFonts = async (): Promise<FontFiles> => ({
  regular: await fetchBytes(regular),
  bold: await fetchBytes(bold),
});
