import { mkdirSync } from 'node:fs';
import { outPath, run, writeJson } from '../../scripts/shell';

export const settings = {
  firebase: {
    apiKey: 'key',
    projectId: 'some-project',
    appId: 'app',
    authDomain: 'some-project.example',
  },
  region: 'europe-west1',
  mediaStore: 'none',
};

export const RELEASE_SETTINGS = {
  WRENCHWELL_SETTINGS: writeJson(outPath('settings/release.json'), settings),
};

const compilers = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Makes a phone's release bundle and compiles it as the phone's own build would. */
async function bundlePhone(platform) {
  const bundle = outPath('phones', platform, 'index.bundle');
  mkdirSync(outPath('phones', platform), { recursive: true });
  await run(
    'react-native',
    [
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
      '--sourcemap-output',
      `${bundle}.map`,
      '--assets-dest',
      outPath('phones', platform),
    ],
    RELEASE_SETTINGS,
  );
  await run(
    `node_modules/hermes-compiler/hermesc/${compilers[process.platform]}`,
    ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle],
  );
}

export const bundlePhones = () =>
  Promise.all(['android', 'ios'].map(bundlePhone));
