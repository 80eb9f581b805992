import { LIBRARY_KINDS } from "@mantel/contract/libraries";
import { expect, saveThemedScreenshots, test } from "../harness";
import { captureScreenStates, createItemRoute, waitForContent } from "../harness/screen-states";

const LIST_PATH = /\/api\/items$/;
const DETAIL_PATH = /\/api\/items\/[^/]+$/;
const MOVIE_ROUTE = createItemRoute("/item", "movie", "Far Tethys");
const SERIES_ROUTE = createItemRoute("/item", "series", "Polar Station");
const AUDIOBOOK_ROUTE = createItemRoute("/item", "audiobook", "A Year of Tides");

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).last().click();
const selectOption = (page, name) => page.getByRole("radio", { name }).click();
const enterSearch = (page, text) => page.getByRole("searchbox").fill(text);

function createScrollAction(distance) {
  return async (page) => {
    await waitForContent(page);
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, distance);
  };
}

captureScreenStates("Home", [
  {
    name: "home",
    route: "/",
    hasItems: true,
    dataPath: /\/api\/home$/,
    emptyText: "Nothing here yet",
    hasOfflineState: true,
  },
  { name: "home-scrolled", route: "/", open: createScrollAction(1100), hasItems: true },
]);

captureScreenStates("Library", [
  ...LIBRARY_KINDS.map((kind) => ({
    name: `library-${kind}`,
    route: `/library?kind=${kind}`,
    hasItems: true,
    // One kind for each shape of card stands for the others.
    ...(["movies", "music", "books"].includes(kind) && { dataPath: LIST_PATH, emptyText: /^No \w+ yet$/ }),
    hasOfflineState: kind === "movies",
  })),
  { name: "library-artists", route: "/library?kind=music", open: (page) => selectOption(page, "Artists") },
  {
    name: "library-authors",
    route: "/library?kind=books",
    open: (page) => selectOption(page, "Authors"),
    hasItems: true,
  },
  {
    name: "item-group",
    route: "/item-group?kind=comics&by=seriesTitle&name=Inspector%20Moth",
    dataPath: LIST_PATH,
    emptyText: "Nothing here now",
  },
  { name: "library-picker", route: "/library-picker?kind=movies" },
  {
    name: "library-filters",
    route: "/library?kind=movies",
    async open(page) {
      await pressButton(page, "Genre");
      await page.getByRole("checkbox", { name: "Drama" }).click();
      await page.getByRole("switch").click();
    },
  },
]);

captureScreenStates("Search", [
  { name: "search-idle", route: "/search" },
  {
    name: "search",
    route: "/search",
    open: (page) => Promise.all([page.waitForRequest(/\/api\/search/), enterSearch(page, "la")]),
    hasItems: true,
    dataPath: /\/api\/search$/,
    emptyText: "No results",
  },
  {
    name: "search-music",
    route: "/search",
    async open(page) {
      await selectOption(page, "Music");
      await Promise.all([page.waitForRequest(/\/api\/items\?/), enterSearch(page, "la")]);
    },
  },
]);

captureScreenStates("Item Detail", [
  { name: "detail-movie", route: MOVIE_ROUTE, hasItems: true, dataPath: DETAIL_PATH, hasOfflineState: true },
  { name: "detail-movie-scrolled", route: MOVIE_ROUTE, open: createScrollAction(600) },
  {
    name: "detail-series",
    route: SERIES_ROUTE,
    hasItems: true,
    dataPath: LIST_PATH,
    emptyText: "No episodes yet",
  },
  { name: "detail-series-scrolled", route: SERIES_ROUTE, open: createScrollAction(600), hasItems: true },
  { name: "detail-episode", route: createItemRoute("/item", "episode", "Midwinter"), hasItems: true },
  { name: "detail-ebook", route: createItemRoute("/item", "ebook", "A Year of Tides"), hasItems: true },
  { name: "detail-audiobook", route: AUDIOBOOK_ROUTE },
  {
    name: "detail-audiobook-scrolled",
    route: AUDIOBOOK_ROUTE,
    open: createScrollAction(600),
    hasItems: true,
  },
  { name: "detail-comic", route: createItemRoute("/item", "comic", "Inspector Moth #3") },
  {
    name: "detail-album",
    route: createItemRoute("/album", "album", "After the Last Set"),
    hasItems: true,
    dataPath: LIST_PATH,
    emptyText: "No songs yet",
  },
  {
    name: "detail-artist",
    route: createItemRoute("/artist", "artist", "Marlowe Finch"),
    hasItems: true,
    dataPath: LIST_PATH,
    emptyText: "No albums yet",
  },
  { name: "detail-removed", route: "/item/removed" },
  {
    name: "item-actions",
    route: MOVIE_ROUTE,
    open: (page) => pressButton(page, "More actions"),
    hasItems: true,
  },
]);

test.describe("on an empty server", () => {
  test.use({ serverContents: "empty" });

  test("Home", async ({ openApp }) => {
    const page = await openApp();
    await expect(page.getByText("No libraries yet")).toBeVisible();
    await saveThemedScreenshots(page, "home-no-libraries");
  });
});
