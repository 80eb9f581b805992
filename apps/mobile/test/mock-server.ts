import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import {
  ADMINISTRATOR,
  createHome,
  createPage,
  MEMBER,
  MOVIE_LIBRARY,
  PASSWORD,
  SERVER_INFO,
  SERVER_URL,
  TOKEN,
} from "./fixtures";
import { answerProof } from "./server-replies";

const KNOWN_TOKENS = [TOKEN, ADMINISTRATOR.username, MEMBER.username];

export function createErrorResponse(status, code, message = code) {
  return HttpResponse.json({ error: { code, message } }, { status });
}

function createJsonHandler(path, body) {
  return http.get(SERVER_URL + path, () => HttpResponse.json(body));
}

/** Importing this module starts a server with no libraries; handlers added by a test end with it. */
export const mockServer = setupServer(
  createJsonHandler("/api/info", SERVER_INFO),
  createJsonHandler("/api/addresses", { publicUrl: null, lanUrls: [] }),
  http.post(`${SERVER_URL}/api/auth/proof`, async ({ request }) => {
    const answer = answerProof(await request.json(), new URL(request.url).host, KNOWN_TOKENS);
    return answer ? HttpResponse.json(answer) : createErrorResponse(404, "login_not_found");
  }),
  createJsonHandler("/api/home", createHome()),
  createJsonHandler("/api/libraries", []),
  createJsonHandler("/api/collections", []),
  http.post(`${SERVER_URL}/api/auth/login`, async ({ request }) => {
    const { username, password } = await request.json();
    const user = [ADMINISTRATOR, MEMBER].find((candidate) => candidate.username === username);
    return user && password === PASSWORD
      ? HttpResponse.json({ token: TOKEN, user })
      : createErrorResponse(401, "wrong_credentials", "Wrong username or password");
  }),
  http.post(`${SERVER_URL}/api/auth/logout`, () => new HttpResponse(null, { status: 204 })),
  http.get(`${SERVER_URL}/api/progress/:itemId`, () => createErrorResponse(404, "progress_not_found")),
);

/** Answers `GET path` with `body`, whatever the query string. */
export function mockGet(path, body) {
  mockServer.use(createJsonHandler(path, body));
}

/** Serves `items` (from `createItemDetail`) as the contents of `libraries`: Home, lists and details. */
export function mockCatalog(items, libraries = [MOVIE_LIBRARY]) {
  const recentlyAdded = libraries.map((library) => ({
    library,
    items: items.filter((item) => item.libraryId === library.id),
  }));
  const continueItems = items.filter((item) => item.progress && !item.progress.completed);
  mockGet("/api/libraries", libraries);
  mockGet("/api/home", createHome({ recentlyAdded, continueItems }));
  for (const item of items) mockGet(`/api/items/${item.id}`, item);
  mockServer.use(
    http.get(`${SERVER_URL}/api/items`, ({ request }) => {
      const query = new URL(request.url).searchParams;
      const matchingItems = items.filter((item) =>
        ["libraryId", "parentId", "kind"].every(
          (field) => !query.has(field) || item[field] === query.get(field),
        ),
      );
      return HttpResponse.json(createPage(matchingItems, Number(query.get("page") ?? 1)));
    }),
  );
}

const pendingRequestIds = new Set<string>();
mockServer.events.on("request:start", ({ requestId }) => pendingRequestIds.add(requestId));
mockServer.events.on("request:end", ({ requestId }) => pendingRequestIds.delete(requestId));

/** An unmounted app still sends its last writes, which must reach this test's handlers and not the next one's. */
async function waitForPendingRequests() {
  do await yieldToEventLoop();
  while (pendingRequestIds.size > 0);
}

/** As the server does, so that no handler has to. */
function addServerIdHeader() {
  const interceptedFetch = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    const response = await interceptedFetch(url, init);
    response.headers.set(SERVER_ID_HEADER, SERVER_INFO.id);
    return response;
  };
}

beforeAll(() => {
  mockServer.listen({ onUnhandledRequest: "error" });
  addServerIdHeader();
});
afterEach(async () => {
  await waitForPendingRequests();
  mockServer.resetHandlers();
});
afterAll(() => mockServer.close());
