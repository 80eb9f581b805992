import { expect, test } from "vitest";
import { insertItem, insertItems, insertLibrary, insertProgress } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const { database } = server;
const movies = await insertLibrary(database, "movies");
const { id: libraryId } = await insertLibrary(database, "series");
const series = await insertItem(database, { libraryId, kind: "series", title: "Polar Station" });
const season = await insertItem(database, {
  libraryId,
  kind: "season",
  title: "Season 1",
  parentId: series.id,
  seriesId: series.id,
});
const episodes = await insertItems(
  database,
  ["E0", "E1", "E2", "E3"].map((title, index) => ({
    libraryId,
    kind: "episode",
    title,
    orderKey: title,
    parentId: season.id,
    seriesId: series.id,
    seasonNumber: Math.min(index, 1),
  })),
);

/** Creates a member who played `[item, percent]` entries in the given order. */
async function createViewer(history) {
  const member = await server.createMember();
  for (const [index, [item, percent]] of history.entries()) {
    await insertProgress(database, {
      accountId: member.id,
      itemId: item.id,
      percent,
      updatedAt: new Date(index + 1),
    });
  }
  return member;
}

async function listHomeTitles(member, rowName) {
  return (await member.get("/api/home")).body[rowName].map(({ title }) => title);
}

test("Continue holds items from 1% to below 95%, newest first", async () => {
  const percents = [0.9, 1, 94.9, 95];
  const rows = await insertItems(
    database,
    percents.map((percent) => ({ libraryId: movies.id, title: `${percent}` })),
  );
  const member = await createViewer(rows.map((row, index) => [row, percents[index]]));

  expect(await listHomeTitles(member, "continueItems")).toEqual(["94.9", "1"]);
});

test("Continue never holds a music track", async () => {
  const track = await insertItem(database, {
    libraryId: (await insertLibrary(database, "music")).id,
    kind: "track",
    title: "Song",
  });

  expect(await listHomeTitles(await createViewer([[track, 50]]), "continueItems")).toEqual([]);
});

test("Continue doesn't show another account's progress", async () => {
  await createViewer([[episodes[1], 50]]);

  expect(await listHomeTitles(await createViewer([]), "continueItems")).toEqual([]);
});

test("the next episode follows the one last completed", async () => {
  expect(await listHomeTitles(await createViewer([[episodes[2], 100]]), "nextEpisodes")).toEqual(["E3"]);
});

test("the next episode outlasts 1,000 later completions", async () => {
  const laterItems = await insertItems(database, Array(1000).fill({ libraryId: movies.id, title: "Later" }));

  const member = await createViewer([episodes[2], ...laterItems].map((item) => [item, 100]));

  expect(await listHomeTitles(member, "nextEpisodes")).toEqual(["E3"]);
});

test("a series with an episode in Continue has no next episode card", async () => {
  const member = await createViewer([
    [episodes[1], 100],
    [episodes[2], 40],
  ]);

  expect(await listHomeTitles(member, "nextEpisodes")).toEqual([]);
});

test.each([
  ["the first regular episode at the start", [], "E1"],
  [
    "the unfinished episode",
    [
      [episodes[1], 100],
      [episodes[2], 40],
    ],
    "E2",
  ],
  [
    "a skipped episode after the last one",
    [
      [episodes[1], 100],
      [episodes[3], 100],
    ],
    "E2",
  ],
  ["the first episode once all are completed", episodes.map((episode) => [episode, 100]), "E1"],
])("a series offers %s", async (_description, history, expectedTitle) => {
  const member = await createViewer(history);

  expect((await member.get(`/api/items/${series.id}`)).body.nextItem.title).toBe(expectedTitle);
});

test("a series counts its unwatched episodes", async () => {
  const member = await createViewer([[episodes[1], 100]]);

  expect((await member.get(`/api/items/${series.id}`)).body.unwatchedCount).toBe(3);
});

test("the unwatched filter excludes a series whose episodes are all completed", async () => {
  const member = await createViewer(episodes.map((episode) => [episode, 100]));

  expect((await member.get(`/api/items?libraryId=${libraryId}&unwatched=true`)).body.items).toEqual([]);
});

test("recently added lists a library's primary kind", async () => {
  const { body } = await server.admin.get("/api/home");

  expect(body.recentlyAdded.find(({ library }) => library.id === libraryId).items).toMatchObject([
    { id: series.id },
  ]);
});
