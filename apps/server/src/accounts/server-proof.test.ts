import { createHash, createHmac, randomUUID } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { deleteExpiredLoginsJob } from "./login-cleanup";
import { endedLogins, logins } from "./schema";

const server = await startSuiteServer();
const HOST = "nas.local:4780";

function signMessage(token, message) {
  return createHmac("sha256", createHash("sha256").update(token).digest()).update(message).digest("hex");
}

async function requestProof(token, { headers = {}, remoteAddress = "127.0.0.1" } = {}) {
  const nonce = randomUUID();
  const response = await server.app.inject({
    method: "POST",
    url: "/api/auth/proof",
    headers: { host: HOST, ...headers },
    remoteAddress,
    payload: { nonce, proof: signMessage(token, `client\n${nonce}`) },
  });
  const isValid = response.json().proof === signMessage(token, `server\n${nonce}\n${HOST}`);
  return { status: response.statusCode, isValid };
}

async function createIdleMember(dayCount) {
  const member = await server.createMember();
  await server.database
    .update(logins)
    .set({ lastUsedAt: sql`now() - make_interval(days => ${dayCount})` })
    .where(eq(logins.accountId, member.id));
  return member;
}

const runCleanup = () => deleteExpiredLoginsJob.run(server.context, {}, new AbortController().signal);

describe("the server's proof", () => {
  test("covers the nonce and the host", async () => {
    expect(await requestProof(server.admin.token)).toEqual({ status: 200, isValid: true });
  });

  test("isn't valid for a host that only X-Forwarded-Host names", async () => {
    const headers = { host: "media.example.org", "x-forwarded-host": HOST };

    expect(await requestProof(server.admin.token, { headers })).toEqual({ status: 200, isValid: false });
  });

  test("is refused to a client without a token", async () => {
    expect((await requestProof("guessed")).status).toBe(404);
  });

  test.each([
    ["a logout", (member) => member.post("/api/auth/logout")],
    ["a new password", ({ id }) => server.admin.patch(`/api/admin/users/${id}`, { password: "another one" })],
    ["the account's deletion", ({ id }) => server.admin.delete(`/api/admin/users/${id}`)],
  ])("outlasts %s, which ends the token", async (_name, endLogin) => {
    const member = await server.createMember();

    await endLogin(member);

    expect((await requestProof(member.token)).isValid).toBe(true);
    expect((await member.get("/api/account")).status).toBe(401);
  });

  test("is refused after 200 failures from one address", async () => {
    const options = { remoteAddress: "127.0.0.2" };
    for (let count = 0; count < 200; count++) await requestProof("guessed", options);

    expect((await requestProof("guessed", options)).status).toBe(429);
  });
});

describe("an unused login", () => {
  test.each([
    [179, 200],
    [181, 401],
  ])("after %i days gets status %i", async (dayCount, expectedStatus) => {
    const member = await createIdleMember(dayCount);

    expect((await member.get("/api/account")).status).toBe(expectedStatus);
  });

  test("is deleted by the daily job, and still gets a proof", async () => {
    const member = await createIdleMember(181);

    await runCleanup();

    expect(await server.database.$count(logins, eq(logins.accountId, member.id))).toBe(0);
    expect((await requestProof(member.token)).isValid).toBe(true);
  });
});

test("the daily job keeps 2,000 ended logins", async () => {
  await server.database.execute(sql`insert into ended_logins select generate_series(1, 2100)`);

  await runCleanup();

  expect(await server.database.$count(endedLogins)).toBe(2000);
});
