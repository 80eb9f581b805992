import { createHome, createItem, createItemDetail, createPage, createProgress } from "../../../test/fixtures";
import { createSimulatedAccount } from "../../../test/simulated-account";
import { getPage } from "../../api/endpoint";
import { getHome, getItem, getItems } from "../../api/items";

const LISTENER = { onSeek: () => {}, onPause: () => {} };
const MOVIE = createItem({ id: "movie" });
const EPISODES = [1, 2, 3].map((episodeNumber) =>
  createItem({
    id: `e${episodeNumber}`,
    kind: "episode",
    seriesId: "series",
    parentId: "season",
    seasonNumber: 1,
    episodeNumber,
  }),
);
const listIds = (items) => items.map(({ id }) => id);

function openAccount() {
  const account = createSimulatedAccount();
  account.responses.receive(getHome().path, createHome());
  account.responses.receive(getItems({}).path, createPage([MOVIE]));
  account.responses.receive(
    getItem("series").path,
    createItemDetail({ id: "series", kind: "series", nextItem: EPISODES[0] }),
  );
  account.responses.receive(getPage(getItems({ parentId: "season" }), 1).path, createPage(EPISODES));
  return account;
}

async function moveTo(account, itemId, position) {
  const handle = account.progress.open(account.items.get(itemId), LISTENER);
  await handle.ready;
  handle.reportSeek(position);
  handle.close();
  await account.pendingWrites.flush();
}

describe.each([
  ["accepted just before an outage", true],
  ["made offline", false],
])("after a restart, a write that was %s", (_name, isOnline) => {
  async function restartAfter(itemId, percent) {
    const account = Object.assign(openAccount(), { isOnline });
    await moveTo(account, itemId, { percent });
    return account.restartApp().responses;
  }

  test("puts a begun movie in Continue", async () => {
    const responses = await restartAfter("movie", 10);

    expect(responses.get(getHome()).continueItems).toMatchObject([
      { id: "movie", progress: { percent: 10 } },
    ]);
  });

  test("moves a series on from its finished episode", async () => {
    const responses = await restartAfter("e1", 100);

    expect(responses.get(getItem("series")).nextItem.id).toBe("e2");
  });

  test("puts the following episode in Next up", async () => {
    const responses = await restartAfter("e1", 100);

    expect(listIds(responses.get(getHome()).nextEpisodes)).toEqual(["e2"]);
  });
});

test("the next episode skips those that are finished", async () => {
  const account = Object.assign(openAccount(), { isOnline: false });
  await moveTo(account, "e2", { percent: 100 });

  await moveTo(account, "e1", { percent: 100 });

  expect(account.responses.get(getItem("series")).nextItem.id).toBe("e3");
});

test("the last episode of a season leads to the first of the next season", async () => {
  const account = Object.assign(openAccount(), { isOnline: false });
  const receiveChildren = (parentId, children) =>
    account.responses.receive(getPage(getItems({ parentId }), 1).path, createPage(children));
  receiveChildren("series", [
    createItem({ id: "season", kind: "season", seasonNumber: 1, childCount: EPISODES.length }),
    createItem({ id: "season-2", kind: "season", seasonNumber: 2, childCount: 1 }),
  ]);
  receiveChildren("season-2", [{ ...EPISODES[0], id: "s2e1", parentId: "season-2", seasonNumber: 2 }]);

  await moveTo(account, "e3", { percent: 100 });

  expect(account.responses.get(getItem("series")).nextItem.id).toBe("s2e1");
});

test("an episode that is marked not done offline is the next one again", async () => {
  const account = openAccount();
  await moveTo(account, "e1", { percent: 100 });
  account.isOnline = false;

  await account.progress.setCompleted(account.items.get("e1"), false);

  expect(account.responses.get(getItem("series")).nextItem.id).toBe("e1");
});

test("an item that only a search carried is saved when it enters Continue", async () => {
  const account = openAccount();
  account.responses.receive("/api/search", [createItem({ id: "found" })], { shouldSave: false });

  await moveTo(account, "found", { percent: 10 });

  expect(listIds(account.restartApp().responses.get(getHome()).continueItems)).toEqual(["found"]);
});

test("a card that was removed from Continue offline stays away", async () => {
  const account = Object.assign(openAccount(), { isOnline: false });
  await moveTo(account, "movie", { percent: 10 });

  account.progress.setHiddenFromContinue(MOVIE, true);

  expect(account.restartApp().responses.get(getHome()).continueItems).toEqual([]);
});

describe("after Home has shown another device's newer page", () => {
  const COMIC = createItemDetail({ id: "comic", kind: "comic", format: "cbz", pageCount: 12 });
  const TABLET_RECORD = createProgress({
    itemId: "comic",
    positionMs: null,
    locator: "3",
    percent: 33,
    updatedAt: "2027-02-01T00:00:00.000Z",
  });

  async function goOffline() {
    const account = createSimulatedAccount({
      "/api/items/comic": COMIC,
      "/api/home": createHome({ continueItems: [{ ...COMIC, progress: TABLET_RECORD }] }),
    });
    await account.responses.fetch(getItem("comic"));
    await moveTo(account, "comic", { locator: "1", percent: 16 });
    await account.responses.fetch(getHome());
    return Object.assign(account.restartApp(), { isOnline: false });
  }

  test("a comic opens offline at that page", async () => {
    const { progress, responses } = await goOffline();

    const position = await progress.open(responses.get(getItem("comic")), LISTENER).ready;

    expect(position.locator).toBe("3");
  });

  test("what is read offline continues from that record, so the server accepts it", async () => {
    const account = await goOffline();
    await moveTo(account, "comic", { locator: "5", percent: 50 });

    account.isOnline = true;
    await account.pendingWrites.flush();

    expect(account.writes.at(-1)).toMatchObject({
      locator: "5",
      clientSessionStartedAt: TABLET_RECORD.updatedAt,
    });
  });
});

test("offline, Mark done doesn't wait for a silent server", async () => {
  const account = Object.assign(openAccount(), { isOnline: false });
  await account.responses.fetch(getHome()).catch(() => {});
  account.responseBodies["/api/progress/movie"] = new Promise(() => {});
  account.isOnline = true;

  await account.progress.setCompleted(MOVIE, true);

  expect(account.items.get("movie").progress.completed).toBe(true);
});
