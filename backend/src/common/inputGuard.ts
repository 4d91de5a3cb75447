import type { FastifyRequest } from "fastify";
import { BadRequestError } from "./errors";

// The largest valid request, 200 sessions, has about 50 KiB, 1,800 values and a depth of 3.
export const MAX_BODY_BYTES = 256 * 1024;
const MAX_VALUE_COUNT = 5000;
const MAX_DEPTH = 8;

// PostgreSQL rejects NUL in text, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

function createInputError(path: string[], source: string, problem: string): BadRequestError {
  const field = path.join(".") || source;
  return new BadRequestError("invalid_field", `${field}: ${problem}`, field);
}

function checkInput(source: string, input: unknown): void {
  let valueCount = 0;

  function checkValue(value: unknown, path: string[]): void {
    if (typeof value === "string" && UNSTORABLE_CHARACTER.test(value)) {
      throw createInputError(path, source, "Leave out control characters.");
    }
    if (typeof value !== "object" || value === null) return;
    if (path.length >= MAX_DEPTH) throw createInputError(path, source, "Nested too deeply.");

    valueCount += Array.isArray(value) ? value.length : Object.keys(value).length;
    if (valueCount > MAX_VALUE_COUNT) throw createInputError(path, source, "Too many values.");
    for (const [key, child] of Object.entries(value)) checkValue(child, [...path, key]);
  }

  checkValue(input, []);
}

/** Runs before the route's schemas, which would otherwise build an issue for every bad value. */
export async function rejectUnsafeInput({ params, query, body }: FastifyRequest): Promise<void> {
  checkInput("params", params);
  checkInput("querystring", query);
  checkInput("body", body);
}

/** Some HTTP clients send `Content-Type` without a body, which Fastify would fail to parse. */
export async function ignoreEmptyBody({ headers }: FastifyRequest): Promise<void> {
  const hasBody = Number(headers["content-length"]) > 0 || "transfer-encoding" in headers;
  if (!hasBody) delete headers["content-type"];
}
