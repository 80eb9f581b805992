import {
  enterPin,
  expect,
  openAccountSwitcher,
  refuseRequests,
  saveScreenshot,
  saveThemedScreenshots,
  submitSignIn,
  test,
} from "../harness";
import { captureScreenStates, createItemRoute } from "../harness/screen-states";

const pressButton = (page, name) => page.getByRole("button", { name }).last().click();

function createPressAction(...buttonNames) {
  return async (page) => {
    for (const name of buttonNames) await pressButton(page, name);
  };
}

async function findCollectionRoute(server) {
  const { body: collections } = await server.admin.get("/api/collections");
  return `/collection/${collections.find(({ name }) => name === "Out there").id}`;
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await saveThemedScreenshots(page, name);
}

captureScreenStates("Collections", [
  {
    name: "collections",
    route: "/collections",
    hasItems: true,
    dataPath: /\/api\/collections$/,
    emptyText: "No collections yet",
  },
  { name: "collection-actions", route: "/collections", open: createPressAction(/^Options for/) },
  {
    name: "collection-duplicate-name",
    route: "/collections",
    async open(page) {
      await pressButton(page, "New collection");
      await page.getByRole("textbox", { name: "Name" }).fill("Book club");
    },
  },
  {
    name: "collection",
    route: findCollectionRoute,
    hasItems: true,
    dataPath: /\/api\/collections\/.+\/items$/,
    hasOfflineState: true,
  },
  {
    name: "collection-delete",
    route: findCollectionRoute,
    open: createPressAction("Delete"),
    hasItems: true,
  },
  {
    name: "add-to-collection",
    route: createItemRoute("/item", "movie", "Far Tethys"),
    open: createPressAction("Add to collection"),
    hasItems: true,
    // Home, which lies below a linked screen, also supplies the collections.
    dataPath: /\/api\/(collections|home)$/,
  },
]);

captureScreenStates("Requests", [
  {
    name: "requests",
    route: "/requests",
    hasItems: true,
    dataPath: /\/api\/requests$/,
    emptyText: "No requests yet",
    hasOfflineState: true,
  },
  { name: "request-edit", route: "/requests", open: createPressAction(/, Approved/), hasItems: true },
  { name: "request-calendar", route: "/requests", open: createPressAction(/, Approved/, /^Release date/) },
  { name: "request-delete", route: "/requests", open: createPressAction(/, Approved/, "Delete") },
  {
    name: "request-new",
    route: "/requests",
    async open(page) {
      await pressButton(page, "New request");
      await page.getByRole("textbox", { name: "Title" }).fill("The Night Orchard");
      await page.getByText("Already in your library").waitFor();
    },
  },
]);

captureScreenStates("Settings", [
  { name: "more", route: "/more" },
  { name: "switch-account", route: "/more", open: createPressAction("Switch account") },
  { name: "settings", route: "/settings" },
  {
    name: "settings-end",
    route: "/settings",
    open: (page) => page.getByRole("button", { name: "Sign out" }).scrollIntoViewIfNeeded(),
  },
  { name: "settings-server", route: "/settings", open: createPressAction(/^Server, /) },
  { name: "settings-subtitles", route: "/settings", open: createPressAction(/^Subtitle language/) },
  { name: "settings-quality", route: "/settings", open: createPressAction(/^Quality/) },
  { name: "settings-pin", route: "/settings", open: createPressAction("PIN, Off", /^2$/, /^4$/) },
  { name: "settings-password", route: "/settings", open: createPressAction("Change password", "Save") },
  { name: "settings-sign-out", route: "/settings", open: createPressAction("Sign out") },
  { name: "management", route: "/management", dataPath: /\/management-links$/ },
]);

for (const [suffix, device] of [
  ["", "phone"],
  ["-small", "smallPhone"],
  ["-large-text", "largeTextPhone"],
]) {
  test(`PIN entry on ${device}`, async ({ openApp }) => {
    const page = await openApp("/settings", { device });
    await pressButton(page, "PIN, Off");
    await enterPin(page, "24682468");
    await pressButton(page, "PIN, On");
    await enterPin(page, "2468");
    await expect(page.getByText("PIN saved")).toBeHidden();
    await captureWithText(page, "Turn off PIN", `pin-change${suffix}`);
    await pressButton(page, "Close");
    await pressButton(page, "Add account");
    await submitSignIn(page, "jonah");
    await openAccountSwitcher(page);
    await pressButton(page, /^maya/);
    await enterPin(page, "1111");
    await captureWithText(page, "Wrong PIN", `pin-entry${suffix}`);
    await enterPin(page, "1111".repeat(4));
    await captureWithText(page, "Too many wrong PINs", `pin-locked${suffix}`);
  });
}

test("a collection that was made offline", async ({ openApp }) => {
  const page = await openApp("/collections");
  await expect(page.getByText("Out there")).toBeVisible();
  await refuseRequests(page, /\/api\/(collections|info)/);
  await pressButton(page, "New collection");
  await page.getByRole("textbox", { name: "Name" }).fill("Long weekend");
  await pressButton(page, "Create");
  await captureWithText(page, "Waiting to sync", "collections-offline");
  await pressButton(page, /^Long weekend, /);
  await captureWithText(page, "Nothing here yet", "collection-empty");
});

test("a member's request", async ({ server, openApp }) => {
  const page = await openApp("/requests", { account: await server.signIn("jonah") });
  await pressButton(page, /^Polar Station/);
  await captureWithText(page, "Your request", "request-member");
});

test("Server Connect with a saved server", async ({ openApp }) => {
  const page = await openApp("/settings");
  await createPressAction("Sign out", "Sign out")(page);
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await pressButton(page, "Back");
  await expect(page.getByText("Saved servers")).toBeVisible();
  await saveScreenshot(page, "connect-saved-server");
});
