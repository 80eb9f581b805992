import { CSRF_HEADER } from "@mantel/contract/management";
import { eq, isNotNull } from "drizzle-orm";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { TEST_PASSWORD } from "../../test/test-server";
import { accounts, logins } from "./schema";

const server = await startSuiteServer();
const { anonymous } = server;

async function createLink(client = server.admin, baseUrl = server.baseUrl) {
  return (await client.post("/api/admin/management-links", { baseUrl, page: "users" })).body.url;
}

const openLink = (url) => fetch(server.baseUrl + url, { redirect: "manual" });

async function obtainCookie(client) {
  return (await openLink(await createLink(client))).headers.get("set-cookie").split(";")[0];
}

async function getUsersStatus(cookie) {
  return (await anonymous.get("/api/admin/users", { cookie })).status;
}

test("a link leads to its page with a relative redirect", async () => {
  expect((await openLink(await createLink())).headers.get("location")).toBe("../../../admin/#/users");
});

test("the cookie is HttpOnly, SameSite and limited to the address that the app uses", async () => {
  const response = await openLink(await createLink(server.admin, "https://home.example/media"));

  expect(response.headers.get("set-cookie")).toMatch(
    /; Path=\/media\/api; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test("a link works once", async () => {
  const url = await createLink();
  await openLink(url);

  expect((await openLink(url)).headers.get("set-cookie")).toBeNull();
});

test("the cookie authenticates a read", async () => {
  expect(await getUsersStatus(await obtainCookie())).toBe(200);
});

test("a write with the cookie needs the CSRF header", async () => {
  const cookie = await obtainCookie();
  const renameServer = (headers) =>
    anonymous.sendRequest("PATCH", "/api/admin/server", { name: "Home" }, headers);

  const statuses = [
    (await renameServer({ cookie })).status,
    (await renameServer({ cookie, [CSRF_HEADER]: "1" })).status,
  ];

  expect(statuses).toEqual([403, 200]);
});

test("the cookie ends when the app signs out", async () => {
  const app = await server.signIn("admin");
  const cookie = await obtainCookie(app);

  await app.post("/api/auth/logout");

  expect(await getUsersStatus(cookie)).toBe(401);
});

test("the cookie ends when it expires", async () => {
  const cookie = await obtainCookie();

  await server.database
    .update(logins)
    .set({ expiresAt: new Date(0) })
    .where(isNotNull(logins.expiresAt));

  expect(await getUsersStatus(cookie)).toBe(401);
});

test("the cookie ends when its account stops being an administrator", async () => {
  const user = await server.createMember();
  await server.admin.patch(`/api/admin/users/${user.id}`, { isAdmin: true });
  const cookie = await obtainCookie(user);

  await server.database.update(accounts).set({ isAdmin: false }).where(eq(accounts.id, user.id));

  expect((await anonymous.get("/api/home", { cookie })).status).toBe(401);
});

test("a member can't sign in to the pages", async () => {
  const { username } = await server.createMember();

  const response = await anonymous.post("/api/auth/management-login", {
    username,
    password: TEST_PASSWORD,
    baseUrl: server.baseUrl,
  });

  expect([response.status, response.headers.get("set-cookie")]).toEqual([403, null]);
});

test("setup is refused once an account exists", async () => {
  const request = {
    code: "any",
    serverName: "Home",
    username: "second",
    password: TEST_PASSWORD,
    baseUrl: server.baseUrl,
  };

  expect((await anonymous.post("/api/setup", request)).status).toBe(409);
});

test("an asset's name can't leave the pages' directory", async () => {
  expect((await anonymous.get("/admin/assets/..%2F..%2Fpackage.json")).status).toBe(400);
});
