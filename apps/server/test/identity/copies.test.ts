import { mkdir } from "node:fs/promises";
import path from "node:path";
import { eq, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { items } from "../../src/catalog/schema";
import { requests } from "../../src/requests/schema";
import { createScannedLibrary, rescanLibrary } from "../libraries";
import { createAudio, createDistinctCopy, createEpub, createJpeg, createVideo } from "../media-fixtures";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { getPercent, savePercent } from "./item-data";

const server = await startSuiteServer();
const { admin, database } = server;
const [video, photo, sound, flacSound] = await Promise.all([
  createVideo(),
  createJpeg(),
  createAudio(),
  createAudio("flac"),
]);

/** A library in which `names` are below both Old and New, and the copies in New were scanned later. */
async function createCopies(kind = "audiobooks", content = sound, names = ["Story/01.mp3", "Story/02.mp3"]) {
  const contents = names.map(() => createDistinctCopy(content));
  const createFiles = (directory) =>
    Object.fromEntries(names.map((name, index) => [`${directory}/${name}`, contents[index]]));
  const library = await scanFiles(server, kind, createFiles("Old"));
  await library.write(createFiles("New"));
  await library.rescan();
  return {
    library,
    original: await library.getItemOfFile(`Old/${names[0]}`),
    copy: await library.getItemOfFile(`New/${names[0]}`),
    async deleteDirectory(directory = "Old") {
      await library.remove(directory);
      await library.rescan();
    },
  };
}

test.each([
  ["movies", video, "Holiday.mkv"],
  ["series", video, "S01E01.mkv"],
  ["images", photo, "Trip/a.jpg"],
  ["audiobooks", sound, "Story/01.mp3"],
  ["music", sound, "Album/01 Song.mp3"],
])("in %s, the copy of a deleted original gets its item and its parent", async (kind, content, name) => {
  const { library, original, deleteDirectory } = await createCopies(kind, content, [name]);

  await deleteDirectory();

  expect(await library.getItemOfFile(`New/${name}`)).toMatchObject({
    id: original.id,
    parentId: original.parentId,
  });
});

test("a better copy that is a year old and in use still gets the deleted track's item", async () => {
  const library = await scanFiles(server, "music", { "Band/Album/01 Song.mp3": createDistinctCopy(sound) });
  const { itemId } = await library.getFile("Band/Album/01 Song.mp3");
  await library.write({ "Band/Album/01 Song.flac": flacSound });
  await library.rescan();
  await savePercent(admin, (await library.getFile("Band/Album/01 Song.flac")).itemId, 40);
  await database
    .update(items)
    .set({ addedAt: sql`added_at - interval '1 year'` })
    .where(eq(items.libraryId, library.id));

  await library.remove("Band/Album/01 Song.mp3");
  await library.rescan();

  expect(await library.getFile("Band/Album/01 Song.flac")).toMatchObject({ itemId });
});

test("a deleted copy passes its position to the original", async () => {
  const { original, copy, deleteDirectory } = await createCopies();
  await savePercent(admin, copy.id, 40);

  await deleteDirectory("New");

  expect(await getPercent(admin, original.id)).toBe(40);
});

test.each(["original", "copy"])(
  "the newer position, the %s's, wins and the older goes into the history",
  async (newer) => {
    const copies = await createCopies();
    await savePercent(admin, copies[newer === "copy" ? "original" : "copy"].id, 70);
    await savePercent(admin, copies[newer].id, 30);

    await copies.deleteDirectory();

    expect(await getPercent(admin, copies.original.id)).toBe(30);
    expect((await admin.get(`/api/progress/${copies.original.id}/history`)).body).toMatchObject([
      { percent: 70 },
    ]);
  },
);

test("the copy's history stays", async () => {
  const { original, copy, deleteDirectory } = await createCopies();
  await admin.put(`/api/progress/${copy.id}/history/entry`, { percent: 12, sequenceNumber: 0 });

  await deleteDirectory();

  expect((await admin.get(`/api/progress/${original.id}/history`)).body).toMatchObject([{ percent: 12 }]);
});

test("a position that was hidden from Continue stays hidden", async () => {
  const { library, copy, deleteDirectory } = await createCopies();
  const { sessionId, clientSessionStartedAt } = (await savePercent(admin, copy.id, 40)).body;
  await admin.put(`/api/progress/${copy.id}/hidden`, { sessionId, clientSessionStartedAt });

  await deleteDirectory();

  const { continueItems } = (await admin.get("/api/home")).body;
  expect(continueItems.filter(({ libraryId }) => libraryId === library.id)).toEqual([]);
});

test("a device's write for the merged copy reaches the remaining item", async () => {
  const { original, copy, deleteDirectory } = await createCopies();
  await deleteDirectory();

  await savePercent(admin, copy.id, 40);

  expect(await getPercent(admin, original.id)).toBe(40);
});

test("the edits of both copies apply", async () => {
  const { library, original, copy, deleteDirectory } = await createCopies();
  await admin.patch(`/api/admin/items/${original.id}`, { title: "Corrected", year: 1990 });
  await admin.patch(`/api/admin/items/${copy.id}`, { year: 2000 });

  await deleteDirectory();

  expect(await library.listItems()).toMatchObject([{ title: "Corrected", year: 2000 }]);
});

test.each([
  ["the copy", ["copy"]],
  ["both copies", ["copy", "original"]],
])("a collection that held %s holds the remaining item once", async (name, keys) => {
  const copies = await createCopies();
  await admin.post("/api/collections", { name, itemIds: keys.map((key) => copies[key].id) });

  await copies.deleteDirectory();

  const { body } = await admin.get("/api/collections");
  expect(body.find((collection) => collection.name === name).itemIds).toEqual([copies.original.id]);
});

test("a request for the copy points at the remaining item", async () => {
  const { original, copy, deleteDirectory } = await createCopies();
  const request = { title: "Other", searchTitle: "other", kind: "audiobook", status: "available" };
  await database.insert(requests).values({ ...request, accountId: admin.id, itemId: copy.id });

  await deleteDirectory();

  expect((await admin.get("/api/requests")).body).toMatchObject([{ itemId: original.id }]);
});

async function linkEbook(audiobook) {
  const books = await scanFiles(server, "books", {
    "Text.epub": await createEpub({ metadata: `<dc:title>${audiobook.id}</dc:title>` }),
  });
  const [ebook] = await books.listItems();
  await admin.put("/api/admin/edition-links", {
    ebookId: ebook.id,
    audiobookId: audiobook.id,
    linkMode: "shared",
  });
  return ebook;
}

test("the copy's linked edition is linked to the remaining item", async () => {
  const { library, original, copy, deleteDirectory } = await createCopies();
  const ebook = await linkEbook(copy);

  await deleteDirectory();

  expect(await library.getItem(ebook.id)).toMatchObject({ linkedEditionId: original.id });
  expect(await library.getItem(original.id)).toMatchObject({ linkedEditionId: ebook.id });
});

test("the original's linked edition shares the position that the copy brings", async () => {
  const { original, copy, deleteDirectory } = await createCopies();
  const ebook = await linkEbook(original);
  await savePercent(admin, copy.id, 40);

  await deleteDirectory();

  expect((await admin.get(`/api/items?libraryId=${ebook.libraryId}`)).body.items).toMatchObject([
    { progress: { percent: 40 } },
  ]);
});

test("a deleted audiobook passes nothing to one that has only its introduction", async () => {
  const introduction = createDistinctCopy(sound);
  const createParts = (name) => ({
    [`${name}/01.mp3`]: introduction,
    [`${name}/02.mp3`]: createDistinctCopy(sound),
    [`${name}/03.mp3`]: createDistinctCopy(sound),
  });
  const library = await scanFiles(server, "audiobooks", {
    ...createParts("First"),
    ...createParts("Second"),
  });
  await savePercent(admin, (await library.getFile("First/01.mp3")).itemId, 40);

  await library.remove("First");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ title: "Second", progress: null }]);
});

test("a file that two libraries share passes nothing between them when it goes", async () => {
  const library = await scanFiles(server, "images", {
    "Kept.jpg": createDistinctCopy(photo),
    "Kids/a.jpg": createDistinctCopy(photo),
  });
  await createScannedLibrary(admin, "images", path.join(library.rootPath, "Kids"));
  const { itemId } = await library.getFile("Kids/a.jpg");

  await library.remove("Kids");
  await library.rescan();

  expect(await library.getFile("Kids/a.jpg")).toMatchObject({ itemId, status: "missing" });
});

test("an absent mount passes no position to a library that its account may not see", async () => {
  const content = createDistinctCopy(video);
  await scanFiles(server, "movies", { "A (2001).mkv": content });
  const kids = await scanFiles(server, "movies", { "Mount/A (2001).mkv": content });
  const member = await server.createMember();
  await admin.patch(`/api/admin/users/${member.id}`, { libraryIds: [kids.id] });
  await savePercent(member, (await kids.listItems())[0].id, 40);
  await kids.remove("Mount");
  await mkdir(path.join(kids.rootPath, "Mount"));
  await rescanLibrary(admin, kids.id);

  await kids.write({ "Mount/A (2001).mkv": content });
  await kids.rescan();

  expect(await getPercent(member, (await kids.listItems())[0].id)).toBe(40);
});

test("a merge knows every column that references an item", async () => {
  const { rows } = await database.execute(sql`
    select conrelid::regclass || '.' || attname as name from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'items'::regclass`);

  // Give a new column a step in `ITEM_MERGE_STEPS` before you list it here.
  expect(rows.map(({ name }) => name).sort()).toEqual([
    "chapters.item_id",
    "collection_items.item_id",
    "download_preparations.item_id",
    "downloaded_items.item_id",
    "edition_links.audiobook_id",
    "edition_links.ebook_id",
    "item_aliases.item_id",
    "items.linked_edition_id",
    "items.parent_id",
    "items.successor_id",
    "media_files.item_id",
    "playback_sessions.item_id",
    "progress_history.item_id",
    "progress_records.item_id",
    "requests.item_id",
  ]);
});
