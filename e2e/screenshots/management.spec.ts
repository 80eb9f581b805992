import { expect, saveScreenshot, test } from "../harness";
import { openManagementPages } from "../harness/management-pages";
import { SCENE_GROUPS } from "./management/scenes";

const VIEWS = [
  { name: "desktop", viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
  { name: "desktop-light", viewport: { width: 1280, height: 800 }, colorScheme: "light" },
  { name: "phone", viewport: { width: 390, height: 844 }, colorScheme: "dark" },
  { name: "small-phone-light", viewport: { width: 320, height: 640 }, colorScheme: "light" },
];

/** The amount by which the page or its dialog is wider than the window. */
function measureOverflow() {
  const containers = [document.documentElement, ...document.querySelectorAll("dialog")];
  return Math.max(...containers.map((container) => container.scrollWidth - container.clientWidth));
}

async function runStep(page, step) {
  if (typeof step === "function") return step(page);
  const dialogs = page.getByRole("dialog");
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  return scope.getByRole("button", { name: step, exact: true }).first().click();
}

async function captureScene(page, server, { name, route, fault, steps = [], isLoading }) {
  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.setViewportSize(VIEWS[0].viewport);
  await fault?.(page);
  await page.goto(`${server.baseUrl}/admin/#${route}`);
  for (const step of steps) await runStep(page, step);

  const skeletons = page.getByRole("status", { name: "Loading" });
  await expect(isLoading ? skeletons.first() : page.getByRole("heading").first()).toBeVisible();
  if (!isLoading) await expect(skeletons.or(page.locator("[aria-busy=true]"))).toHaveCount(0);
  for (const view of VIEWS) {
    await page.setViewportSize(view.viewport);
    await page.emulateMedia({ colorScheme: view.colorScheme });
    await saveScreenshot(page, `${name}-${view.name}`);
    expect.soft(await page.evaluate(measureOverflow), `overflow of ${name}-${view.name}`).toBe(0);
  }
}

for (const { title, serverContents = "demo", isSignedIn = true, createScenes } of SCENE_GROUPS) {
  test.describe(() => {
    test.use({ serverContents });

    test(`management pages: ${title}`, async ({ page, server }) => {
      test.slow();
      const scenes = await createScenes(server);
      if (isSignedIn) await openManagementPages(page, server, "/");
      for (const scene of scenes) await captureScene(page, server, scene);
      await page.unrouteAll({ behavior: "ignoreErrors" });
    });
  });
}

test("management pages inside the app", async ({ openApp }) => {
  const page = await openApp("/management");
  await expect(page.frameLocator("iframe").getByRole("link", { name: "Movies" })).toBeVisible();
  await saveScreenshot(page, "server-management");
});
