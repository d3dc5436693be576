// Hermes embeds its debug information in the bytecode unless it writes a source map. Android's
// release build writes one by default; on iOS, SOURCEMAP_FILE requests it.
const { withXcodeProject } = require('expo/config-plugins');

module.exports = function withSourceMapFile(config) {
  return withXcodeProject(config, (modConfig) => {
    const quotedPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', quotedPath, 'Release');
    return modConfig;
  });
};
