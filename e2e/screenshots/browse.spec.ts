import { LIBRARY_KINDS } from "@mantel/contract/libraries";
import { expect, failRequests, holdRequests, refuseRequests, saveScreenshot, test } from "../harness";

const DETAILS = [
  ["movie", "Far Tethys", "item"],
  ["series", "Polar Station", "item"],
  ["episode", "Midwinter", "item"],
  ["ebook", "A Year of Tides", "item"],
  ["audiobook", "A Year of Tides", "item"],
  ["comic", "Inspector Moth #3", "item"],
  ["album", "After the Last Set", "album"],
  ["artist", "Marlowe Finch", "artist"],
];
const LIST_PATH = /\/api\/items$/;

const getSkeleton = (page) => page.getByLabel("Loading", { exact: true }).filter({ visible: true });
const getGridCard = (page) => page.getByTestId("library-grid").getByTestId("card").first();
const openRoute = (page, route) => page.goto(new URL(route, page.url()).href);

async function expectLoaded(page) {
  await expect(getSkeleton(page)).toHaveCount(0);
}

async function expectSkeleton(page) {
  await expect(getSkeleton(page).first()).not.toHaveCSS("opacity", /^0(\.[0-5].*)?$/);
}

function selectKind(page, kind) {
  return page.getByRole("tab", { name: new RegExp(`^${kind}$`, "i") }).click();
}

function emptyLists(page) {
  return page.route(
    ({ pathname }) => LIST_PATH.test(pathname),
    (route) =>
      route.fulfill({
        headers: { "access-control-allow-origin": "*" },
        json: { items: [], page: 1, pageSize: 50, totalCount: 0 },
      }),
  );
}

async function scrollDown(page, distance) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, distance);
}

for (const colorScheme of ["dark", "light"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    const save = (page, name) => saveScreenshot(page, `${name}-${colorScheme}`);

    test("Home and the other tabs", async ({ openApp }) => {
      const page = await openApp();
      await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
      await save(page, "home");
      await page
        .getByRole("button", { name: /^Salt Meridian/ })
        .first()
        .click({ delay: 900 });
      await expect(page.getByRole("dialog")).toBeVisible();
      await save(page, "item-actions");
      await page.getByRole("button", { name: "Close" }).click();
      await scrollDown(page, 1100);
      await expect(page.getByRole("heading", { name: "New in Audiobooks" })).toBeInViewport();
      await save(page, "home-scrolled");

      await page.getByRole("tab", { name: "More" }).click();
      await save(page, "more");

      await refuseRequests(page, /\/api\/(home|info)/);
      await openRoute(page, "/");
      await expect(page.getByText("Offline", { exact: true })).toBeVisible();
      await save(page, "home-offline");
    });

    test("Home while loading and after a failure", async ({ page, openApp }) => {
      await failRequests(page, /\/api\/home/);
      const releaseRequests = await holdRequests(page, /\/api\/home/);
      await openApp();
      await expectSkeleton(page);
      await save(page, "home-loading");
      await releaseRequests();
      await expect(page.getByRole("heading", { name: "Server error, try again" })).toBeVisible();
      await save(page, "home-error");
    });

    test.describe("on an empty server", () => {
      test.use({ serverContents: "empty" });
      test("Home", async ({ openApp }) => {
        const page = await openApp();
        await expect(page.getByText("No libraries yet")).toBeVisible();
        await save(page, "home-no-libraries");
      });
    });

    test("grids", async ({ openApp }) => {
      const page = await openApp("/library");
      for (const kind of LIBRARY_KINDS) {
        await selectKind(page, kind);
        await expect(getGridCard(page)).toBeVisible();
        await save(page, `library-${kind}`);
      }
      for (const [kind, browseBy] of [
        ["music", "Artists"],
        ["comics", "Series"],
        ["books", "Authors"],
      ]) {
        await selectKind(page, kind);
        await page.getByRole("radio", { name: browseBy }).click();
        await expect(getGridCard(page)).toBeVisible();
        await save(page, `library-${kind}-${browseBy.toLowerCase()}`);
      }
      await getGridCard(page).click();
      await expect(page.getByText(/^Author · /)).toBeVisible();
      await save(page, "author");

      await openRoute(page, "/library");
      await page.getByRole("button", { name: "Genre" }).click();
      await page.getByRole("checkbox", { name: "Drama" }).click();
      await page.getByRole("switch").click();
      await expect(page.getByRole("button", { name: /^Show \d/ })).toBeVisible();
      await save(page, "library-filters");
    });

    for (const [state, simulate, expectState] of [
      ["loading", (page) => holdRequests(page, LIST_PATH), expectSkeleton],
      [
        "empty",
        emptyLists,
        (page) => expect(page.getByRole("heading", { name: /^No \w+ yet$/ })).toBeVisible(),
      ],
      [
        "error",
        (page) => failRequests(page, LIST_PATH),
        (page) => expect(page.getByRole("heading", { name: "Server error, try again" })).toBeVisible(),
      ],
    ]) {
      test(`lists in the ${state} state`, async ({ page, openApp, server }) => {
        await simulate(page);
        await openApp("/library");
        for (const kind of LIBRARY_KINDS) {
          // Without a fresh load, a request held for an earlier kind times out and shows the offline banner.
          await (state === "loading" ? openRoute(page, `/library?kind=${kind}`) : selectKind(page, kind));
          await expectState(page);
          await save(page, `library-${kind}-${state}`);
        }
        for (const [kind, title, route] of DETAILS.filter(([kind]) => /series|album|artist/.test(kind))) {
          await openRoute(page, `/${route}/${(await server.findItem(kind, title)).id}`);
          await expect(page.getByRole("heading", { name: title })).toBeVisible();
          await expectState(page);
          await scrollDown(page, 200);
          await save(page, `detail-${kind}-${state}`);
        }
      });
    }

    test("search", async ({ openApp }) => {
      const page = await openApp("/search");
      await expect(page.getByRole("radio", { name: "All" })).toBeVisible();
      await save(page, "search-idle");
      await page.getByRole("searchbox").fill("la");
      await expect(page.getByRole("button", { name: /^Top result/ })).toBeVisible();
      await save(page, "search");
      await page.getByRole("radio", { name: "Music" }).click();
      await expectLoaded(page);
      await save(page, "search-music");
      await page.getByRole("searchbox").fill("zzzqqq");
      await expect(page.getByText("No results")).toBeVisible();
      await save(page, "search-empty");
    });

    test("details", async ({ openApp, server }) => {
      const page = await openApp();
      for (const [kind, title, route] of DETAILS) {
        await openRoute(page, `/${route}/${(await server.findItem(kind, title)).id}`);
        await expect(page.getByRole("button", { name: "More actions", exact: true })).toBeVisible();
        await expectLoaded(page);
        await save(page, `detail-${kind}`);
        await scrollDown(page, 600);
        await save(page, `detail-${kind}-scrolled`);
      }
    });

    test("a detail while loading, after a failure and once removed", async ({ page, openApp, server }) => {
      const movie = await server.findItem("movie", "Far Tethys");
      const detailPath = new RegExp(`/api/items/${movie.id}$`);
      await failRequests(page, detailPath);
      const releaseRequests = await holdRequests(page, detailPath);
      await openApp(`/item/${movie.id}`);
      await expectSkeleton(page);
      await save(page, "detail-loading");
      await releaseRequests();
      await expect(page.getByRole("heading", { name: "Server error, try again" })).toBeVisible();
      await save(page, "detail-error");

      await openRoute(page, "/item/removed");
      await expect(page.getByText("This isn’t here any more")).toBeVisible();
      await save(page, "detail-removed");
    });
  });
}
