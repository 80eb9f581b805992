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
