// Names that the source and the two native projects must agree on, which no bundler checks.
import { readdirSync, readFileSync } from 'node:fs';
import { LINK_SCHEME } from '@config/settings';
import { name } from '../../app.json';

const read = path => readFileSync(path, 'utf8').replace(/>\s+</g, '><');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/Wrenchwell/Info.plist');

test('both apps start the component that the bundle registers', () => {
  expect(
    read('android/app/src/main/java/app/wrenchwell/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${name}"`);
  expect(read('ios/Wrenchwell/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test('both apps take the links that the routes answer', () => {
  const scheme = LINK_SCHEME.replace('://', '');
  expect(manifest).toContain(`<data android:scheme="${scheme}" />`);
  expect(plist).toContain(
    `<key>CFBundleURLSchemes</key><array><string>${scheme}</string>`,
  );
});

test('iOS loads the font that the icon library ships', () => {
  const [font] = readdirSync(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  expect(plist).toContain(`<key>UIAppFonts</key><array><string>${font}<`);
});

// iOS ends an app that touches one of these without saying why.
test.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'iOS has a usage text for %s',
  kind =>
    expect(plist).toContain(
      `<key>NS${kind}UsageDescription</key><string>${name} `,
    ),
);
