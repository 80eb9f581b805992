import { expect, failRequests, holdRequests, test } from "../harness";
import { createServerHeaders } from "../harness/network-faults";

/** react-native-web reports the last offset of a scroll on a 100 ms timer. */
const SCROLL_END_DELAY_MS = 500;

const getGridCards = (page) => page.getByTestId("library-grid").getByTestId("card");

/** Answers every list with `itemCount` copies of `item`, and returns the page numbers requested. */
async function serveLargeLibrary(page, item, itemCount) {
  const requestedPages = [];
  await page.route(/\/api\/items\?/, async (route) => {
    const pageNumber = Number(new URL(route.request().url()).searchParams.get("page"));
    requestedPages.push(pageNumber);
    const items = Array.from({ length: 50 }, (_, index) => {
      const number = (pageNumber - 1) * 50 + index + 1;
      return { ...item, id: `copy-${number}`, title: `Copy ${number}` };
    });
    return route.fulfill({
      headers: await createServerHeaders(route.request().url()),
      json: { items, page: pageNumber, pageSize: 50, totalCount: itemCount },
    });
  });
  return requestedPages;
}

test("the sheet sorts and filters the Movies grid", async ({ openApp, server }) => {
  const { body } = await server.admin.get(
    "/api/items?libraryKind=movies&sort=title&genre=Drama&unwatched=true",
  );
  const page = await openApp();
  await page.getByRole("tab", { name: "Movies" }).click();

  await page.getByRole("button", { name: /^Sort/ }).click();
  await page.getByRole("radio", { name: "Title" }).click();
  await page.getByRole("checkbox", { name: "Drama" }).click();
  await page.getByRole("switch", { name: "Unwatched only" }).click();
  await page.getByRole("button", { name: `Show ${body.totalCount} movie` }).click();

  await expect(getGridCards(page)).toContainText(body.items.map(({ title }) => title));
  await expect(getGridCards(page)).toHaveCount(body.totalCount);
});

/** Opens a grid of 5,000 movies, scrolled until `pageNumber` has been requested. */
async function openScrolledGrid({ page, openApp, server }, pageNumber) {
  const requestedPages = await serveLargeLibrary(page, await server.findItem("movie", "Far Tethys"), 5000);
  await openApp("/library");
  await getGridCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(requestedPages).toContain(pageNumber);
  }).toPass({ intervals: [200] });
  return requestedPages;
}

/** The card in the middle of the screen once scrolling has ended. */
async function findCenteredCard(page) {
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    SCROLL_END_DELAY_MS,
  );
  const label = await getGridCards(page).evaluateAll((cards) => {
    const getDistance = (card) => Math.abs(card.getBoundingClientRect().top - innerHeight / 2);
    return cards.sort((left, right) => getDistance(left) - getDistance(right))[0].ariaLabel;
  });
  return page.getByRole("button", { name: label, exact: true });
}

async function leaveAndReopenLibrary(page) {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("heading", { name: "More" }).waitFor();
  await page.getByRole("tab", { name: "Library" }).click();
}

test("a long grid mounts few cards", async ({ page, openApp, server }) => {
  await openScrolledGrid({ page, openApp, server }, 4);

  expect(await getGridCards(page).count()).toBeLessThan(45);
});

test("a grid keeps its scroll position under a detail", async ({ page, openApp, server }) => {
  await openScrolledGrid({ page, openApp, server }, 4);
  const card = await findCenteredCard(page);

  await card.click();
  await page.getByRole("button", { name: "Back" }).first().click();

  await expect(card).toBeInViewport();
});

test("each kind keeps its own scroll position", async ({ page, openApp, server }) => {
  await openScrolledGrid({ page, openApp, server }, 4);
  const card = await findCenteredCard(page);

  await page.getByRole("tab", { name: "Series" }).click();
  await expect(page.getByRole("button", { name: /^Copy 1,/ })).toBeInViewport();
  await page.getByRole("tab", { name: "Movies" }).click();

  await expect(card).toBeInViewport();
});

test("a long grid refetches a page only once it is near the viewport", async ({ page, openApp, server }) => {
  const requestedPages = await openScrolledGrid({ page, openApp, server }, 6);
  requestedPages.length = 0;

  await leaveAndReopenLibrary(page);
  await expect.poll(() => requestedPages).toContain(5);
  expect(requestedPages).not.toContain(1);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, -100_000);
  await expect.poll(() => requestedPages).toContain(1);
});

test("a filter that is chosen again lists what has changed meanwhile", async ({ openApp, server }) => {
  const page = await openApp("/library");
  const unwatchedFilter = page.getByRole("checkbox", { name: "Unwatched" });
  const card = getGridCards(page).filter({ hasText: "The Last Lampkeeper" });
  await Promise.all([page.waitForResponse(/unwatched=true/), unwatchedFilter.click()]);
  await unwatchedFilter.click();
  const movie = await server.findItem("movie", "The Last Lampkeeper");
  await server.admin.put(`/api/progress/${movie.id}`, { percent: 100, clientSessionStartedAt: new Date(0) });
  await leaveAndReopenLibrary(page);

  await unwatchedFilter.click();

  await expect(getGridCards(page).first()).toBeVisible();
  await expect(card).toBeHidden();
});

test("a grid requests each poster once, at its displayed size", async ({ page, openApp }) => {
  const imageUrls = [];
  page.on("request", (request) => request.url().includes("width=") && imageUrls.push(request.url()));
  await openApp("/library");
  await expect(getGridCards(page).first().locator("img").last()).toHaveJSProperty("complete", true);

  await page.getByRole("checkbox", { name: "Unwatched" }).click();
  await expect(page.getByRole("button", { name: /Watched$/ })).toHaveCount(0);

  expect(new Set(imageUrls.map((url) => new URL(url).searchParams.get("width")))).toEqual(new Set(["160"]));
  expect(imageUrls).toHaveLength(new Set(imageUrls).size);
});

async function openCachedHome(openApp) {
  const page = await openApp();
  await expect(page.getByRole("group", { name: "Collections" })).toBeAttached();
  // A shared pair's card names its chapter once its detail is cached.
  await expect(page.getByText("The Spring Ebb").first()).toBeAttached();
  return page;
}

test("a warm start draws Home before any response", async ({ openApp }) => {
  const page = await openCachedHome(openApp);
  await holdRequests(page);

  await page.reload({ waitUntil: "domcontentloaded" });

  await expect(page.getByRole("button", { name: /^Salt Meridian/ }).first()).toBeVisible();
  await expect(page.getByRole("group", { name: "Collections" })).toBeAttached();
  await expect(page.getByText("Offline")).toBeHidden();
});

test("a warm start takes one round trip for the proof, and one request for Home", async ({ openApp }) => {
  const page = await openCachedHome(openApp);
  const paths = [];
  page.on(
    "request",
    (request) => request.resourceType() === "fetch" && paths.push(new URL(request.url()).pathname),
  );

  await Promise.all([page.waitForResponse(/\/api\/home$/), page.reload()]);
  await expect(page.getByRole("group", { name: "Collections" })).toBeAttached();

  const [firstPath, ...parallelPaths] = paths.filter((path) => path.startsWith("/api/"));
  expect([firstPath, parallelPaths.sort()]).toEqual(["/api/auth/proof", ["/api/addresses", "/api/home"]]);
});

test("a detail draws from the card before its own response", async ({ openApp }) => {
  const page = await openApp("/library");
  await holdRequests(page, /\/api\/items\/[^/]+$/);

  await page.getByRole("button", { name: /^Far Tethys/ }).click();

  await expect(page.getByRole("heading", { name: "Far Tethys" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Resume" })).toBeVisible();
});

test("Retry recovers a grid after a server error", async ({ page, openApp }) => {
  const restoreServer = await failRequests(page, /\/api\/items$/);
  await openApp("/library");
  await expect(page.getByText("Server error, try again")).toBeVisible();

  await restoreServer();
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(getGridCards(page).first()).toBeVisible();
});

test("marking a season done can be undone", async ({ openApp, server }) => {
  const series = await server.findItem("series", "Polar Station");
  const page = await openApp(`/item/${series.id}`);
  await expect(page.getByRole("button", { name: "Resume S2 E" })).toBeVisible();

  await page.getByRole("button", { name: "Mark season done" }).click();
  await expect(page.getByRole("button", { name: "Mark season not done" })).toBeVisible();
  await page.getByRole("button", { name: "Undo", exact: true }).click();

  await expect(page.getByRole("button", { name: "Resume S2 E" })).toBeVisible();
});

test("a misspelt search leads to an album and its artist within the Search tab", async ({ openApp }) => {
  const page = await openApp("/search");

  await page.getByRole("searchbox").fill("timberlime");
  await page.getByRole("button", { name: /^Timberline, Album/ }).click();
  await page.getByRole("link", { name: "Marlowe Finch" }).click();

  await expect(page.getByRole("heading", { name: "Albums" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Search" })).toHaveAttribute("aria-selected", "true");
});

test("a long press removes a card from Continue", async ({ openApp }) => {
  const page = await openApp();
  const card = page.getByRole("group", { name: "Continue" }).getByRole("button", { name: /^Salt Meridian/ });

  await card.hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.up();
  await page.getByRole("button", { name: "Remove from Continue" }).click();

  await expect(page.getByText("Removed from Continue")).toBeVisible();
  await expect(card).toBeHidden();
});
