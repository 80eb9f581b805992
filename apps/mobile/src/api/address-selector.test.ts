import { randomUUID } from "node:crypto";
import { createHome, SERVER_INFO, TOKEN } from "../../test/fixtures";
import { answerProof, createReply } from "../../test/server-replies";
import { createApiClient } from "./client";
import { getHome } from "./items";
import { postRequest } from "./requests";

const HOME = { url: "http://nas.test:4780", isHome: true };
const AWAY = { url: "https://public.test", isHome: false };

function answerAsServer({ pathname, host }, { body }, tokens = [TOKEN]) {
  if (pathname !== "/api/auth/proof") return createReply(200, createHome());
  const answer = answerProof(JSON.parse(body), host, tokens);
  return answer ? createReply(200, answer) : createReply(404, {});
}

const neverAnswer = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new Error("aborted"))));
const refuseConnection = () => Promise.reject(new TypeError("Network request failed"));
const answerAfter = (delayMs) => async (url, init) => {
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  return answerAsServer(url, init);
};

/** `hosts.home` and `hosts.away` answer the requests to each address. No request leaves the process. */
function createDevice(addresses, initialHosts = {}) {
  const hosts = { home: answerAsServer, away: answerAsServer, ...initialHosts };
  const requests = [];
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    serverId: SERVER_INFO.id,
    addresses,
    login: { getToken: () => TOKEN, createNonce: randomUUID },
    onUnauthorized,
    async fetch(url, init) {
      requests.push({ url, hasToken: JSON.stringify(init).includes(TOKEN) });
      return hosts[url.startsWith(HOME.url) ? "home" : "away"](new URL(url), init);
    },
  });
  const listTokenUrls = () => requests.filter(({ hasToken }) => hasToken).map(({ url }) => url);
  return { client, selector: client.addressSelector, hosts, requests, onUnauthorized, listTokenUrls };
}

async function connectDevice(addresses, hosts = {}) {
  const device = createDevice(addresses, hosts);
  await device.client.send(getHome());
  device.requests.length = 0;
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("the proof", () => {
  test("takes one request, which the requests that wait for it share", async () => {
    const { client, requests } = createDevice([HOME]);

    await Promise.all([client.send(getHome()), client.send(getHome())]);

    expect(requests.map(({ hasToken }) => hasToken)).toEqual([false, true, true]);
  });

  test("isn't needed with HTTPS", async () => {
    const { client, requests } = createDevice([AWAY]);

    await client.send(getHome());

    expect(requests).toEqual([{ url: `${AWAY.url}/api/home`, hasToken: true }]);
  });

  test.each([
    ["a 401", () => createReply(401, {}, null)],
    ["a 200", () => createReply(200, {}, null)],
    ["another Mantel server", () => createReply(404, {}, "other-server")],
    ["the server's ID with a wrong proof", () => createReply(200, { proof: "0".repeat(64) })],
    ["the client's own proof", (_url, { body }) => createReply(200, body)],
    ["a relay to the public address", (url, init) => answerAsServer(new URL(url.pathname, AWAY.url), init)],
  ])("fails on %s, which gets no token", async (_name, home) => {
    const { client, listTokenUrls, onUnauthorized } = createDevice([HOME], { home });

    await expect(client.send(getHome())).rejects.toMatchObject({ kind: "unreachable", status: undefined });
    expect([listTokenUrls(), onUnauthorized.mock.calls]).toEqual([[], []]);
  });

  test("of a server that doesn't know the login fails with isLoginUnknown", async () => {
    const { selector } = createDevice([HOME], { home: (url, init) => answerAsServer(url, init, []) });

    await selector.select();

    expect(selector.state).toMatchObject({ trust: "untrusted", isLoginUnknown: true });
  });

  test.each([
    ["a network event", ({ selector }) => selector.invalidate()],
    ["60 s", () => jest.advanceTimersByTime(60_000)],
    ["a clock that was set back", () => jest.setSystemTime(Date.now() - 3_600_000)],
  ])("is repeated after %s", async (_name, causeEvent) => {
    const device = await connectDevice([HOME]);
    device.hosts.home = () => createReply(200, {}, null);

    causeEvent(device);

    await expect(device.client.resolveUrl("/stream")).rejects.toMatchObject({ kind: "unreachable" });
  });

  test("doesn't count when it spans a network event", async () => {
    const { client, selector, hosts, listTokenUrls } = createDevice([HOME], { home: answerAfter(100) });
    const request = Promise.allSettled([client.send(getHome())]);
    await jest.advanceTimersByTimeAsync(50);

    hosts.home = neverAnswer;
    selector.invalidate();
    await jest.advanceTimersByTimeAsync(8_000);
    await request;

    expect(listTokenUrls()).toEqual([]);
  });

  test.each([
    ["an unchanged network", () => {}, "unconfirmed"],
    ["a changed network", (selector) => selector.invalidate(), "untrusted"],
  ])("that gets no answer on %s", async (_name, causeEvent, expectedTrust) => {
    const { selector, hosts } = await connectDevice([HOME]);
    hosts.home = refuseConnection;

    causeEvent(selector);
    await selector.select();

    expect(selector.state.trust).toBe(expectedTrust);
  });
});

describe("the choice of address", () => {
  test("a start away from home doesn't wait for the home address", async () => {
    const { client, listTokenUrls } = createDevice([HOME, AWAY], { home: neverAnswer });

    await client.send(getHome());

    expect(listTokenUrls()).toEqual([`${AWAY.url}/api/home`]);
  });

  test("a home address wins although it answers later", async () => {
    const { selector } = createDevice([AWAY, HOME], { home: answerAfter(2_000) });

    await selector.select();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(selector.state).toMatchObject({ ...HOME, trust: "trusted" });
  });

  test("a network event at home doesn't switch to a faster public address", async () => {
    const { selector, hosts } = await connectDevice([HOME, AWAY]);
    hosts.home = answerAfter(500);

    selector.invalidate();
    const address = selector.resolveAddress();
    await jest.advanceTimersByTimeAsync(500);

    expect(await address).toMatchObject(HOME);
  });

  test("a request that hangs on leaving home is answered at the public address after 1 s", async () => {
    const { client, selector, hosts } = await connectDevice([HOME, AWAY]);
    hosts.home = neverAnswer;
    const request = client.send(getHome());
    await jest.advanceTimersByTimeAsync(0);

    selector.invalidate();
    void selector.select();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await request).toEqual(createHome());
  });

  test("the change-over needs no timer", async () => {
    const { client, selector, hosts } = await connectDevice([HOME, AWAY]);
    hosts.home = neverAnswer;
    selector.invalidate();
    const address = selector.resolveAddress();
    await jest.advanceTimersByTimeAsync(0);

    jest.setSystemTime(Date.now() + 1_500);
    client.abortOverdueRequests();

    expect(await address).toMatchObject(AWAY);
  });

  test("a POST that got no answer isn't sent to the next address", async () => {
    const { client, hosts, listTokenUrls } = await connectDevice([HOME, AWAY]);
    hosts.home = refuseConnection;

    await Promise.allSettled([client.send(postRequest({ title: "Wickwood", kind: "movie" }))]);

    expect(listTokenUrls()).toEqual([`${HOME.url}/api/requests`]);
  });

  test("an address that leaves the list is dropped at once", async () => {
    const { selector } = await connectDevice([AWAY, HOME]);
    await selector.select();

    selector.setAddresses([AWAY]);

    expect(selector.state).toMatchObject(AWAY);
  });
});
