import { chunk } from 'es-toolkit';
import { pageSizes } from '@models/exchange/labelPapers';
import type { Report, ReportBlock } from '@models/exchange/report';
import {
  inks,
  MARGIN,
  pageFlow,
  type FlowCell,
  type PageFlow,
} from './pageFlow';
import { openPdf } from './pdfType';
import type { FontFiles } from './ports';

type Block<Kind> = Extract<ReportBlock, { kind: Kind }>;

const SMALL = 8;
const FACTS_ACROSS = 3;
const ROW_ROOM = 44;
const SIGNING_ROOM = 44;
const BOX = 'M0 0H9V9H0Z';
const TICK = 'M2 4.6L3.9 6.6L7.2 2.4';

function drawFacts(flow: PageFlow, { facts }: Block<'facts'>) {
  for (const some of chunk(facts, FACTS_ACROSS)) {
    const line = Array.from({ length: FACTS_ACROSS }, (_, at) => some[at]);
    flow.need(ROW_ROOM);
    flow.row(
      line.map(fact => ({ text: fact?.[0] ?? '', color: inks.soft })),
      SMALL,
    );
    flow.row(line.map(fact => ({ text: fact?.[1] ?? '', bold: true })));
    flow.skip(7);
  }
}

function drawTicks(flow: PageFlow, { steps }: Block<'ticks'>) {
  for (const { text, done } of steps) {
    flow.need(16);
    const { page, y } = flow.at();
    page.drawSvgPath(done ? BOX + TICK : BOX, {
      x: MARGIN,
      y: y - 1.5,
      borderColor: inks.text,
      borderWidth: 0.8,
    });
    flow.row([{ text: '' }, { text, share: 70 }]);
    flow.skip(3);
  }
}

function drawTable(flow: PageFlow, { columns, rows, total }: Block<'table'>) {
  function drawRow(texts: string[], look?: Partial<FlowCell>, size?: number) {
    flow.row(
      columns.map(({ share, figures }, index) => ({
        ...look,
        text: texts[index] ?? '',
        share,
        right: figures,
      })),
      size,
    );
  }
  const titles = columns.map(column => column.title);
  rows.forEach((row, index) => {
    if (flow.need(ROW_ROOM) || index === 0)
      drawRow(titles, { color: inks.soft }, SMALL);
    flow.rule();
    drawRow(row);
  });
  if (!total) return;
  flow.rule({ color: inks.soft });
  drawRow(total, { bold: true });
}

function drawSignatures(
  flow: PageFlow,
  { signers, caption }: Block<'signatures'>,
) {
  const share = (flow.width + 10) / signers.length;
  flow.skip(SIGNING_ROOM);
  const { page, y } = flow.at();
  signers.forEach((_, index) =>
    page.drawLine({
      start: { x: MARGIN + index * share, y },
      end: { x: MARGIN + (index + 1) * share - 30, y },
      color: inks.text,
      thickness: 0.6,
    }),
  );
  flow.skip(4);
  flow.row(signers.map(text => ({ text, bold: true })));
  flow.row(
    signers.map(() => ({ text: caption, color: inks.soft })),
    SMALL,
  );
}

function drawBlock(flow: PageFlow, block: ReportBlock) {
  switch (block.kind) {
    case 'text':
      return flow.row([block]);
    case 'facts':
      return drawFacts(flow, block);
    case 'ticks':
      return drawTicks(flow, block);
    case 'table':
      return drawTable(flow, block);
    case 'signatures':
      return drawSignatures(flow, block);
  }
}

export async function reportPdf(
  report: Report,
  paper: keyof typeof pageSizes,
  fonts: FontFiles,
) {
  const opened = await openPdf(report.title, fonts);
  const { pdf, regular } = opened;
  const flow = pageFlow(opened, pageSizes[paper]);

  flow.row([
    { text: report.overline, color: inks.soft, share: 3 },
    { text: report.status, color: inks.accent, bold: true, right: true },
  ]);
  flow.row([{ text: report.title, bold: true }], 22);
  flow.row([{ text: report.subtitle }], 13);
  flow.skip(4);
  flow.rule({ color: inks.accent, thickness: 1.5 });

  for (const { title, blocks } of report.sections) {
    flow.skip(title ? 14 : 6);
    // Keeps a title with the start of its section, and the signatures whole.
    flow.need(SIGNING_ROOM + 56);
    if (title) flow.row([{ text: title, bold: true, color: inks.accent }], 11);
    flow.skip(3);
    blocks.forEach(block => drawBlock(flow, block));
  }

  const [footer = ''] = regular.wrap(report.footer, SMALL, flow.width - 50, 1);
  pdf.getPages().forEach((page, index, pages) => {
    const count = `${index + 1} / ${pages.length}`;
    const look = { y: 36, size: SMALL, color: inks.soft };
    regular.write(page, footer, { ...look, x: MARGIN });
    regular.write(page, count, {
      ...look,
      x: MARGIN + flow.width - regular.widthOf(count, SMALL),
    });
  });
  return pdf.save();
}
