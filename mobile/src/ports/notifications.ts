export type LocalNotification = { id: string; title: string; body: string };

export type Notifications = {
  /** Resolves to whether notifications are allowed. Prompts only while undetermined. */
  requestPermission(): Promise<boolean>;
  /** Replaces a visible notification with the same `id`. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Resolves to null when the build has no push credentials. Never prompts. */
  getPushToken(): Promise<string | null>;
};
