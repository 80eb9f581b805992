import { createWriteStream } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { crc32 } from "node:zlib";
import pg from "pg";
import { from as copyFrom } from "pg-copy-streams";
import { openPromise as openZip, type Entry, type ZipFile } from "yauzl";
import type { ConnectedDatabase } from "../database/connection";
import { migrateToVersion, readSchemaVersion } from "../database/migrations";
import { StartupError } from "../startup-error";
import { FILE_ENTRY_PREFIX, getTableEntryName, MANIFEST_ENTRY_NAME, manifestSchema } from "./format";

type Entries = Map<string, Entry>;

function getEntry(entries: Entries, entryName: string): Entry {
  const entry = entries.get(entryName);
  if (!entry) throw new StartupError(`The file isn't a whole Mantel backup: it has no ${entryName}.`);
  return entry;
}

async function calculateCrc(zip: ZipFile, entry: Entry): Promise<number> {
  let crc = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) crc = crc32(chunk as Buffer, crc);
  return crc;
}

/** yauzl checks an entry's size, but not its CRC-32. */
async function verifyEntries(zip: ZipFile, entries: Entries): Promise<void> {
  for (const [entryName, entry] of entries) {
    const problem = await calculateCrc(zip, entry).then(
      (crc) => (crc === entry.crc32 ? undefined : "wrong CRC"),
      (error: Error) => error.message,
    );
    if (problem !== undefined) {
      throw new StartupError(
        `The backup's ${entryName} is damaged (${problem}). Nothing was restored; use another copy.`,
      );
    }
  }
}

/** yauzl has already refused absolute names and names with "..". */
async function restoreFiles(zip: ZipFile, entries: Entries, dataDirectory: string): Promise<void> {
  for (const [entryName, entry] of entries) {
    if (!entryName.startsWith(FILE_ENTRY_PREFIX)) continue;
    const filePath = path.join(dataDirectory, entryName.slice(FILE_ENTRY_PREFIX.length));
    await mkdir(path.dirname(filePath), { recursive: true });
    await pipeline(await zip.openReadStreamPromise(entry), createWriteStream(filePath));
  }
}

/** COPY keeps the values of a serial column without advancing its sequence. */
async function advanceSequences(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ statement: string }>(`
    select format('select setval(%L, max(%I)) from %I', sequence_name, column_name, table_name) as statement
    from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence_name
    where table_schema = current_schema() and sequence_name is not null`);
  for (const { statement } of rows) await client.query(statement);
}

/**
 * Drops every foreign key for the duration of `load`, so that tables load in any order, also when they reference
 * each other. Adding a key again checks every row. `client` must be in a transaction.
 */
async function runWithoutForeignKeys(client: pg.ClientBase, load: () => Promise<void>): Promise<void> {
  const { rows } = await client.query<{ dropStatement: string; addStatement: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "dropStatement",
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "addStatement"
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace order by oid`);
  for (const { dropStatement } of rows) await client.query(dropStatement);
  await load();
  for (const { addStatement } of rows) await client.query(addStatement);
}

async function restoreTables(
  database: ConnectedDatabase,
  zip: ZipFile,
  entriesByTableName: Entries,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("begin");
    await runWithoutForeignKeys(client, async () => {
      for (const [tableName, entry] of entriesByTableName) {
        const rows = await zip.openReadStreamPromise(entry);
        await pipeline(rows, client.query(copyFrom(`copy ${pg.escapeIdentifier(tableName)} from stdin`)));
      }
    });
    await advanceSequences(client);
    await client.query("commit");
    await client.query("analyze");
  } finally {
    // After a failure, closing the connection rolls back.
    client.release(true);
  }
}

/** Fills an empty database. A backup from an older version is migrated at the server's next start. */
export async function restoreBackup(
  database: ConnectedDatabase,
  dataDirectory: string,
  backupPath: string,
): Promise<void> {
  if ((await readSchemaVersion(database)) > 0) {
    throw new StartupError(
      "The database at DATABASE_URL isn't empty. Create a new database, and restore into that.",
    );
  }
  const zip = await openZip(backupPath, { autoClose: false }).catch((error: Error) => {
    throw new StartupError(`Can't open the backup ${backupPath}: ${error.message}`);
  });
  try {
    const entries: Entries = new Map();
    for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
    await verifyEntries(zip, entries);
    const manifest = manifestSchema.parse(
      await json(await zip.openReadStreamPromise(getEntry(entries, MANIFEST_ENTRY_NAME))),
    );
    const tableEntries = new Map(
      manifest.tableNames.map((tableName) => [tableName, getEntry(entries, getTableEntryName(tableName))]),
    );
    if (!(await migrateToVersion(database, manifest.schemaVersion))) {
      throw new StartupError("The backup was made by a newer Mantel. Upgrade this server, then restore it.");
    }
    await restoreFiles(zip, entries, dataDirectory);
    await restoreTables(database, zip, tableEntries);
  } finally {
    zip.close();
  }
}
