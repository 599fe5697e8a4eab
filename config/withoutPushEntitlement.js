const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement, which local reminders do not need. */
module.exports = (appConfig) =>
  withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
