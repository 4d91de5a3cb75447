import type { LocalNotification, Notifications } from "@/ports/notifications";
import type { SimulatedPermissions } from "./permissions";
import type { PhoneStore } from "./phoneState";

export type SimulatedNotifications = {
  port: Notifications;
  /** Every notification shown, replaced ones included. `PhoneState` holds the visible ones. */
  shown: LocalNotification[];
};

export function createNotifications(
  store: PhoneStore,
  { requestPermission }: SimulatedPermissions,
): SimulatedNotifications {
  const shown: LocalNotification[] = [];

  return {
    shown,
    port: {
      requestPermission: async () => (await requestPermission("notifications")) === "granted",
      async showNotification(notification) {
        const { permissions, notifications } = store.getState();
        if (permissions.notifications !== "granted") return;
        shown.push(notification);
        const others = notifications.filter(({ id }) => id !== notification.id);
        store.setState({ notifications: [...others, notification] });
      },
      getPushToken: async () => `push-${store.getState().deviceId}`,
    },
  };
}
