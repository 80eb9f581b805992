import {
  DEMO_PASSWORD,
  enterPin,
  expect,
  openAccountSwitcher,
  openRoute,
  pressButton,
  refuseRequests,
  submitSignIn,
  test,
  waitForAudio,
} from "../harness";
import { startTestServer } from "../harness/test-server";

const getButton = (page, name) => page.getByRole("button", { name });
const readStorage = (page) => page.evaluate(() => ({ ...localStorage }));

/** Leaves the administrator saved with PIN 2468, and a member in use. */
async function openWithProtectedAdministrator(openApp) {
  const page = await openApp("/settings");
  await getButton(page, "PIN, Off").click();
  await enterPin(page, "24682468");
  await getButton(page, "Add account").click();
  await submitSignIn(page, "jonah");
  await openAccountSwitcher(page);
  await getButton(page, /^maya/).click();
  await expect(page.getByText("Enter your PIN")).toBeVisible();
  return page;
}

test("switching to an account needs its PIN", async ({ openApp }) => {
  const page = await openWithProtectedAdministrator(openApp);

  await enterPin(page, "1111");
  await expect(page.getByText("Wrong PIN. 4 tries left.")).toBeVisible();
  await enterPin(page, "2468");

  await expect(getButton(page, "Account, maya")).toBeVisible();
});

test("switching to an account without a PIN needs nothing", async ({ openApp }) => {
  const page = await openWithProtectedAdministrator(openApp);
  await enterPin(page, "2468");

  await openAccountSwitcher(page);
  await getButton(page, /^jonah/).click();

  await expect(getButton(page, "Account, jonah")).toBeVisible();
});

test("after five wrong PINs, a restart and a link don't help, and the password does", async ({ openApp }) => {
  const page = await openWithProtectedAdministrator(openApp);

  await enterPin(page, "1111".repeat(5));
  await openRoute(page, "/management");
  await expect(page.getByText("Too many wrong PINs")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, /^maya/).click();
  await expect(page.getByText("Too many wrong PINs")).toBeVisible();
  await getButton(page, "Use password instead").click();

  await submitSignIn(page, "maya");
});

/** Opens the PIN sheet of an account whose PIN is 2468, and passes its check. */
async function openVerifiedPinSheet(openApp) {
  const page = await openApp("/settings");
  await getButton(page, "PIN, Off").click();
  await enterPin(page, "24682468");
  await getButton(page, "PIN, On").click();
  await enterPin(page, "2468");
  return page;
}

test("a changed PIN replaces the old one", async ({ openApp }) => {
  const page = await openVerifiedPinSheet(openApp);

  await enterPin(page, "13571357");
  await page.reload();

  await enterPin(page, "2468");
  await expect(page.getByText("Wrong PIN")).toBeVisible();
  await enterPin(page, "1357");
  await expect(getButton(page, "Account, maya")).toBeVisible();
});

test("after the PIN is turned off, a restart doesn't ask for it", async ({ openApp }) => {
  const page = await openVerifiedPinSheet(openApp);

  await getButton(page, "Turn off PIN").click();
  await openRoute(page, "/");

  await expect(getButton(page, "Account, maya")).toBeVisible();
});

async function openWithPendingWrite(openApp) {
  const page = await openApp("/collections");
  await getButton(page, "New collection").click();
  const reconnect = await refuseRequests(page, /\/api\/collections/);
  await page.getByRole("textbox", { name: "Name" }).fill("Unsent");
  await page.keyboard.press("Enter");
  await page.getByRole("tab", { name: "More" }).click();
  await getButton(page, "Settings").click();
  return { page, reconnect };
}

test("signing out warns of unsynced changes", async ({ openApp }) => {
  const { page } = await openWithPendingWrite(openApp);

  await getButton(page, "Sign out").click();

  await expect(page.getByText("1 change hasn’t reached the server, and will be lost.")).toBeVisible();
});

async function signOut(page) {
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

test("signing out revokes the token", async ({ server, openApp }) => {
  await signOut(await openApp("/settings"));

  await expect.poll(async () => (await server.admin.get("/api/account")).status).toBe(401);
});

test("signing out clears the account's data", async ({ server, openApp }) => {
  const { page } = await openWithPendingWrite(openApp);

  await signOut(page);

  await expect
    .poll(async () => Object.keys(await readStorage(page)).join())
    .not.toContain(server.admin.user.id);
});

test("Server Connect forgets a server that has no accounts left", async ({ openApp }) => {
  const page = await openApp("/settings");
  await signOut(page);
  await getButton(page, "Back").click();

  await getButton(page, "Forget Hartley House").click();
  await page.reload();

  await expect(page.getByLabel("Server address")).toBeVisible();
  await expect(page.getByText("Saved servers")).toBeHidden();
});

test("Settings forgets a second server that has no accounts", async ({ openApp }) => {
  const secondServer = await startTestServer("empty");
  try {
    const page = await openApp("/settings");
    await getButton(page, "Add another server").click();
    await page.getByLabel("Server address").fill(secondServer.baseUrl);
    await getButton(page, "Connect").click();
    await getButton(page, "Continue to sign in").click();
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "More" }).click();
    await getButton(page, "Settings").click();

    await getButton(page, `Server, ${new URL(secondServer.baseUrl).host}`).click();
    await getButton(page, "Forget this server").click();

    await expect(getButton(page, /^Server, /)).toHaveCount(1);
  } finally {
    await secondServer.stop();
  }
});

test("clearing the cache keeps a pending write", async ({ server, openApp }) => {
  const { page, reconnect } = await openWithPendingWrite(openApp);

  await getButton(page, /^Clear cache, [1-9]/).click();
  await expect(page.getByText("Cache cleared")).toBeVisible();
  await page.reload();
  await reconnect();

  await expect.poll(async () => (await server.admin.get("/api/collections")).body[0].name).toBe("Unsent");
});

test("a new server address keeps the login", async ({ server, openApp }) => {
  const page = await openApp("/settings");
  const address = server.baseUrl.replace("127.0.0.1", "localhost");

  await getButton(page, /^Server, /).click();
  await page.getByRole("textbox", { name: "Server address" }).fill(address);
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Server, localhost/)).toBeVisible();
  const response = page.waitForResponse(`${address}/api/collections`);
  await page.getByRole("tab", { name: "Collections" }).click();

  expect((await response).status()).toBe(200);
});

test("a changed password signs in", async ({ server, openApp }) => {
  const page = await openApp("/settings");

  await getButton(page, "Change password").click();
  await page.getByLabel("Current password").fill(DEMO_PASSWORD);
  await page.getByLabel("New password", { exact: true }).fill("a longer secret");
  await page.getByLabel("Repeat new password").fill("a longer secret");
  await getButton(page, "Save").click();

  await expect(page.getByText("Password changed")).toBeVisible();
  expect((await server.signIn("maya", "a longer secret")).user.username).toBe("maya");
});

test("cancelling a new server returns to the account", async ({ openApp }) => {
  const page = await openApp("/settings");

  await getButton(page, "Add another server").click();
  await getButton(page, "Cancel").click();

  await expect(getButton(page, "Account, maya")).toBeVisible();
});

test("music from a library that a member has lost leaves the mini player", async ({ openApp, server }) => {
  const account = await server.signIn("ada");
  const [album] = (await account.get("/api/items?kind=album")).body.items;
  const page = await openApp(`/album/${album.id}`, { account });
  await pressButton(page, "Play");
  await waitForAudio(page);
  await server.admin.patch(`/api/admin/users/${account.user.id}`, { libraryIds: [] });

  await openRoute(page, "/");

  const readStoredQueue = async () =>
    Object.entries(await readStorage(page)).find(([key]) => key.endsWith("audio/queue"))[1];
  await expect.poll(readStoredQueue).not.toContain(album.id);
  await expect(getButton(page, "Play")).toHaveCount(0);
});
