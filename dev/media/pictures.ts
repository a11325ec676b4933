import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { clamp, range } from 'es-toolkit';
import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [640, 480];

/** A rounded box: its left, top, width, height, corner radius and colour. */
type Shape = [number, number, number, number, number, number];

const disc = (x: number, y: number, radius: number, colour: number): Shape => [
  x - radius,
  y - radius,
  2 * radius,
  2 * radius,
  radius,
  colour,
];

/** Discs along a ray from a centre, or one on each of several rays. */
const spokes = (
  turns: number[],
  reaches: number[],
  radius: number,
  colour: number,
) =>
  turns.flatMap(turn =>
    reaches.map(reach =>
      disc(
        Math.round(WIDTH / 2 + reach * Math.sin(turn * 2 * Math.PI)),
        Math.round(HEIGHT / 2 - reach * Math.cos(turn * 2 * Math.PI)),
        radius,
        colour,
      ),
    ),
  );

/** Paints shapes in order, each lit from above. */
function paint(shapes: Shape[]) {
  const picture = new PNG({ width: WIDTH, height: HEIGHT });
  const pixels = picture.data.fill(255);
  for (const [left, top, width, height, radius, colour] of shapes) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const outside = Math.hypot(
          x - clamp(x, radius, width - radius),
          y - clamp(y, radius, height - radius),
        );
        const cover = radius ? clamp(radius - outside, 0, 1) : 1;
        const light = 1 - (0.2 * y) / height;
        for (const channel of [0, 1, 2]) {
          const at = ((top + y) * WIDTH + left + x) * 4 + channel;
          const value = ((colour >> (16 - 8 * channel)) & 255) * light;
          pixels[at] = value * cover + (pixels[at] ?? 0) * (1 - cover);
        }
      }
    }
  }
  return PNG.sync.write(picture);
}

const [WALL, FLOOR, STEEL, IRON] = [0xe3e6e4, 0xa9a79f, 0xc4ccd4, 0x39414b];
const [ENAMEL, WATER, ALARM, BRONZE] = [0x2f7bc4, 0x8fc4e6, 0xdc3a2e, 0xc58a3c];
const backdrop = (colour: number): Shape => [0, 0, WIDTH, HEIGHT, 0, colour];

export const pictures = {
  leakingPump: () =>
    paint([
      backdrop(WALL),
      [0, 340, WIDTH, 140, 0, FLOOR],
      [230, 390, 260, 44, 22, WATER],
      [80, 322, 480, 34, 6, IRON],
      [130, 280, 130, 44, 4, IRON],
      [440, 0, 48, 170, 0, STEEL],
      [422, 110, 84, 18, 4, IRON],
      [280, 226, 140, 24, 0, STEEL],
      [90, 170, 210, 134, 26, ENAMEL],
      ...range(190, 290, 18).map((y): Shape => [112, y, 166, 5, 2, 0x1d548a]),
      disc(464, 238, 88, ENAMEL),
      disc(464, 238, 40, STEEL),
      [352, 208, 32, 60, 8, BRONZE],
      ...[282, 308, 374].map((y): Shape => [363, y, 10, 16, 5, WATER]),
    ]),
  wornSeal: () =>
    paint([
      backdrop(0x9c7b56),
      disc(320, 240, 180, STEEL),
      ...spokes(
        [1, 3, 5, 7].map(eighth => eighth / 8),
        [150],
        13,
        IRON,
      ),
      disc(320, 240, 120, IRON),
      disc(320, 240, 76, BRONZE),
      disc(320, 240, 62, 0x8b6d4b),
      ...spokes([0.17, 0.21], range(78, 119), 2, WALL),
    ]),
  highGauge: () =>
    paint([
      backdrop(0x7d8b96),
      [298, 400, 44, 80, 0, BRONZE],
      disc(320, 240, 190, STEEL),
      disc(320, 240, 170, 0xffffff),
      ...spokes(
        range(-9, 5).map(step => step / 24),
        range(136, 154, 2),
        3,
        IRON,
      ),
      ...spokes(
        range(5, 10).map(step => step / 24),
        range(128, 154, 2),
        5,
        ALARM,
      ),
      ...spokes([0.31], range(-24, 120), 4, ALARM),
      disc(320, 240, 16, IRON),
    ]),
};

export async function pdfOf(title: string, lines: string[]) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  page.drawText(title, { x: 60, y: 760, size: 22, font });
  page.drawText(lines.join('\n'), { x: 60, y: 715, size: 13, lineHeight: 24 });
  return Buffer.from(await document.save());
}
