import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';

const DOTS_PER_MM = 8;

const roboto = weight =>
  readFileSync(
    require.resolve(`@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`),
  );

export const testFonts = () => ({
  regular: new Uint8Array(roboto('400Regular')),
  bold: new Uint8Array(roboto('700Bold')),
});

/** Decodes the QR code in a part of a page. Lengths are millimetres from the page's top left. */
function scanArea(image, area) {
  const [left, top, width, height] = [
    area.left,
    area.top,
    area.width,
    area.height,
  ].map(mm => Math.round(mm * DOTS_PER_MM));
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    const start = ((top + y) * image.width + left) * 4;
    pixels.set(image.data.subarray(start, start + width * 4), y * width * 4);
  }
  const found = jsQR(pixels, width, height);
  if (!found) return null;
  const { topLeftCorner, bottomLeftCorner } = found.location;
  return {
    code: found.data,
    left: (left + topLeftCorner.x) / DOTS_PER_MM,
    middle: (top + (topLeftCorner.y + bottomLeftCorner.y) / 2) / DOTS_PER_MM,
  };
}

/** A PDF as Chrome's viewer shows it: each page's text and, for those asked for, its picture. */
export async function printedPages(bytes, rendered = []) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pages = [];
  for (let index = 0; index < document.getPageCount(); index++) {
    const page = document.getPage(index);
    const text = page.getText().replace(/\s+/g, ' ');
    const image =
      rendered.includes(index) &&
      (await page.render({
        scale: (DOTS_PER_MM * 25.4) / 72,
        render: 'bitmap',
      }));
    pages.push({
      text,
      image,
      scan: area => scanArea(image, area),
      /** Whether anything is printed on a line down the page. */
      inkedAt: mm =>
        Array.from({ length: image.height }).some(
          (_, y) =>
            image.data[(y * image.width + Math.round(mm * DOTS_PER_MM)) * 4] <
            250,
        ),
    });
  }
  document.destroy();
  library.destroy();
  return pages;
}
