import type { BrowserContext } from "@playwright/test";

const CRASH_SCREEN_TEXT = "Mantel couldn’t show this screen.";

/** Adds to `pageErrors` each uncaught error, and each error that the app's error boundary catches. */
export async function collectPageErrors(context: BrowserContext, pageErrors: string[]) {
  let lastLoggedError = "";
  context.on("weberror", (webError) => pageErrors.push(webError.error().stack ?? webError.error().message));
  // React logs a caught error just after it has rendered the boundary, and before the observer below runs.
  context.on("console", (message) => {
    if (message.type() === "error") lastLoggedError = message.text();
  });
  await context.exposeFunction("reportCrashScreen", () => {
    pageErrors.push(`The error boundary caught: ${lastLoggedError}`);
  });
  await context.addInitScript((text) => {
    if (window !== window.top) return;
    new MutationObserver((mutations) => {
      const addedNodes = mutations.flatMap((mutation) => [...mutation.addedNodes]);
      if (addedNodes.some((node) => node.textContent?.includes(text))) void window.reportCrashScreen();
    }).observe(document, { childList: true, subtree: true });
  }, CRASH_SCREEN_TEXT);
}
