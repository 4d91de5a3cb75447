/** A refusal that the client receives as `{code, message, field}`. The app shows `message`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, message: string, field?: string) {
    super(400, code, message, field);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code: string, message: string) {
    super(401, code, message);
  }
}

export class NotFoundError extends HttpError {
  constructor(code: string, message: string, field?: string) {
    super(404, code, message, field);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, field?: string) {
    super(409, code, message, field);
  }
}

export class RateLimitError extends HttpError {
  constructor(
    code: string,
    message: string,
    readonly retryAfterMs: number,
  ) {
    super(429, code, message);
  }
}

export class ServiceUnavailableError extends HttpError {
  constructor(code: string, message: string) {
    super(503, code, message);
  }
}
