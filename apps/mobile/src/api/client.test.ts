import { z } from "zod";
import { createHome, createItem, MOVIE_LIBRARY } from "../../test/fixtures";
import { createApiClient } from "./client";
import { buildPath } from "./endpoint";
import { getErrorMessage } from "./errors";
import { getHome } from "./items";

function createClient(fetch, options = {}) {
  return createApiClient({ getBaseUrl: () => "http://mantel.test", fetch, ...options });
}

function respondWith(status, body) {
  return async () => ({ status, text: async () => (typeof body === "string" ? body : JSON.stringify(body)) });
}

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("aborted"))),
  );
}

afterEach(() => jest.useRealTimers());

test("a request times out after 8 s", async () => {
  jest.useFakeTimers();
  const request = createClient(waitForAbort).send(getHome());

  jest.advanceTimersByTime(8_000);

  await expect(request).rejects.toMatchObject({ kind: "timeout" });
});

test("abortOverdueRequests applies the timeout while timers are stopped", async () => {
  jest.useFakeTimers();
  const client = createClient(waitForAbort);
  const request = client.send(getHome());

  jest.setSystemTime(Date.now() + 9_000);
  client.abortOverdueRequests();

  await expect(request).rejects.toMatchObject({ kind: "timeout" });
});

test("a 5xx reads Server error, try again", async () => {
  const request = createClient(respondWith(502, "Bad Gateway")).send(getHome());

  expect(await request.catch(getErrorMessage)).toBe("Server error, try again");
});

test("a reverse proxy's 502 counts as an unreachable server", async () => {
  const onReachability = jest.fn();

  await Promise.allSettled([
    createClient(respondWith(502, "Bad Gateway"), { onReachability }).send(getHome()),
  ]);

  expect(onReachability).toHaveBeenCalledWith(false);
});

test.each([200, 404])("an HTML page with status %i is an unexpected response", async (status) => {
  const request = createClient(respondWith(status, "<html>")).send({
    method: "GET",
    path: "/api/home",
    schema: z.unknown(),
  });

  await expect(request).rejects.toMatchObject({ kind: "unexpectedResponse" });
});

test("a 401 to a replaced token doesn't end the new login", async () => {
  let token = "old";
  const onUnauthorized = jest.fn();
  const client = createClient(respondWith(401, {}), { getToken: () => token, onUnauthorized });

  const request = client.send(getHome());
  token = "new";

  await expect(request).rejects.toMatchObject({ kind: "unauthorized" });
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
