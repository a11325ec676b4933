export interface Label {
  code: string;
  heading: string;
  detail: string;
}

export const MOST_LABELS = 10_000;

/** Millimetres. */
export const pageSizes = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

/** A grid of labels centred on its page, in millimetres. Rows touch; columns are `gap` apart. */
export interface LabelPaper {
  page: keyof typeof pageSizes;
  columns: number;
  rows: number;
  width: number;
  height: number;
  gap: number;
}

const grid = (
  page: LabelPaper['page'],
  [columns, rows]: [number, number],
  [width, height]: [number, number],
  gap: number,
): LabelPaper => ({ page, columns, rows, width, height, gap });

/** By Avery's product numbers, which other makers print on their boxes too. */
export const labelPapers = {
  L7165: grid('a4', [2, 4], [99.1, 67.7], 2.5),
  L7163: grid('a4', [2, 7], [99.1, 38.1], 2.5),
  L7160: grid('a4', [3, 7], [63.5, 38.1], 2.54),
  L7651: grid('a4', [5, 13], [38.1, 21.2], 2.54),
  '5163': grid('letter', [2, 5], [101.6, 50.8], 4.76),
  '5160': grid('letter', [3, 10], [66.675, 25.4], 3.175),
};

export type PaperName = keyof typeof labelPapers;

export const perSheet = ({ columns, rows }: LabelPaper) => columns * rows;

export const usualPaper = (currency: string): PaperName =>
  ['USD', 'CAD', 'MXN'].includes(currency) ? '5160' : 'L7160';

/** Where a label lies: its sheet, and its corner's distance from the page's left and top. */
export function labelSlot(paper: LabelPaper, position: number) {
  const { columns, rows, width, height, gap } = paper;
  const page = pageSizes[paper.page];
  const onSheet = position % perSheet(paper);
  const across = columns * (width + gap) - gap;
  return {
    sheet: Math.floor(position / perSheet(paper)),
    left: (page.width - across) / 2 + (onSheet % columns) * (width + gap),
    top:
      (page.height - rows * height) / 2 +
      Math.floor(onSheet / columns) * height,
  };
}
