import { createItemDetail, createProgress } from "../../../test/fixtures";
import { createSimulatedDownloads } from "../../../test/simulated-downloads";

const DURATION_MS = 45 * 60_000;
const SERIES = createItemDetail({ id: "series", kind: "series" });
const SEASON = createItemDetail({ id: "season", kind: "season", parentId: "series" });
const EPISODES = [1, 2, 3, 4, 5].map((episodeNumber) =>
  createItemDetail({
    id: `e${episodeNumber}`,
    kind: "episode",
    parentId: "season",
    seriesId: "series",
    seasonNumber: 1,
    episodeNumber,
    durationMs: DURATION_MS,
  }),
);

let account;
beforeEach(async () => {
  jest.useFakeTimers();
  const files = EPISODES.map(({ id }) => [id, [{ name: `${id}.mp4`, bytes: Buffer.from(id) }]]);
  account = createSimulatedDownloads([SERIES, SEASON, ...EPISODES], Object.fromEntries(files));
  account.downloads.episodeRules.addRule(
    { seriesId: "series", firstSeasonNumber: 1, quality: "original" },
    [],
  );
  await synchronizeProgress({});
});
afterEach(() => {
  account.stopQueue();
  jest.useRealTimers();
});

/** Gives the server's episodes the positions in `percentsById`, and lets the app learn of them. */
async function synchronizeProgress(percentsById) {
  const episodes = EPISODES.map((episode) => {
    const percent = percentsById[episode.id];
    const position = { percent, positionMs: (DURATION_MS * percent) / 100, completed: percent >= 90 };
    return { ...episode, progress: percent ? createProgress({ itemId: episode.id, ...position }) : null };
  });
  account.server.details = [SERIES, SEASON, ...episodes];
  account.server.responseBodies["/api/download-estimates"] = episodes.map((item) => ({
    item,
    sizes: [{ sizeBytes: 2, isConverted: false }],
    width: null,
    height: null,
    audioLanguageName: null,
    subtitleLanguageNames: [],
  }));
  account.invalidateQueries();
  await jest.advanceTimersByTimeAsync(60_000);
}

const listStoredIds = () =>
  [...account.platform.downloadFiles.entries.keys()].map((path) => path.match(/(\w+)\.mp4$/)[1]).sort();

test.each([
  ["starts with three episodes", {}, ["e1", "e2", "e3"]],
  ["keeps an episode that is in progress", { e1: 50 }, ["e1", "e2", "e3"]],
  ["replaces a finished episode", { e1: 100 }, ["e2", "e3", "e4"]],
  ["refills after an episode that was left minutes before its end", { e1: 92 }, ["e1", "e2", "e3", "e4"]],
  ["removes such an episode once the next has started", { e1: 92, e2: 20 }, ["e2", "e3", "e4"]],
])("next three unwatched %s", async (_name, percentsById, expectedIds) => {
  await synchronizeProgress(percentsById);

  expect(listStoredIds()).toEqual(expectedIds);
});

test("a finished episode stays until its player closes", async () => {
  const releaseEpisode = account.downloads.retainForPlayback("e1");
  await synchronizeProgress({ e1: 100 });
  expect(listStoredIds()).toContain("e1");

  releaseEpisode();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listStoredIds()).not.toContain("e1");
});

test("removing one of the episodes ends the refills", async () => {
  await account.downloads.discard(["e2"]);

  await synchronizeProgress({});

  expect(listStoredIds()).toEqual(["e1", "e3"]);
});
