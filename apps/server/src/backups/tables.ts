import type pg from "pg";

/** Logins are left out so that a restore revives no revoked token. The others are rebuilt as needed. */
const EXCLUDED_TABLES = ["logins", "scans", "worker_heartbeats", "keyframe_indexes"];

interface Table {
  name: string;
  referencedNames: string[];
}

/**
 * The tables to back up, each after those that it references, and without those that reference an excluded
 * one. They are read from the database, because before a migration it has another schema than this code.
 */
export async function listBackedUpTables(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, array(
      select referenced.relname::text from pg_constraint join pg_class as referenced on referenced.oid = confrelid
      where conrelid = source.oid and confrelid <> source.oid
    ) as "referencedNames"
    from pg_class as source where relkind = 'r' and relnamespace = current_schema()::regnamespace order by relname`);

  const orderedNames: string[] = [];
  const isReady = ({ name, referencedNames }: Table): boolean =>
    !EXCLUDED_TABLES.includes(name) &&
    !orderedNames.includes(name) &&
    referencedNames.every((referenced) => orderedNames.includes(referenced));
  for (let table = rows.find(isReady); table; table = rows.find(isReady)) orderedNames.push(table.name);
  return orderedNames;
}
