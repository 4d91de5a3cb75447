import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import pg from "pg";
import { z } from "zod";

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Replaces the messages that quote query parameters, row values or parsed input. */
function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, 200)}`;
  if (error instanceof pg.DatabaseError) {
    return [error.routine, error.table, error.constraint].filter(Boolean).join(" ");
  }
  if (error instanceof z.core.$ZodError || error instanceof SyntaxError) return "Invalid data";
  return error.message;
}

/** Copies named properties only: drivers attach parameters and connection details to errors. */
function serializeError(error: NodeJS.ErrnoException): SerializedError {
  // The stack starts with the original message, which can span several lines.
  const lines = error.stack?.replace(error.message, "").split("\n") ?? [];
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    stack: lines.filter((line) => line.startsWith("    at ")).join("\n"),
    code: error.code,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route pattern, because the URL holds user ids and search terms. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
