import { getCollections } from "../src/api/collections";
import { getHome, getItem } from "../src/api/items";
import { appearanceAtom } from "../src/data/appearance";
import { readEdit } from "../src/data/collections/collection-writes";
import { AUDIO_LANGUAGE, CELLULAR_QUALITY, SUBTITLE_LANGUAGE } from "../src/data/playback-preferences";
import { readQueue } from "../src/data/queue-storage";
import { createSessionStore } from "../src/data/saved-servers";
import { activeStoresAtom, unlockAccountAtom } from "../src/data/session";
import { PAGE_SETTINGS, TEXT_SETTINGS } from "../src/features/reader/preferences";
import { UNDECODABLE_FORMATS } from "../src/media/undecodable-formats";
import { createFakePlatform } from "./fake-platform";
// What the first release stores. Never edit it for a later format: migrate instead.
import browsingSnapshot from "./first-format-browsing.json";
import snapshot from "./first-format-storage.json";
import { createItem } from "./fixtures";
import { answerProof, createReply } from "./server-replies";

function openSnapshot({ pin = "1234", snapshots = [snapshot] } = {}) {
  const platform = createFakePlatform();
  for (const [name, entries] of snapshots.flatMap(Object.entries)) {
    for (const [key, value] of Object.entries(entries)) {
      const isToken = name === "secure" && typeof value === "string";
      platform[`${name}Storage`].setItem(key, isToken ? value : JSON.stringify(value));
    }
  }
  const store = createSessionStore(platform);
  store.set(unlockAccountAtom, pin);
  return { store, connection: store.get(activeStoresAtom) };
}

afterEach(() => jest.restoreAllMocks());

test("the account stays locked without its PIN", () => {
  expect(openSnapshot({ pin: "0000" }).connection).toBeNull();
});

test("pending writes reach the saved server in order, with the saved token", async () => {
  const fetch = jest
    .spyOn(globalThis, "fetch")
    .mockImplementation(async (url, { body }) =>
      url.endsWith("/proof")
        ? createReply(200, answerProof(JSON.parse(body), "mantel.test", ["first-format-token"]))
        : createReply(204),
    );

  await openSnapshot().connection.pendingWrites.flush();

  expect(fetch.mock.calls.map(([url, { headers }]) => [url, headers.Authorization])).toEqual([
    ["http://mantel.test/api/auth/proof", undefined],
    ["http://mantel.test/api/progress/movie-1", "Bearer first-format-token"],
    ["http://mantel.test/api/collections/weekend", "Bearer first-format-token"],
  ]);
});

test("an unsent collection edit and a refusal are still shown", () => {
  const { writes, refusals } = openSnapshot().connection.pendingWrites.getState();

  expect(readEdit(writes[1])).toMatchObject({ action: "rename", name: "Sunday" });
  expect(refusals).toMatchObject([{ reason: "Name already used" }]);
});

test("a progress session keeps its position", () => {
  const { items } = openSnapshot().connection;

  items.receive([createItem({ id: "movie-1" })], true);

  expect(items.get("movie-1").progress).toMatchObject({ positionMs: 1_800_000 });
});

test("the play queue keeps its track and position", () => {
  const { storage, items } = openSnapshot().connection;

  const { queue, positionMs } = readQueue(storage);

  const [{ id, albumId }] = queue.entries;
  expect([items.get(id).title, items.get(albumId).title, positionMs]).toEqual([
    "Low Water",
    "Long Wave",
    42_000,
  ]);
});

test("an unsent addition to a collection keeps its item", () => {
  const { responses, items } = openSnapshot({ snapshots: [snapshot, browsingSnapshot] }).connection;

  const [{ itemIds }] = responses.get(getCollections());

  expect(itemIds.map((itemId) => items.get(itemId).title)).toEqual(["Salt Meridian"]);
});

test("cached responses open, and share the newest copy of an item", () => {
  const { responses } = openSnapshot({ snapshots: [snapshot, browsingSnapshot] }).connection;

  const [listedItem] = responses.get(getHome()).continueItems;

  expect([listedItem.progress.percent, responses.get(getItem("comic-1")).progress.percent]).toEqual([40, 40]);
});

test.each([TEXT_SETTINGS, PAGE_SETTINGS, SUBTITLE_LANGUAGE, AUDIO_LANGUAGE, CELLULAR_QUALITY])(
  "the preference $key keeps its value",
  (preference) => {
    const expected = snapshot.durable[`accounts/server-1.user-jonah/preferences/${preference.key}`];

    expect(openSnapshot().connection.preferences.get(preference)).toEqual(expected);
  },
);

test("the failed codecs are discarded, as they may all stem from one damaged file", () => {
  const format = { codec: "hevc", isHdr: false, exceedsFullHd: false, failedAtMs: Date.now() };
  const durable = {
    "accounts/server-1.user-jonah/preferences/playback.undecodableFormats": [format, format],
  };

  const { preferences } = openSnapshot({ snapshots: [snapshot, { durable }] }).connection;

  expect(preferences.get(UNDECODABLE_FORMATS)).toEqual([]);
});

test("the appearance keeps its value", () => {
  expect(openSnapshot().store.get(appearanceAtom)).toBe("light");
});
