export const nudgeText = {
  formatNotificationTitle: (name: string): string => `${name} nudged you`,
  notificationBody: "Time to get out the door and train.",
};
