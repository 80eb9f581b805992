import type { Page } from "@playwright/test";
import type { TestServer } from "./test-server";

/** Opens the management pages at `route`, signed in as the administrator. */
export async function openManagementPages(page: Page, server: TestServer, route: string) {
  const { body } = await server.admin.post("/api/admin/management-links", {});
  await page.goto(server.baseUrl + body.url);
  await page.waitForURL(/#\/libraries$/);
  await page.goto(`${server.baseUrl}/admin/#${route}`);
}
