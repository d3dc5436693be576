const mobileConfig = require('@tercet/mobile/metro.config.cjs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Development and the acceptance checks run the same module transform as a release.
config.transformer.getTransformOptions = mobileConfig.transformer.getTransformOptions;

module.exports = config;
