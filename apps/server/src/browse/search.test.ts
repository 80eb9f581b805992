import { expect, test } from "vitest";
import { insertItems, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const movies = await insertLibrary(server.database, "movies");
const music = await insertLibrary(server.database, "music");
const MOVIE_TITLES = [
  "Amélie",
  "Far Tethys",
  "Alien",
  "Aliens of the Deep",
  "Up",
  "Supper",
  "千と千尋の神隠し",
  "기생충",
  "100% Wolf",
  "Straße",
  "The Ferryman’s Almanac",
];
await insertItems(server.database, [
  ...MOVIE_TITLES.map((title) => ({ libraryId: movies.id, title })),
  { libraryId: music.id, kind: "album", title: "Slow Tide", artist: "Marlowe Finch" },
  { libraryId: music.id, kind: "track", title: "Alien" },
]);

async function searchTitles(q) {
  const { body } = await server.admin.get(`/api/items?q=${encodeURIComponent(q)}`);
  return body.items.map(({ title }) => title);
}

test.each([
  ["case and accents", "AMELIE", ["Amélie"]],
  ["a decomposed accent", "Ame\u0301lie", ["Amélie"]],
  ["a letter without a capital", "strasse", ["Straße"]],
  ["a missing apostrophe", "ferrymans", ["The Ferryman’s Almanac"]],
  ["words in another order", "tethys far", ["Far Tethys"]],
  ["an artist's name", "finch", ["Slow Tide"]],
  ["a wrong letter", "tethis", ["Far Tethys"]],
  ["a missing letter", "amlie", ["Amélie"]],
  ["an extra letter", "suppper", ["Supper"]],
  ["transposed letters", "tehtys", ["Far Tethys"]],
  ["a typo in a word of four letters", "wlof", ["100% Wolf"]],
  ["four letters that only resemble a word's start", "teht", []],
  ["two letters, at the start of a word", "up", ["Up"]],
  ["one Han character", "神", ["千と千尋の神隠し"]],
  ["two Hangul syllables", "생충", ["기생충"]],
  ["punctuation alone", "%", ["100% Wolf"]],
  ["a LIKE wildcard that no title has", "_", []],
  ["an unrelated word", "zeppelin", []],
])("search handles %s", async (_description, q, expectedTitles) => {
  expect(await searchTitles(q)).toEqual(expectedTitles);
});

test("a whole title ranks above a longer title that starts with it", async () => {
  expect(await searchTitles("alien")).toEqual(["Alien", "Alien", "Aliens of the Deep"]);
});

test("results are grouped by kind, with the most relevant kind first", async () => {
  const { body } = await server.admin.get("/api/search?q=alien");

  expect(body).toMatchObject([
    { kind: "movie", hasMore: false, items: [{ title: "Alien" }, { title: "Aliens of the Deep" }] },
    { kind: "track", hasMore: false, items: [{ title: "Alien" }] },
  ]);
});

test("a NUL character gets 400", async () => {
  expect((await server.admin.get("/api/items?q=a%00b")).status).toBe(400);
});
