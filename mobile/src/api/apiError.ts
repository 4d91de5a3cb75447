import { errorResponseSchema } from "@unlatch/core/contract/errors";
import type { AxiosResponse } from "axios";

const UNREACHABLE_MESSAGE = "Can’t reach Unlatch. Check your connection and try again.";
const SERVER_FAILURE_MESSAGE = "Something went wrong on our side. Try again in a moment.";

/** A failed request. `message` is written for users. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly field: string | null;
  readonly retryAfterMs: number | null;

  constructor(response: Pick<AxiosResponse, "status" | "headers" | "data"> | undefined) {
    const body = errorResponseSchema.safeParse(response?.data).data;
    super(body?.message ?? (response ? SERVER_FAILURE_MESSAGE : UNREACHABLE_MESSAGE));
    this.status = response?.status ?? null;
    this.code = body?.code ?? (response ? "unexpected_response" : "unreachable");
    this.field = body?.field ?? null;
    const retryAfterSeconds = Number(response?.headers["retry-after"]);
    this.retryAfterMs = Number.isFinite(retryAfterSeconds) ? retryAfterSeconds * 1000 : null;
  }
}
