import { pino } from "pino";
import journal from "../../migrations/meta/_journal.json" with { type: "json" };
import { connectDatabase } from "../../src/database/connection";
import { migrateToVersion } from "../../src/database/migrations";
import { createTemporaryDatabase } from "../databases";

export function getSchemaVersion(migrationTag: string): number {
  return journal.entries.find(({ tag }) => tag === migrationTag).when;
}

/** A temporary database with the schema of `migrationTag`, and an open connection that the caller ends. */
export async function createDatabaseAtMigration(migrationTag: string) {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = await connectDatabase(temporaryDatabase.url, pino({ level: "silent" }));
  await migrateToVersion(database, getSchemaVersion(migrationTag));
  return { ...temporaryDatabase, client: database.$client };
}
