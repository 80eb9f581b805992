import { test as baseTest, expect, type Page } from "@playwright/test";
import { openAppInPage, type AppOptions } from "./app-page";
import { collectPageErrors } from "./page-errors";
import { startTestServer, type TestServer } from "./test-server";

export { DEMO_PASSWORD } from "@mantel/dev/seed/accounts";
export { expect } from "@playwright/test";
export { openRoute } from "./app-page";
export { pressButton, waitForAudio } from "./audio";
export { enterPin, leaveApp, openAccountSwitcher, setPin, submitSignIn } from "./accounts";
export { aliasServer, delayRequests, failRequests, holdRequests, refuseRequests } from "./network-faults";
export { emptyLists, lengthenTitles, removeArtwork } from "./response-edits";
export { saveScreenshot, saveThemedScreenshots } from "./screenshots";
export { expectFocus, findUnreachableControls, pressKeys, saveAccounts, selectControl } from "./television";
export { getVideoSeconds, pauseVideo, scrubTo, waitForPlayback } from "./video";

type OpenApp = (route?: string, options?: AppOptions) => Promise<Page>;

interface Fixtures {
  /** Set with `test.use({ serverContents: "empty" })`. */
  serverContents: "demo" | "empty";
  /** This test's own server and database. */
  server: TestServer;
  /** Opens the app in `page`. */
  openApp: OpenApp;
  /** Opens the app in a new browser context, with its own storage and, by default, its own login. */
  openSecondApp: OpenApp;
  /** Uncaught errors and crash screens of every page. A test that expects one must remove it from this list. */
  pageErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  serverContents: ["demo", { option: true }],

  server: async ({ serverContents }, use) => {
    const server = await startTestServer(serverContents);
    await use(server);
    await server.stop();
  },

  pageErrors: [
    async ({ context }, use) => {
      const pageErrors = [];
      await collectPageErrors(context, pageErrors);
      await use(pageErrors);
      expect(pageErrors, "page errors").toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page, server }, use) => {
    await use((route = "/", options = {}) => openAppInPage(page, server, route, options));
    // An open media response would keep the server waiting for its whole shutdown timeout.
    await page.close();
  },

  openSecondApp: async ({ browser, server, pageErrors }, use) => {
    const contexts = [];
    await use(async (route = "/", options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await collectPageErrors(context, pageErrors);
      const account = await server.signIn(server.admin.user.username);
      return openAppInPage(await context.newPage(), server, route, { account, ...options });
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
