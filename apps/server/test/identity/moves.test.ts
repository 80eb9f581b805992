import { rename } from "node:fs/promises";
import path from "node:path";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { lockCatalog } from "../../src/catalog/catalog-lock";
import { createAudio, createDistinctCopy, createJpeg, createVideo } from "../media-fixtures";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { getPercent, savePercent } from "./item-data";

const server = await startSuiteServer();
const { admin, database } = server;
const [video, photo, shortSound, longSound] = await Promise.all([
  createVideo(),
  createJpeg(),
  createAudio(),
  createAudio("mp3", {}, { seconds: 5 }),
]);

const createFiles = (content, paths) =>
  Object.fromEntries(paths.map((name) => [name, createDistinctCopy(content)]));
const listItemIds = (library, paths) =>
  Promise.all(paths.map(async (name) => (await library.getFile(name)).itemId));
const getEpisodePath = (number) => `Show/Season 1/S01E${String(number).padStart(2, "0")}.mkv`;

test("renumbered episodes keep their items, also across batches", async () => {
  const numbers = [10, 9, 8, 7, 6, 5, 4, 3, 2, 1];
  const library = await scanFiles(server, "series", createFiles(video, numbers.map(getEpisodePath)));
  const itemIds = await listItemIds(library, numbers.map(getEpisodePath));

  for (const number of numbers) await library.move(getEpisodePath(number), getEpisodePath(number + 1));
  await library.rescan();

  expect(
    await listItemIds(
      library,
      numbers.map((number) => getEpisodePath(number + 1)),
    ),
  ).toEqual(itemIds);
});

test("two movies that swap names keep their progress", async () => {
  const library = await scanFiles(server, "movies", createFiles(video, ["A (2001).mkv", "B (2002).mkv"]));
  await savePercent(admin, (await library.getFile("A (2001).mkv")).itemId, 40);

  await library.swap("A (2001).mkv", "B (2002).mkv");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([
    { title: "A", progress: null },
    { title: "B", progress: { percent: 40 } },
  ]);
});

test("two series that swap directories keep their series items", async () => {
  const library = await scanFiles(server, "series", createFiles(video, ["A/S01E01.mkv", "B/S01E01.mkv"]));
  const [first, second] = await library.listItems();

  await library.swap("A", "B");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test("a series whose directory is renamed keeps its item across batches", async () => {
  const paths = Array.from({ length: 10 }, (_, index) => getEpisodePath(index + 1));
  const library = await scanFiles(server, "series", createFiles(video, paths));
  const [series] = await library.listItems();

  await library.move("Show", "Other Name");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ id: series.id, title: "Other Name" }]);
});

test("a movie that is renamed after the walk keeps its item", async () => {
  const library = await scanFiles(server, "movies", createFiles(video, ["A (2001).mkv", "Gone (2003).mkv"]));
  const [{ id }] = await library.listItems();
  await library.remove("Gone (2003).mkv");
  await library.write({ "A (2001).nfo": "<movie><plot>A plot.</plot></movie>" });

  // The lock holds the scan between its walk and its batch.
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await admin.post(`/api/admin/libraries/${library.id}/scan`);
    const waiters = sql`select from pg_locks join pg_database on oid = database
      where locktype = 'advisory' and not granted and datname = current_database()`;
    await expect
      .poll(async () => (await database.execute(waiters)).rowCount, { timeout: 30_000 })
      .toBeGreaterThan(0);
    await library.move("A (2001).mkv", "B (2002).mkv");
  });
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ id, title: "B" }]);
});

test("a file that was unreadable keeps its item when it returns under another name", async () => {
  const content = createDistinctCopy(photo);
  const library = await scanFiles(server, "images", { "a.jpg": content });
  const { itemId } = await library.getFile("a.jpg");
  await library.write({ "a.jpg": "" });
  await library.rescan();

  await library.remove("a.jpg");
  await library.write({ "b.jpg": content });
  await library.rescan();

  expect(await library.getFile("b.jpg")).toMatchObject({ itemId });
});

test("an episode that is renamed to a deleted one's name doesn't get its progress", async () => {
  const library = await scanFiles(server, "series", createFiles(video, [1, 2].map(getEpisodePath)));
  await savePercent(admin, (await library.getFile(getEpisodePath(2))).itemId, 40);

  await library.move(getEpisodePath(1), getEpisodePath(2));
  await library.rescan();

  expect(await library.getItemOfFile(getEpisodePath(2))).toMatchObject({ episodeNumber: 2, progress: null });
});

test("a returning episode doesn't get the progress of a deleted one that had taken its name", async () => {
  const library = await scanFiles(server, "series", createFiles(video, [1, 2, 3].map(getEpisodePath)));
  await savePercent(admin, (await library.getFile(getEpisodePath(1))).itemId, 40);
  await library.move(getEpisodePath(2), ".trash");
  await library.move(getEpisodePath(1), getEpisodePath(2));
  await library.rescan();

  await library.remove(getEpisodePath(2));
  await library.move(".trash", getEpisodePath(4));
  await library.rescan();

  expect(await library.getItemOfFile(getEpisodePath(4))).toMatchObject({ progress: null });
});

test("a movie that is renamed to be a version of another brings its progress", async () => {
  const library = await scanFiles(server, "movies", createFiles(video, ["A (2001).mkv", "untitled.mkv"]));
  await savePercent(admin, (await library.getFile("untitled.mkv")).itemId, 40);

  await library.move("untitled.mkv", "4K/A (2001).mkv");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ title: "A", progress: { percent: 40 } }]);
});

test("a new audiobook doesn't continue a deleted one that has the same introduction", async () => {
  const introduction = createDistinctCopy(shortSound);
  const library = await scanFiles(server, "audiobooks", {
    "First/01.mp3": introduction,
    "First/02.mp3": createDistinctCopy(longSound),
  });
  await savePercent(admin, (await library.listItems())[0].id, 40);

  await library.remove("First");
  await library.write({ "Second/01.mp3": introduction, "Second/02.mp3": createDistinctCopy(longSound) });
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ title: "Second", progress: null }]);
});

test("an audiobook that moves part by part keeps its item", async () => {
  const library = await scanFiles(server, "audiobooks", createFiles(longSound, ["Old/01.mp3", "Old/02.mp3"]));
  const [{ id }] = await library.listItems();
  await library.move("Old/01.mp3", "New/01.mp3");
  await library.rescan();

  await library.move("Old/02.mp3", "New/02.mp3");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ id, title: "New" }]);
});

async function moveBetweenLibraries(kind, filePath, order, prepare = async (_source, _item) => {}) {
  const source = await scanFiles(server, kind, createFiles(video, [filePath, "Kept (1999).mkv"]));
  const target = await scanFiles(server, kind, createFiles(video, ["Other (1998).mkv"]));
  const item = await source.getItemOfFile(filePath);
  await prepare(source, item);
  const [topName] = filePath.split("/");
  await rename(path.join(source.rootPath, topName), path.join(target.rootPath, topName));
  for (const library of order === "source" ? [source, target] : [target, source]) await library.rescan();
  return { source, target, item };
}

test.each(["source", "target"])(
  "a series keeps its items in another library, with the %s scanned first",
  async (order) => {
    const { target, item } = await moveBetweenLibraries("series", getEpisodePath(1), order);

    const { id, parentId, seriesId } = item;
    expect(await target.getItemOfFile(getEpisodePath(1))).toMatchObject({
      id,
      parentId,
      seriesId,
      libraryId: target.id,
    });
  },
);

test.each(["source", "target"])(
  "a move to another library leaves no missing file, with the %s scanned first",
  async (order) => {
    const { source } = await moveBetweenLibraries("movies", "A (2001).mkv", order);

    expect(await source.getFile("A (2001).mkv")).toBeUndefined();
  },
);

test.each(["source", "target"])(
  "a position is hidden and kept while its account may not see the new library, with the %s scanned first",
  async (order) => {
    const member = await server.createMember();
    const { item } = await moveBetweenLibraries("movies", "A (2001).mkv", order, async (source, { id }) => {
      await admin.patch(`/api/admin/users/${member.id}`, { libraryIds: [source.id] });
      await savePercent(member, id, 40);
    });

    const { status } = await member.get(`/api/progress/${item.id}`);
    await admin.patch(`/api/admin/users/${member.id}`, { libraryIds: null });

    expect([status, await getPercent(member, item.id)]).toEqual([404, 40]);
  },
);
