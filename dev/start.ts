import '../test/emulators/connect';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { main, outPath } from '../scripts/shell';
import { addresses } from '../test/emulators/addresses';
import { askEmulator } from '../test/emulators/control';
import { requireFreePort, startService } from '../test/emulators/service';
import { startEmulators, writeLocalSettings } from '../test/emulators/start';
import { tokenFor } from '../test/kit/accounts';
import logins from './logins.json';
import { printMail } from './mail';
import { startMediaServer } from './media/server';
import { buildSamplePlant } from './sample';
import { startScheduler } from './scheduler';

const DATA = outPath('dev/data');
const MEDIA = outPath('dev/media');
const SAVE_EVERY_MS = 120_000;

async function printLogins() {
  const working = await Promise.allSettled(
    logins.map(({ email, password }) => tokenFor(email, password)),
  );
  const usable = logins.filter(
    (_, index) => working[index]?.status === 'fulfilled',
  );
  if (usable.length === 0)
    console.log('  There is no sample plant: choose "Create your company".');
  for (const { profile, email, password } of usable)
    console.log(`  ${profile.padEnd(12)} ${email.padEnd(31)} ${password}`);
}

main(async words => {
  const empty = words.includes('--empty');
  if (empty || words.includes('--reset'))
    [DATA, MEDIA].forEach(folder =>
      rmSync(folder, { recursive: true, force: true }),
    );
  const fresh = !existsSync(DATA);
  const { ports, dev } = addresses();
  await Promise.all([ports.web, ports.media].map(requireFreePort));
  // npm passes an interrupt on, so one Ctrl-C arrives twice; the second must not cut the export short.
  const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal =>
      once(
        process.on(signal, () => {}),
        signal,
      ),
    ),
  );

  console.log('Starting the emulators…');
  const stopEmulators = await startEmulators({
    name: 'dev',
    dataFolder: DATA,
    watch: true,
  });
  const [stopWeb, stopMedia] = await Promise.all([
    startService({
      command: ['vite', 'web', '--port', String(ports.web)],
      log: outPath('dev/web.log'),
      ready: 'Local',
      env: { WRENCHWELL_SETTINGS: writeLocalSettings('dev') },
    }),
    startMediaServer(ports.media, MEDIA),
  ]);
  if (fresh && !empty)
    await buildSamplePlant(logins, { companyId: 'riverside' });

  const save = () =>
    askEmulator(`${addresses().hub}/_admin/export`, 'POST', {
      path: DATA,
    }).catch(console.error);
  const saving = setInterval(save, SAVE_EVERY_MS);
  const stopJobs = [
    startScheduler(),
    await printMail(),
    () => clearInterval(saving),
  ];

  console.log(`\nWrenchwell is ready at ${dev}\n`);
  await printLogins();

  await interrupted;
  console.log('\nSaving the data…');
  stopJobs.forEach(stop => stop());
  await Promise.all([stopEmulators(), stopWeb(), stopMedia()]);
});
