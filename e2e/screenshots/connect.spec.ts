import {
  expect,
  holdRequests,
  refuseRequests,
  saveScreenshot,
  saveThemedScreenshots,
  test,
} from "../harness";

test.use({ serverContents: "empty" });

async function checkAddress(page, address, expectedText) {
  await page.getByLabel("Server address").fill(address);
  await page.getByLabel("Server address").press("Enter");
  await expect(page.getByText(expectedText)).toBeVisible();
}

function replaceServerInfo(page, json) {
  const headers = { "access-control-allow-origin": "*" };
  return page.route("**/api/info", (route) => route.fulfill({ headers, json }), { times: 1 });
}

for (const [suffix, device] of [
  ["", "phone"],
  ["-small", "smallPhone"],
  ["-large-text", "largeTextPhone"],
]) {
  test(`Server Connect on ${device}`, async ({ openApp, server }) => {
    const page = await openApp("/", { account: null, device });
    await page.getByLabel("Server address").clear();
    await page.getByLabel("Server address").blur();
    await saveScreenshot(page, `connect${suffix}`);

    const restoreServer = await refuseRequests(page);
    await checkAddress(page, server.baseUrl, "Server not reachable");
    await saveScreenshot(page, `connect-unreachable${suffix}`);
    await restoreServer();

    await checkAddress(page, server.baseUrl, "Found");
    await saveScreenshot(page, `connect-found${suffix}`);
  });

  test(`Sign In on ${device}`, async ({ openApp, server }) => {
    await server.admin.post("/api/auth/logout");
    const page = await openApp("/", { device });
    await expect(page.getByText("Saved accounts")).toBeVisible();
    await saveThemedScreenshots(page, `sign-in-expired${suffix}`);

    await page.getByLabel("Password", { exact: true }).fill("wrong password");
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(page.getByText("Wrong username or password")).toBeVisible();
    await saveThemedScreenshots(page, `sign-in-error${suffix}`);
  });
}

test("Server Connect with an unusable server", async ({ openApp, server }) => {
  const page = await openApp("/", { account: null });
  await replaceServerInfo(page, { ...(await server.anonymous.get("/api/info")).body, version: "0.9.0" });
  await checkAddress(page, server.baseUrl, "This server is too old");
  await saveScreenshot(page, "connect-too-old");

  await replaceServerInfo(page, {});
  await checkAddress(page, server.baseUrl, "This isn’t a Mantel server");
  await saveScreenshot(page, "connect-other-product");

  await holdRequests(page);
  await page.getByRole("button", { name: "Retry" }).click();
  await saveScreenshot(page, "connect-loading");
});

test("Server Connect on a tablet", async ({ openApp, server }) => {
  const page = await openApp("/", { account: null, device: "tablet" });
  await checkAddress(page, server.baseUrl, "Found");
  await saveScreenshot(page, "connect-found");
});
