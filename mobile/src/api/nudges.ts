import {
  sentNudgeSchema,
  undeliveredNudgesSchema,
  type SentNudge,
} from "@unlatch/core/contract/nudges";
import type { NudgePayload } from "@unlatch/core/contract/pushGateway";
import type { ApiClient } from "./client";

export function sendNudge(api: ApiClient, userId: string): Promise<SentNudge> {
  return api.requestJson(sentNudgeSchema, { method: "POST", path: `/friends/${userId}/nudge` });
}

export async function listUndeliveredNudges(api: ApiClient): Promise<NudgePayload[]> {
  const { nudges } = await api.requestJson(undeliveredNudgesSchema, {
    method: "GET",
    path: "/nudges",
  });
  return nudges;
}

export function acknowledgeNudges(api: ApiClient, nudgeIds: string[]): Promise<void> {
  return api.sendRequest({ method: "POST", path: "/nudges/acknowledge", body: { nudgeIds } });
}

export function putPushToken(api: ApiClient, token: string): Promise<void> {
  return api.sendRequest({ method: "PUT", path: "/me/push-token", body: { token } });
}
