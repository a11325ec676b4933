import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import logins from '../../dev/logins.json';
import { outPath, writeJson } from '../../scripts/shell';
import { PROJECT } from '../emulators/addresses';
import { settings } from './bundlePhones';

const textUnder = folder =>
  readdirSync(outPath(folder), { recursive: true })
    .filter(file => /\.(js|json|html|hbc)$/.test(file))
    .map(file => readFileSync(outPath(folder, file), 'utf8'))
    .join('\n');

const localOnly = [
  ...logins.flatMap(({ email, password }) => [email, password]),
  PROJECT,
  'Riverside Dairy',
  'mediaServer',
];

describe.each([
  'release/web',
  'release/functions',
  'phones/android',
  'phones/ios',
])('%s', folder => {
  const text = textUnder(folder);

  test('is built for the settings that it was given', () => {
    expect(text.includes(settings.region)).toBe(true);
  });

  test('holds no test login, emulator address or sample data', () => {
    expect(localOnly.filter(words => text.includes(words))).toEqual([]);
    expect(text.match(/127\.0\.0\.1:(9099|8080|5001)/g)).toBeNull();
  });
});

test.each(['android', 'ios'])(
  'the %s bundle takes nothing from dev, test or web',
  platform => {
    const { sources } = JSON.parse(
      readFileSync(outPath('phones', platform, 'index.bundle.map'), 'utf8'),
    );
    const ours = sources
      .filter(file => !file.includes('node_modules'))
      .map(file => file.replace(process.cwd(), ''));
    expect(ours).toContain('/App.tsx');
    expect(
      ours.filter(file => /^\/(dev|test|web|functions)\/|\.web\./.test(file)),
    ).toEqual([]);
  },
);

test('the site and the functions take nothing from dev or test', () => {
  const ofSite = readdirSync(outPath('release/sourcemaps')).flatMap(
    file =>
      JSON.parse(readFileSync(outPath('release/sourcemaps', file), 'utf8'))
        .sources,
  );
  // esbuild heads each module with its path.
  const ofFunctions =
    textUnder('release/functions').match(/(?<=^\/\/ )\S+\.\w+$/gm);
  const sources = [...ofSite, ...ofFunctions].map(file =>
    file.replace(/^(\.\.\/)+/, ''),
  );
  expect(sources).toEqual(
    expect.arrayContaining(['App.tsx', 'functions/src/index.ts']),
  );
  expect(
    sources.filter(file =>
      /^(dev|test)\/|^(src|functions)\/.*\.test\./.test(file),
    ),
  ).toEqual([]);
});

test('the release names only its own files, so a copy of it deploys', () => {
  const { firestore, functions, hosting } = JSON.parse(
    readFileSync(outPath('release/firebase.json'), 'utf8'),
  );
  expect(readdirSync(outPath('release'))).toEqual(
    expect.arrayContaining([
      firestore.rules,
      firestore.indexes,
      functions.source,
      hosting.public,
    ]),
  );
});

test('the build stops, naming each setting that is missing', () => {
  const file = writeJson(outPath('settings/partial.json'), {
    ...settings,
    mediaStore: undefined,
    emulators: { host: 'localhost', auth: 1, firestore: 2 },
    firebase: { ...settings.firebase, apiKey: '' },
  });
  const { status, stderr } = spawnSync('tsx', ['scripts/build.ts'], {
    env: { ...process.env, WRENCHWELL_SETTINGS: file },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain(
    'must set firebase.apiKey, mediaStore, emulators.functions.',
  );
});

test('every native library is linked on both phones', () => {
  const { dependencies, project } = JSON.parse(
    execFileSync('react-native', ['config'], { encoding: 'utf8' }),
  );
  const unlinked = Object.values(dependencies).filter(
    ({ platforms }) => !platforms.android || !platforms.ios,
  );
  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining([
      'react-native-vision-camera',
      '@notifee/react-native',
      'react-native-pdf',
    ]),
  );
  expect(unlinked.map(({ name }) => name)).toEqual([]);
  expect(project.android.packageName).toBe('app.wrenchwell');
});
