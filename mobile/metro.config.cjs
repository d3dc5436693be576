const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the imports, as it does in Jest. Expo's experimental conversion repeats its helper
// functions in every module, which adds about 0.2 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false },
});

module.exports = config;
