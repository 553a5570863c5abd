const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, but expo-notifications asks for push. Plugins act in reverse order, so list this before it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
