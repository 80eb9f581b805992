import type { Page } from "@playwright/test";
import { createStoredSession } from "../../apps/mobile/test/stored-session.js";
import { DEVICES, getViewportSize, type DeviceName } from "../../dev/preview/src/devices";
import type { TestAccount, TestServer } from "./test-server";

export interface AppOptions {
  /** Default: the administrator. With null, the app starts as a fresh install. */
  account?: TestAccount | null;
  /** The address that the app has saved. Default: the server's own. */
  baseUrl?: string;
  device?: DeviceName;
  colorScheme?: "dark" | "light";
}

const deviceNamesByPage = new WeakMap<Page, DeviceName>();

/** Undefined for a page that doesn't show the app. */
export function getFormFactor(page: Page) {
  return DEVICES[deviceNamesByPage.get(page)]?.formFactor;
}

/** Does for `page` what the preview's frame does for its iframe. */
async function emulateDevice(page: Page, deviceName: DeviceName) {
  const isFirstCall = !deviceNamesByPage.has(page);
  deviceNamesByPage.set(page, deviceName);
  const resizeViewport = (isRotated) =>
    page.setViewportSize(getViewportSize(DEVICES[deviceNamesByPage.get(page)], isRotated));
  await resizeViewport(false);
  await page.addInitScript((name) => {
    if (window !== window.top) return;
    window.name = name;
    window.onmessage = ({ data }) =>
      data?.type === "orientation" && window.resizeViewport(data.isRotated).catch(() => {});
  }, deviceName);
  if (isFirstCall) await page.exposeFunction("resizeViewport", resizeViewport);
}

/** Writes once, not on each load, so that a reload keeps what the app has stored since. */
async function storeSession(page: Page, server: TestServer, { user, token }: TestAccount, baseUrl: string) {
  const serverInfo = (await server.anonymous.get("/api/info")).body;
  const session = createStoredSession({ baseUrl, serverInfo, user, token });
  const blankUrl = `${process.env.PREVIEW_URL}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto(blankUrl);
  await page.evaluate((entriesByNamespace) => {
    for (const [namespace, entries] of Object.entries(entriesByNamespace)) {
      for (const [key, value] of Object.entries(entries)) localStorage.setItem(`${namespace}:${key}`, value);
    }
  }, session);
}

export async function openAppInPage(page: Page, server: TestServer, route: string, options: AppOptions) {
  const { account = server.admin, baseUrl = server.baseUrl, device = "phone", colorScheme } = options;
  await emulateDevice(page, device);
  if (colorScheme) await page.emulateMedia({ colorScheme });
  if (account) await storeSession(page, server, account, baseUrl);
  await page.goto(process.env.PREVIEW_URL + route);
  return page;
}

/** Restarts the app at `route`, with what it has stored. */
export async function openRoute(page: Page, route: string) {
  await page.goto(process.env.PREVIEW_URL + route);
}
