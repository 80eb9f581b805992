import { z } from "zod";
import { createHome, createItem, createItemDetail, createPage, createProgress } from "../../test/fixtures";
import { createSimulatedAccount } from "../../test/simulated-account";
import { getCollections } from "../api/collections";
import { getHome, getItem, getItems, getSearchResults } from "../api/items";
import { enqueueEdit } from "./collections/collection-writes";
import { writeQueueEntries } from "./queue-storage";
import { MAXIMUM_CACHE_SIZE } from "./response-index";

const MOVIE = createItemDetail({ id: "movie", title: "Wickwood" });
const COLLECTION = {
  id: "c",
  accountId: "account",
  name: "Weekend",
  itemIds: [],
  createdAt: MOVIE.addedAt,
  coverItems: [],
};
const createRecord = (percent, day) =>
  createProgress({ itemId: "movie", percent, updatedAt: `2026-01-0${day}T00:00:00.000Z` });
const createHomeWith = (overrides) => createHome({ continueItems: [{ ...MOVIE, ...overrides }] });

function browsePages({ responses }, pageCount) {
  for (let page = 1; page <= pageCount; page++) {
    responses.receive(`/api/items?page=${page}`, createPage(Array.from({ length: 50 }, () => createItem())));
  }
}

describe("one copy of an item", () => {
  test("a list's newer copy reaches a stored detail, also after a restart", async () => {
    const account = createSimulatedAccount({
      "/api/items/movie": MOVIE,
      "/api/home": createHomeWith({ title: "Renamed" }),
    });
    await account.responses.fetch(getItem("movie"));

    await account.responses.fetch(getHome());

    expect(account.restartApp().responses.get(getItem("movie")).title).toBe("Renamed");
  });

  test("a field that a response clears is cleared", async () => {
    const account = createSimulatedAccount({
      "/api/items/movie": MOVIE,
      "/api/home": createHomeWith({ year: null }),
    });
    await account.responses.fetch(getItem("movie"));

    await account.responses.fetch(getHome());

    expect(account.items.get("movie").year).toBeNull();
  });

  test("an unchanged response keeps the same objects", async () => {
    const account = createSimulatedAccount({
      "/api/home": createHomeWith({ progress: createRecord(10, 1) }),
    });
    const home = await account.responses.fetch(getHome());

    expect(await account.responses.fetch(getHome())).toBe(home);
  });

  test("a slow response doesn't replace a newer record", async () => {
    let answerHome;
    const account = createSimulatedAccount({
      "/api/home": new Promise((resolve) => (answerHome = resolve)),
      "/api/items/movie": { ...MOVIE, progress: createRecord(40, 2) },
    });
    const slowFetch = account.responses.fetch(getHome());
    await account.responses.fetch(getItem("movie"));

    answerHome(createHomeWith({ progress: createRecord(10, 1) }));
    await slowFetch;

    expect(account.items.get("movie").progress.percent).toBe(40);
  });

  test("an older record in a later response replaces the stored one, as after a server's restore", async () => {
    const account = createSimulatedAccount({
      "/api/home": createHomeWith({ progress: createRecord(10, 1) }),
      "/api/items/movie": { ...MOVIE, progress: createRecord(40, 2) },
    });
    await account.responses.fetch(getItem("movie"));

    await account.responses.fetch(getHome());

    expect(account.items.get("movie").progress.percent).toBe(10);
  });

  test("a search leaves nothing on disk", async () => {
    const search = getSearchResults("wick");
    const account = createSimulatedAccount({
      [search.path]: [{ kind: "movie", items: [MOVIE], hasMore: false }],
    });

    await account.responses.fetch(search, false);

    expect(account.platform.cacheStorage.listKeys()).toEqual([]);
  });
});

describe("collection edits", () => {
  const rename = { action: "rename", collectionId: "c", name: "Sunday" };

  test("an accepted edit stays visible without another response", async () => {
    const account = createSimulatedAccount({ "/api/home": createHome({ collections: [COLLECTION] }) });
    await account.responses.fetch(getHome());

    enqueueEdit(account.pendingWrites, rename);
    await account.pendingWrites.flush();

    expect(account.restartApp().responses.get(getCollections())).toMatchObject([{ name: "Sunday" }]);
  });

  test("a response that was requested before an accepted edit doesn't undo it", async () => {
    const account = createSimulatedAccount({ "/api/collections": [COLLECTION] });
    await account.responses.fetch(getCollections());
    let answerList;
    account.responseBodies["/api/collections"] = new Promise((resolve) => (answerList = resolve));
    const slowFetch = account.responses.fetch(getCollections());
    enqueueEdit(account.pendingWrites, rename);
    await account.pendingWrites.flush();

    account.responseBodies["/api/collections"] = [{ ...COLLECTION, name: "Sunday" }];
    answerList([COLLECTION]);

    expect(await slowFetch).toMatchObject([{ name: "Sunday" }]);
  });
});

describe("the cache on disk", () => {
  test("evicts the least recently written response past its size limit", () => {
    const account = createSimulatedAccount();
    const text = "x".repeat(MAXIMUM_CACHE_SIZE * 0.4);

    for (const path of ["/a", "/b", "/a", "/c"]) account.responses.receive(path, text);

    const { responses } = account.restartApp();
    const storedPaths = ["/a", "/b", "/c"].filter((path) => responses.get({ path, schema: z.string() }));
    expect(storedPaths).toEqual(["/a", "/c"]);
  });

  test("removes the items that only evicted responses had", () => {
    const account = createSimulatedAccount();
    account.responses.receive(getItem("movie").path, MOVIE);

    browsePages(account, 150);

    expect(account.restartApp().items.get("movie")).toBeUndefined();
  });

  test("keeps the play queue's tracks when it is cleared", () => {
    const account = createSimulatedAccount();
    account.items.receive([{ id: "track", kind: "track", title: "Low Water" }], true);
    const entries = [{ key: 0, id: "track", albumId: "album", durationMs: null }];
    writeQueueEntries(account.storage, { entries, currentIndex: 0, unshuffledKeys: null }, Infinity);

    account.responses.index.clear();

    expect(account.restartApp().items.get("track").title).toBe("Low Water");
  });

  test.each(["/api/items", "items/movie"])("a list is absent when the entry %s is corrupt", (key) => {
    const account = createSimulatedAccount();
    account.responses.receive("/api/items", createPage([createItem({ id: "movie" })]));

    account.cache.setItem(key, '{"trunc');

    expect(account.restartApp().responses.get(getItems({}))).toBeUndefined();
  });
});
