import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and operator
// intervention. Single codes: read-only after a failover, and connections not accepted.
const TRANSIENT_SQL_STATE = /^(08|40|53|57|25006|55000)/;
const UNIQUE_VIOLATION_SQL_STATE = "23505";
const FOREIGN_KEY_VIOLATION_SQL_STATE = "23503";

const SOCKET_ERROR_CODE = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|NOENT)/;

// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client .* not queryable|timeout exceeded when trying|Query read timeout)/;

function unwrapDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function findServerError(error: unknown): pg.DatabaseError | undefined {
  const driverError = unwrapDriverError(error);
  return driverError instanceof pg.DatabaseError ? driverError : undefined;
}

/** Returns whether `error` comes from an outage, so that the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const driverError = unwrapDriverError(error);
  if (!(driverError instanceof Error)) return false;
  const code = "code" in driverError ? String(driverError.code) : "";
  if (driverError instanceof pg.DatabaseError) return TRANSIENT_SQL_STATE.test(code);
  return SOCKET_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(driverError.message);
}

export function isUniqueViolation(error: unknown): boolean {
  return findServerError(error)?.code === UNIQUE_VIOLATION_SQL_STATE;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findServerError(error)?.code === FOREIGN_KEY_VIOLATION_SQL_STATE;
}
