import {
  concatTransformationMatrix,
  drawObject,
  grayscale,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { clamp, delay, sumBy } from 'es-toolkit';
import QRCode from 'qrcode';
import {
  labelSlot,
  pageSizes,
  type Label,
  type LabelPaper,
} from '@models/exchange/labelPapers';
import { openPdf, POINTS_PER_MM, type OpenPdf } from './pdfType';
import type { FontFiles } from './ports';

interface LabelJob {
  title: string;
  companyName: string;
  labels: readonly Label[];
  paper: LabelPaper;
  /** How many labels of the first sheet have been peeled off already. */
  used: number;
}

const INK = grayscale(0);
const LEADING = 1.2;
const SMALLEST_TYPE = 5.5;

/** Draws the code as one filled shape, so that no seams show between its squares. */
function drawCode(
  page: PDFPage,
  code: string,
  { x, top, side }: { x: number; top: number; side: number },
) {
  const { size, data } = QRCode.create(code).modules;
  const bars: string[] = [];
  for (let row = 0; row < size; row++) {
    const squares = data.subarray(row * size, (row + 1) * size).join('');
    for (const run of squares.matchAll(/1+/g))
      bars.push(`${run.index} ${row} ${run[0].length} 1 re`);
  }
  const { context } = page.doc;
  const shape = context.flateStream(`0 g ${bars.join(' ')} f`, {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, size, size],
    Resources: {},
  });
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(side / size, 0, 0, -side / size, x, top),
    drawObject(page.node.newXObject('Code', context.register(shape))),
    popGraphicsState(),
  );
}

/** The lines beside a code. A long heading shrinks before it wraps, and the detail gets the room left. */
function wording(
  { regular, bold }: OpenPdf,
  { heading, detail }: Label,
  companyName: string,
  room: { width: number; height: number },
) {
  const set = (face: typeof bold, text: string, size: number, most: number) =>
    face
      .wrap(text, size, room.width, Math.max(0, most))
      .filter(Boolean)
      .map(line => ({ face, line, size, height: size * LEADING }));
  const body = clamp(Math.min(room.width / 10, room.height / 7), 6, 13);
  const fitting = (room.width - 0.1) / bold.widthOf(heading, 1);

  const head = set(bold, heading, clamp(fitting, body, body * 1.55), 4);
  const foot = set(
    regular,
    companyName,
    Math.max(SMALLEST_TYPE, body * 0.72),
    1,
  ).map(line => ({ ...line, height: line.height * 1.35 }));
  const left = room.height - sumBy([...head, ...foot], line => line.height);
  return [
    ...head,
    ...set(regular, detail, body, Math.floor(left / (body * LEADING))),
    ...foot,
  ];
}

export async function labelPdf(job: LabelJob, fonts: FontFiles) {
  const opened = await openPdf(job.title, fonts);
  const { pdf } = opened;
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const sheet = pageSizes[job.paper.page];
  const width = job.paper.width * POINTS_PER_MM;
  const height = job.paper.height * POINTS_PER_MM;
  const side = Math.min(height * 0.74, width * 0.38);
  // A scanner needs four blank squares around the usual code of 25.
  const margin = side * 0.16;
  const room = { width: width - side - 2.8 * margin, height: height * 0.84 };

  for (const [index, label] of job.labels.entries()) {
    const slot = labelSlot(job.paper, job.used + index);
    if (slot.sheet === pdf.getPageCount()) {
      pdf.addPage([sheet.width * POINTS_PER_MM, sheet.height * POINTS_PER_MM]);
      // Lets the screen draw between sheets.
      await delay(0);
    }
    const page = pdf.getPage(slot.sheet);
    const x = slot.left * POINTS_PER_MM + margin;
    const middle = page.getHeight() - slot.top * POINTS_PER_MM - height / 2;
    drawCode(page, label.code, { x, top: middle + side / 2, side });

    const lines = wording(opened, label, job.companyName, room);
    let y = middle + sumBy(lines, line => line.height) / 2;
    for (const { face, line, size, height: step } of lines) {
      y -= step;
      face.write(page, line, {
        x: x + side + margin,
        y: y + size * 0.28,
        size,
        color: INK,
      });
    }
  }
  return pdf.save({ objectsPerTick: 500 });
}
