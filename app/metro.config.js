const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module runs when first used and not at start-up, so Home does not wait for forms, lists and maps.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
