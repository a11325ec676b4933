import { startMediaServer } from '../../dev/media/server';
import { bundleWeb } from '../../scripts/bundleWeb';
import { outPath } from '../../scripts/shell';
import { provideChromium } from '../browser/chromium';
import { addresses, portShift } from './addresses';
import { requireFreePort, startService } from './service';
import { emulatorLog, startEmulators, writeLocalSettings } from './start';

/** Tests have their own ports, so they can run beside `npm run dev`. */
const TEST_SHIFT = 25;
const ATTACH = '--attach';

async function serveRelease() {
  const { preview } = addresses().ports;
  const env = { WRENCHWELL_SETTINGS: writeLocalSettings('test') };
  const site = outPath('test/web');
  await requireFreePort(preview);
  await Promise.all([provideChromium(), bundleWeb(site, env)]);
  return startService({
    command: [
      'vite',
      'preview',
      'web',
      '--outDir',
      site,
      '--port',
      String(preview),
    ],
    log: outPath('test/web.log'),
    ready: 'Local',
    env,
  });
}

/**
 * Runs work against fresh emulators and, with `browser`, the release web build.
 * With `--attach` among the words it uses the emulators of a running `npm run dev` instead.
 */
export async function withStack(
  words: string[],
  { browser, functions }: { browser: boolean; functions?: string },
  work: (otherWords: string[]) => Promise<unknown>,
) {
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => process.exit(1));
  const attached = words.includes(ATTACH);
  process.env.EMULATOR_LOG = emulatorLog(attached ? 'dev' : 'test');
  if (!attached) process.env.PORT_SHIFT = String(portShift() + TEST_SHIFT);

  const stops = await Promise.all([
    ...(attached
      ? []
      : [
          startEmulators({ name: 'test', functions }),
          startMediaServer(addresses().ports.media, outPath('test/media')),
        ]),
    ...(browser ? [serveRelease()] : []),
  ]);
  try {
    return await work(words.filter(word => word !== ATTACH));
  } finally {
    await Promise.all(stops.map(stop => stop()));
  }
}
