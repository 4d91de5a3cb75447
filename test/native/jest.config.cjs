const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");
const path = require("node:path");

const ROOT_DIRECTORY = path.dirname(require.resolve("../../package.json"));
const SCRIPT_PATTERN = "\\.[jt]sx?$";

/** A file named `*.test.ios.ts` or `*.test.android.ts` runs under that platform's preset only. */
function createProject(platform, preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ["<rootDir>/test/native"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/mobile/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    transform: {
      [SCRIPT_PATTERN]: [transformer, { ...babelOptions, presets: ["babel-preset-expo"] }],
    },
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation|p-limit|yocto-queue)",
    ],
  };
}

module.exports = {
  projects: [createProject("ios", iosPreset), createProject("android", androidPreset)],
  // With a cold cache, the first test that loads the entry point transforms the whole app.
  testTimeout: 300_000,
};
