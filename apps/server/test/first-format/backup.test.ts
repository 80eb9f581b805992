import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { to as copyTo } from "pg-copy-streams";
import { pino } from "pino";
import { afterAll, expect, test } from "vitest";
import { restoreBackup } from "../../src/backups/restore";
import { connectDatabase } from "../../src/database/connection";
import { closeContext, openContext } from "../../src/open-context";
import { readSettings } from "../../src/settings";
import { createTemporaryDatabase } from "../databases";
import { createZip } from "../media-fixtures";
import { createDatabaseAtMigration, getSchemaVersion } from "./first-format-database";

// The first format's backup. Never edit it for a later format.
const MIGRATION_TAG = "0002_browsing_indexes";
const TABLE_NAMES =
  `accounts artwork collections connected_artwork libraries connected_libraries items chapters
  collection_items edition_links media_files plugin_configurations progress_history progress_records requests
  acquisitions server_identity`.split(/\s+/);

/** Without the columns that a restore or a migration rewrites. */
async function readTables(client) {
  const rowsByTable = {};
  for (const name of TABLE_NAMES) {
    rowsByTable[name] = (
      await client.query(`select to_jsonb(row) as row from ${name} as row order by ctid`)
    ).rows.map(({ row: { revision, fingerprint, ...row } }) => row);
  }
  return rowsByTable;
}

const source = await createDatabaseAtMigration(MIGRATION_TAG);
await source.client.query(await readFile(path.join(import.meta.dirname, "rows.sql"), "utf8"));
const expectedRows = await readTables(source.client);
const entries = {
  "manifest.json": JSON.stringify({
    schemaVersion: getSchemaVersion(MIGRATION_TAG),
    tableNames: TABLE_NAMES,
  }),
  "files/artwork/poster.jpeg": "poster",
};
const connection = await source.client.connect();
for (const name of TABLE_NAMES)
  entries[`tables/${name}.copy`] = await buffer(connection.query(copyTo(`copy ${name} to stdout`)));
connection.release();
await source.client.end().then(source.drop);

const dataDirectory = await mkdtemp(path.join(tmpdir(), "mantel-restore-"));
const backupPath = path.join(dataDirectory, "first-format.zip");
await writeFile(backupPath, await createZip(entries));
const target = await createTemporaryDatabase();
const emptyDatabase = await connectDatabase(target.url, pino({ level: "silent" }));
await restoreBackup(emptyDatabase, dataDirectory, backupPath);
await emptyDatabase.$client.end();
const context = await openContext(
  readSettings({ DATABASE_URL: target.url, DATA_DIRECTORY: dataDirectory, LOG_LEVEL: "error" }),
);
afterAll(async () => {
  await closeContext(context);
  await target.drop();
  await rm(dataDirectory, { recursive: true });
});

test("a first-format backup has every row after it is restored and migrated", async () => {
  expect(await readTables(context.database.$client)).toMatchObject(expectedRows);
});

test("a first-format backup restores uploaded artwork", async () => {
  expect(await readFile(path.join(dataDirectory, "artwork/poster.jpeg"), "utf8")).toBe("poster");
});
