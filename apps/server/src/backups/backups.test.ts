import { mkdir, mkdtemp, readFile, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import { sql } from "drizzle-orm";
import { pino } from "pino";
import { expect, onTestFinished, test, vi } from "vitest";
import { insertItem, insertLibrary, insertProgress } from "../../test/catalog-rows";
import { createTemporaryDatabase } from "../../test/databases";
import { createJpeg } from "../../test/media-fixtures";
import { startSuiteServer } from "../../test/suite-server";
import { storeArtwork } from "../artwork/stored-artwork";
import { connectDatabase } from "../database/connection";
import { migrateDatabase, migrateToVersion, readSchemaVersion } from "../database/migrations";
import { PACKAGE_DIRECTORY } from "../package-directory";
import { createBackup, dailyBackupJob, getBackupPath, listBackups } from "./backups";
import { restoreBackup } from "./restore";
import { listBackedUpTables } from "./tables";
import { writeArchive } from "./write-archive";

const server = await startSuiteServer();
const { admin, context, database } = server;
const logger = pino({ level: "silent" });

async function connectEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const emptyDatabase = await connectDatabase(url, logger);
  onTestFinished(() => emptyDatabase.$client.end().then(drop));
  return emptyDatabase;
}

async function downloadNewBackup() {
  const { id } = (await admin.post("/api/admin/backups")).body;
  const backupPath = path.join(server.temporaryDirectory, "download.zip");
  await writeFile(backupPath, (await admin.get(`/api/admin/backups/${id}`)).body);
  return backupPath;
}

/** Without the revisions, which are cache keys that loading the rows replaces. */
async function readTables({ $client }) {
  const tables = {};
  for (const name of await listBackedUpTables($client)) {
    tables[name] = (
      await $client.query(
        `select to_jsonb(row) - 'revision' - 'completion_revision' as row from ${name} as row order by 1`,
      )
    ).rows;
  }
  return tables;
}

test("a restored backup has the same rows", async () => {
  const { id: libraryId } = await insertLibrary(database, "series");
  const series = await insertItem(database, {
    libraryId,
    kind: "series",
    title: "Tabs\tand \\ and\nlines, 灯台",
  });
  const episode = await insertItem(database, {
    libraryId,
    kind: "episode",
    title: "One",
    parentId: series.id,
  });
  await admin.patch(`/api/admin/items/${series.id}`, { year: 1999 });
  await insertProgress(database, { accountId: admin.id, itemId: episode.id, percent: 41.5 });
  await admin.post("/api/collections", { name: "Weekend", itemIds: [episode.id, series.id] });
  const request = (await admin.post("/api/requests", { title: "One", kind: "episode", note: "Please" })).body;
  await admin.patch(`/api/requests/${request.id}`, { status: "approved", releaseDate: "2027-03-12" });
  const restoredDatabase = await connectEmptyDatabase();

  await restoreBackup(
    restoredDatabase,
    path.join(server.temporaryDirectory, "restored"),
    await downloadNewBackup(),
  );

  expect(await readTables(restoredDatabase)).toEqual(await readTables(database));
});

test("a backup leaves out only what a sign-in or a scan rebuilds", async () => {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const backedUpNames = await listBackedUpTables(database.$client);

  expect(rows.map(({ tablename }) => tablename).filter((name) => !backedUpNames.includes(name))).toEqual([
    "download_preparations",
    "downloads",
    "ended_logins",
    "keyframe_indexes",
    "logins",
    "playback_sessions",
    "scan_batches",
    "scans",
    "worker_heartbeats",
  ]);
});

async function connectMigratedDatabase(statements) {
  const migratedDatabase = await connectEmptyDatabase();
  await migrateToVersion(migratedDatabase, await readSchemaVersion(database));
  await migratedDatabase.$client.query(statements);
  return migratedDatabase;
}

const CYCLIC_TABLES = `
  create table teams (id integer primary key, captain_id integer not null);
  create table players (id integer primary key, team_id integer not null references teams on delete cascade);`;
const CYCLIC_KEY = "alter table teams add foreign key (captain_id) references players;";

test("tables that reference each other are backed up and restored", async () => {
  const cyclicDatabase = await connectMigratedDatabase(
    `${CYCLIC_TABLES} insert into teams values (1, 7); insert into players values (7, 1); ${CYCLIC_KEY}`,
  );
  const backupPath = path.join(server.temporaryDirectory, "cyclic.zip");
  await writeArchive(cyclicDatabase, server.temporaryDirectory, backupPath);
  const restoredDatabase = await connectEmptyDatabase();
  // A restore takes its schema from the migrations, which don't have these tables.
  await restoredDatabase.$client.query(CYCLIC_TABLES + CYCLIC_KEY);

  await restoreBackup(restoredDatabase, server.temporaryDirectory, backupPath);

  expect(await readTables(restoredDatabase)).toMatchObject({
    teams: [{ row: { id: 1, captain_id: 7 } }],
    players: [{ row: { id: 7, team_id: 1 } }],
  });
});

test("a restored database has the same constraints", async () => {
  const readConstraints = async ({ $client }) => {
    const { rows } = await $client.query(`
      select conname, pg_get_constraintdef(oid), convalidated from pg_constraint
      where connamespace = 'public'::regnamespace order by 1, 2`);
    return rows;
  };
  const restoredDatabase = await connectEmptyDatabase();

  await restoreBackup(restoredDatabase, server.temporaryDirectory, await downloadNewBackup());

  expect(await readConstraints(restoredDatabase)).toEqual(await readConstraints(database));
});

test("a table that references an excluded one fails the backup, which names both", async () => {
  const { $client } = await connectMigratedDatabase("create table devices (login_id uuid references logins)");

  await expect(listBackedUpTables($client)).rejects.toThrow("table devices: it references logins");
});

test("a restored backup has the uploaded artwork", async () => {
  const image = await createJpeg();
  const artworkId = await storeArtwork(context, image);
  const dataDirectory = path.join(server.temporaryDirectory, "with-artwork");

  await restoreBackup(await connectEmptyDatabase(), dataDirectory, await downloadNewBackup());

  expect(await readFile(path.join(dataDirectory, "artwork", `${artworkId}.jpeg`))).toEqual(image);
});

test("a database that isn't empty is refused", async () => {
  await expect(restoreBackup(database, server.temporaryDirectory, await downloadNewBackup())).rejects.toThrow(
    "isn't empty",
  );
});

test("a truncated backup is refused", async () => {
  const backupPath = await downloadNewBackup();
  await writeFile(backupPath, (await readFile(backupPath)).subarray(0, 500));

  await expect(
    restoreBackup(await connectEmptyDatabase(), server.temporaryDirectory, backupPath),
  ).rejects.toThrow("Can't open the backup");
});

test("a backup with a wrong CRC is refused before the database is changed", async () => {
  await mkdir(path.join(context.settings.dataDirectory, "plugins"), { recursive: true });
  await writeFile(path.join(context.settings.dataDirectory, "plugins", "note.txt"), "original text");
  const backupPath = await downloadNewBackup();
  const bytes = await readFile(backupPath);
  bytes.write("modified", bytes.indexOf("original text"));
  await writeFile(backupPath, bytes);
  const emptyDatabase = await connectEmptyDatabase();

  const restoration = restoreBackup(emptyDatabase, path.join(server.temporaryDirectory, "crc"), backupPath);

  await expect(restoration).rejects.toThrow("files/plugins/note.txt is damaged");
  expect(await readSchemaVersion(emptyDatabase)).toBe(0);
});

test("only the server's user may read a backup and its directory", async () => {
  const backupPath = getBackupPath(context.settings, (await createBackup(context, "manual")).id);

  const entries = await Promise.all([stat(backupPath), stat(path.dirname(backupPath))]);

  expect(entries.map(({ mode }) => mode & 0o777)).toEqual([0o600, 0o700]);
});

async function createDownloadLink() {
  const { id } = (await admin.post("/api/admin/backups")).body;
  return (await admin.post(`/api/admin/backups/${id}/link`)).body.url;
}

test("a backup's link needs no header", async () => {
  expect((await server.anonymous.get(await createDownloadLink())).status).toBe(200);
});

test("a backup's link expires after a minute", async () => {
  const url = await createDownloadLink();
  onTestFinished(() => vi.useRealTimers());

  vi.setSystemTime(Date.now() + 61_000);

  expect((await server.anonymous.get(url)).status).toBe(403);
});

test("a backup's link can't be exchanged for a new one", async () => {
  const url = await createDownloadLink();

  expect((await server.anonymous.post(url.replace("?", "/link?"))).status).toBe(401);
});

test("an older database is backed up before it is migrated", async () => {
  const olderDatabase = await connectEmptyDatabase();
  const journal = JSON.parse(
    await readFile(path.join(PACKAGE_DIRECTORY, "migrations/meta/_journal.json"), "utf8"),
  );
  await migrateToVersion(olderDatabase, journal.entries.at(-2).when);

  await migrateDatabase(olderDatabase, {
    createBackup: () => createBackup({ ...context, database: olderDatabase }, "migration"),
    migrateJobQueue: async () => {},
  });

  expect((await listBackups(context.settings)).filter(({ reason }) => reason === "migration")).toHaveLength(
    1,
  );
});

async function createEmptyBackupContext() {
  const dataDirectory = await mkdtemp(path.join(server.temporaryDirectory, "data-"));
  await mkdir(path.join(dataDirectory, "backups"));
  return { ...context, settings: { ...context.settings, dataDirectory } };
}

test("the daily job makes one backup a day", async () => {
  const backupContext = await createEmptyBackupContext();

  await dailyBackupJob.run(backupContext);
  await dailyBackupJob.run(backupContext);

  expect(await listBackups(backupContext.settings)).toHaveLength(1);
});

test("the daily job keeps the newest 14 backups", async () => {
  const backupContext = await createEmptyBackupContext();
  for (let day = 10; day < 24; day += 1)
    await writeFile(getBackupPath(backupContext.settings, `mantel-2020-01-${day}T00-00-00.000Z-daily`), "");

  await dailyBackupJob.run(backupContext);

  const backups = await listBackups(backupContext.settings);
  expect([backups.length, backups.at(-1).createdAt]).toEqual([14, "2020-01-11T00:00:00.000Z"]);
});
