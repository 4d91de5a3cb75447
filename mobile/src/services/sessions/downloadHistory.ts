import { getHistoryPage } from "@/api/sessions";
import { createRecoverableDocument } from "@/services/storage/recoverableDocument";
import type { AccountContext } from "@/services/types";
import { fromHistorySession } from "@unlatch/core/sessions/wireFormat";
import { z } from "zod";
import type { SessionRepository } from "./sessionRepository";

const cursorSchema = z.string().nullable();

/** Stores the sessions that changed on the backend since the last download. */
export async function downloadHistory(
  { api, storage }: AccountContext,
  repository: SessionRepository,
): Promise<void> {
  const storedCursor = createRecoverableDocument(storage, {
    key: "sessions/cursor",
    schema: cursorSchema,
    fallback: null,
  });
  let cursor = (await storedCursor.read()) ?? undefined;
  while (true) {
    const page = await getHistoryPage(api, cursor);
    await repository.saveDownloadedSessions(page.sessions.map(fromHistorySession));
    // The cursor is written last, so a kill repeats a page and never skips one.
    if (page.nextCursor !== cursor) await storedCursor.write(page.nextCursor);
    if (!page.hasMore) return;
    cursor = page.nextCursor;
  }
}
