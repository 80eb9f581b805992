import { expect, type Page } from "@playwright/test";
import type { TestAccount } from "./test-server";

/** react-native-web ends a scroll 100 ms after it, and then blurs any text field, even one in a newer sheet. */
const SCROLL_END_DELAY_MS = 150;

export async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

export async function expectFocus(page: Page, label: string | RegExp) {
  await expect(page.locator(":focus")).toHaveAttribute("aria-label", label);
}

/** Presses a control that isn't covered, without the arrow keys that would lead to it. */
export async function selectControl(page: Page, name: string | RegExp, role: "button" | "tab" = "button") {
  const control = page.getByRole(role, { name, exact: true }).first();
  // One task does both, because a page that is loading would reassign the focus in between.
  await control.evaluate((element: HTMLElement) => {
    element.focus();
    element.click();
  });
}

/** Adds `accounts` to the signed-in app's saved accounts, and restarts the app. */
export async function saveAccounts(page: Page, accounts: TestAccount[]) {
  await page.getByRole("tablist", { name: "Main" }).waitFor();
  await page.evaluate(
    (logins) => {
      // The running app would overwrite an earlier write when it stores the server's addresses.
      addEventListener("pagehide", () => {
        const state = JSON.parse(localStorage.getItem("durable:servers"));
        for (const { user, token } of logins) {
          state.servers[0].accounts.push({ ...user, isSignedIn: true });
          localStorage.setItem(`secure:token.${state.activeServerId}.${user.id}`, token);
        }
        localStorage.setItem("durable:servers", JSON.stringify(state));
      });
    },
    accounts.map(({ user, token }) => ({ user, token })),
  );
  await page.reload();
}

/** Runs in the page. It tries the four arrows from each control that an arrow has led to. */
async function crawlControls(includesRail: boolean) {
  const roles = ["button", "tab", "radio", "switch", "checkbox", "slider", "link"];
  const selector = [...roles.map((role) => `[role=${role}]`), "input", "textarea"].join();
  const isInRail = (element) => element.closest("[role=tablist][aria-label=Main]") !== null;
  const getLabel = (element) => element.getAttribute("aria-label") ?? element.textContent;
  const listControls = () =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest("[aria-hidden=true], [aria-disabled=true]") &&
        // A sheet's scrim only repeats the Back key.
        getLabel(element) !== "Dismiss",
    );
  const waitForTasks = () => new Promise((resolve) => setTimeout(resolve));
  const waitForFrames = () =>
    new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));

  // A list recycles its elements, so a control is an element with a label.
  const labelsByElement = new Map<Element, Set<string>>();
  const pendingControls: [HTMLElement, string][] = [];
  function recordFocus() {
    const element = document.activeElement as HTMLElement;
    const labels = labelsByElement.get(element) ?? new Set();
    if (element === document.body || labels.has(getLabel(element))) return;
    labelsByElement.set(element, labels.add(getLabel(element)));
    if (includesRail || !isInRail(element)) pendingControls.push([element, getLabel(element)]);
  }

  /** Returns whether an arrow left the focus where it was, as at the end of a list. */
  async function pressArrows(element: HTMLElement) {
    // A slider keeps left and right for its value.
    const directions = element.role === "slider" ? ["Up", "Down"] : ["Up", "Left", "Right", "Down"];
    let isAtEdge = false;
    for (const direction of directions) {
      element.focus({ preventScroll: true });
      element.scrollIntoView({ block: "nearest", inline: "nearest" });
      element.dispatchEvent(new KeyboardEvent("keydown", { key: `Arrow${direction}`, bubbles: true }));
      // The rail hands the focus back to the page in a later task.
      if (direction === "Right" && isInRail(element)) await waitForTasks();
      isAtEdge ||= document.activeElement === element;
      recordFocus();
    }
    return isAtEdge;
  }

  function listUnreachedLabels() {
    const isRailReached = [...labelsByElement.keys()].some(isInRail);
    return listControls()
      .filter((element) => !labelsByElement.has(element))
      .filter((element) => includesRail || !isRailReached || !isInRail(element))
      .map(getLabel);
  }

  // A virtualized list renders more as it scrolls, so its edges are tried again until that finds nothing new.
  recordFocus();
  let previousCount;
  do {
    previousCount = labelsByElement.size;
    const edgeControls = [];
    for (const [element, label] of pendingControls) {
      const isCurrent = element.isConnected && getLabel(element) === label;
      if (isCurrent && (await pressArrows(element))) edgeControls.push([element, label]);
    }
    pendingControls.splice(0, Infinity, ...edgeControls);
    await waitForFrames();
  } while (labelsByElement.size > previousCount && listUnreachedLabels().length > 0);
  return listUnreachedLabels();
}

/**
 * The labels of the controls on the top screen that no run of arrow keys reaches from its initial focus.
 * Without `includesRail`, reaching one row of the rail is enough.
 */
export async function findUnreachableControls(page: Page, { includesRail = false } = {}) {
  await page.waitForFunction(() => {
    const element = document.activeElement;
    const isCovered = element.closest("[aria-hidden=true]") !== null;
    return element !== document.body && !isCovered && !element.closest("[role=tablist][aria-label=Main]");
  });
  const labels = await page.evaluate(crawlControls, includesRail);
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    SCROLL_END_DELAY_MS,
  );
  return labels;
}
