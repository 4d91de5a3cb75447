import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { isForeignKeyViolation, isTransientDatabaseError } from "../data/databaseErrors";
import {
  BadRequestError,
  ConflictError,
  HttpError,
  RateLimitError,
  ServiceUnavailableError,
} from "./errors";

function getFieldPath({ instancePath, params }: FastifySchemaValidationError): string {
  // An issue about unknown keys points at the enclosing object and lists the keys.
  const unknownKeys = Array.isArray(params.keys) ? params.keys : [];
  return [...instancePath.split("/"), unknownKeys[0]].filter(Boolean).join(".");
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = (issue && getFieldPath(issue)) || error.validationContext;
    return new BadRequestError("invalid_field", `${field}: ${issue?.message}`, field);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, "invalid_request", error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new ServiceUnavailableError("database_unavailable", "Unlatch is busy. Try again soon.");
  }
  // An account was deleted between the request's checks and its write.
  if (isForeignKeyViolation(error)) {
    return new ConflictError("account_deleted", "That account no longer exists.");
  }
  return new HttpError(500, "internal_error", "Something went wrong on our side. Try again.");
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { status, code, message, field } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error }, "Request failed");
  if (error instanceof RateLimitError) {
    reply.header("Retry-After", Math.ceil(error.retryAfterMs / 1000));
  }
  return reply.status(status).send({ code, message, field });
}
