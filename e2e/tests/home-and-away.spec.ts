import {
  expect,
  failRequests,
  getVideoSeconds,
  openRoute,
  pressButton,
  refuseRequests,
  submitSignIn,
  test as baseTest,
  waitForPlayback,
} from "../harness";
import {
  emitNetworkChange,
  simulateHttpsAddress,
  startStranger,
  waitForLearnedAddresses,
} from "../harness/addresses";
import { createServerHeaders, interceptRequests } from "../harness/network-faults";
import { startProxy } from "../harness/production-server";

/** `home` is the address that the app has saved. It leads to the server until another one takes it over. */
const test = baseTest.extend({
  home: async ({ server }, use) => {
    let occupant = await startProxy(server.baseUrl, "");
    const { baseUrl } = occupant;
    await use({
      baseUrl,
      async handToStranger(status) {
        occupant.stop();
        occupant = await startStranger(baseUrl, status);
        return occupant.requests;
      },
      async returnToServer() {
        occupant.stop();
        occupant = await startProxy(server.baseUrl, "", Number(new URL(baseUrl).port));
      },
    });
    occupant.stop();
  },
});

const listSecrets = (requests, { token }) =>
  requests.filter((request) => request.includes(token) || /signature=|\/api\/(?!auth\/proof)/.test(request));

const getCompletion = async (account, item) => (await account.get(`/api/progress/${item.id}`)).body.completed;

for (const status of [200, 401, 403, 404]) {
  test(`a server that takes over the address and answers ${status} gets no secret, and nothing is lost`, async ({
    context,
    home,
    openApp,
    server,
  }) => {
    const movie = await server.findItem("movie", "Wickwood");
    const page = await openApp("/", { baseUrl: home.baseUrl });
    await expect(page.getByRole("group", { name: "Collections" })).toBeAttached();
    await openRoute(page, `/item/${movie.id}`);
    await expect(page.getByRole("button", { name: "Mark done" })).toBeVisible();
    await context.setOffline(true);
    await pressButton(page, "Mark done");
    await expect(page.getByText("1 change will sync").last()).toBeVisible();

    const requests = await home.handToStranger(status);
    await context.setOffline(false);
    await expect.poll(() => requests.length).toBeGreaterThan(2);
    await openRoute(page, "/");
    await expect(page.getByText("1 change will sync")).toBeVisible();
    await home.returnToServer();

    await expect.poll(() => getCompletion(server.admin, movie)).toBe(true);
    expect(listSecrets(requests, server.admin)).toEqual([]);
  });
}

test("a video's URL doesn't reach a server that takes over the address", async ({
  context,
  home,
  openApp,
  server,
}) => {
  const movie = await server.findItem("movie", "Wickwood");
  const page = await openApp(`/watch/${movie.id}`, { baseUrl: home.baseUrl });
  await waitForPlayback(page);
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  const requests = await home.handToStranger(200);
  await context.setOffline(false);
  await pressButton(page, "Retry");
  await expect.poll(() => requests.length).toBeGreaterThan(4);

  expect(listSecrets(requests, server.admin)).toEqual([]);
});

test("a login that the server has ended leads to Sign In", async ({ openApp, server }) => {
  await server.admin.post("/api/auth/logout");

  const page = await openApp();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("a restored server, which knows no login, offers Sign In", async ({ openApp, server }) => {
  await server.context.database.$client.query("truncate logins cascade");
  const page = await openApp();
  await expect(page.getByText("The server doesn’t know this device")).toBeVisible();

  await pressButton(page, "Sign in");
  await submitSignIn(page, server.admin.user.username);

  await expect(page.getByRole("group", { name: "Collections" })).toBeAttached();
});

test("a video changes over to the public address and back, without an error", async ({
  home,
  openApp,
  server,
}) => {
  await server.admin.patch("/api/admin/server", { publicUrl: server.baseUrl });
  const movie = await server.findItem("movie", "Wickwood");
  const page = await openApp(`/watch/${movie.id}`, { baseUrl: home.baseUrl });
  const waitForSource = (baseUrl) => expect(page.locator(`video[src^="${baseUrl}/"]`)).toBeAttached();
  await waitForLearnedAddresses(page);
  await waitForPlayback(page, 2);
  await page.evaluate(() => {
    const recordError = () => (window.hasShownError ||= /Retry|Offline/.test(document.body.textContent));
    new MutationObserver(recordError).observe(document.body, { childList: true, subtree: true });
  });

  await home.handToStranger(null);
  await emitNetworkChange(page);
  await waitForSource(server.baseUrl);
  await waitForPlayback(page);
  const secondsAway = await getVideoSeconds(page);
  await home.returnToServer();
  await emitNetworkChange(page);
  await waitForSource(home.baseUrl);
  await waitForPlayback(page, secondsAway);

  expect(secondsAway).toBeGreaterThan(2);
  expect(await page.evaluate(() => window.hasShownError)).toBe(false);
});

test("Settings shows the address in use", async ({ home, openApp, server }) => {
  await server.admin.patch("/api/admin/server", { publicUrl: server.baseUrl });
  const page = await openApp("/settings", { baseUrl: home.baseUrl });
  const getRow = (url, location) => page.getByLabel(`Connection, ${new URL(url).host}, ${location}`);
  await waitForLearnedAddresses(page);
  await expect(getRow(home.baseUrl, "Home")).toBeVisible();

  await home.handToStranger(401);
  await emitNetworkChange(page);

  await expect(getRow(server.baseUrl, "Away")).toBeVisible();
});

test("after a setup with HTTPS, the LAN address is used only with consent", async ({
  page,
  openApp,
  server,
}) => {
  const baseUrl = await simulateHttpsAddress(page, server);
  const lanUrls = [];
  page.on("request", (request) => request.url().startsWith(server.baseUrl) && lanUrls.push(request.url()));
  await openApp("/connection", { baseUrl });
  await expect(page.getByText("Home · Not encrypted · Off")).toBeVisible();
  expect(lanUrls).toEqual([]);

  await page.getByRole("switch", { name: "Use unencrypted addresses" }).click();

  await expect(page.getByText("Home · Not encrypted · In use")).toBeVisible();
});

test("a write that always fails says so, and doesn't hold up another", async ({ openApp, server }) => {
  const [failingMovie, otherMovie] = await Promise.all(
    ["Wickwood", "Far Tethys"].map((title) => server.findItem("movie", title)),
  );
  const page = await openApp(`/item/${failingMovie.id}`);
  await failRequests(page, new RegExp(`/api/progress/${failingMovie.id}`));
  await pressButton(page, "Mark done");
  await expect(page.getByText("A change is waiting").last()).toBeVisible();

  await openRoute(page, `/item/${otherMovie.id}`);
  await pressButton(page, "Mark done");

  await expect.poll(() => getCompletion(server.admin, otherMovie)).toBe(true);
});

test("a sign-out during an unnoticed outage says so, and revokes the token later", async ({
  openApp,
  server,
}) => {
  const page = await openApp("/settings");
  await pressButton(page, "Sign out");
  await expect(page.getByText(/^Sign out \w+\?$/)).toBeVisible();
  const restoreServer = await refuseRequests(page);
  await page.getByRole("button", { name: "Sign out" }).last().click();
  await expect(page.getByText("The server will be told when it’s next reached.")).toBeVisible();

  await restoreServer();

  await expect.poll(async () => (await server.admin.get("/api/account")).status).toBe(401);
});

test("a page whose URL has expired loads from a new one", async ({ page, openApp, server }) => {
  const { body } = await server.admin.get("/api/items?kind=ebook");
  const pdf = body.items.find(({ format }) => format === "pdf");
  const manifest = (await server.admin.get(`/api/items/${pdf.id}/reading`)).body;
  const json = { ...manifest, pages: { ...manifest.pages, urlTemplate: "/api/expired/{index}?signature=1" } };
  const headers = await createServerHeaders(server.baseUrl);
  await page.route("**/reading", (route) => route.fulfill({ headers, json }), { times: 1 });
  await interceptRequests(page, /\/api\/expired\//, (route) => route.fulfill({ status: 401 }));

  await openApp(`/read/${pdf.id}`);

  await expect(page.locator('img[src*="/pages/"]').first()).toHaveJSProperty("complete", true);
  await expect(page.getByText("This page didn’t load")).toHaveCount(0);
});
