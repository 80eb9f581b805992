import type { Page } from "@playwright/test";
import decodeQrCode from "jsqr";
import sharp from "sharp";
import type { TestServer } from "./test-server";

/** Opens the management pages at `route`, signed in as the administrator. */
export async function openManagementPages(page: Page, server: TestServer, route: string) {
  const { body } = await server.admin.post("/api/admin/management-links", {});
  await page.goto(server.baseUrl + body.url);
  await page.waitForURL(/#\/libraries$/);
  await page.goto(`${server.baseUrl}/admin/#${route}`);
}

/** The text of the page's QR code, read from a screenshot. */
export async function decodeJoinCode(page: Page) {
  const screenshot = await page.getByRole("img", { name: "QR code to join" }).screenshot();
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
