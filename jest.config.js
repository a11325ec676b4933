const { layerAliases } = require('./scripts/deployment');

const moduleNameMapper = Object.fromEntries(
  Object.entries(layerAliases).map(([name, folder]) => [
    `^${name}(/.*)?$`,
    `${folder}$1`,
  ]),
);

const shared = {
  roots: ['src', 'functions', 'dev', 'test'].map(
    folder => `<rootDir>/${folder}`,
  ),
  cacheDirectory: '<rootDir>/.out/cache/jest',
};
const onNode = {
  ...shared,
  moduleNameMapper,
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ['node_modules/(?!@exodus)'],
};

const onPhone = {
  ...shared,
  preset: 'react-native',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/setup.js',
  ],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@?firebase|@gorhom|@shopify|@notifee|@dr.pogodin|@reduxjs|react-redux|immer|gifted-charts|react-error-boundary|nanoid|@exodus)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions,dev,test/unit}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{rules,server}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/emulators/connect.ts'],
    },
    {
      ...onNode,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
    },
    {
      ...onPhone,
      displayName: 'native',
      testMatch: ['<rootDir>/test/native/*.test.{ts,tsx}'],
    },
    {
      ...onPhone,
      displayName: 'phone',
      testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    },
  ],
};
