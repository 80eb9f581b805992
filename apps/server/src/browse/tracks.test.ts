import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { insertItem, insertItems, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";
import { accounts } from "../accounts/schema";

const server = await startSuiteServer();
const { database, admin } = server;

const { id: libraryId } = await insertLibrary(database, "music");
const artist = await insertItem(database, { libraryId, kind: "artist", title: "Artist" });
const [laterAlbum, earlierAlbum] = await insertItems(
  database,
  ["2020", "1990"].map((title) => ({
    libraryId,
    kind: "album",
    parentId: artist.id,
    title,
    orderKey: title,
  })),
);
const [track] = await insertItems(
  database,
  [
    { title: "Fourth", parentId: laterAlbum.id, orderKey: "1" },
    { title: "Second", parentId: earlierAlbum.id, orderKey: "2" },
    { title: "Third", parentId: earlierAlbum.id, orderKey: "3", missing: true },
    { title: "Z first", parentId: earlierAlbum.id, orderKey: "1" },
  ].map((values) => ({ libraryId, kind: "track", ...values })),
);

async function listTitles(query, client = admin) {
  const { body } = await client.get(`/api/tracks?${query}`);
  return body.flatMap(({ tracks }) => tracks.map(({ title }) => title));
}

test.each([
  ["a library", `libraryId=${libraryId}`, ["Z first", "Second", "Fourth"]],
  ["an artist", `itemId=${artist.id}`, ["Z first", "Second", "Fourth"]],
  ["an album", `itemId=${earlierAlbum.id}`, ["Z first", "Second"]],
  ["a track", `itemId=${track.id}`, ["Fourth"]],
])("%s lists its present tracks in playing order", async (_name, query, expectedTitles) => {
  expect(await listTitles(query)).toEqual(expectedTitles);
});

test("a member gets no tracks from a library that is hidden from them", async () => {
  const member = await server.createMember();
  await database.update(accounts).set({ libraryIds: [] }).where(eq(accounts.id, member.id));

  expect(await listTitles("", member)).toEqual([]);
  expect((await member.get(`/api/tracks?itemId=${artist.id}`)).status).toBe(404);
});
