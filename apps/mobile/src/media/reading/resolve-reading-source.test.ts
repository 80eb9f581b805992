import { zipSync } from "fflate";
import { Dimensions } from "react-native";
import { createItem, createItemDetail, createPage } from "../../../test/fixtures";
import { createSimulatedDownloads } from "../../../test/simulated-downloads";
import { getItem } from "../../api/items";
import { getReadingManifest } from "../../api/playback";
import { MAXIMUM_CACHE_SIZE } from "../../data/response-index";
import { resolveReadingSource } from "./resolve-reading-source";

const BOOK = createItemDetail({ id: "book", kind: "ebook", format: "epub" });
const PAGES = { count: 1, urlTemplate: "/pages/{index}?signature=1", aspectRatio: 0.7 };

const createAccount = () => createSimulatedDownloads([], {});

/** An EPUB's content is "file-" and its revision. */
function publishRevision({ server }, revision, { itemId = "book", pages = null } = {}) {
  const bytes = Buffer.from(`file-${revision}`);
  const archive = {
    name: `${revision}.zip`,
    bytes: Buffer.from(zipSync({ "0.jpg": bytes })),
    isArchive: true,
  };
  server.details.push({ ...BOOK, id: itemId });
  server.files[itemId] = [pages ? archive : { name: `${revision}.epub`, bytes }];
  server.downloadFields = { reading: { revision, pages } };
  server.responseBodies[getReadingManifest(itemId).path] = { revision, downloadUrl: "", pages };
}

const resolveSource = (account, itemId = "book") => resolveReadingSource(account, itemId, account.platform);
const readText = async (source) => Buffer.from(await source.loadBase64(), "base64").toString();
const listCachedIds = ({ downloads }) => downloads.index.listEntries().map(({ itemId }) => itemId);

async function cacheBook(account, itemId = "book") {
  publishRevision(account, "1", { itemId });
  await (await resolveSource(account, itemId)).loadBase64();
  return account;
}

function fillResponseCache({ responses }) {
  const page = createPage(Array.from({ length: 50 }, () => createItem()));
  const pageCount = (1.5 * MAXIMUM_CACHE_SIZE) / JSON.stringify(page).length;
  for (let index = 0; index < pageCount; index++) responses.receive(`/api/items?page=${index}`, page);
}

function restartOffline(account) {
  account.server.isOnline = false;
  return account.restartApp();
}

test("a cached book and its detail open offline after lists have filled the response cache", async () => {
  const account = await cacheBook(createAccount());
  await account.responses.fetch(getItem("book"));

  fillResponseCache(account);
  restartOffline(account);

  expect(account.responses.get(getItem("book")).title).toBe(BOOK.title);
  expect(await readText(await resolveSource(account))).toBe("file-1");
});

test("so does a book that format 1 cached", async () => {
  const account = createAccount();
  // The first start removes orphaned files, which must have ended before the second one moves any.
  await new Promise((resolve) => setTimeout(resolve));
  const { storage, cache, key, platform } = account;
  const entries = [
    ["/api/items/book", JSON.stringify(BOOK)],
    ["/api/items/book/reading", JSON.stringify({ revision: "1", downloadUrl: "file-1", pages: null })],
  ];
  cache.setItems([...entries, ["index", JSON.stringify(entries.map(([path, json]) => [path, json.length]))]]);
  storage.removeItems(["format"]);
  storage.setItem("reader/recentItemIds", `["book"]`);
  platform.downloadFiles.formerEntries.set(`${key}/book/1/book.epub`, Buffer.from("file-1"));

  await account.restartApp().downloads.books.migration;
  fillResponseCache(account);
  restartOffline(account);

  expect(account.responses.get(getItem("book")).title).toBe(BOOK.title);
  expect(await readText(await resolveSource(account))).toBe("file-1");
});

test("a newer revision whose download fails leaves the cached one to open offline", async () => {
  const account = await cacheBook(createAccount());
  publishRevision(account, "2");
  account.server.cutOffsets = [2];

  await expect((await resolveSource(account)).resolveUpdate()).rejects.toThrow("Network request failed");

  expect(await readText(await resolveSource(restartOffline(account)))).toBe("file-1");
});

test("a newer revision replaces the cached file once it has downloaded", async () => {
  const account = await cacheBook(createAccount());
  publishRevision(account, "2");

  await (await resolveSource(account)).resolveUpdate();

  expect(await readText(await resolveSource(restartOffline(account)))).toBe("file-2");
  expect(account.platform.downloadFiles.entries.size).toBe(1);
});

test("a comic's newer revision that was read on cellular leaves the cached pages to open offline", async () => {
  const account = createAccount();
  publishRevision(account, "1", { pages: PAGES });
  await (await resolveSource(account)).resolveUpdate();
  publishRevision(account, "2", { pages: PAGES });
  account.platform.network.setState({ isCellular: true });

  const serverSource = await (await resolveSource(account)).resolveUpdate();
  await serverSource.resolveUpdate();

  const [image] = (await resolveSource(restartOffline(account))).listImages(0, 400);
  expect([serverSource.revision, image.uri]).toEqual([
    "2",
    `file:///downloads/${account.key}/book/1.zip.pages/0.jpg`,
  ]);
}, 15_000);

test("a released comic doesn't start its download", async () => {
  const account = createAccount();
  publishRevision(account, "1", { pages: PAGES });
  const source = await resolveSource(account);

  source.release();
  await source.resolveUpdate();

  expect(account.server.sentByteCount).toBe(0);
});

test("a cached book whose file is gone is fetched again", async () => {
  const account = await cacheBook(createAccount());

  account.platform.downloadFiles.entries.clear();

  expect(await readText(await resolveSource(account))).toBe("file-1");
});

test("the least recently opened book is removed when the cache is over its limit", async () => {
  const account = await cacheBook(await cacheBook(createAccount(), "first"), "second");
  account.downloads.index.updateEntries(["first", "second"], { sizeBytes: 1.5 * 1024 ** 3 });
  await resolveSource(account, "first");

  await cacheBook(account, "third");

  expect(listCachedIds(account)).toEqual(["first", "third"]);
});

test("clearing the cache removes an opened book, and leaves a downloaded one", async () => {
  const account = await cacheBook(await cacheBook(createAccount()), "opened");
  account.downloads.add([{ item: BOOK, sizeBytes: 6 }], { quality: "original" });

  await account.downloads.books.clearCache();

  expect(listCachedIds(account)).toEqual(["book"]);
});

test("a downloaded book stays open when the server no longer has it", async () => {
  const account = await cacheBook(createAccount());
  account.downloads.add([{ item: BOOK, sizeBytes: 6 }], { quality: "original" });

  account.server.responseBodies = {};

  expect(await (await resolveSource(account)).resolveUpdate()).toBeNull();
});

test("Apple TV requests a page at the resolution of its enlarged canvas", async () => {
  Dimensions.set({ window: { width: 1920, height: 1080, scale: 2, fontScale: 1 } });
  const account = createAccount();
  account.platform.isTelevision = true;
  publishRevision(account, "1", { pages: PAGES });

  const [{ path }] = (await resolveSource(account)).listImages(0, 400);

  expect(path).toMatch(/width=1600$/);
});

test("the retry of a failed download asks the server for its URL again", async () => {
  const account = createAccount();
  publishRevision(account, "1");
  const source = await resolveSource(account);
  account.server.cutOffsets = [0];
  await expect(source.loadBase64()).rejects.toThrow("Network request failed");

  publishRevision(account, "2");

  expect(await readText(source)).toBe("file-2");
});
