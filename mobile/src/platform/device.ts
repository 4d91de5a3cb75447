import type { Device } from "@/ports/device";
import { setStringAsync } from "expo-clipboard";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { Linking, Platform, Share } from "react-native";

export const device: Device = {
  createUuid: () => randomUUID(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  getRegionCode: () => getLocales()[0].regionCode,
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  async openSystemSettings(page) {
    // iOS has no public link to the Location Services page.
    if (page === "locationServices" && Platform.OS === "android") {
      await Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
    } else {
      await Linking.openSettings();
    }
  },
  openUrl: (url) => Linking.openURL(url),
};
