import { CHROMIUM_ARGUMENTS, findChromium } from "@mantel/dev/chromium";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./harness/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The tests play media in real time, which a busy CI machine can stall. A retried test is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    colorScheme: "dark",
    locale: "en-US",
    timezoneId: "UTC",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: "tests", testDir: "./tests" },
    { name: "screenshots", testDir: "./screenshots", use: { deviceScaleFactor: 2 } },
  ],
});
