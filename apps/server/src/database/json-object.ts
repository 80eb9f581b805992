import { sql, type GetColumnData, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** JSON has no type for a time, so PostgreSQL writes it as ISO 8601 text. */
export type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};

type SelectedRow<Fields> = {
  [Key in keyof Fields]: Fields[Key] extends PgColumn
    ? GetColumnData<Fields[Key]>
    : Fields[Key] extends SQL<infer Value>
      ? Value
      : never;
};

/** Selects `fields` as one JSON value. For a wide row, that costs a fraction of decoding column by column. */
export function selectJsonObject<Fields extends Record<string, PgColumn | SQL>>(
  fields: Fields,
): SQL<JsonRow<SelectedRow<Fields>>> {
  const columns = Object.entries(fields).map(([key, value]) => sql`${value} as ${sql.identifier(key)}`);
  return sql`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)}) as fields)`;
}

export function formatTimestamp(time: Date | string): string {
  return new Date(time).toISOString();
}
