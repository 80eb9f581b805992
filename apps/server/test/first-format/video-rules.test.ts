import { hash } from "node:crypto";
import { mkdtemp, readFile, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { hashPassword } from "../../src/accounts/passwords";
import { createContentHash } from "../../src/scanner/fingerprints";
import { scheduleScansJob } from "../../src/scanner/schedule";
import { listLibraryFiles, waitForScan } from "../libraries";
import { createDistinctCopy, writeFiles } from "../media-fixtures";
import { encodeFile } from "../playback/videos";
import { startTestServer, TEST_PASSWORD } from "../test-server";
import { createDatabaseAtMigration } from "./first-format-database";

// The rows that SCANNER_VERSION 1 wrote, which took parts and namesakes for versions.

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-video-rules-"));
const database = await createDatabaseAtMigration("0007_public_address_and_ended_logins");

async function insertRow(table, values) {
  const placeholders = Object.keys(values).map((_, index) => `$${index + 1}`);
  const statement = `insert into ${table} (${Object.keys(values)}) values (${placeholders}) returning *`;
  return (await database.client.query(statement, Object.values(values))).rows[0].id;
}

async function createVideoOfLength(seconds) {
  const inputArguments = ["-f", "lavfi", "-i", `testsrc=d=${seconds}:r=5:s=64x36`];
  return readFile(await encodeFile({ temporaryDirectory }, `${seconds}.mkv`, inputArguments));
}

const videos = { 10: await createVideoOfLength(10), 20: await createVideoOfLength(20) };
const accountId = await insertRow("accounts", {
  username: "admin",
  username_key: "admin",
  password_hash: await hashPassword(TEST_PASSWORD),
  is_admin: true,
});
const loginId = await insertRow("logins", { account_id: accountId, token_hash: "hash", signing_key: "key" });
const libraryIds = {};
for (const kind of ["movies", "series"]) {
  libraryIds[kind] = await insertRow("libraries", {
    name: kind,
    kind,
    paths: [path.join(temporaryDirectory, kind)],
  });
}

function insertItem(libraryKind, keyParts, values = {}) {
  return insertRow("items", {
    library_id: libraryIds[libraryKind],
    kind: keyParts[0],
    natural_key: hash("sha256", JSON.stringify(keyParts), "base64url").slice(0, 22),
    ...{ title: "Title", sort_title: "title", search_title: "title", search_text: " title ", ...values },
  });
}

/** `files` are `[relativePath, seconds]`, the default version first. `sessionIndex` is that of a played one. */
async function insertVideo(libraryKind, keyParts, files, { sessionIndex, ...progress }, values = {}) {
  const rootPath = path.join(temporaryDirectory, libraryKind);
  const itemId = await insertItem(libraryKind, keyParts, { format: "video", ...values });
  for (const [index, [relativePath, seconds]] of files.entries()) {
    const content = createDistinctCopy(videos[seconds]);
    await writeFiles(rootPath, { [relativePath]: content });
    await utimes(path.join(rootPath, relativePath), 1, 1);
    const fileId = await insertRow("media_files", {
      ...{
        library_id: libraryIds[libraryKind],
        item_id: itemId,
        root_path: rootPath,
        relative_path: relativePath,
      },
      ...{ size_bytes: content.length, modified_at_ms: 1000, status: "indexed", fingerprint: "earlier" },
      ...{ duration_ms: seconds * 1000, bitrate: 1000 - index, streams: { video: { width: 64 } } },
      content_hash: await createContentHash(path.join(rootPath, relativePath), content.length),
    });
    const session = {
      login_id: loginId,
      item_id: itemId,
      parts: JSON.stringify([{ fileId }]),
      start_position_ms: 0,
    };
    if (index === sessionIndex) await insertRow("playback_sessions", session);
  }
  const updatedAt = new Date(Date.now() + 1000);
  await insertRow("progress_records", {
    ...{ account_id: accountId, item_id: itemId, session_id: "session", completed: false },
    ...{ updated_at: updatedAt, client_session_started_at: updatedAt, ...progress },
  });
  return itemId;
}

const listParts = (title) => [1, 2].map((number) => [`${title}-cd${number}.mkv`, 10]);
const halfway = { position_ms: 5000, percent: 50 };

await insertVideo("movies", ["movie", "first", 1990], listParts("First (1990)"), halfway);
const secondId = await insertVideo(
  "movies",
  ["movie", "second", 1990],
  listParts("Second (1990)").reverse(),
  halfway,
);
await insertVideo("movies", ["movie", "session", 1990], listParts("Session (1990)"), {
  ...halfway,
  sessionIndex: 1,
});
await insertVideo("movies", ["movie", "done", 1990], listParts("Done (1990)"), {
  percent: 0,
  completed: true,
});
const atEnd = { position_ms: 10_000, percent: 100, completed: true };
await insertVideo("movies", ["movie", "begun", 1990], listParts("Begun (1990)"), atEnd);
await insertVideo("movies", ["movie", "ended", 1990], listParts("Ended (1990)").reverse(), atEnd);
await insertVideo("movies", ["movie", "yearless cd1", ""], [["Yearless-cd1.mkv", 10]], {
  position_ms: 9000,
  percent: 90,
});
await insertVideo("movies", ["movie", "yearless cd2", ""], [["Yearless-cd2.mkv", 10]], halfway);
const echoId = await insertVideo(
  "movies",
  ["movie", "echo", 2010],
  [
    ["Echo (2010) {tmdb-1}/Echo.mkv", 10],
    ["Echo (2010) {tmdb-2}/Echo.mkv", 20],
  ],
  { position_ms: 5000, percent: 25 },
);

const seriesId = await insertItem("series", ["series", "bluey 2018", null]);
const seasonId = await insertItem("series", ["season", "bluey 2018", null, 1], {
  parent_id: seriesId,
  series_id: seriesId,
});
const listEpisodeFiles = (...numbers) =>
  numbers.map((number) => [`Bluey.2018.S01.1080p/Bluey - S01E${number}.mkv`, 10]);
const parents = { parent_id: seasonId, series_id: seriesId };
await insertVideo(
  "series",
  ["episode", "bluey 2018", null, 1, 10],
  listEpisodeFiles("10", "10.5"),
  { ...halfway, sessionIndex: 1 },
  parents,
);
await insertVideo(
  "series",
  ["episode", "bluey 2018", null, 1, 11],
  listEpisodeFiles("11", "11.5"),
  halfway,
  parents,
);

const collectionId = await insertRow("collections", {
  ...{ account_id: accountId, public_id: "later", name: "Later", name_key: "later" },
});
await insertRow("collection_items", { collection_id: collectionId, item_id: echoId, position: 1 });
await insertRow("collection_items", { collection_id: collectionId, item_id: secondId, position: 2 });

await database.client.end();
const server = await startTestServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await server.stop();
  await database.drop();
  await rm(temporaryDirectory, { recursive: true });
});
await scheduleScansJob.run(server.context);
const files = [];
for (const libraryId of Object.values(libraryIds)) {
  await waitForScan(server.admin, libraryId);
  files.push(...(await listLibraryFiles(server.admin, libraryId)));
}

async function getItemOfFile(pathPart) {
  return (await server.admin.get(`/api/items/${files.find((file) => file.path.includes(pathPart)).itemId}`))
    .body;
}

test.each([
  ["the default version was the first part", "First", { positionMs: 5000, percent: 25 }],
  ["the default version was the second part", "Second", { positionMs: 15_000, percent: 75 }],
  ["a session played the second part", "Session", { positionMs: 15_000, percent: 75 }],
  ["each part was a movie", "Yearless-cd1", { positionMs: 15_000, percent: 75 }],
  ["only the first part was finished", "Begun", { positionMs: 10_000, percent: 50, completed: false }],
  ["the last part was finished", "Ended", { positionMs: 20_000, completed: true }],
  ["the movie was marked done", "Done", { completed: true }],
])("joined parts keep the position in its file when %s", async (_name, pathPart, progress) => {
  expect(await getItemOfFile(pathPart)).toMatchObject({ durationMs: 20_000, versions: [{}], progress });
});

test("the older position of two joined movies goes into the history", async () => {
  const { id } = await getItemOfFile("Yearless-cd1");

  expect((await server.admin.get(`/api/progress/${id}/history`)).body).toMatchObject([{ positionMs: 9000 }]);
});

test.each([
  ["its duration", "{tmdb-2}", "{tmdb-1}"],
  ["its session", "S01E10.5", "S01E10.mkv"],
  ["the default version", "S01E11.mkv", "S01E11.5"],
])("a split item's record goes to the file that %s shows", async (_name, playedPath, otherPath) => {
  expect((await getItemOfFile(playedPath)).progress).toMatchObject({ positionMs: 5000 });
  expect((await getItemOfFile(otherPath)).progress).toBeNull();
});

test("joined and split movies keep their IDs", async () => {
  expect([(await getItemOfFile("Second")).id, (await getItemOfFile("{tmdb-1}")).id]).toEqual([
    secondId,
    echoId,
  ]);
});

test("a collection has both movies of a split one, at its index", async () => {
  const { items } = (await server.admin.get("/api/collections/later/items")).body;

  expect(items.map(({ id }) => id)).toEqual([echoId, (await getItemOfFile("{tmdb-2}")).id, secondId]);
});

test("a series whose title loses its year keeps its ID", async () => {
  expect((await server.admin.get(`/api/items/${seriesId}`)).body).toMatchObject({
    title: "Bluey",
    year: 2018,
  });
});
