const { AndroidConfig } = require('expo/config-plugins');

// Android's default of 6 MB holds only a few hundred sermon notes.
const DATABASE_SIZE_MB = 256;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(DATABASE_SIZE_MB) }],
  'withAsyncStorageSize',
);
