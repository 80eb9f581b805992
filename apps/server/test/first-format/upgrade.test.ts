import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { hashSecret } from "../../src/accounts/secrets";
import { mediaFiles } from "../../src/catalog/schema";
import { createServer } from "../../src/create-server";
import { openContext, closeContext } from "../../src/open-context";
import { readSettings } from "../../src/settings";
import { createApiClient } from "../api-client";
import { createJpeg, writeFiles } from "../media-fixtures";
import { HLS_PROFILE } from "../playback/videos";
import { TEST_PASSWORD } from "../test-server";
import { createDatabaseAtMigration } from "./first-format-database";

const [MOVIE_ID, EBOOK_ID, AUDIOBOOK_ID] = [31, 32, 33].map(
  (suffix) => `00000000-0000-4000-8000-0000000000${suffix}`,
);

const database = await createDatabaseAtMigration("0001_initial_schema");
await database.client.query(await readFile(path.join(import.meta.dirname, "rows.sql"), "utf8"));
await database.client.query(
  `insert into logins (account_id, token_hash, signing_key, device_name, expires_at)
   select account_id, $1, 'key', 'Management pages', now() + interval '12 hours' from logins`,
  [hashSecret("cookie-token")],
);
await database.client.query(
  `insert into media_files (library_id, item_id, root_path, relative_path, size_bytes, modified_at_ms, status, start_ms)
   select library_id, id, '/media/audiobooks', start_ms || '.mp3', 1, 1, 'indexed', start_ms
   from items, unnest(array[0, 400000, 800000]) as start_ms where id = $1`,
  [AUDIOBOOK_ID],
);
await database.client.end();
const dataDirectory = await mkdtemp(path.join(tmpdir(), "mantel-upgrade-"));
await writeFiles(dataDirectory, { "artwork/poster.jpeg": await createJpeg() });

// Without job workers, so that nothing scans the rows' paths or calls their plugin.
const context = await openContext(
  readSettings({ DATABASE_URL: database.url, DATA_DIRECTORY: dataDirectory, LOG_LEVEL: "error" }),
);
const app = await createServer(context, {});
const baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });
afterAll(async () => {
  await app.close();
  await closeContext(context);
  await database.drop();
  await rm(dataDirectory, { recursive: true });
});

const client = createApiClient(baseUrl, "first-format-token");

test.each([
  [
    "the server's identity",
    "/api/info",
    { id: "00000000-0000-4000-8000-000000000001", name: "Harbour House" },
  ],
  ["a login", "/api/account", { username: "Maya", isAdmin: true }],
  [
    "library access",
    "/api/admin/users",
    [{ username: "Jonah", libraryIds: [expect.any(String)] }, { username: "Maya" }],
  ],
  [
    "libraries",
    "/api/admin/libraries",
    [{ paths: ["/media/movies"] }, { kind: "books" }, { kind: "audiobooks" }],
  ],
  [
    "an edited item",
    `/api/admin/items/${MOVIE_ID}`,
    { title: "Wickwood Forest", year: 2019, isEdited: true },
  ],
  ["search", "/api/items?q=forest", { items: [{ id: MOVIE_ID }] }],
  [
    "progress",
    `/api/progress/${MOVIE_ID}`,
    { positionMs: 1_800_000, sessionId: "phone-session", sequenceNumber: 7 },
  ],
  ["a position's file", `/api/progress/${AUDIOBOOK_ID}`, { positionMs: 500_000, partOffsetMs: 100_000 }],
  ["position history", `/api/progress/${MOVIE_ID}/history`, [{ positionMs: 600_000, reason: "replaced" }]],
  [
    "a linked edition",
    `/api/items/${EBOOK_ID}`,
    {
      linkedEditionId: AUDIOBOOK_ID,
      chapters: [{ title: "Soundings", startMs: 0 }],
      progress: { percent: 50 },
    },
  ],
  ["collections", "/api/collections", [{ id: "weekend", name: "Weekend", itemIds: [EBOOK_ID, MOVIE_ID] }]],
  ["requests", "/api/requests", [{ username: "Jonah", note: "In 4K", releaseDate: "2027-03-01" }]],
  ["a connected library", "/api/admin/connected-libraries", [{ pluginId: "radarr", remotePath: "/movies" }]],
])("the first format keeps %s", async (_name, route, expected) => {
  expect((await client.get(route)).body).toMatchObject(expected);
});

test("a first-format password signs in", async () => {
  expect((await client.post("/api/auth/login", { username: "jonah", password: TEST_PASSWORD })).status).toBe(
    200,
  );
});

test("a first-format file has a playback decision", async () => {
  const [{ relativePath }] = await context.database
    .update(mediaFiles)
    .set({ rootPath: dataDirectory })
    .where(eq(mediaFiles.itemId, MOVIE_ID))
    .returning();
  await writeFiles(dataDirectory, { [relativePath]: "video" });

  const { body } = await client.post(`/api/playback/${MOVIE_ID}`, {
    profile: { ...HLS_PROFILE, containers: ["mp4"] },
  });

  expect(body).toMatchObject({ mode: "direct", subtitleTracks: [{ language: "es" }] });
});

test("first-format uploaded artwork is served", async () => {
  const { artworkUrl } = (await client.get(`/api/items/${MOVIE_ID}`)).body;

  expect((await client.get(artworkUrl)).status).toBe(200);
});

test("a first-format plugin keeps its secret", async () => {
  const { fields } = (await client.get("/api/admin/plugins")).body.find(({ id }) => id === "radarr");

  expect(fields).toContainEqual(expect.objectContaining({ name: "apiKey", isSet: true }));
});

test("the token in a management cookie, which a browser still sends, has ended", async () => {
  expect((await createApiClient(baseUrl, "cookie-token").get("/api/account")).status).toBe(401);
});
