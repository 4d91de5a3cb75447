const { AndroidConfig } = require("expo/config-plugins");

const UNUSED_PERMISSIONS_BY_SOURCE = {
  "@react-native-community/netinfo": ["android.permission.ACCESS_WIFI_STATE"],
  "expo-application": ["com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE"],
  "expo-contacts": ["android.permission.WRITE_CONTACTS"],
  "expo-file-system": [
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ],
  "expo-secure-store": ["android.permission.USE_BIOMETRIC", "android.permission.USE_FINGERPRINT"],
  // The launcher badge permissions of its ShortcutBadger dependency.
  "expo-notifications": [
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
  ],
};

/**
 * Removes the Android permissions that dependencies declare and Unlatch does not use.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutUnusedPermissions(config) {
  const permissions = Object.values(UNUSED_PERMISSIONS_BY_SOURCE).flat();
  return AndroidConfig.Permissions.withBlockedPermissions(config, permissions);
};
