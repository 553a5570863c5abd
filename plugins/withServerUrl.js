const { withDangerousMod } = require('expo/config-plugins');

function requireServerUrl(config) {
  if (/^https?:\/\/\w/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) return config;
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL to the address of your Crewlark server, like https://crewlark.example.com',
  );
}

/** Stops a phone build that has no server before it compiles, and not when someone opens the app. */
module.exports = (config) =>
  ['ios', 'android'].reduce((next, platform) => withDangerousMod(next, [platform, requireServerUrl]), config);
