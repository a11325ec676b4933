const { layerAliases } = require('./scripts/deployment');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: layerAliases, loglevel: 'silent' }],
    '@babel/plugin-transform-export-namespace-from',
    // Worklets must come last.
    'react-native-worklets/plugin',
  ],
};
