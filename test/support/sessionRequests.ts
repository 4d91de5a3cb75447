import {
  MAX_UPLOAD_BATCH_SIZE,
  type HistoryPage,
  type UploadResult,
} from "@unlatch/core/contract/sessions";
import type { SessionRecord } from "@unlatch/core/sessions/sessionRecord";
import { toSessionUpload } from "@unlatch/core/sessions/wireFormat";
import type { TestUser } from "./testServer";

/** Posts `sessions` in as many batches as they need. */
export async function uploadSessions(user: TestUser, sessions: SessionRecord[]) {
  const results: UploadResult[] = [];
  for (let offset = 0; offset < sessions.length; offset += MAX_UPLOAD_BATCH_SIZE) {
    const batch = sessions.slice(offset, offset + MAX_UPLOAD_BATCH_SIZE).map(toSessionUpload);
    const response = await user.sendRequest("POST", "/sessions", { sessions: batch });
    if (response.statusCode !== 200) throw new Error(`POST /sessions failed: ${response.body}`);
    results.push(...response.json().results);
  }
  return results;
}

export async function readHistoryPage(user: TestUser, cursor = "") {
  const response = await user.sendRequest("GET", `/sessions?cursor=${cursor}`);
  return response.json<HistoryPage>();
}
