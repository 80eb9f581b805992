import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../database/connection";

/** PostgreSQL rejects U+0000 and lone surrogates, which are the only characters above U+001F that JSON escapes. */
function serializeRows(rows: object[]): string {
  return JSON.stringify(rows).replace(/(\\\\)|\\u(?:0000|d[89a-f]..)/g, "$1");
}

/**
 * Inserts `rows`, which all have the keys of the first, and replaces those columns of a row whose `id` exists.
 * One JSON parameter costs a fraction of the CPU of drizzle's parameter per value.
 */
export async function upsertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Table["$inferInsert"][],
  onConflict: "update" | "ignore" = "update",
): Promise<void> {
  if (!rows[0]) return;
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const keys = Object.keys(rows[0]);
  const names = keys.map((key) => `"${toSnakeCase(key)}"`);
  const definitions = keys.map((key) => `"${key}" ${columns[key]?.getSQLType()}`);
  const assignments = names.filter((name) => name !== '"id"').map((name) => `${name} = excluded.${name}`);
  await database.execute(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from json_to_recordset(${serializeRows(rows)}::json) as source(${sql.raw(definitions.join())})
    on conflict ${sql.raw(onConflict === "update" ? `(id) do update set ${assignments.join()}` : "do nothing")}`);
}
