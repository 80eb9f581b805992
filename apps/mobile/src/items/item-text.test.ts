import { createItem, createProgress } from "../../test/fixtures";
import { formatDuration, formatEpisodeCode, formatRemaining, isCompleted } from "./item-text";

const createStartedItem = (overrides, progress) =>
  createItem({ ...overrides, progress: createProgress({ itemId: "item", ...progress }) });

test.each([
  [20_000, "20 s"],
  [48 * 60_000, "48 min"],
  [59.7 * 60_000, "1 h"],
  [118 * 60_000, "1 h 58 min"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ["1 h left", { kind: "movie" }, { positionMs: 3_600_000 }],
  ["9 pages left", { kind: "comic", format: "cbz", durationMs: null, pageCount: 30 }, { percent: 70 }],
  [
    "40% read",
    { kind: "comic", format: "cbz", durationMs: null, pageCount: 1 },
    { percent: 40, locator: "0.38" },
  ],
  ["27% read", { kind: "ebook", format: "epub", durationMs: null, pageCount: 312 }, { percent: 27 }],
  ["27% read", { kind: "ebook", format: "epub", durationMs: null }, { percent: 27.9 }],
  [
    "57 min left",
    { kind: "audiobook", durationMs: 72_000_000 },
    { positionMs: 68_580_000, percent: 95.25, completed: true },
  ],
  [
    "1 min left",
    { kind: "movie", durationMs: 300_000 },
    { positionMs: 336_000, percent: 80, versionId: "longer" },
  ],
  [null, { kind: "movie" }, { percent: 96, completed: true }],
])("says %s of what remains", (expected, overrides, progress) => {
  expect(formatRemaining(createStartedItem(overrides, progress))).toBe(expected);
});

test("names both episodes of a double episode", () => {
  const episode = createItem({ kind: "episode", seasonNumber: 2, episodeNumber: 3, lastEpisodeNumber: 4 });

  expect(formatEpisodeCode(episode)).toBe("S2 E3–4");
});

test("a series without episodes isn't completed", () => {
  expect(isCompleted(createItem({ kind: "series", unwatchedCount: 0, childCount: 0 }))).toBe(false);
});
