import type { Page } from '@playwright/test';
import { pictures } from '../../dev/media/pictures';

/** A real picture, padded to a size if one is given. */
export function photo(name: string, size?: number) {
  const buffer = Buffer.concat([pictures.leakingPump()], size);
  return { name, mimeType: 'image/png', buffer };
}

/** Presses a screen's Add button and picks files. A touch screen first asks for the `source`. */
export async function chooseFiles(
  page: Page,
  files: ReturnType<typeof photo>[],
  source = 'Choose from the gallery',
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add a (photo or )?file$/ }).click();
  if (await page.evaluate('matchMedia("(pointer: coarse)").matches'))
    await page.getByRole('button', { name: source }).click();
  await (await chooser).setFiles(files);
}
