import { isNotNull } from "drizzle-orm";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { TEST_PASSWORD } from "../../test/test-server";
import { logins } from "./schema";

const server = await startSuiteServer();
const { anonymous } = server;

async function createLink(client = server.admin) {
  return (await client.post("/api/admin/management-links", { page: "users" })).body.url;
}

const redeemLink = (url) =>
  anonymous.post("/api/auth/management-link", { code: /link=([\w-]+)/.exec(url)[1] });
const obtainToken = async (client) => (await redeemLink(await createLink(client))).body.token;
const logIn = (username) =>
  anonymous.post("/api/auth/management-login", { username, password: TEST_PASSWORD });

async function getAccountStatus(token) {
  return (await anonymous.get("/api/account", { authorization: `Bearer ${token}` })).status;
}

test("a link has its code in the fragment, which a browser doesn't send", async () => {
  expect(await createLink()).toMatch(/^\/admin\/#link=[\w-]+&page=users$/);
});

test("a link gives a token", async () => {
  expect(await getAccountStatus(await obtainToken())).toBe(200);
});

test("a link works once", async () => {
  const url = await createLink();
  await redeemLink(url);

  expect((await redeemLink(url)).status).toBe(401);
});

test("signing in sets no cookie", async () => {
  const response = await logIn("admin");

  expect([response.status, response.headers.get("set-cookie")]).toEqual([200, null]);
});

test("a cookie signs nobody in", async () => {
  const cookie = `mantel_management=${server.admin.token}`;

  expect((await anonymous.get("/api/account", { cookie })).status).toBe(401);
});

test("a session ends when the app signs out", async () => {
  const app = await server.signIn("admin");
  const token = await obtainToken(app);

  await app.post("/api/auth/logout");

  expect(await getAccountStatus(token)).toBe(401);
});

test("a session ends when it expires", async () => {
  const token = await obtainToken();

  await server.database
    .update(logins)
    .set({ expiresAt: new Date(0) })
    .where(isNotNull(logins.expiresAt));

  expect(await getAccountStatus(token)).toBe(401);
});

test("losing the administrator's role ends the session, and not the app's login", async () => {
  const user = await server.createMember();
  await server.admin.patch(`/api/admin/users/${user.id}`, { isAdmin: true });
  const token = await obtainToken(user);

  await server.admin.patch(`/api/admin/users/${user.id}`, { isAdmin: false });

  expect([await getAccountStatus(token), await getAccountStatus(user.token)]).toEqual([401, 200]);
});

test("a member can't sign in to the pages", async () => {
  expect((await logIn((await server.createMember()).username)).status).toBe(403);
});

test("setup is refused once an account exists", async () => {
  const request = {
    code: "any",
    serverName: "Home",
    username: "second",
    password: TEST_PASSWORD,
  };

  expect((await anonymous.post("/api/setup", request)).status).toBe(409);
});

test("an asset's name can't leave the pages' directory", async () => {
  expect((await anonymous.get("/admin/assets/..%2F..%2Fpackage.json")).status).toBe(400);
});
