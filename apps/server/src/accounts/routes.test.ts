import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { TEST_PASSWORD } from "../../test/test-server";
import { accounts, logins } from "./schema";

const server = await startSuiteServer();

function logIn(username, password, headers = {}) {
  return server.anonymous.sendRequest("POST", "/api/auth/login", { username, password }, headers);
}

async function exhaustLoginAttempts(username) {
  await Promise.all(Array.from({ length: 10 }, () => logIn(username, "wrong")));
}

test("login returns a token and the user", async () => {
  const response = await logIn("admin", TEST_PASSWORD);

  expect(response.body).toEqual({
    token: expect.any(String),
    user: { id: server.admin.id, username: "admin", isAdmin: true },
  });
});

test("login ignores the username's case and surrounding spaces", async () => {
  expect((await logIn(" ADMIN ", TEST_PASSWORD)).status).toBe(200);
});

test("a wrong password and an unknown username get the same 401", async () => {
  const wrongPassword = await logIn("admin", "wrong");
  const unknownUsername = await logIn("nobody", "wrong");

  expect(wrongPassword.status).toBe(401);
  expect(unknownUsername).toMatchObject({ status: 401, body: wrongPassword.body });
});

test("a password is stored as an argon2id hash", async () => {
  const [account] = await server.database.select().from(accounts).where(eq(accounts.id, server.admin.id));

  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});

test("a token is not stored", async () => {
  const rows = await server.database.select().from(logins);

  expect(JSON.stringify(rows)).not.toContain(server.admin.token);
});

test("logout revokes the token", async () => {
  const member = await server.createMember();

  await member.post("/api/auth/logout");

  expect((await member.get("/api/home")).status).toBe(401);
});

test("logout keeps the account's other logins", async () => {
  const firstDevice = await server.createMember();
  const secondDevice = await server.signIn(firstDevice.username);

  await firstDevice.post("/api/auth/logout");

  expect((await secondDevice.get("/api/home")).status).toBe(200);
});

test("ten failed logins block the username, whatever X-Forwarded-For says", async () => {
  const { username } = await server.createMember();
  await exhaustLoginAttempts(username);

  const response = await logIn(username, TEST_PASSWORD, { "x-forwarded-for": "127.0.0.2" });

  expect(response).toMatchObject({ status: 429, body: { error: { code: "too_many_attempts" } } });
});

test("one member's failed logins don't block another member at the same address", async () => {
  await exhaustLoginAttempts((await server.createMember()).username);

  expect((await logIn("admin", TEST_PASSWORD)).status).toBe(200);
});

test("successful logins don't count towards the limit", async () => {
  const { username } = await server.createMember();
  for (let attempt = 0; attempt < 10; attempt += 1) await logIn(username, TEST_PASSWORD);

  expect((await logIn(username, TEST_PASSWORD)).status).toBe(200);
});

test("a username that differs only in case is refused", async () => {
  const response = await server.admin.post("/api/admin/users", {
    username: "Admin",
    password: TEST_PASSWORD,
  });

  expect(response).toMatchObject({ status: 409, body: { error: { code: "username_taken" } } });
});

test("a member gets 403 before the body is validated", async () => {
  const member = await server.createMember();

  expect((await member.post("/api/admin/users", {})).status).toBe(403);
});

test("an invalid body gets a 400 that names the field", async () => {
  const response = await server.admin.post("/api/admin/users", { username: "ada", password: "short" });

  expect(response.body.error).toEqual({
    code: "invalid_request",
    message: "password: Use at least 8 characters",
  });
});

test.each([
  [TEST_PASSWORD, 204],
  ["wrong", 400],
])("checking the account's password %j gives %i", async (password, expectedStatus) => {
  expect((await server.admin.post("/api/account/password-check", { password })).status).toBe(expectedStatus);
});
