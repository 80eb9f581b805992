import { expect, openRoute, pressButton, saveScreenshot, test, waitForAudio } from "../harness";
import { captureFlow, TABLET_SIZES } from "../harness/flow-variants";
import { captureScreenStates, createItemRoute, REQUEST_STATE_NAMES } from "../harness/screen-states";

const DETAILS = [
  ["movie", "Far Tethys", "item"],
  ["series", "Polar Station", "item"],
  ["episode", "Midwinter", "item"],
  ["ebook", "A Year of Tides", "item"],
  ["audiobook", "A Year of Tides", "item"],
  ["album", "After the Last Set", "album"],
  ["artist", "Marlowe Finch", "artist"],
];

const DETAIL_PATH = /\/api\/items\/[^/]+$/;

/** One screen for each layout that a tablet and a television have of their own. */
const STATE_SCREENS = [
  {
    name: "home",
    route: "/",
    hasItems: true,
    dataPath: /\/api\/home$/,
    emptyText: "Nothing here yet",
    hasOfflineState: true,
  },
  {
    name: "library-movies",
    route: "/library?kind=movies",
    hasItems: true,
    dataPath: /\/api\/items$/,
    emptyText: "No movies yet",
  },
  {
    name: "detail-series",
    route: createItemRoute("/item", "series", "Polar Station"),
    hasItems: true,
    dataPath: DETAIL_PATH,
    hasOfflineState: true,
  },
  {
    name: "detail-audiobook",
    route: createItemRoute("/item", "audiobook", "A Year of Tides"),
    hasItems: true,
  },
  { name: "detail-album", route: createItemRoute("/album", "album", "After the Last Set"), hasItems: true },
  { name: "collections", route: "/collections", hasItems: true },
  { name: "requests", route: "/requests", hasItems: true },
];

for (const device of ["tablet", "tv"] as const) {
  captureScreenStates(`States on a ${device}`, STATE_SCREENS, {
    device,
    stateNames: ["with long titles", "without artwork", ...REQUEST_STATE_NAMES],
  });
}

async function saveLoadedScreen({ page, saveImage }, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByLabel("Loading", { exact: true }).filter({ visible: true })).toHaveCount(0);
  await saveImage(name);
}

async function saveRoute(flow, route, name, text) {
  await openRoute(flow.page, route);
  await saveLoadedScreen(flow, name, text);
}

captureFlow("pages", TABLET_SIZES, async (flow) => {
  const { page, startApp } = flow;
  await startApp("/library?kind=music");
  await pressButton(page, "Shuffle all music");
  await waitForAudio(page);
  await saveRoute(flow, "/", "home", "Continue");
  await saveRoute(flow, "/library?kind=movies", "library-movies", "Far Tethys");
  await pressButton(page, "Genre");
  await saveLoadedScreen(flow, "library-filters", "Drama");
  await saveRoute(flow, "/library?kind=books", "library-books", "A Year of Tides");
  await saveRoute(flow, "/search", "search-idle", "Find anything");
  await page.getByRole("searchbox").fill("la");
  await saveLoadedScreen(flow, "search", "Top result");
  await saveRoute(flow, "/collections", "collections", "Out there");
  await pressButton(page, /^Out there/);
  await saveLoadedScreen(flow, "collection", "Long Wave");
  await saveRoute(flow, "/requests", "requests", "Four Dark Minutes");
  await saveRoute(flow, "/settings", "settings", "Playback");
  await saveRoute(flow, "/more", "account", "Server management");
});

captureFlow("details", TABLET_SIZES, async (flow) => {
  await flow.startApp("/");
  for (const [kind, title, segment] of DETAILS) {
    await saveRoute(
      flow,
      `/${segment}/${(await flow.server.findItem(kind, title)).id}`,
      `detail-${kind}`,
      title,
    );
  }
});

captureFlow("connect and sign in", TABLET_SIZES, async (flow) => {
  const { page, server, startApp } = flow;
  await startApp("/", { account: null });
  await saveLoadedScreen(flow, "connect", "Everything you love");
  await page.getByRole("textbox").fill(server.baseUrl);
  await page.getByRole("textbox").press("Enter");
  await pressButton(page, /^(Continue|Connect)/);
  await saveLoadedScreen(flow, "sign-in", /^Sign in/);
});

test("a tablet's window at other sizes", async ({ openApp }) => {
  const page = await openApp("/", { device: "tablet" });
  await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
  await page.setViewportSize({ width: 744, height: 1133 });
  await saveScreenshot(page, "home-narrow");
  await page.setViewportSize({ width: 390, height: 820 });
  await saveScreenshot(page, "home-split-view");
});
