import type { Notifications } from "@/ports/notifications";
import { createNudgeNotification } from "@/services/nudges/nudgeNotification";
import type { NudgePayload } from "@unlatch/core/contract/pushGateway";
import type { FriendAction, SentPush } from "./contract";

/** The simulator's client of `devFriendRoutes`. Runs in a browser. */
export type FriendControls = {
  /** Resolves to a sentence that says what happened, or why the backend refused. */
  runAction(action: FriendAction, userId: string): Promise<string>;
  /** Newest first. */
  listSentPushes(): Promise<SentPush[]>;
  /** Shows the pushes that are waiting for this device as local notifications. Poll it. */
  receivePushes(notifications: Notifications): Promise<void>;
};

export function createFriendControls(apiUrl: string): FriendControls {
  async function postJson<Result>(path: string, body: object): Promise<Result> {
    const response = await fetch(`${apiUrl}/dev/friends/${path}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    return (await response.json()) as Result;
  }

  return {
    async runAction(action, userId) {
      const { message } = await postJson<{ message: string }>("actions", { action, userId });
      return message;
    },
    async listSentPushes() {
      const response = await fetch(`${apiUrl}/dev/friends/pushes`);
      return (await response.json()) as SentPush[];
    },
    async receivePushes(notifications) {
      const token = await notifications.getPushToken();
      if (token === null) return;
      for (const payload of await postJson<NudgePayload[]>("pushes/receive", { token })) {
        await notifications.showNotification(createNudgeNotification(payload));
      }
    },
  };
}
