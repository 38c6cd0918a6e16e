const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// A module runs when it is first used, so a launch does not pay for screens that it never opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
