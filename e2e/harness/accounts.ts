import { DEMO_PASSWORD } from "@mantel/dev/seed/accounts";
import type { Page } from "@playwright/test";

export async function enterPin(page: Page, pin: string) {
  for (const digit of pin) await page.getByRole("button", { name: digit, exact: true }).click();
}

/** Starts on Sign In. */
export async function submitSignIn(page: Page, username: string) {
  await page.getByRole("textbox", { name: "Username" }).fill(username);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("button", { name: `Account, ${username}` }).waitFor();
}

/** Starts on Home. */
export async function openAccountSwitcher(page: Page) {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Switch account" }).click();
}

/** Starts on Settings. */
export async function setPin(page: Page, pin: string) {
  await page.getByRole("button", { name: "PIN, Off" }).click();
  await enterPin(page, pin + pin);
  await page.getByRole("button", { name: "PIN, On" }).waitFor();
}

/** Sends the app to the background, and brings it back with the clock `minuteCount` minutes ahead. */
export function leaveApp(page: Page, minuteCount: number) {
  return page.evaluate((durationMs) => {
    const setVisibility = (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    };
    const getTime = Date.now;
    setVisibility("hidden");
    Date.now = () => getTime() + durationMs;
    setVisibility("visible");
  }, minuteCount * 60_000);
}
