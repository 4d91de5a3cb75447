const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { copyFile, mkdir } = require("node:fs/promises");
const path = require("node:path");

const RULES_FILE_NAME = "data_extraction_rules.xml";

function withRulesFile(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, "app/src/main/res/xml");
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, "plugins", RULES_FILE_NAME),
        path.join(outputDirectory, RULES_FILE_NAME),
      );
      return modConfig;
    },
  ]);
}

/**
 * From Android 12 on, allowBackup="false" does not stop device-to-device transfers, which would
 * copy the home coordinates.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withDataExtractionRules(config) {
  return withAndroidManifest(withRulesFile(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return manifestConfig;
  });
};
