import {
  DEMO_PASSWORD,
  enterPin,
  expect,
  expectFocus,
  leaveApp,
  pressButton,
  setPin,
  test,
  waitForAudio,
} from "../harness";

async function openWithPin(openApp, options = {}) {
  const page = await openApp("/settings", options);
  await setPin(page, "2468");
  return page;
}

async function enterPassword(page) {
  await pressButton(page, "Use password instead");
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await pressButton(page, "Continue");
}

const getPrompt = (page) => page.getByText("Enter your PIN");
const getPinRow = (page) => page.getByRole("button", { name: "PIN, On" });

test("after five minutes away, the PIN covers the account", async ({ openApp }) => {
  const page = await openWithPin(openApp);

  await leaveApp(page, 5);

  await expect(getPrompt(page)).toBeVisible();
  await expect(page.getByText("Appearance").first()).toBeHidden();
});

test("four minutes away ask for nothing", async ({ openApp }) => {
  const page = await openWithPin(openApp);

  await leaveApp(page, 4);

  await getPinRow(page).click();
  await expect(page.getByText("Enter your current PIN")).toBeVisible();
});

test("a clock that was set back asks for the PIN", async ({ openApp }) => {
  const page = await openWithPin(openApp);

  await leaveApp(page, -1);

  await expect(getPrompt(page)).toBeVisible();
});

test("an open sheet keeps its text behind the PIN", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  await page.getByRole("button", { name: /password/i }).click();
  await page.getByLabel("Current password").fill("half typed");
  await leaveApp(page, 5);

  await enterPin(page, "2468");

  await expect(getPrompt(page)).toBeHidden();
  await expect(page.getByRole("textbox", { name: "Current password" })).toHaveValue("half typed");
});

test("going back doesn't pass the PIN", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  await leaveApp(page, 5);
  await getPrompt(page).waitFor();

  await page.goBack();

  await enterPin(page, "1111");
  await expect(page.getByText("Wrong PIN. 4 tries left.")).toBeVisible();
});

test("music plays on behind the PIN", async ({ openApp, server }) => {
  const page = await openWithPin(openApp);
  await page.getByRole("tab", { name: "Search" }).click();
  const [album] = (await server.admin.get("/api/items?kind=album")).body.items;
  await page.getByRole("searchbox").fill(album.title);
  await page.getByRole("button", { name: album.title }).first().click();
  await pressButton(page, "Play");
  await waitForAudio(page);

  await leaveApp(page, 5);

  await getPrompt(page).waitFor();
  await waitForAudio(page);
});

test("the password opens the lock after five wrong PINs", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  await leaveApp(page, 5);
  await enterPin(page, "1111".repeat(5));

  await enterPassword(page);

  await expect(getPinRow(page)).toBeVisible();
});

test("a television wakes with focus on the PIN's keys", async ({ openApp }) => {
  const page = await openWithPin(openApp, { device: "tv" });

  await leaveApp(page, 5);

  await expectFocus(page, "1");
});

test("leaving the lock for Sign In and returning still needs the PIN", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  await leaveApp(page, 5);
  await pressButton(page, "Switch account");
  await pressButton(page, "Add account");
  await page.getByRole("heading", { name: "Sign in" }).waitFor();

  await pressButton(page, "Back");

  await enterPin(page, "2468");
  await expect(page.getByRole("button", { name: "Account, maya" })).toBeVisible();
});

test("Settings takes the password after five wrong PINs", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  await getPinRow(page).click();
  await enterPin(page, "1111".repeat(5));

  await enterPassword(page);

  await expect(page.getByText("Choose a new PIN")).toBeVisible();
});

test("over a video, a phone turns upright for the PIN and back afterwards", async ({ openApp }) => {
  const page = await openWithPin(openApp);
  const isLandscape = () => page.viewportSize().width > page.viewportSize().height;
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: /^Play/ }).first().click();
  await expect.poll(isLandscape).toBe(true);

  await leaveApp(page, 5);

  await expect(page.getByRole("button", { name: "Use password instead" })).toBeInViewport();
  await enterPin(page, "2468");
  await expect.poll(isLandscape).toBe(true);
});
