import { Dimensions } from "react-native";
import { createItem, createItemDetail, createPage } from "../../../test/fixtures";
import { createSimulatedAccount } from "../../../test/simulated-account";
import { getItem } from "../../api/items";
import { getReadingManifest } from "../../api/playback";
import { listCachedBookIds } from "../../data/book-cache";
import { MAXIMUM_CACHE_SIZE } from "../../data/response-index";
import { resolveReadingSource } from "./resolve-reading-source";

const BOOK = createItemDetail({ id: "book", kind: "ebook", format: "epub" });
const PAGES = { count: 1, urlTemplate: "/pages/{index}?signature=1", aspectRatio: 0.7 };

/** The content of each downloaded file is its name in the URL. */
function createAccount() {
  const account = createSimulatedAccount({ [getItem("book").path]: BOOK });
  const { files } = account.platform;
  files.download = jest.fn(
    async (url, path) => void files.entries.set(path, Buffer.from(url.split("/").at(-1))),
  );
  account.platform.unzip = async (_archivePath, path) =>
    void files.entries.set(`${path}/0`, Buffer.from("0"));
  return account;
}

function publishRevision(account, revision, { itemId = "book", pages = null } = {}) {
  account.responseBodies[getReadingManifest(itemId).path] = {
    revision,
    downloadUrl: `/file-${revision}`,
    pages,
  };
}

const resolveSource = (account, itemId = "book") => resolveReadingSource(account, itemId, account.platform);
const readText = async (source) => Buffer.from(await source.loadBase64(), "base64").toString();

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

const restartOffline = (account) => Object.assign(account.restartApp(), { isOnline: false });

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
  const { storage, cache, key, platform } = account;
  const entries = [
    ["/api/items/book", JSON.stringify(BOOK)],
    ["/api/items/book/reading", JSON.stringify({ revision: "1", downloadUrl: "file-1", pages: null })],
  ];
  cache.setItems([...entries, ["index", JSON.stringify(entries.map(([path, json]) => [path, json.length]))]]);
  storage.removeItems(["format"]);
  storage.setItem("reader/recentItemIds", `["book"]`);
  platform.files.entries.set(`${key}/book/1/book.epub`, Buffer.from("file-1"));

  fillResponseCache(account.restartApp());
  restartOffline(account);

  expect(account.responses.get(getItem("book")).title).toBe(BOOK.title);
  expect(await readText(await resolveSource(account))).toBe("file-1");
});

test("a newer revision whose download fails leaves the cached one to open offline", async () => {
  const account = await cacheBook(createAccount());
  publishRevision(account, "2");
  account.platform.files.download.mockRejectedValue(new Error("Connection lost"));

  await expect((await resolveSource(account)).resolveUpdate()).rejects.toThrow("Connection lost");

  expect(await readText(await resolveSource(restartOffline(account)))).toBe("file-1");
});

test("a newer revision replaces the cached file once it has downloaded", async () => {
  const account = await cacheBook(createAccount());
  publishRevision(account, "2");

  await (await resolveSource(account)).resolveUpdate();

  expect(await readText(await resolveSource(restartOffline(account)))).toBe("file-2");
  expect(account.platform.files.entries.size).toBe(1);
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
  expect([serverSource.revision, image.uri]).toEqual(["2", `file:///${account.key}/book/1/pages/0`]);
}, 15_000);

test("a released comic doesn't start its download", async () => {
  const account = createAccount();
  publishRevision(account, "1", { pages: PAGES });
  const source = await resolveSource(account);

  source.release();
  await source.resolveUpdate();

  expect(account.platform.files.download).not.toHaveBeenCalled();
});

test("a book whose files the system purged leaves the list of cached books", async () => {
  const account = await cacheBook(createAccount());
  account.platform.files.entries.clear();

  await cacheBook(account, "other");

  expect(listCachedBookIds(account.storage)).toEqual(["other"]);
});

test("the least recently opened book is removed when the cache is over its limit", async () => {
  const account = createAccount();
  account.platform.files.getSizeBytes = async () => 0.9 * 1024 ** 3;

  for (const itemId of ["first", "second", "third"]) await cacheBook(account, itemId);

  expect(listCachedBookIds(account.storage)).toEqual(["second", "third"]);
  expect(account.platform.files.entries.size).toBe(2);
});

test("Apple TV requests a page at the resolution of its enlarged canvas", async () => {
  Dimensions.set({ window: { width: 1920, height: 1080, scale: 2, fontScale: 1 } });
  const account = createAccount();
  account.platform.isTelevision = true;
  publishRevision(account, "1", { pages: PAGES });

  const [{ path }] = (await resolveSource(account)).listImages(0, 400);

  expect(path).toMatch(/width=1600$/);
});

test("the retry of a failed download uses a new signed URL", async () => {
  const account = createAccount();
  publishRevision(account, "1");
  const source = await resolveSource(account);
  account.platform.files.download.mockRejectedValueOnce(new Error("Connection lost"));
  await expect(source.loadBase64()).rejects.toThrow("Connection lost");

  account.responseBodies[getReadingManifest("book").path].downloadUrl = "/renewed-file";

  expect(await readText(source)).toBe("renewed-file");
});
