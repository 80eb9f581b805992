import { StartupError } from "@mantel/server/startup-error";
import { runMaintenanceStatement } from "@mantel/server/test/databases";
import pg from "pg";

// The database's comment marks it as the demo's, and records what it was seeded from.
const COMMENT_PREFIX = "Mantel demo ";

export async function recordSeedHash(databaseName: string, seedHash: string): Promise<void> {
  const comment = pg.escapeLiteral(COMMENT_PREFIX + seedHash);
  await runMaintenanceStatement(`comment on database ${pg.escapeIdentifier(databaseName)} is ${comment}`);
}

/**
 * Creates the database if it is absent or `shouldReset` is true, and returns its recorded seed hash.
 * Refuses a database that it didn't create, which may hold a household's real data.
 */
export async function prepareDatabase(databaseName: string, shouldReset: boolean): Promise<string> {
  const { rows } = await runMaintenanceStatement(
    `select coalesce(shobj_description(oid, 'pg_database'), '') as comment
     from pg_database where datname = ${pg.escapeLiteral(databaseName)}`,
  );
  const comment = (rows as { comment: string }[])[0]?.comment;
  if (comment !== undefined && !comment.startsWith(COMMENT_PREFIX)) {
    throw new StartupError(
      `The database "${databaseName}" wasn't created by npm run dev. Name a new one in DATABASE_URL.`,
    );
  }
  if (comment !== undefined && !shouldReset) return comment.slice(COMMENT_PREFIX.length);

  const identifier = pg.escapeIdentifier(databaseName);
  await runMaintenanceStatement(`drop database if exists ${identifier}`);
  await runMaintenanceStatement(`create database ${identifier} template template0 encoding 'UTF8'`);
  await recordSeedHash(databaseName, "");
  return "";
}
