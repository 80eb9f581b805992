import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, onTestFinished } from "vitest";
import { findOpenApiProblems, type Exchange } from "./openapi";

export const API_KEY = "0123456789abcdef";

/** A reply with a status or headers of its own. Any other return value of a route is a 200 body. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

interface FakeOptions {
  isAuthorized: (headers: Record<string, string>) => boolean;
  openApi?: { fileName: string; isPartial?: boolean };
}

/** Serves `routes`, keyed by "METHOD /path", on loopback until the test ends. A test may change them meanwhile. */
export async function startFakeService(
  routes: Record<string, unknown>,
  { isAuthorized, openApi }: FakeOptions,
) {
  const exchanges: Exchange[] = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, "http://fake");
    const body = JSON.parse((await text(request)) || "null") ?? undefined;
    const route = isAuthorized(request.headers)
      ? (routes[`${request.method} ${url.pathname}`] ?? new Reply(404))
      : new Reply(401);
    const result = typeof route === "function" ? await route(url.searchParams, body) : route;
    const reply = result instanceof Reply ? result : new Reply(200, result);
    exchanges.push({ method: request.method, url, body, status: reply.status, reply: reply.body });

    const isJson = typeof reply.body === "object" && !Buffer.isBuffer(reply.body);
    response.writeHead(reply.status, {
      ...(isJson && { "content-type": "application/json" }),
      ...reply.headers,
    });
    response.end(isJson ? JSON.stringify(reply.body) : reply.body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  onTestFinished(() => {
    server.close().closeAllConnections();
    if (openApi)
      expect(findOpenApiProblems(openApi.fileName, exchanges, openApi.isPartial ?? false)).toEqual([]);
  });
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    exchanges,
    listBodies: (route: string) =>
      exchanges.filter(({ method, url }) => `${method} ${url.pathname}` === route).map(({ body }) => body),
  };
}

const SERVARR_VERSIONS = { Radarr: "v3", Sonarr: "v3", Lidarr: "v1" };

/** `routes` are relative to the API's prefix, as in "GET /movie". */
export async function startFakeServarr(
  appName: keyof typeof SERVARR_VERSIONS,
  routes: Record<string, unknown> = {},
) {
  const version = SERVARR_VERSIONS[appName];
  const addPrefix = (route: string) => route.replace(" ", ` /api/${version}`);
  const allRoutes = {
    "GET /system/status": { appName, version: "5.0" },
    "GET /rootfolder": [{ id: 1, path: "/remote/media" }],
    "GET /qualityprofile": [
      { id: 4, name: "HD" },
      { id: 5, name: "Ultra" },
    ],
    "GET /queue": { records: [], totalRecords: 0 },
    ...routes,
  };
  const fake = await startFakeService(
    Object.fromEntries(Object.entries(allRoutes).map(([route, reply]) => [addPrefix(route), reply])),
    {
      isAuthorized: (headers) => headers["x-api-key"] === API_KEY,
      openApi: { fileName: `${appName.toLowerCase()}-${version}.openapi.json` },
    },
  );
  return {
    ...fake,
    settings: { url: fake.url, apiKey: API_KEY },
    setRoute: (route: string, reply: unknown) => void (fake.routes[addPrefix(route)] = reply),
    listBodies: (route: string) => fake.listBodies(addPrefix(route)),
  };
}
