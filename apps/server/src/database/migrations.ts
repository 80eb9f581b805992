import path from "node:path";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations as migrateJobQueue } from "graphile-worker";
import type { Logger } from "pino";
import { createJobLogger } from "../jobs/job-logger";
import { PACKAGE_DIRECTORY } from "../package-directory";
import { StartupError } from "../startup-error";
import type { ConnectedDatabase, Database } from "./connection";

const MIGRATION_CONFIG = { migrationsFolder: path.join(PACKAGE_DIRECTORY, "migrations") };

/** The creation time of the newest applied migration, or 0 for an empty database. */
async function readSchemaVersion(database: Database): Promise<number> {
  const table = await database.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (table.rowCount === 0) return 0;
  const { rows } = await database.execute<{ version: string | null }>(
    sql`select max(created_at) as version from drizzle.__drizzle_migrations`,
  );
  return Number(rows[0]?.version ?? 0);
}

export async function migrateDatabase(database: ConnectedDatabase, logger: Logger): Promise<void> {
  const latestVersion = Math.max(...readMigrationFiles(MIGRATION_CONFIG).map((file) => file.folderMillis));

  // The transaction only holds the lock, so that a server and workers that start together migrate once.
  await database.transaction(async (lockHolder) => {
    await lockHolder.execute(sql`select pg_advisory_xact_lock(hashtext('mantel migrations'))`);
    const currentVersion = await readSchemaVersion(database);
    if (currentVersion > latestVersion) {
      throw new StartupError(
        "The database at DATABASE_URL was migrated by a newer Mantel. Upgrade this server, or restore an older backup.",
      );
    }
    if (currentVersion < latestVersion) await migrate(database, MIGRATION_CONFIG);
    await migrateJobQueue({ pgPool: database.$client, logger: createJobLogger(logger) });
  });
}
