import type { SaveFile } from './ports';

/** A browser that asks where to save reads the address only once the user has answered. */
const KEEP_MS = 60_000;

export const saveFile: SaveFile = async ({ name, mime, bytes }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mime }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'downloaded';
};
