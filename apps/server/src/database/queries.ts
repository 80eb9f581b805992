import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import type { Database } from "./connection";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const NIL_UUID = "00000000-0000-0000-0000-000000000000";

/** IDs are opaque to clients, so a malformed one must match nothing instead of failing the uuid cast. */
export function parseId(id: string): string {
  return UUID_PATTERN.test(id) ? id : NIL_UUID;
}

/** For statements that always return a row, such as an insert or an aggregate. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError && cause.code === "23505" && cause.constraint === constraintName;
}

/** Builds a prepared statement once per database, as building and planning cost more than a short query. */
export function prepareOnce<Statement>(
  build: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? build(database);
    statements.set(database, statement);
    return statement;
  };
}
