import { rgb, type Color } from '@cantoo/pdf-lib';
import { sumBy } from 'es-toolkit';
import { POINTS_PER_MM, type OpenPdf } from './pdfType';

export const inks = {
  text: rgb(0.06, 0.09, 0.16),
  soft: rgb(0.28, 0.33, 0.41),
  accent: rgb(0.11, 0.31, 0.85),
  rule: rgb(0.8, 0.84, 0.88),
};

export interface FlowCell {
  text: string;
  share?: number;
  bold?: boolean;
  right?: boolean;
  color?: Color;
}

export const MARGIN = 46;
const FOOT = 64;
const GUTTER = 10;
const LEADING = 1.35;

/** Writes down a page, and goes on to a new one when it is full. */
export function pageFlow(
  opened: OpenPdf,
  paper: { width: number; height: number },
) {
  const addPage = () =>
    opened.pdf.addPage([
      paper.width * POINTS_PER_MM,
      paper.height * POINTS_PER_MM,
    ]);
  let page = addPage();
  let y = page.getHeight() - MARGIN;
  const width = page.getWidth() - 2 * MARGIN;

  /** Turns the page unless this much room is left, and says whether it did. */
  function need(height: number) {
    if (y - height >= FOOT) return false;
    page = addPage();
    y = page.getHeight() - MARGIN;
    return true;
  }

  function layOut(cells: FlowCell[], size: number) {
    const unit =
      (width - GUTTER * (cells.length - 1)) /
      sumBy(cells, cell => cell.share ?? 1);
    let next = MARGIN;
    return cells.map(cell => {
      const face = cell.bold ? opened.bold : opened.regular;
      const [x, room] = [next, unit * (cell.share ?? 1)];
      next += room + GUTTER;
      return {
        ...cell,
        face,
        x,
        room,
        lines: face.wrap(cell.text, size, room),
      };
    });
  }

  return {
    width,
    need,
    at: () => ({ page, y }),
    skip: (height: number) => void (y -= height),
    /** Cells side by side. A long one carries on over the page. */
    row(cells: FlowCell[], size = 9.5) {
      const laid = layOut(cells, size);
      const count = Math.max(...laid.map(cell => cell.lines.length));
      for (let index = 0; index < count; index++) {
        need(size * LEADING);
        for (const { face, lines, x, room, right, color } of laid) {
          const line = lines[index];
          if (!line) continue;
          face.write(page, line, {
            x: right ? x + room - face.widthOf(line, size) : x,
            y: y - size,
            size,
            color: color ?? inks.text,
          });
        }
        y -= size * LEADING;
      }
    },
    rule({ color = inks.rule, thickness = 0.5 } = {}) {
      page.drawLine({
        start: { x: MARGIN, y: y - 4 },
        end: { x: MARGIN + width, y: y - 4 },
        color,
        thickness,
      });
      y -= 8;
    },
  };
}

export type PageFlow = ReturnType<typeof pageFlow>;
