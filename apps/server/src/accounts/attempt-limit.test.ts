import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { readSettings } from "../settings";

const server = await startSuiteServer({ TRUSTED_PROXIES: "127.0.0.1, ::1" });

/** A sign-in with a wrong password, which gets 401 unless it is blocked. */
async function getLoginStatus(username, forwardedFor, remoteAddress = "127.0.0.1") {
  const response = await server.app.inject({
    method: "POST",
    url: "/api/auth/login",
    remoteAddress,
    headers: { "x-forwarded-for": forwardedFor },
    payload: { username, password: "wrong" },
  });
  return response.statusCode;
}

async function blockUsername(forwardedFor, remoteAddress) {
  const username = randomUUID();
  await Promise.all(Array.from({ length: 10 }, () => getLoginStatus(username, forwardedFor, remoteAddress)));
  return username;
}

test("behind a trusted proxy, one client's failures don't block another client", async () => {
  const username = await blockUsername("127.0.0.2");

  expect(await getLoginStatus(username, "127.0.0.3")).toBe(401);
});

test("an address that the client put before the proxy's entry doesn't count", async () => {
  const username = await blockUsername("127.0.0.2");

  expect(await getLoginStatus(username, "127.0.0.3, 127.0.0.2")).toBe(429);
});

test("the header of a peer that TRUSTED_PROXIES doesn't name doesn't count", async () => {
  const username = await blockUsername("127.0.0.2", "127.0.0.9");

  expect(await getLoginStatus(username, "127.0.0.3", "127.0.0.9")).toBe(429);
});

test.each(["true", "proxy", "0.0.0.0/0", "127.0.0.1/33"])("TRUSTED_PROXIES=%s is refused", (value) => {
  expect(() => readSettings({ DATABASE_URL: "postgres://localhost", TRUSTED_PROXIES: value })).toThrow(
    "TRUSTED_PROXIES",
  );
});
