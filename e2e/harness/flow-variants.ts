import type { Page } from "@playwright/test";
import type { AppOptions } from "./app-page";
import { test } from "./index";
import { lengthenTitles, removeArtwork } from "./response-edits";
import { saveScreenshot } from "./screenshots";
import type { TestServer } from "./test-server";

interface Variant {
  /** The end of each picture's file name. */
  suffix: string;
  appOptions?: AppOptions;
  viewport?: { width: number; height: number };
  editResponses?: (page: Page) => Promise<unknown>;
}

const VARIANTS = {
  phone: { suffix: "" },
  lightPhone: { suffix: "-light", appOptions: { colorScheme: "light" } },
  smallPhone: { suffix: "-small", appOptions: { device: "smallPhone", colorScheme: "light" } },
  largeText: { suffix: "-large-text", appOptions: { device: "largeTextPhone" } },
  longTitles: { suffix: "-long-titles", editResponses: lengthenTitles },
  noArtwork: { suffix: "-no-artwork", appOptions: { colorScheme: "light" }, editResponses: removeArtwork },
  tablet: { suffix: "", appOptions: { device: "tablet" } },
  portraitTablet: {
    suffix: "-portrait",
    appOptions: { device: "tablet", colorScheme: "light" },
    viewport: { width: 820, height: 1180 },
  },
  television: { suffix: "", appOptions: { device: "tv" } },
  televisionLongTitles: {
    suffix: "-long-titles",
    appOptions: { device: "tv" },
    editResponses: lengthenTitles,
  },
} satisfies Record<string, Variant>;

type VariantName = keyof typeof VARIANTS;

export const PHONE_SIZES: VariantName[] = ["phone", "smallPhone", "largeText"];
export const TABLET_SIZES: VariantName[] = ["tablet", "portraitTablet"];
export const ALL_SIZES = [...PHONE_SIZES, ...TABLET_SIZES];

interface Flow {
  page: Page;
  server: TestServer;
  /** Starts the app at `route` on the variant's device. */
  startApp: (route: string, appOptions?: AppOptions) => Promise<void>;
  saveImage: (name: string) => Promise<void>;
}

/**
 * Declares one test of `runFlow` for each variant. It suits screens that follow from one another, as a player's
 * do. `runFlow` must not depend on a title, which a variant may replace.
 */
export function captureFlow(
  flowName: string,
  variantNames: VariantName[],
  runFlow: (flow: Flow) => Promise<void>,
) {
  for (const variantName of variantNames) {
    const { suffix, appOptions, viewport, editResponses }: Variant = VARIANTS[variantName];
    test(`${flowName}: ${variantName}`, async ({ page, server, openApp }) => {
      await editResponses?.(page);
      await runFlow({
        page,
        server,
        async startApp(route, flowOptions) {
          await openApp(route, { ...appOptions, ...flowOptions });
          if (viewport) await page.setViewportSize(viewport);
        },
        saveImage: (name) => saveScreenshot(page, name + suffix),
      });
    });
  }
}
