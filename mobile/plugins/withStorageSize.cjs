// AsyncStorage allows 6 MB on Android by default. One account stays below that for ten years, but
// a phone can hold several accounts, and activities from two sources.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE_MB = 50;

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_SIZE_MB),
    );
    return modConfig;
  });
};
