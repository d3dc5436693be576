// expo-notifications always adds the push entitlement, which local reminders do not need.
// Mods run in reverse order, so this plugin must precede expo-notifications in app.json.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
