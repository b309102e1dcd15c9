const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what Expo's plugins add unconditionally: the push entitlement (expo-notifications) and the
 * `fetch` background mode (expo-task-manager). List it first in `plugins`, so that it runs last.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
