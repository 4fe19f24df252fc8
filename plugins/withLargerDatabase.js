const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage caps its Android database at 6 MB, which a long history with notes outgrows.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

module.exports = function withLargerDatabase(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    const others = config.modResults.filter((entry) => entry.key !== SIZE_PROPERTY.key);
    return { ...config, modResults: [...others, SIZE_PROPERTY] };
  });
};
