const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** On Android, AsyncStorage stops at 6 MB, which a large business's cached records would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
  });
