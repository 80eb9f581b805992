import { aliasServer, expect, pressButton, submitSignIn, test } from "../harness";
import { decodeJoinCode, openManagementPages } from "../harness/management-pages";

test.use({ serverContents: "empty" });

const getJoinRoute = (address) => `/join?address=${encodeURIComponent(address)}`;

test("the QR code leads through the join page to a sign-in", async ({ page, server, openSecondApp }) => {
  await openManagementPages(page, server, "/users");
  const joinUrl = await decodeJoinCode(page);
  await page.evaluate(() => localStorage.clear());
  await page.goto(joinUrl);
  const link = await page.getByRole("link", { name: "Open in Mantel" }).getAttribute("href");

  const app = await openSecondApp(link.replace("mantel://", "/"), { account: null });
  await pressButton(app, "Continue to sign in");

  await submitSignIn(app, "maya");
});

test("a link contacts nothing before it is confirmed", async ({ page, openApp, server }) => {
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await openApp(getJoinRoute(server.baseUrl), { account: null });

  await pressButton(page, "Cancel");

  await expect(page.getByLabel("Server address")).toBeVisible();
  expect(requestedUrls.filter((url) => url.startsWith(server.baseUrl))).toEqual([]);
});

test("cancelling a link keeps the account in use", async ({ openApp, server }) => {
  const page = await openApp(getJoinRoute(server.baseUrl));

  await pressButton(page, "Cancel");

  await expect(page.getByRole("button", { name: "Account, maya" })).toBeVisible();
});

test("a link to a host with a saved server's ID doesn't replace its address", async ({
  page,
  openApp,
  server,
}) => {
  await aliasServer(page, "http://media.example", server.baseUrl);
  await openApp(getJoinRoute("http://media.example"));

  await pressButton(page, "Continue to sign in");

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("media.example");
});

test("the QR code can hold the public address", async ({ page, server }) => {
  await server.admin.patch("/api/admin/server", { publicUrl: "https://media.example/mantel" });
  await openManagementPages(page, server, "/users");

  await page.getByText("Away from home").click();

  expect(await decodeJoinCode(page)).toBe("https://media.example/mantel/join");
});
