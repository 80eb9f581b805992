import { expect, pressButton, saveScreenshot, test, waitForAudio } from "../harness";

const DETAILS = [
  ["movie", "Far Tethys", "item"],
  ["series", "Polar Station", "item"],
  ["episode", "Midwinter", "item"],
  ["ebook", "A Year of Tides", "item"],
  ["audiobook", "A Year of Tides", "item"],
  ["album", "After the Last Set", "album"],
  ["artist", "Marlowe Finch", "artist"],
  ["gallery", "Summer in the North", "gallery"],
];

const VARIANTS = [
  { name: "tablet", suffix: "", options: { device: "tablet" } },
  {
    name: "portrait tablet",
    suffix: "-portrait-light",
    options: { device: "tablet", colorScheme: "light" },
    viewport: { width: 820, height: 1180 },
  },
  { name: "television", suffix: "", options: { device: "tv" } },
];

for (const { name, suffix, options, viewport } of VARIANTS) {
  test.describe(name, () => {
    async function openRoute(openApp, route, extraOptions = {}) {
      const page = await openApp(route, { ...options, ...extraOptions });
      if (viewport) await page.setViewportSize(viewport);
      return page;
    }

    async function save(page, screenshotName, text) {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByLabel("Loading", { exact: true }).filter({ visible: true })).toHaveCount(0);
      await saveScreenshot(page, screenshotName + suffix);
    }

    async function visit(page, route, screenshotName, text) {
      await page.goto(process.env.PREVIEW_URL + route);
      await save(page, screenshotName, text);
    }

    test("pages", async ({ openApp }) => {
      const page = await openRoute(openApp, "/library?kind=music");
      await pressButton(page, "Shuffle all music");
      await waitForAudio(page);
      await page.goto(`${process.env.PREVIEW_URL}/player`);
      await save(page, "audio-player", "Playing from");
      await visit(page, "/queue", "audio-queue", "Up next");
      await visit(page, "/", "home", "Continue");
      await visit(page, "/library?kind=movies", "library-movies", "Far Tethys");
      await pressButton(page, "Genre");
      await save(page, "library-filters", "Drama");
      await visit(page, "/library?kind=books", "library-books", "A Year of Tides");
      await visit(page, "/search", "search-idle", "Find anything");
      await page.getByRole("searchbox").fill("la");
      await save(page, "search", "Top result");
      await visit(page, "/collections", "collections", "Out there");
      await pressButton(page, /^Out there/);
      await save(page, "collection", "Long Wave");
      await visit(page, "/requests", "requests", "Four Dark Minutes");
      await visit(page, "/settings", "settings", "Playback");
      await visit(page, "/more", "account", "Server management");
    });

    test("details", async ({ openApp, server }) => {
      const page = await openRoute(openApp, "/");
      for (const [kind, title, route] of DETAILS) {
        await visit(page, `/${route}/${(await server.findItem(kind, title)).id}`, `detail-${kind}`, title);
      }
    });

    test("connect and sign in", async ({ openApp, server }) => {
      const page = await openRoute(openApp, "/", { account: null });
      await save(page, "connect", "Everything you love");
      await page.getByRole("textbox").fill(server.baseUrl);
      await page.getByRole("textbox").press("Enter");
      await pressButton(page, /^(Continue|Connect)/);
      await save(page, "sign-in", /^Sign in/);
    });
  });
}

test("Home on a television follows the focus", async ({ openApp }) => {
  const page = await openApp("/", { device: "tv" });
  await expect(page.getByRole("button", { name: /^Salt Meridian/ }).first()).toBeFocused();
  await saveScreenshot(page, "home");
  await page.keyboard.press("ArrowRight");
  await saveScreenshot(page, "home-book");
  await page.keyboard.press("ArrowDown");
  await saveScreenshot(page, "home-movies");
});

test("a tablet's window at other sizes", async ({ openApp, server }) => {
  const book = await server.findItem("audiobook", "A Year of Tides");
  const page = await openApp(`/item/${book.id}`, { device: "tablet" });
  await pressButton(page, "Resume listening");
  await waitForAudio(page);
  await pressButton(page, "Pause");
  await saveScreenshot(page, "audio-player-book");
  await page.goto(process.env.PREVIEW_URL);
  await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
  await saveScreenshot(page, "home");
  await page.setViewportSize({ width: 744, height: 1133 });
  await saveScreenshot(page, "home-narrow");
  await page.setViewportSize({ width: 390, height: 820 });
  await saveScreenshot(page, "home-split-view");
  await page.goto(
    `${process.env.PREVIEW_URL}/artist/${(await server.findItem("artist", "Marlowe Finch")).id}`,
  );
  await expect(page.getByText("Slow Tide").first()).toBeVisible();
  await saveScreenshot(page, "detail-artist-split-view");
});
