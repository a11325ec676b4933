import {
  beginText,
  endText,
  moveText,
  PDFDocument,
  setFillingColor,
  setFontAndSize,
  showText,
  PDFName,
  type Color,
  type PDFPage,
} from '@cantoo/pdf-lib';
import fontkit from '@pdf-lib/fontkit';
import { memoize, sumBy } from 'es-toolkit';
import type { FontFiles } from './ports';

export const POINTS_PER_MM = 72 / 25.4;
const NO_SUCH_LETTER = '\ufffd';

async function embedFace(pdf: PDFDocument, name: string, file: Uint8Array) {
  // Without ligatures, a text is as wide as its letters.
  const font = await pdf.embedFont(file, { features: { liga: false } });
  const key = PDFName.of(name);
  const known = new Set<number | undefined>(font.getCharacterSet());
  const letterWidth = memoize((letter: string) =>
    font.widthOfTextAtSize(letter, 1),
  );
  const lettersOf = (text: string) =>
    [...text.normalize('NFC').replace(/\s/g, ' ')].map(letter =>
      known.has(letter.codePointAt(0)) ? letter : NO_SUCH_LETTER,
    );
  const widthOf = (text: string, size: number) =>
    sumBy(lettersOf(text), letter => letterWidth(letter)) * size;

  function wrapParagraph(text: string, size: number, room: number) {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    for (const letter of lettersOf(text.trim())) {
      const width = letterWidth(letter) * size;
      while (line && letter !== ' ' && used + width > room) {
        const cut = line.search(/[ /-][^ /-]*$/) + 1 || line.length;
        lines.push(line.slice(0, cut).trimEnd());
        line = line.slice(cut);
        used = widthOf(line, size);
      }
      line += letter;
      used += width;
    }
    return [...lines, line];
  }

  return {
    widthOf,
    /** Breaks after a space, hyphen or slash, and inside a word too long for a line. What does not fit in `most` lines ends in "…". */
    wrap(text: string, size: number, room: number, most = Infinity) {
      const lines = text
        .split('\n')
        .flatMap(paragraph => wrapParagraph(paragraph, size, room));
      if (lines.length <= most || most < 1) return lines.slice(0, most);
      let last = lines[most - 1] ?? '';
      while (last && widthOf(`${last}…`, size) > room) last = last.slice(0, -1);
      return [...lines.slice(0, most - 1), `${last.trimEnd()}…`];
    },
    write(
      page: PDFPage,
      line: string,
      at: { x: number; y: number; size: number; color: Color },
    ) {
      page.node.setFontDictionary(key, font.ref);
      page.pushOperators(
        beginText(),
        setFillingColor(at.color),
        setFontAndSize(key, at.size),
        moveText(at.x, at.y),
        showText(font.encodeText(lettersOf(line).join(''))),
        endText(),
      );
    },
  };
}

/** A blank document with Roboto embedded, so that accents print the same everywhere. */
export async function openPdf(title: string, fonts: FontFiles) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.registerFontkit(fontkit);
  return {
    pdf,
    regular: await embedFace(pdf, 'Regular', fonts.regular),
    bold: await embedFace(pdf, 'Bold', fonts.bold),
  };
}

export type OpenPdf = Awaited<ReturnType<typeof openPdf>>;
