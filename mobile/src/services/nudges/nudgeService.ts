import { acknowledgeNudges, listUndeliveredNudges, putPushToken } from "@/api/nudges";
import { createStoredDocument } from "@/services/storage/storedDocument";
import type { AccountContext, AccountService } from "@/services/types";
import pLimit from "p-limit";
import { z } from "zod";
import { createNudgeNotification } from "./nudgeNotification";

export type NudgeService = AccountService & {
  /** Shows each nudge that no push delivered, once, as a local notification. */
  showUndeliveredNudges(): Promise<void>;
  /** Asks for notification permission if it is undetermined. */
  enableNotifications(): Promise<void>;
};

export function createNudgeService({ api, ports, storage }: AccountContext): NudgeService {
  // The backend lists a nudge again when its acknowledgement is lost.
  const shownIdsDocument = createStoredDocument(storage, {
    key: "shownNudgeIds",
    schema: z.array(z.string()),
  });
  const enqueue = pLimit(1);
  let registeredToken: string | null = null;

  function showUndeliveredNudges(): Promise<void> {
    return enqueue(async () => {
      const nudges = await listUndeliveredNudges(api);
      if (nudges.length === 0) return;
      const shownIds = (await shownIdsDocument.read()) ?? [];
      for (const nudge of nudges.filter(({ nudgeId }) => !shownIds.includes(nudgeId))) {
        await ports.notifications.showNotification(createNudgeNotification(nudge));
      }
      const nudgeIds = nudges.map(({ nudgeId }) => nudgeId);
      await shownIdsDocument.write(nudgeIds);
      await acknowledgeNudges(api, nudgeIds);
    });
  }

  async function registerPushToken(): Promise<void> {
    const token = await ports.notifications.getPushToken();
    if (token === null || token === registeredToken) return;
    await putPushToken(api, token);
    registeredToken = token;
  }

  return {
    showUndeliveredNudges,
    async enableNotifications() {
      if (await ports.notifications.requestPermission()) await registerPushToken();
    },
    async sync(trigger) {
      if (trigger === "locationWake") return;
      await showUndeliveredNudges();
      if (trigger !== "periodicWake") await registerPushToken();
    },
  };
}
