import { aliasServer, DEMO_PASSWORD, expect, refuseRequests, test } from "../harness";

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

test("a pasted address of the management pages finds the server", async ({ openApp, server }) => {
  const page = await openApp("/", { account: null });

  await enterAddress(page, `${server.baseUrl}/admin/#/users`);

  await expect(page.getByText("Found")).toBeVisible();
});

test("a public name without a scheme is tried over HTTPS alone", async ({ openApp }) => {
  const page = await openApp("/", { account: null });
  const requestedUrls = [];
  await page.route(/media\.example/, (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await enterAddress(page, "media.example");

  await expect(page.getByText("start it with http://")).toBeVisible();
  expect(requestedUrls).toEqual(["https://media.example/api/info"]);
});

test("Sign In says that HTTP to a public name is unencrypted", async ({ openApp, server }) => {
  const page = await openApp("/", { account: null });
  await aliasServer(page, "http://media.example:4780", server.baseUrl);

  await enterAddress(page, "http://media.example:4780");
  await page.getByRole("button", { name: "Continue to sign in" }).click();

  await expect(page.getByText("This connection is unencrypted")).toBeVisible();
});

test("a deleted user's account can be removed from the device", async ({ openApp, server }) => {
  const account = await server.createMember("theo");
  await server.admin.delete(`/api/admin/users/${account.user.id}`);
  const page = await openApp("/", { account });

  await page.getByRole("button", { name: "Remove from this device" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(page.getByLabel("Username")).toHaveValue("");
  await expect(page.getByText("theo")).toHaveCount(0);
  await expect.poll(() => listSecureKeys(page)).toEqual([]);
});
