import {
  DEMO_PASSWORD,
  enterPin,
  expect,
  expectFocus,
  getVideoSeconds,
  holdRequests,
  pressKeys,
  saveAccounts,
  selectControl,
  test,
  waitForAudio,
  waitForPlayback,
} from "../harness";

const TV = { device: "tv" } as const;

async function openCodeSignIn(openApp, server) {
  const page = await openApp("/", TV);
  await saveAccounts(page, [await server.signIn("ada")]);
  await selectControl(page, "Add account");
  return page;
}

test("profile, movie, pause, subtitles, Back and Back need only keys", async ({ server, openApp }) => {
  const page = await openApp("/", { ...TV, account: await server.signIn("jonah") });
  await saveAccounts(page, [server.admin]);
  await expectFocus(page, "jonah");
  await pressKeys(page, "ArrowRight", "Enter");
  await expectFocus(page, /left$/);
  await page.keyboard.press("ArrowLeft");
  await expectFocus(page, "Home");
  await pressKeys(page, "ArrowDown", "ArrowDown", "Enter");
  await expect(page.locator(":focus")).toHaveAttribute("data-testid", "card");
  const lampkeeperCard = page.getByRole("button", { name: /^The Last Lampkeeper/ });
  await expect(lampkeeperCard).toBeFocused();
  await page.keyboard.press("Enter");
  await expectFocus(page, /^(Play|Resume)/);
  await page.keyboard.press("Enter");
  await waitForPlayback(page);

  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Stream: Direct")).toBeVisible();
  await expectFocus(page, "Position");
  await pressKeys(page, "ArrowUp", "ArrowRight", "ArrowRight", "Enter");
  await expectFocus(page, "Off");
  await pressKeys(page, "ArrowDown", "Enter", "Escape");

  await expect(page.getByLabel(/^Subtitles: English/)).toBeVisible();
  await expectFocus(page, "Subtitles");
  await page.keyboard.press("Escape");
  await expect(page.locator("video")).toHaveCount(0);
  await expectFocus(page, /^(Play|Resume)/);
  await page.keyboard.press("Escape");
  await expect(lampkeeperCard).toBeFocused();
});

test("right previews a later position and then seeks to it", async ({ server, openApp }) => {
  const movie = await server.findItem("movie", "The Last Lampkeeper");
  const page = await openApp(`/watch/${movie.id}?fromStart=true`, TV);
  await waitForPlayback(page);
  await page.keyboard.press("Space");
  await expect(page.getByLabel(/^Stream: /)).toBeVisible();
  await expectFocus(page, "Position");
  const startSeconds = await getVideoSeconds(page);

  await pressKeys(page, "ArrowRight", "ArrowRight", "ArrowRight");

  await expect.poll(() => getVideoSeconds(page)).toBeCloseTo(Math.floor(startSeconds) + 30, -0.5);
});

test("content that loads late leaves the focus in the rail", async ({ openApp }) => {
  const page = await openApp("/settings", TV);
  await expectFocus(page, /^Server, /);
  const releaseRequests = await holdRequests(page);
  await selectControl(page, "Series", "tab");
  await expect(page.getByRole("heading", { name: "Series" })).toBeVisible();
  await page.getByRole("tab", { name: "Series" }).press("ArrowDown");

  await releaseRequests();

  await expect(page.getByRole("button", { name: /^Polar Station/ })).toBeVisible();
  await expectFocus(page, "Music");
});

test("the open rail pushes the page aside", async ({ openApp }) => {
  const page = await openApp("/library?kind=movies", TV);
  await expectFocus(page, /^The Last Lampkeeper/);
  const heading = page.getByRole("heading", { name: "Movies" });

  await page.keyboard.press("ArrowLeft");

  const row = await page.getByRole("tab").filter({ hasText: "Movies" }).boundingBox();
  await expect.poll(async () => (await heading.boundingBox()).x).toBeGreaterThan(row.x + row.width);
});

test("a phone approves the television's code", async ({ server, openApp, openSecondApp }) => {
  const television = await openCodeSignIn(openApp, server);
  const code = await television.getByLabel(/^Code \d/).innerText();
  const phone = await openSecondApp("/more", { account: await server.signIn("jonah") });

  await phone.getByRole("button", { name: "Sign in a TV" }).click();
  await phone.getByRole("textbox", { name: "Code on the TV" }).fill(code);
  await phone.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(television.getByRole("button", { name: "Account, jonah" })).toBeVisible();
});

test("a password can still be typed", async ({ server, openApp }) => {
  const page = await openCodeSignIn(openApp, server);
  await expectFocus(page, "Use a password");
  await page.keyboard.press("Enter");

  await page.getByRole("textbox", { name: "Username" }).fill("jonah");
  await page.keyboard.press("ArrowDown");
  await page.keyboard.type(`${DEMO_PASSWORD}\n`);

  await expect(page.getByRole("button", { name: "Account, jonah" })).toBeVisible();
});

test("a profile with a PIN opens only after the PIN", async ({ server, openApp }) => {
  const page = await openApp("/settings", TV);
  await selectControl(page, "PIN, Off");
  await enterPin(page, "11111111");
  await saveAccounts(page, [await server.signIn("ada")]);
  await expectFocus(page, /^maya.*PIN/);

  await page.keyboard.press("Enter");
  await expectFocus(page, "1");
  await pressKeys(page, "Enter", "Enter", "Enter", "Enter");

  await expect(page.getByRole("button", { name: "Account, maya" })).toBeVisible();
});

test("a song's button moves it down the queue and keeps the focus", async ({ server, openApp }) => {
  const page = await openApp(`/album/${(await server.findItem("album", "Long Wave")).id}`, TV);
  await selectControl(page, "Play");
  await waitForAudio(page);
  await selectControl(page, /^Open player/);
  await selectControl(page, "Queue");
  const buttons = page.getByRole("button", { name: /^Move .* down$/ });
  const label = await buttons.first().getAttribute("aria-label");

  await buttons.first().press("Enter");

  await expect(buttons.nth(1)).toHaveAttribute("aria-label", label);
  await expectFocus(page, label);
});

test("right turns a comic's page", async ({ server, openApp }) => {
  const { items } = (await server.admin.get("/api/items?kind=comic")).body;
  const page = await openApp(`/read/${items[0].id}?fromStart=true`, TV);
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();

  await pressKeys(page, "ArrowRight", "Enter");

  await expect(page.getByRole("slider", { name: "Page" })).toHaveAttribute("aria-valuetext", /^Pages? 2\D/);
});

test("a slideshow advances by itself", async ({ server, openApp }) => {
  const page = await openApp(`/photos/${(await server.findItem("gallery", "Summer in the North")).id}`, TV);
  await expectFocus(page, "Show controls");
  const firstLabel = await page.getByRole("img").first().getAttribute("aria-label");

  await page.keyboard.press("Space");

  await expect(page.getByRole("img").first()).not.toHaveAttribute("aria-label", firstLabel);
});

test("a linked EPUB offers its audiobook", async ({ server, openApp }) => {
  const page = await openApp(`/item/${(await server.findItem("ebook", "A Year of Tides")).id}`, TV);
  await selectControl(page, /^(Read|Resume reading)$/);
  await expect(page.getByText("Listen to it here")).toBeVisible();
  await expectFocus(page, "Listen");

  await page.keyboard.press("Enter");

  await expect(page.getByRole("button", { name: "Close player" })).toBeVisible();
  await waitForAudio(page);
});
