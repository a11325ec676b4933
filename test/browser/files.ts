import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';

/** Presses a button that opens the file chooser, and picks a CSV file. */
export async function giveCsv(
  opener: Locator,
  name: string,
  content: string | Buffer,
) {
  const [chooser] = await Promise.all([
    opener.page().waitForEvent('filechooser'),
    opener.click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** Presses a button, and gives the bytes that it downloads. */
export async function downloadFrom(saver: Locator) {
  const [download] = await Promise.all([
    saver.page().waitForEvent('download', { timeout: 90_000 }),
    saver.click(),
  ]);
  return readFile(await download.path());
}
