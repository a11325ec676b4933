import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  symlinkSync,
  watch as watchFile,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { debounce } from 'es-toolkit';
import which from 'which';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { root } from '../../scripts/deployment';
import { outPath, writeJson } from '../../scripts/shell';
import { addresses, HOST, localSettings, PROJECT, REGION } from './addresses';
import { askEmulator, withoutTriggers } from './control';
import { requireFreePort, startService } from './service';

const PINNED_CLI = 'firebase-tools@14.27.0';

interface Options {
  /** Names the folder under .out that holds its files and log. */
  name: string;
  /** Where the data is kept between runs. */
  dataFolder?: string;
  /** Follow edits to the functions and the rules. */
  watch?: boolean;
  /** Another entry point for the functions. */
  functions?: string;
}

export const emulatorLog = (name: string) => outPath(name, 'emulators.log');

export const writeLocalSettings = (name: string) =>
  writeJson(outPath('settings', `${name}.json`), localSettings());

/** The emulator watches nothing under a dot folder, but loads the code again when triggers are turned on. */
const reloadFunctions = () =>
  withoutTriggers(async () => {}).catch(console.error);

/** The CLI refuses rules outside the folder of its firebase.json, so everything is laid out in one. */
async function layOut(folder: string, { watch, functions }: Options) {
  const { web, preview, media, websocket, ...ports } = addresses().ports;
  for (const port of [websocket, ...Object.values(ports)])
    await requireFreePort(port);
  await bundleFunctions(path.join(folder, 'functions'), REGION, {
    entry: functions,
    onEdit: watch ? reloadFunctions : undefined,
  });
  const modules = path.join(folder, 'functions/node_modules');
  if (!existsSync(modules))
    symlinkSync(path.join(root, 'node_modules'), modules, 'junction');

  const copyRules = () =>
    copyFileSync(
      path.join(root, 'firestore.rules'),
      path.join(folder, 'firestore.rules'),
    );
  copyRules();
  // An editor or git empties the file before it fills it again.
  const copyOnceSaved = debounce(copyRules, 500);
  if (watch)
    watchFile(
      root,
      (_event, file) => file === 'firestore.rules' && copyOnceSaved(),
    );

  writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(
        Object.entries(ports).map(([emulator, port]) => [
          emulator,
          { host: HOST, port },
        ]),
      ),
      firestore: {
        host: HOST,
        port: ports.firestore,
        websocketPort: websocket,
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  // With a fresh message of the day on file, the CLI does not go and fetch one.
  writeJson(path.join(folder, 'config/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
}

/** Starts Auth, Firestore and Functions on loopback, and gives the function that stops them. */
export async function startEmulators(options: Options) {
  const { name, dataFolder } = options;
  if (!which.sync('java', { nothrow: true }))
    throw new Error(
      'The Firestore emulator needs Java 17 or later on the PATH.',
    );

  const folder = outPath(name);
  await layOut(folder, options);

  const cli: [string, ...string[]] = which.sync('firebase', { nothrow: true })
    ? ['firebase']
    : ['npx', '--yes', PINNED_CLI];
  const keep = dataFolder
    ? [
        '--export-on-exit',
        dataFolder,
        ...(existsSync(dataFolder) ? ['--import', dataFolder] : []),
      ]
    : [];
  const stop = await startService({
    command: [
      ...cli,
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT,
      ...keep,
    ],
    cwd: folder,
    log: emulatorLog(name),
    ready: 'All emulators ready',
    env: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      XDG_CONFIG_HOME: path.join(folder, 'config'),
      // The CLI finds a running suite by a file in the temporary folder, and suites must not meet.
      TMPDIR: mkdtempSync(path.join(tmpdir(), 'ww-')),
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  if (
    readFileSync(emulatorLog(name), 'utf8').includes('Failed to load function')
  ) {
    throw new Error(`The functions did not load: see ${emulatorLog(name)}`);
  }
  // As in production, sign-in errors must not reveal whether an e-mail has an account.
  await askEmulator(
    `${addresses().auth}/emulator/v1/projects/${PROJECT}/config`,
    'PATCH',
    {
      emailPrivacyConfig: { enableImprovedEmailPrivacy: true },
    },
  );
  return stop;
}
