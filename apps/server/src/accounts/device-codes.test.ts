import { afterEach, expect, test, vi } from "vitest";
import { createApiClient } from "../../test/api-client";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();

afterEach(() => vi.useRealTimers());

const requestCode = () => server.anonymous.post("/api/auth/device-codes", { deviceName: "Apple TV" });
const approveCode = (account, code) => account.post("/api/auth/device-codes/approve", { code });
const pollCode = (secret) => server.anonymous.post("/api/auth/device-codes/poll", { secret });

async function createApprovedCode(account = server.admin) {
  const { body } = await requestCode();
  await approveCode(account, body.code);
  return body;
}

test("a code gives no login before it is approved", async () => {
  const { secret } = (await requestCode()).body;

  expect((await pollCode(secret)).body).toEqual({ login: null });
});

test("an approved code signs the television in as the approver", async () => {
  const member = await server.createMember();
  const { secret } = await createApprovedCode(member);

  const { token } = (await pollCode(secret)).body.login;

  expect((await createApiClient(server.baseUrl, token).get("/api/account")).body.id).toBe(member.id);
});

test("a code gives one login, even to simultaneous polls", async () => {
  const { secret } = await createApprovedCode();

  const responses = await Promise.all([pollCode(secret), pollCode(secret)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test("the displayed code doesn't work as the secret", async () => {
  const { code } = await createApprovedCode();

  expect((await pollCode(code)).status).toBe(404);
});

test("a code can't be approved twice", async () => {
  const { code } = await createApprovedCode();

  expect((await approveCode(await server.createMember(), code)).status).toBe(404);
});

test("a code can be typed with its space", async () => {
  const { code } = (await requestCode()).body;

  expect((await approveCode(server.admin, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(204);
});

test("approving needs a login", async () => {
  const { code } = (await requestCode()).body;

  expect((await approveCode(server.anonymous, code)).status).toBe(401);
});

test("an approval ends when its approver signs out", async () => {
  const member = await server.createMember();
  const { secret } = await createApprovedCode(member);

  await member.post("/api/auth/logout");

  expect((await pollCode(secret)).status).toBe(404);
});

test("a code expires after five minutes", async () => {
  const { code } = (await requestCode()).body;

  vi.setSystemTime(Date.now() + 5 * 60_000);

  expect((await approveCode(server.admin, code)).status).toBe(404);
});

test("ten wrong codes block an account's approvals", async () => {
  const member = await server.createMember();
  const { code: usedCode } = await createApprovedCode();
  await Promise.all(Array.from({ length: 10 }, () => approveCode(member, usedCode)));

  expect((await approveCode(member, (await requestCode()).body.code)).status).toBe(429);
});

test("one address holds at most twenty codes", async () => {
  await Promise.all(Array.from({ length: 20 }, requestCode));

  expect((await requestCode()).status).toBe(429);
});
