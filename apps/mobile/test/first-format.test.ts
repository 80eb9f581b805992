import { createStore } from "jotai";
import { providedPlatformAtom } from "../src/api/saved-servers";
import { activeConnectionAtom, unlockAccountAtom } from "../src/api/session";
import { readQueue } from "../src/features/audio/engine/queue-storage";
import { readEdit } from "../src/features/collections/collection-writes";
import { getProgressStore } from "../src/features/progress/progress-store";
import { PAGE_SETTINGS, TEXT_SETTINGS } from "../src/features/reader/preferences";
import { appearanceAtom } from "../src/features/settings/appearance";
import { AUDIO_LANGUAGE, CELLULAR_QUALITY, SUBTITLE_LANGUAGE } from "../src/features/settings/preferences";
import { createFakePlatform } from "./fake-platform";
// What the first release stores. Never edit it for a later format: migrate instead.
import snapshot from "./first-format-storage.json";
import { createItem } from "./fixtures";

function openSnapshot(pin = "1234") {
  const platform = createFakePlatform();
  for (const [key, value] of Object.entries(snapshot.durable))
    platform.durableStorage.setItem(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(snapshot.secure))
    platform.secureStorage.setItem(key, typeof value === "string" ? value : JSON.stringify(value));
  const store = createStore();
  store.set(providedPlatformAtom, platform);
  store.set(unlockAccountAtom, pin);
  return { store, connection: store.get(activeConnectionAtom) };
}

afterEach(() => jest.restoreAllMocks());

test("the account stays locked without its PIN", () => {
  expect(openSnapshot("0000").connection).toBeNull();
});

test("pending writes reach the saved server in order, with the saved token", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockResolvedValue({ status: 204, text: async () => "" });

  await openSnapshot().connection.pendingWrites.flush();

  expect(fetch.mock.calls.map(([url, { headers }]) => [url, headers.Authorization])).toEqual([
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
  const progressStore = getProgressStore(openSnapshot().connection);

  expect(progressStore.getLocalPosition(createItem({ id: "movie-1" }))).toMatchObject({
    positionMs: 1_800_000,
  });
});

test("the play queue keeps its track and position", () => {
  expect(readQueue(openSnapshot().connection.storage)).toMatchObject({
    queue: { entries: [{ title: "Low Water", album: { title: "Long Wave" } }] },
    positionMs: 42_000,
  });
});

test.each([TEXT_SETTINGS, PAGE_SETTINGS, SUBTITLE_LANGUAGE, AUDIO_LANGUAGE, CELLULAR_QUALITY])(
  "the preference $key keeps its value",
  (preference) => {
    const expected = snapshot.durable[`accounts/server-1.user-jonah/preferences/${preference.key}`];

    expect(openSnapshot().connection.preferences.get(preference)).toEqual(expected);
  },
);

test("the appearance keeps its value", () => {
  expect(openSnapshot().store.get(appearanceAtom)).toBe("light");
});
