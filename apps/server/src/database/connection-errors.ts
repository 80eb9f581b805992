import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** The SQLSTATEs of connection exceptions, a shutdown and a startup. 08P01, a malformed statement, would recur. */
const CONNECTION_STATE_PATTERN = /^(080|57P)/;

/** True when PostgreSQL was unreachable or dropped the connection, so that a later attempt can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const isQueryError = error instanceof DrizzleQueryError;
  const cause = isQueryError ? error.cause : error;
  if (cause instanceof pg.DatabaseError) return CONNECTION_STATE_PATTERN.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  // A transaction takes its connection outside a query. pg's own connection errors have no code.
  const { code, message } = cause as NodeJS.ErrnoException;
  return (
    code === "ECONNREFUSED" ||
    (isQueryError && code !== undefined && "syscall" in cause) ||
    /^Connection terminated|connection error and is not queryable|when trying to connect/.test(message)
  );
}
