import { sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../database/connection";

/** Two items that become one. */
export interface ItemMerge {
  keptId: string;
  removedId: string;
}

/**
 * Moves a subject's rows from each `removedId` to its `keptId`, before the removed items are deleted. It runs under
 * `lockCatalog`, and no item occurs twice in `merges`.
 */
export type ItemMergeStep = (transaction: Database, merges: ItemMerge[]) => Promise<void>;

/** `merges` as a table with the alias `pair`. */
export function selectMerges(merges: ItemMerge[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(merges)}::json) as pair("keptId" uuid, "removedId" uuid)`;
}

/**
 * Points `column` at the kept items. If `column` forms a unique key with `otherKeyColumns`, a row stays behind where
 * the kept item has one with that key.
 */
export async function moveReferences(
  transaction: Database,
  merges: ItemMerge[],
  column: PgColumn,
  otherKeyColumns: PgColumn[] = [],
): Promise<void> {
  const getName = ({ name }: PgColumn): SQL => sql`${sql.identifier(toSnakeCase(name))}`;
  const equalities = otherKeyColumns.map(getName).map((name) => sql`and kept.${name} = moved.${name}`);
  const hasNoConflict = sql`not exists (
    select from ${column.table} as kept where kept.${getName(column)} = pair."keptId" ${sql.join(equalities, sql` `)})`;
  await transaction.execute(sql`
    update ${column.table} as moved set ${getName(column)} = pair."keptId" from ${selectMerges(merges)}
    where moved.${getName(column)} = pair."removedId" and ${otherKeyColumns.length > 0 ? hasNoConflict : sql`true`}`);
}
