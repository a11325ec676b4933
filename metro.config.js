const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readDeployment } = require('./scripts/deployment');

const { aliases } = readDeployment();

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: /[/\\]\.out[/\\](?!settings)/,
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, aliases[name] ?? name, platform),
  },
});
