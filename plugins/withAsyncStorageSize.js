const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default is 6 MB, and 200 projects of 200 appliances take 11 to 22 MB. */
const DATABASE_SIZE_MB = 50;

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
