import type pg from "pg";

/** Logins are left out so that a restore revives no revoked token. The others are rebuilt as needed. */
const EXCLUDED_TABLES = [
  "logins",
  "ended_logins",
  "playback_sessions",
  "downloads",
  "download_preparations",
  "scans",
  "scan_batches",
  "worker_heartbeats",
  "keyframe_indexes",
];

interface Table {
  name: string;
  referencedNames: string[];
}

/**
 * The tables to back up, read from the database, because before a migration it has another schema than this
 * code. Throws if one of them references an excluded table, as such a backup couldn't be restored.
 */
export async function listBackedUpTables(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, array(
      select referenced.relname::text from pg_constraint join pg_class as referenced on referenced.oid = confrelid
      where conrelid = source.oid
    ) as "referencedNames"
    from pg_class as source where relkind = 'r' and relnamespace = current_schema()::regnamespace order by relname`);

  const tables = rows.filter(({ name }) => !EXCLUDED_TABLES.includes(name));
  for (const { name, referencedNames } of tables) {
    const excludedName = referencedNames.find((referencedName) => EXCLUDED_TABLES.includes(referencedName));
    if (excludedName) {
      throw new Error(
        `Can't back up table ${name}: it references ${excludedName}, which is in EXCLUDED_TABLES`,
      );
    }
  }
  return tables.map(({ name }) => name);
}
