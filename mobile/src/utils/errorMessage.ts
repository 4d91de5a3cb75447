import { ApiError } from "@/api/apiError";
import { commonText } from "@/i18n/common";

/** Returns text for users. Only an `ApiError` has a message written for them. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : commonText.unexpectedError;
}
