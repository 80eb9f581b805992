import type { Locator, Page } from "@playwright/test";
import { openRoute, type AppOptions } from "./app-page";
import { expect, test } from "./index";
import { failRequests, holdRequests, refuseRequests } from "./network-faults";
import { emptyLists, lengthenTitles, removeArtwork } from "./response-edits";
import { saveScreenshot, saveThemedScreenshots } from "./screenshots";
import type { TestServer } from "./test-server";

const REQUEST_TIMEOUT_MS = 8000;
/** A phone keeps artwork in its own cache while it is offline. */
export const PATHS_EXCEPT_ARTWORK = /\/api\/(?!.*(artwork|backdrop))/;

export interface Screen {
  /** The start of each picture's file name. */
  name: string;
  route: string | ((server: TestServer) => Promise<string>);
  /** Leads from `route` to the screen or sheet. It must not depend on a title, which a state may replace. */
  open?: (page: Page) => Promise<unknown>;
  /** Set for a screen with titles and artwork of the catalog. */
  hasItems?: boolean;
  /** The request that the screen waits for. With it, the screen has loading, timeout and error states. */
  dataPath?: RegExp;
  /** What the screen says when `dataPath` lists nothing. */
  emptyText?: string | RegExp;
  /** Set for a screen that shows its cached data under the offline banner. */
  hasOfflineState?: boolean;
}

interface CaptureContext {
  page: Page;
  screen: Screen;
  /** Starts the app with an empty cache, and opens the screen. */
  openScreen: () => Promise<void>;
}

interface State {
  appOptions?: AppOptions;
  appliesTo?: (screen: Screen) => unknown;
  capture: (context: CaptureContext) => Promise<void>;
}

const getLoadingIndicators = (page: Page) =>
  page.getByRole("progressbar", { name: /^Loading/ }).filter({ visible: true });

export async function waitForContent(page: Page) {
  await expect(page.getByRole("heading").or(page.getByRole("searchbox")).last()).toBeAttached();
  await page.waitForLoadState("networkidle");
  await expect(getLoadingIndicators(page)).toHaveCount(0);
}

async function scrollTo(locator: Locator) {
  await expect(locator).toBeVisible();
  await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
}

/** A state of the loaded screen, optionally with edited responses. */
function createContentCapture(saveImages, suffix: string, editResponses?): State["capture"] {
  return async ({ page, screen, openScreen }) => {
    const endEdit = await editResponses?.(page);
    await openScreen();
    await waitForContent(page);
    await saveImages(page, screen.name + suffix);
    await endEdit?.();
  };
}

const STATES: Record<string, State> = {
  loaded: { capture: createContentCapture(saveThemedScreenshots, "") },
  "on a small phone": {
    appOptions: { device: "smallPhone", colorScheme: "light" },
    capture: createContentCapture(saveScreenshot, "-small"),
  },
  "with large text": {
    appOptions: { device: "largeTextPhone" },
    capture: createContentCapture(saveScreenshot, "-large-text"),
  },
  "with long titles": {
    appliesTo: ({ hasItems }) => hasItems,
    capture: createContentCapture(saveScreenshot, "-long-titles", lengthenTitles),
  },
  "without artwork": {
    appliesTo: ({ hasItems }) => hasItems,
    capture: createContentCapture(saveThemedScreenshots, "-no-artwork", removeArtwork),
  },
  empty: {
    appliesTo: ({ emptyText }) => emptyText,
    async capture({ page, screen, openScreen }) {
      const endEdit = await emptyLists(page, screen.dataPath);
      await openScreen();
      await scrollTo(page.getByText(screen.emptyText));
      await saveThemedScreenshots(page, `${screen.name}-empty`);
      await endEdit();
    },
  },
  "loading, then timed out": {
    appliesTo: ({ dataPath }) => dataPath,
    async capture({ page, screen, openScreen }) {
      // The probe of /api/info is held too: its answer would start the request again.
      const releaseRequests = await holdRequests(page, new RegExp(`${screen.dataPath.source}|/api/info$`));
      await page.clock.install();
      await openScreen();
      await expect(getLoadingIndicators(page).last()).not.toHaveCSS("opacity", /^0(\.[0-5].*)?$/);
      await saveThemedScreenshots(page, `${screen.name}-loading`);
      await page.clock.fastForward(REQUEST_TIMEOUT_MS);
      await scrollTo(page.getByText("The server took too long to answer").last());
      await saveScreenshot(page, `${screen.name}-timeout`);
      await releaseRequests();
    },
  },
  "after a server error": {
    appliesTo: ({ dataPath }) => dataPath,
    async capture({ page, screen, openScreen }) {
      const endFault = await failRequests(page, screen.dataPath);
      await openScreen();
      await scrollTo(page.getByText("Server error, try again").last());
      await saveThemedScreenshots(page, `${screen.name}-error`);
      await endFault();
    },
  },
  offline: {
    appliesTo: ({ hasOfflineState }) => hasOfflineState,
    async capture({ page, screen, openScreen }) {
      await openScreen();
      await waitForContent(page);
      const endFault = await refuseRequests(page, PATHS_EXCEPT_ARTWORK);
      await page.reload();
      await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
      await saveThemedScreenshots(page, `${screen.name}-offline`);
      await endFault();
    },
  },
};

async function clearResponseCache(page: Page) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith("cache:")) localStorage.removeItem(key);
  });
}

interface CaptureOptions {
  /** Default: a phone. */
  device?: AppOptions["device"];
  /** Keys of `STATES`. Default: all of them. */
  stateNames?: string[];
}

/** The states that come from a screen's request, and not from its content. */
export const REQUEST_STATE_NAMES = ["empty", "loading, then timed out", "after a server error", "offline"];

/** Declares one test for each state, which captures every screen of `screens` that can be in that state. */
export function captureScreenStates(
  groupName: string,
  screens: Screen[],
  { device, stateNames = Object.keys(STATES) }: CaptureOptions = {},
) {
  for (const stateName of stateNames) {
    const { appOptions, appliesTo = () => true, capture } = STATES[stateName];
    const stateScreens = screens.filter(appliesTo);
    if (stateScreens.length === 0) continue;

    test(`${groupName} ${stateName}`, async ({ page, server, openApp }) => {
      test.slow();
      for (const screen of stateScreens) {
        const route = typeof screen.route === "string" ? screen.route : await screen.route(server);
        const openScreen = async () => {
          if (screen === stateScreens[0]) {
            await openApp(route, { device, ...appOptions });
          } else {
            await clearResponseCache(page);
            await openRoute(page, route);
          }
          await screen.open?.(page);
        };
        await test.step(screen.name, () => capture({ page, screen, openScreen }));
      }
    });
  }
}

/** The route of the item of `kind` with `title`, under `prefix`. */
export function createItemRoute(prefix: string, kind: string, title: string): Screen["route"] {
  return async (server) => `${prefix}/${(await server.findItem(kind, title)).id}`;
}
