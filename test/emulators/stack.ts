import { startMediaServer } from '../../dev/media/server';
import { bundleWeb } from '../../scripts/bundleWeb';
import { outPath } from '../../scripts/shell';
import { provideChromium } from '../browser/chromium';
import { addresses, portShift } from './addresses';
import { startService } from './service';
import { emulatorLog, startEmulators, writeLocalSettings } from './start';

/** Tests have their own ports, so they can run beside `npm run dev`. */
const TEST_SHIFT = 25;
export const ATTACH = '--attach';

/**
 * Runs work against fresh emulators and, with `browser`, the release web build.
 * With `--attach` among the words it uses those of a running `npm run dev` instead.
 */
export async function withStack(
  words: string[],
  { browser }: { browser: boolean },
  work: (otherWords: string[]) => Promise<unknown>,
) {
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => process.exit(1));
  if (browser) await provideChromium();
  const attached = words.includes(ATTACH);
  process.env.EMULATOR_LOG = emulatorLog(attached ? 'dev' : 'test');
  if (attached) return work(words.filter(word => word !== ATTACH));

  process.env.PORT_SHIFT = String(portShift() + TEST_SHIFT);
  const env = { WRENCHWELL_SETTINGS: writeLocalSettings('test') };
  const site = outPath('test/web');
  const [stopEmulators] = await Promise.all([
    startEmulators({ name: 'test' }),
    browser && bundleWeb(site, env),
  ]);
  const stops = [stopEmulators];
  try {
    const { ports } = addresses();
    stops.push(await startMediaServer(ports.media, outPath('test/media')));
    if (browser) {
      stops.push(
        await startService({
          command: [
            'vite',
            'preview',
            'web',
            '--outDir',
            site,
            '--port',
            String(ports.web),
          ],
          log: outPath('test/web.log'),
          ready: 'Local',
          env,
        }),
      );
    }
    return await work(words);
  } finally {
    await Promise.all(stops.map(stop => stop()));
  }
}
