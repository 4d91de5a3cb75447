import { getWeeklyBoard } from "@/api/board";
import { createStoredDocument } from "@/services/storage/storedDocument";
import type { AccountContext, AccountService, ReadonlyStore } from "@/services/types";
import { boardSchema } from "@unlatch/core/contract/board";
import pLimit from "p-limit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

const cachedBoardSchema = boardSchema.extend({ updatedAtMs: z.number() });

export type CachedBoard = z.infer<typeof cachedBoardSchema>;

export type BoardState = {
  board: CachedBoard | null;
  /** Whether the last finished refresh failed. */
  hasRefreshFailed: boolean;
};

/** Keeps the last `GET /board/week` response, for when the backend is slow or unreachable. */
export type BoardService = AccountService & {
  store: ReadonlyStore<BoardState>;
  /** Publishes the stored board, if there is one, and then the backend's. */
  refreshBoard(): Promise<void>;
};

export function createBoardService({ api, ports, storage }: AccountContext): BoardService {
  const document = createStoredDocument(storage, { key: "board", schema: cachedBoardSchema });
  const store = createStore<BoardState>(() => ({ board: null, hasRefreshFailed: false }));
  // Serial requests keep a slow, older response from replacing a newer one.
  const enqueue = pLimit(1);
  let queuedRefresh: Promise<void> | null = null;

  // Not part of `load`, which runs in every wake and must not depend on the number of friends.
  async function readStoredBoard(): Promise<void> {
    if (store.getState().board === null) store.setState({ board: await document.read() });
  }

  async function downloadBoard(): Promise<void> {
    const response = await getWeeklyBoard(api).catch((error: unknown) => {
      store.setState({ hasRefreshFailed: true });
      throw error;
    });
    const board = { ...response, updatedAtMs: ports.clock.getTimeMs() };
    store.setState({ board, hasRefreshFailed: false });
    await document.write(board);
  }

  function refreshBoard(): Promise<void> {
    // Callers share a refresh that has not started, so a slow backend builds no backlog.
    queuedRefresh ??= enqueue(async () => {
      queuedRefresh = null;
      // The stored board is only a cache, so the download may replace an unreadable one.
      await readStoredBoard().catch(ports.reportError);
      await downloadBoard();
    });
    return queuedRefresh;
  }

  return {
    store,
    refreshBoard,
    async sync(trigger) {
      if (trigger === "foreground" || trigger === "reconnect") await refreshBoard();
    },
  };
}
