const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// In a debug build expo-dev-client creates the host. In a release build
// RCTDevMenuConfiguration.default() returns nil, so the initializer is used.
const START_HOST_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration())
#endif`;

/**
 * Loads the JavaScript bundle at launch. Expo's scene delegate loads it only when a scene connects,
 * and iOS can launch the app for a geofence event without one. A later scene reuses the host.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: START_HOST_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: "unlatch-background-launch",
      comment: "//",
    }).contents;
    return appDelegateConfig;
  });
};
