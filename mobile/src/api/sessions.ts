import {
  historyPageSchema,
  uploadResponseSchema,
  type HistoryPage,
  type SessionUpload,
  type UploadResult,
} from "@unlatch/core/contract/sessions";
import type { ApiClient } from "./client";

export async function postSessions(
  api: ApiClient,
  sessions: SessionUpload[],
): Promise<UploadResult[]> {
  const { results } = await api.requestJson(uploadResponseSchema, {
    method: "POST",
    path: "/sessions",
    body: { sessions },
  });
  return results;
}

export function getHistoryPage(api: ApiClient, cursor: string | undefined): Promise<HistoryPage> {
  return api.requestJson(historyPageSchema, {
    method: "GET",
    path: "/sessions",
    query: { cursor },
  });
}
