import { DEMO_PASSWORD, expect, refuseRequests, test } from "../harness";

test.use({ serverContents: "empty" });

async function enterAddress(page, address) {
  await page.getByLabel("Server address").fill(address);
  await page.getByRole("button", { name: "Connect" }).click();
}

async function signIn(page, password) {
  await page.getByLabel("Username").fill("maya");
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

function listSecureKeys(page) {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("secure:")));
}

test("acceptance check 1: a valid address shows the server's name and version, then Sign In", async ({
  openApp,
  server,
}) => {
  const page = await openApp("/", { account: null });
  const { name, version } = (await server.anonymous.get("/api/info")).body;

  await enterAddress(page, ` ${server.baseUrl.toUpperCase()}/ `);

  await expect(page.getByText(name, { exact: true }).last()).toBeVisible();
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await page.getByRole("button", { name: "Continue to sign in" }).click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("acceptance check 2: an unreachable address shows Server not reachable with Retry", async ({
  openApp,
  server,
}) => {
  const page = await openApp("/", { account: null });
  const restoreServer = await refuseRequests(page);

  await enterAddress(page, server.baseUrl);

  await expect(page.getByText("Server not reachable")).toBeVisible();
  await restoreServer();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Found")).toBeVisible();
});

test("acceptance check 3: a wrong password shows the error and stores no token", async ({
  openApp,
  server,
}) => {
  const page = await openApp("/", { account: null });
  await enterAddress(page, server.baseUrl);
  await page.getByRole("button", { name: "Continue to sign in" }).click();

  await signIn(page, "wrong password");

  await expect(page.getByText("Wrong username or password")).toBeVisible();
  expect(await listSecureKeys(page)).toEqual([]);
});

test("the right password after a wrong one signs in and stores one token", async ({ openApp, server }) => {
  const page = await openApp("/", { account: null });
  await enterAddress(page, server.baseUrl);
  await page.getByRole("button", { name: "Continue to sign in" }).click();
  await signIn(page, "wrong password");
  await expect(page.getByText("Wrong username or password")).toBeVisible();

  await signIn(page, DEMO_PASSWORD);

  await expect(page.getByText("No libraries yet")).toBeVisible();
  expect(await listSecureKeys(page)).toHaveLength(1);
});
