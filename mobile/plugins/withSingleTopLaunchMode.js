const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Expo's default, singleTask, cancels a Google Play purchase when the buyer switches to a banking app.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$["android:launchMode"] = "singleTop";
    return manifestConfig;
  });
};
