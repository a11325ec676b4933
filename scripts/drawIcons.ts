// Draws every launcher icon, launch image and favicon from the one mark in src/ui/brand.ts.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { markShapes } from '@ui/brand';
import { launchOptions } from '../test/browser/chromium';
import { main } from './shell';

const { ring, ringWidth, spanner, spannerTurn } = markShapes;

/** `share` is how much of the side the mark takes; no `corner` leaves the ground out. */
function icon(share: number, corner?: number) {
  const ground = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#60a5fa"/><stop offset="1" stop-color="#1d4ed8"/></linearGradient><rect width="100" height="100" rx="${corner}" fill="url(#g)"/>`;
  const inset = Math.round(50 - share * 50);
  const mark = `<path d="${ring}" fill="none" stroke="#fff" stroke-width="${ringWidth}" stroke-linecap="round"/><path d="${spanner}" fill="#fff" transform="${spannerTurn}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${corner === undefined ? '' : ground}<g transform="translate(${inset} ${inset}) scale(${share})">${mark}</g></svg>\n`;
}

const drawable = (
  side: number,
  share: number,
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${side}dp" android:height="${side}dp" android:viewportWidth="100" android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${share}" android:scaleY="${share}">
        <path android:pathData="${ring}" android:strokeColor="#FFFFFF" android:strokeWidth="${ringWidth}" android:strokeLineCap="round" />
        <group android:pivotX="50" android:pivotY="50" android:rotation="45">
            <path android:pathData="${spanner}" android:fillColor="#FFFFFF" />
        </group>
    </group>
</vector>
`;

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Wrenchwell/Images.xcassets';
const densities = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const pictures = [
  ...Object.entries(densities).flatMap(([density, side]) => [
    {
      file: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      side,
      svg: icon(0.7, 22),
    },
    {
      file: `${ANDROID}/mipmap-${density}/ic_launcher_round.png`,
      side,
      svg: icon(0.7, 50),
    },
  ]),
  ...[192, 512].map(side => ({
    file: `web/public/icon-${side}.png`,
    side,
    svg: icon(0.66, 0),
  })),
  { file: `${IOS}/AppIcon.appiconset/icon.png`, side: 1024, svg: icon(0.7, 0) },
  { file: `${IOS}/Mark.imageset/mark.png`, side: 288, svg: icon(1) },
];

function write(file: string, content: string | Buffer) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

main(async () => {
  write('web/public/favicon.svg', icon(0.8, 24));
  write(`${ANDROID}/drawable/ic_mark.xml`, drawable(24, 1));
  write(`${ANDROID}/drawable/ic_launcher_foreground.xml`, drawable(108, 0.5));

  const browser = await chromium.launch(launchOptions());
  for (const { file, side, svg } of pictures) {
    const page = await browser.newPage({
      viewport: { width: side, height: side },
    });
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    write(
      file,
      await page.screenshot({ omitBackground: !svg.includes('rx="0"') }),
    );
  }
  await browser.close();
});
