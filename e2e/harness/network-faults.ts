import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import type { Page, Route } from "@playwright/test";
import { setTimeout } from "node:timers/promises";

// Each function affects only `page`'s requests whose path matches, and returns the function that ends the fault.

const API_PATHS = /\/api\//;

/** Makes a simulated response count as that of the server at `url`. The app ignores any other. */
export async function createServerHeaders(url: string) {
  // The server may have stopped at the end of the test.
  const response = await fetch(new URL("/api/info", url), { method: "HEAD" }).catch(() => null);
  return {
    "access-control-allow-origin": "*",
    "access-control-expose-headers": "*",
    [SERVER_ID_HEADER]: response?.headers.get(SERVER_ID_HEADER) ?? "",
  };
}

export async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => Promise<void>,
) {
  const matchesUrl = (url: URL) => pathPattern.test(url.pathname);
  await page.route(matchesUrl, handleRoute);
  return () => page.unroute(matchesUrl, handleRoute);
}

/** The server is unreachable, while the device keeps its network. For airplane mode, use `context.setOffline`. */
export function refuseRequests(page: Page, pathPattern = API_PATHS) {
  return interceptRequests(page, pathPattern, (route) => route.abort("connectionrefused"));
}

export function failRequests(page: Page, pathPattern = API_PATHS, status = 500) {
  const json = { error: { code: "simulated_failure", message: "Simulated failure" } };
  return interceptRequests(page, pathPattern, async (route) => {
    const headers = await createServerHeaders(route.request().url());
    // If the fault has ended meanwhile, the request is on its way to the server.
    await route.fulfill({ status, headers, json }).catch(() => {});
  });
}

export function delayRequests(page: Page, delayMs: number, pathPattern = API_PATHS) {
  return interceptRequests(page, pathPattern, async (route) => {
    await setTimeout(delayMs, undefined, { ref: false });
    await route.fallback();
  });
}

/** Requests get no response until the fault ends; then they reach the server. */
export async function holdRequests(page: Page, pathPattern = API_PATHS) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await interceptRequests(page, pathPattern, (route) => release.then(() => route.fallback()));
  return async () => releaseRequests();
}

/** Answers the page's requests to `publicUrl` from `baseUrl`, so that a test needs no public host. */
export function aliasServer(page: Page, publicUrl: string, baseUrl: string) {
  return page.route(`${publicUrl}/**`, async (route) =>
    route.fulfill({
      response: await route.fetch({ url: route.request().url().replace(publicUrl, baseUrl) }),
    }),
  );
}
