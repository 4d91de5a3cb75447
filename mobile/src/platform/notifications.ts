import { blockingText } from "@/i18n/blocking";
import type { Notifications } from "@/ports/notifications";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "nudges";
// Without a network, iOS never settles the token request.
const PUSH_TOKEN_TIMEOUT_MS = 3000;

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: blockingText.nudgeChannelName,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function getPushToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PUSH_TOKEN_TIMEOUT_MS);
    ExpoNotifications.getDevicePushTokenAsync()
      .then((token) => resolve(token.data))
      // The request rejects in a build without push credentials.
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createNotifications(): Notifications {
  // Without a handler, notifications are dropped while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await ensureAndroidChannel();
      // Android 13 reports the status "denied" before the first prompt, so canAskAgain decides.
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    async showNotification({ id, title, body }) {
      await ensureAndroidChannel();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },
    getPushToken,
  };
}
