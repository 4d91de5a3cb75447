import { nudgeText } from "@/i18n/friends";
import type { LocalNotification } from "@/ports/notifications";
import type { NudgePayload } from "@unlatch/core/contract/pushGateway";

export function createNudgeNotification({ nudgeId, senderName }: NudgePayload): LocalNotification {
  return {
    id: `nudge-${nudgeId}`,
    title: nudgeText.formatNotificationTitle(senderName),
    body: nudgeText.notificationBody,
  };
}
