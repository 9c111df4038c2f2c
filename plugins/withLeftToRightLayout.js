const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Under a right-to-left system language, Android would mirror the diagram's and floor plan's origins. */
module.exports = function withLeftToRightLayout(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:supportsRtl'] = 'false';
    return config;
  });
};
