import { hash } from "node:crypto";
import { mkdtemp, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { listLibraryFiles, rescanLibrary } from "../libraries";
import { createJpeg, writeFiles } from "../media-fixtures";
import { startTestServer } from "../test-server";
import { createDatabaseAtMigration } from "./first-format-database";

const MODIFIED_AT_MS = 1_700_000_000_000;
const photo = await createJpeg("teal", 60, 90);
const rootPath = await mkdtemp(path.join(tmpdir(), "mantel-fingerprints-"));
const database = await createDatabaseAtMigration("0002_browsing_indexes");
const insertRow = async (statement, values) =>
  (await database.client.query(`${statement} returning id`, values)).rows[0].id;
const libraryId = await insertRow(
  "insert into libraries (name, kind, paths) values ('Photos', 'images', $1)",
  [[rootPath]],
);

// The first format's fingerprint. Never edit it for a later format: add a migration.
const createDigest = (text) => hash("sha256", text, "base64url").slice(0, 22);
function createFingerprint(name, marker) {
  const files = [{ path: name, sizeBytes: photo.length, modifiedAtMs: MODIFIED_AT_MS }];
  const unitDigest = createDigest(JSON.stringify([1, { rootPath, segments: [], files, sidecars: {} }]));
  return `${createDigest(`${rootPath}\0${name}`)}:${marker ?? unitDigest}`;
}

/** The item has no `width` until a scan reads its file. */
async function insertPhoto(name, marker?: string) {
  await writeFiles(rootPath, { [name]: photo });
  await utimes(path.join(rootPath, name), MODIFIED_AT_MS / 1000, MODIFIED_AT_MS / 1000);
  const itemId = await insertRow(
    `insert into items (library_id, kind, format, natural_key, title, sort_title, search_title, search_text)
     values ($1, 'image', 'image', gen_random_uuid(), 'Photo', 'photo', 'photo', ' photo ')`,
    [libraryId],
  );
  await insertRow(
    `insert into media_files (library_id, item_id, root_path, relative_path, size_bytes, modified_at_ms, status, fingerprint)
     values ($1, $2, $3, $4, $5, $6, 'indexed', $7)`,
    [libraryId, itemId, rootPath, name, photo.length, MODIFIED_AT_MS, createFingerprint(name, marker)],
  );
  return itemId;
}

const itemIds = {
  "unchanged.jpg": await insertPhoto("unchanged.jpg"),
  "outdated.jpg": await insertPhoto("outdated.jpg", "outdated"),
  "transient.jpg": await insertPhoto("transient.jpg", ""),
};
await database.client.end();
const server = await startTestServer({ DATABASE_URL: database.url });
afterAll(async () => {
  await server.stop();
  await database.drop();
  await rm(rootPath, { recursive: true });
});
await rescanLibrary(server.admin, libraryId);

const getWidth = async (name) => (await server.admin.get(`/api/items/${itemIds[name]}`)).body.width;

test("a requested scan doesn't count an unchanged first-format file as changed", async () => {
  const scans = (await server.admin.get(`/api/admin/libraries/${libraryId}/scans`)).body;

  expect(scans.at(-1)).toMatchObject({ trigger: "request", totalFileCount: 3, changedFileCount: 2 });
});

test.each(["outdated.jpg", "transient.jpg"])(
  "a scan reads %s, which the first format had marked",
  async (name) => {
    expect(await getWidth(name)).toBe(60);
  },
);

test("every first-format file keeps its item", async () => {
  const files = await listLibraryFiles(server.admin, libraryId);

  expect(Object.fromEntries(files.map((file) => [file.path, file.itemId]))).toEqual(itemIds);
});
