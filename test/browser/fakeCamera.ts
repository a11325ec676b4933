import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { create } from 'qrcode';
import { outPath } from '../../scripts/shell';
import { launchOptions } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];
const FRAMES_A_SECOND = 5;
const LABEL_SIDE = 150;
const QUIET_MODULES = 4;
const [BLACK, WALL, WHITE, COLOURLESS] = [16, 90, 235, 128];

/** One frame: a white label with the code, on a grey wall. Null is the bare wall. */
function frameOf(code: string | null) {
  const light = Buffer.alloc(WIDTH * HEIGHT, WALL);
  if (code !== null) {
    const { modules } = create(code);
    const across = modules.size + 2 * QUIET_MODULES;
    const pitch = Math.max(4, Math.floor(LABEL_SIDE / across));
    const side = across * pitch;
    const corner = ((HEIGHT - side) >> 1) * WIDTH + ((WIDTH - side) >> 1);
    const inside = (index: number) => index >= 0 && index < modules.size;
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        const row = Math.floor(y / pitch) - QUIET_MODULES;
        const column = Math.floor(x / pitch) - QUIET_MODULES;
        const dark = inside(row) && inside(column) && modules.get(row, column);
        light[corner + y * WIDTH + x] = dark ? BLACK : WHITE;
      }
    }
  }
  const colour = Buffer.alloc((WIDTH * HEIGHT) / 2, COLOURLESS);
  return Buffer.concat([Buffer.from('FRAME\n'), light, colour]);
}

/** A y4m film that shows each code for a second. */
const filmOf = (codes: (string | null)[]) =>
  Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`,
    ),
    ...codes.flatMap(code =>
      Array<Buffer>(FRAMES_A_SECOND).fill(frameOf(code)),
    ),
  ]);

/** A Chromium whose camera plays a film of real QR codes, in a loop. */
export async function launchWithCamera() {
  mkdirSync(outPath('cameras'), { recursive: true });
  const folder = mkdtempSync(outPath('cameras', 'film-'));
  const film = path.join(folder, 'codes.y4m');
  writeFileSync(film, filmOf([null]));
  const browser = await chromium.launch(
    launchOptions(
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ),
  );
  return {
    browser,
    /** Call it while the scanner is closed: Chromium opens the film each time the camera starts. */
    show(...codes: string[]) {
      rmSync(film);
      writeFileSync(film, filmOf(codes));
    },
    async close() {
      await browser.close();
      rmSync(folder, { recursive: true });
    },
  };
}
