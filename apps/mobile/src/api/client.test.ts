import { createHome, createItem, MOVIE_LIBRARY, SERVER_INFO } from "../../test/fixtures";
import { createReply } from "../../test/server-replies";
import { createApiClient } from "./client";
import { buildPath } from "./endpoint";
import { getErrorMessage } from "./errors";
import { getHome } from "./items";
import { getReadingManifest, postPlayback } from "./playback";

function createClient(fetch, options = {}) {
  const addresses = [{ url: "https://mantel.test", isHome: false }];
  return createApiClient({ serverId: SERVER_INFO.id, addresses, fetch, ...options });
}

function respondWith(status, body, serverId = SERVER_INFO.id) {
  return async () => createReply(status, body, serverId);
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("aborted"))),
  );
}

afterEach(() => jest.useRealTimers());

test("a request times out after 8 s", async () => {
  jest.useFakeTimers();
  const request = createClient(waitForAbort)
    .send(getHome())
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(8_000);

  expect(await request).toMatchObject({ kind: "timeout" });
});

test.each([
  ["a playback request", postPlayback("movie", {})],
  ["a reading manifest", getReadingManifest("book")],
])("%s times out only after 20 s", async (_name, endpoint) => {
  jest.useFakeTimers();
  const startTimeMs = Date.now();
  const failure = createClient(waitForAbort)
    .send(endpoint)
    .catch(({ kind }) => ({ kind, elapsedMs: Date.now() - startTimeMs }));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toEqual({ kind: "timeout", elapsedMs: 20_000 });
});

test("abortOverdueRequests applies the timeout while timers are stopped", async () => {
  jest.useFakeTimers();
  const client = createClient(waitForAbort);
  const request = client.send(getHome());
  await jest.advanceTimersByTimeAsync(0);

  jest.setSystemTime(Date.now() + 9_000);
  client.abortOverdueRequests();

  await expect(request).rejects.toMatchObject({ kind: "timeout" });
});

test("a 5xx reads Server error, try again", async () => {
  const request = createClient(respondWith(500, {})).send(getHome());

  expect(await request.catch(getErrorMessage)).toBe("Server error, try again");
});

test("a reverse proxy's 502 counts as an unreachable server", async () => {
  const onReachability = jest.fn();

  await Promise.allSettled([
    createClient(respondWith(502, "Bad Gateway", null), { onReachability }).send(getHome()),
  ]);

  expect(onReachability).toHaveBeenCalledWith(false);
});

test.each([200, 404])("an HTML page with status %i counts as no answer", async (status) => {
  const request = createClient(respondWith(status, "<html>", null)).send(getHome());

  await expect(request).rejects.toMatchObject({ kind: "unreachable" });
});

test("a response that was cut off counts as no answer", async () => {
  const request = createClient(respondWith(200, '{"continueItems":[')).send(getHome());

  await expect(request).rejects.toMatchObject({ kind: "unreachable" });
});

test.each([
  ["the server's", SERVER_INFO.id, 1],
  ["a proxy's", null, 0],
  ["another Mantel server's", "other-server", 0],
])("only the server's 401 ends the login: %s", async (_name, serverId, expectedCallCount) => {
  const onUnauthorized = jest.fn();

  await Promise.allSettled([
    createClient(respondWith(401, {}, serverId), { onUnauthorized }).send(getHome()),
  ]);

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
});

test("a 401 to a replaced token doesn't end the new login", async () => {
  let token = "old";
  const onUnauthorized = jest.fn();
  async function replaceTokenAndRespond() {
    token = "new";
    return createReply(401, {});
  }
  const client = createClient(replaceTokenAndRespond, { login: { getToken: () => token }, onUnauthorized });

  await expect(client.send(getHome())).rejects.toMatchObject({ kind: "unauthorized" });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("unknown fields, item kinds and library kinds are dropped", async () => {
  const movie = createItem();
  const body = createHome({
    continueItems: [
      { ...movie, kind: "podcast" },
      { ...movie, rating: 5 },
    ],
    recentlyAdded: [
      { library: { ...MOVIE_LIBRARY, kind: "podcasts" }, items: [{ ...movie, kind: "podcast" }] },
    ],
  });

  const home = await createClient(respondWith(200, body)).send(getHome());

  expect(home).toEqual(createHome({ continueItems: [movie] }));
});

test("buildPath encodes values, repeats lists and omits empty values", () => {
  const path = buildPath("/api/items", { q: "a&b", genre: ["x", "y"], sort: undefined });

  expect(path).toBe("/api/items?genre=x&genre=y&q=a%26b");
});
