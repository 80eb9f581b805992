import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { PACKAGE_DIRECTORY } from "../package-directory";
import { StartupError } from "../startup-error";
import type { ConnectedDatabase, Database } from "./connection";

const MIGRATION_CONFIG = { migrationsFolder: path.join(PACKAGE_DIRECTORY, "migrations") };

/** The creation time of the newest applied migration, or 0 for an empty database. */
export async function readSchemaVersion(database: Database): Promise<number> {
  const table = await database.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (table.rowCount === 0) return 0;
  const { rows } = await database.execute<{ version: string | null }>(
    sql`select max(created_at) as version from drizzle.__drizzle_migrations`,
  );
  return Number(rows[0]?.version ?? 0);
}

/** Gives an empty database the schema that a backup was made with. Returns false for an unknown `version`. */
export async function migrateToVersion(database: ConnectedDatabase, version: number): Promise<boolean> {
  const journalName = "meta/_journal.json";
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-migrations-"));
  try {
    await cp(MIGRATION_CONFIG.migrationsFolder, directory, { recursive: true });
    const journal = JSON.parse(await readFile(path.join(directory, journalName), "utf8")) as {
      entries: { when: number }[];
    };
    const entries = journal.entries.filter(({ when }) => when <= version);
    if (entries.at(-1)?.when !== version) return false;
    await writeFile(path.join(directory, journalName), JSON.stringify({ ...journal, entries }));
    await migrate(database, { migrationsFolder: directory });
    return true;
  } finally {
    await rm(directory, { recursive: true });
  }
}

interface MigrationSteps {
  /** Runs before a database that holds data is migrated. */
  createBackup: () => Promise<unknown>;
  migrateJobQueue: () => Promise<void>;
}

export async function migrateDatabase(
  database: ConnectedDatabase,
  { createBackup, migrateJobQueue }: MigrationSteps,
): Promise<void> {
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
    if (currentVersion > 0 && currentVersion < latestVersion) await createBackup();
    if (currentVersion < latestVersion) await migrate(database, MIGRATION_CONFIG);
    await migrateJobQueue();
  });
}
