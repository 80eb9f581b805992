import { randomUUID } from "node:crypto";
import path from "node:path";
import { expect, test } from "vitest";
import { createScannedLibrary, rescanLibrary } from "../../test/libraries";
import { createAudio, createZip, writeFiles } from "../../test/media-fixtures";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const { admin } = server;
const TRACK = await createAudio("flac", {}, { seconds: 10 });
const NO_RECORD = new Date(0).toISOString();

/** A dedication, then three chapters in one spine file. */
function createBook(title, author) {
  const chapters = ["one", "two", "three"].map(
    (id, index) => `<h2 id="${id}"></h2><p>${"word ".repeat(100 * (index + 1))}</p>`,
  );
  const links = [
    ["front.xhtml", "Dedication"],
    ["text.xhtml#one", "I. Neap"],
    ["text.xhtml#two", "II. Ebb"],
    ["text.xhtml#three", "III. Landfall"],
  ];
  return createZip({
    "META-INF/container.xml": `<container><rootfile full-path="book.opf"/></container>`,
    "book.opf": `<package><metadata><title>${title}</title><creator>${author}</creator></metadata><manifest>
      <item id="nav" href="nav.xhtml" properties="nav"/><item id="front" href="front.xhtml"/><item id="text" href="text.xhtml"/>
      </manifest><spine><itemref idref="front"/><itemref idref="text"/></spine></package>`,
    "nav.xhtml": `<nav><ol>${links.map(([href, label]) => `<li><a href="${href}">${label}</a></li>`).join("")}</ol></nav>`,
    "front.xhtml": "<html><body>For the harbour</body></html>",
    "text.xhtml": `<html><body>${chapters.join("")}</body></html>`,
  });
}

/** Scans an ebook and an audiobook of four 10 s tracks: credits and three chapters. */
async function createPair({ ebookCopyCount = 1 } = {}) {
  const title = `Tides ${randomUUID().slice(0, 8)}x`;
  const directory = path.join(server.temporaryDirectory, title);
  const trackNames = ["01 Opening Credits", "02 Chapter 1", "03 Chapter 2", "04 Chapter 3"];
  await writeFiles(
    directory,
    Object.fromEntries(trackNames.map((name) => [`audio/Elin Marsh/The ${title}/${name}.flac`, TRACK])),
  );
  for (let copy = 0; copy < ebookCopyCount; copy += 1) {
    await writeFiles(directory, {
      [`books/${copy}.epub`]: await createBook(title.toUpperCase(), "Marsh, Elin"),
    });
  }
  const books = await createScannedLibrary(admin, "books", path.join(directory, "books"));
  const audiobooks = await createScannedLibrary(admin, "audiobooks", path.join(directory, "audio"));
  const getFirstId = async ({ id }) => (await admin.get(`/api/items?libraryId=${id}`)).body.items[0].id;
  return {
    ids: { ebookId: await getFirstId(books), audiobookId: await getFirstId(audiobooks) },
    audiobookLibraryId: audiobooks.id,
    async rescanWithChange() {
      await writeFiles(directory, { "books/0.epub": await createBook(title.toUpperCase(), "Elin Marsh") });
      await rescanLibrary(admin, books.id);
    },
  };
}

const getItem = async (itemId) => (await admin.get(`/api/items/${itemId}`)).body;
const getProgress = async (itemId) => (await admin.get(`/api/progress/${itemId}`)).body;
const setLink = (ids, settings) => admin.put("/api/admin/edition-links", { ...ids, ...settings });

function readToChapterMidpoint({ ebookId }, session = {}) {
  const position = { locator: "epubcfi(/6/4!/4/12)", chapterIndex: 3, chapterFraction: 0.5, percent: 75 };
  return admin.put(`/api/progress/${ebookId}`, {
    ...position,
    sessionId: "device",
    clientSessionStartedAt: NO_RECORD,
    ...session,
  });
}

function listenTo({ audiobookId }, positionMs) {
  return admin.put(`/api/progress/${audiobookId}`, {
    positionMs,
    percent: positionMs / 400,
    sessionId: "device",
    clientSessionStartedAt: NO_RECORD,
  });
}

test("a unique match of title and author links in shared mode", async () => {
  const { ids } = await createPair();

  expect(await getItem(ids.ebookId)).toMatchObject({ linkedEditionId: ids.audiobookId, linkMode: "shared" });
});

test("an ambiguous match doesn't link", async () => {
  const { ids } = await createPair({ ebookCopyCount: 2 });

  expect((await getItem(ids.audiobookId)).linkedEditionId).toBeNull();
});

test("aligned chapters have both a time and a locator", async () => {
  const { ids } = await createPair();

  const [ebook, audiobook] = [await getItem(ids.ebookId), await getItem(ids.audiobookId)];

  expect(ebook.chapters.map(({ startMs }) => startMs)).toEqual([null, 10_000, 20_000, 30_000]);
  expect(audiobook.chapters.map(({ textLocator }) => textLocator)).toEqual([
    null,
    "text.xhtml#one",
    "text.xhtml#two",
    "text.xhtml#three",
  ]);
});

test("reading moves the audiobook's position", async () => {
  const { ids } = await createPair();

  await readToChapterMidpoint(ids);

  expect(await getProgress(ids.audiobookId)).toMatchObject({
    itemId: ids.audiobookId,
    positionMs: 35_000,
    percent: 87.5,
  });
});

test("listening moves the ebook's position and clears its locator", async () => {
  const { ids } = await createPair();
  await readToChapterMidpoint(ids);

  await listenTo(ids, 22_500);

  expect((await getItem(ids.ebookId)).progress).toMatchObject({
    locator: null,
    chapterIndex: 2,
    chapterFraction: 0.25,
  });
});

test("a stale reader can't overwrite newer listening", async () => {
  const { ids } = await createPair();
  await listenTo(ids, 22_500);

  const response = await readToChapterMidpoint(ids, { sessionId: "stale device" });

  expect(response).toMatchObject({ status: 409, body: { itemId: ids.ebookId, positionMs: 22_500 } });
});

test("a shared pair is one Continue card, of the edition used last", async () => {
  const { ids } = await createPair();
  await listenTo(ids, 22_500);
  await readToChapterMidpoint(ids);

  const { continueItems } = (await admin.get("/api/home")).body;

  expect(continueItems.map(({ id }) => id).filter((id) => Object.values(ids).includes(id))).toEqual([
    ids.ebookId,
  ]);
});

test("in separate mode, progress in one edition leaves the other unchanged", async () => {
  const { ids } = await createPair();
  await listenTo(ids, 22_500);
  await setLink(ids, { linkMode: "separate" });

  await readToChapterMidpoint(ids);

  expect((await getProgress(ids.audiobookId)).positionMs).toBe(22_500);
});

test("changing to shared mode keeps the newer position, and the older one in the history", async () => {
  const { ids } = await createPair();
  await setLink(ids, { linkMode: "separate" });
  await listenTo(ids, 22_500);
  await readToChapterMidpoint(ids);

  await setLink(ids, { linkMode: "shared" });

  expect((await getProgress(ids.audiobookId)).positionMs).toBe(35_000);
  expect((await admin.get(`/api/progress/${ids.ebookId}/history`)).body).toMatchObject([
    { positionMs: 22_500 },
  ]);
});

test("an unlink survives a rescan", async () => {
  const { ids, rescanWithChange } = await createPair();
  await admin.delete(`/api/admin/edition-links/${ids.audiobookId}`);

  await rescanWithChange();

  expect(await getItem(ids.ebookId)).toMatchObject({ linkedEditionId: null, linkMode: null });
});

test("an administrator's mode and chapter pairs survive a rescan", async () => {
  const { ids, rescanWithChange } = await createPair();
  const chapterPairs = [{ textChapterIndex: 2, audioChapterIndex: 1 }];
  await setLink(ids, { linkMode: "separate", chapterPairs });

  await rescanWithChange();

  expect(await getItem(ids.ebookId)).toMatchObject({
    linkMode: "separate",
    alignment: { spans: chapterPairs },
  });
});

test("chapter pairs that are out of order are refused, and change nothing", async () => {
  const { ids } = await createPair();
  const chapterPairs = [
    { textChapterIndex: 2, audioChapterIndex: 1 },
    { textChapterIndex: 1, audioChapterIndex: 2 },
  ];

  const response = await setLink(ids, { linkMode: "separate", chapterPairs });

  expect(response).toMatchObject({ status: 400, body: { error: { code: "invalid_chapter_pairs" } } });
  expect((await getItem(ids.ebookId)).linkMode).toBe("shared");
});

test("the ebook keeps the position when the audiobook's library is removed", async () => {
  const { ids, audiobookLibraryId } = await createPair();
  await listenTo(ids, 22_500);

  await admin.delete(`/api/admin/libraries/${audiobookLibraryId}`);

  expect(await getItem(ids.ebookId)).toMatchObject({
    linkMode: null,
    progress: { chapterIndex: 2, chapterFraction: 0.25 },
  });
});
