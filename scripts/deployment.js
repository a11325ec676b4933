const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { compilerOptions } = require('../tsconfig.json');

const root = path.resolve(__dirname, '..');

const layerAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [folder]]) => [
    name.replace('/*', ''),
    path.join(root, folder.replace('/*', '')),
  ]),
);

const REQUIRED = [
  'firebase.apiKey',
  'firebase.projectId',
  'firebase.appId',
  'firebase.authDomain',
  'region',
  'mediaStore',
];

const WITH_EMULATORS = ['host', 'auth', 'firestore', 'functions'].map(
  name => `emulators.${name}`,
);

/** Reads the settings that a build is for, and stops if any is missing. */
function readDeployment(
  file = process.env.WRENCHWELL_SETTINGS ?? 'settings.json',
) {
  const location = path.resolve(root, file);
  const settings = existsSync(location)
    ? JSON.parse(readFileSync(location, 'utf8'))
    : {};
  const missing = REQUIRED.concat(
    settings.emulators ? WITH_EMULATORS : [],
  ).filter(
    name => !name.split('.').reduce((value, key) => value?.[key], settings),
  );
  if (missing.length > 0)
    throw new Error(
      `${file} must set ${missing.join(', ')}. See settings.example.json.`,
    );

  const store =
    settings.mediaStore === 'none'
      ? 'src/config/noMediaStore'
      : settings.mediaStore;
  return {
    region: String(settings.region),
    aliases: {
      '@deployment/settings': location,
      '@deployment/media-store': path.resolve(root, store),
    },
  };
}

module.exports = { root, layerAliases, readDeployment };
