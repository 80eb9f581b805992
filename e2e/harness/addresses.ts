import type { Page } from "@playwright/test";
import { once } from "node:events";
import { createServer } from "node:http";
import { interceptRequests } from "./network-faults";
import type { TestServer } from "./test-server";

// Every address here is on loopback.

/** Another HTTP server at `baseUrl`, which records every request. With a null `status`, it never answers. */
export async function startStranger(baseUrl: string, status: number | null) {
  const requests: string[] = [];
  const stranger = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray().catch(() => [])).toString();
    requests.push(`${request.method} ${request.url} ${JSON.stringify(request.headers)} ${body}`);
    if (status === null) return;
    response.writeHead(request.method === "OPTIONS" ? 204 : status, {
      "access-control-allow-origin": "*",
      "access-control-allow-methods": "*",
      "access-control-allow-headers": "authorization, content-type",
      "content-type": "application/json",
    });
    response.end(JSON.stringify({ error: { code: "not_mantel", message: "Not Mantel" } }));
  });
  await once(stranger.listen(Number(new URL(baseUrl).port), "127.0.0.1"), "listening");
  return {
    requests,
    stop() {
      stranger.close();
      stranger.closeAllConnections();
    },
  };
}

/** What the system reports when the device joins another network. */
export function emitNetworkChange(page: Page) {
  return page.evaluate(() => void window.dispatchEvent(new Event("online")));
}

export function waitForLearnedAddresses(page: Page) {
  return page.waitForFunction(() => localStorage.getItem("durable:servers").includes("learnedAddresses"));
}

/** For `page`, the server gets a public address with HTTPS, which is returned, and its own as a LAN address. */
export async function simulateHttpsAddress(page: Page, server: TestServer) {
  const publicUrl = `https://localhost:${new URL(server.baseUrl).port}`;
  await interceptRequests(page, /\/api\//, async (route) => {
    const url = route.request().url().replace(publicUrl, server.baseUrl);
    const json = url.endsWith("/api/addresses") ? { publicUrl, lanUrls: [server.baseUrl] } : undefined;
    // The page may close before the server answers.
    await route
      .fetch({ url })
      .then((response) => route.fulfill({ response, json }))
      .catch(() => {});
  });
  return publicUrl;
}
