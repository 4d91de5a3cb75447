import { boardSchema, type Board } from "@unlatch/core/contract/board";
import type { ApiClient } from "./client";

export function getWeeklyBoard(api: ApiClient): Promise<Board> {
  return api.requestJson(boardSchema, { method: "GET", path: "/board/week" });
}
