import {
  enterPin,
  expect,
  failRequests,
  openAccountSwitcher,
  refuseRequests,
  saveScreenshot,
  submitSignIn,
  test,
} from "../harness";

const pressButton = (page, name) => page.getByRole("button", { name }).last().click();

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await saveScreenshot(page, name);
}

const VARIANTS = [
  ["", {}],
  ["-small-light", { device: "smallPhone", colorScheme: "light" }],
];

for (const [suffix, options] of VARIANTS) {
  test(`collections${suffix}`, async ({ server, openApp }) => {
    const page = await openApp("/collections", options);
    await captureWithText(page, "Out there", `collections${suffix}`);
    await pressButton(page, "New collection");
    await page.getByRole("textbox", { name: "Name" }).fill("Book club");
    await captureWithText(page, "Name already used", `collection-duplicate-name${suffix}`);
    await pressButton(page, "Cancel");
    await pressButton(page, /^Out there/);
    await captureWithText(page, "Long Wave", `collection${suffix}`);
    await pressButton(page, "Delete");
    await captureWithText(page, "Delete “Out there”?", `collection-delete${suffix}`);
    await page.goto(`${process.env.PREVIEW_URL}/item/${(await server.findItem("movie", "Far Tethys")).id}`);
    await captureWithText(page, "Add to collection", `movie-with-add-to-collection${suffix}`);
    await pressButton(page, "Add to collection");
    await captureWithText(page, "Out there", `add-to-collection${suffix}`);
  });

  test(`requests${suffix}`, async ({ openApp }) => {
    const page = await openApp("/more", options);
    await captureWithText(page, "2 pending", `more${suffix}`);
    await pressButton(page, /^Requests/);
    await captureWithText(page, "Four Dark Minutes", `requests${suffix}`);
    await pressButton(page, /^Polar Station/);
    await captureWithText(page, "Edit request", `request-edit${suffix}`);
    await pressButton(page, /^Release date/);
    await captureWithText(page, "Remove date", `request-calendar${suffix}`);
    await pressButton(page, "Cancel");
    await pressButton(page, "Close");
    await pressButton(page, "New request");
    await page.getByRole("textbox", { name: "Title" }).fill("The Night Orchard");
    await captureWithText(page, "Already in your library", `request-new${suffix}`);
  });

  test(`accounts${suffix}`, async ({ openApp }) => {
    const page = await openApp("/settings", options);
    await captureWithText(page, "Playback", `settings${suffix}`);
    await pressButton(page, "PIN, Off");
    await enterPin(page, "246824");
    await captureWithText(page, "Enter it once more", `pin-setup${suffix}`);
    await enterPin(page, "68");
    await pressButton(page, "Add account");
    await submitSignIn(page, "jonah");
    await openAccountSwitcher(page);
    await captureWithText(page, "Add another server", `switch-account${suffix}`);
    await pressButton(page, /^maya/);
    await enterPin(page, "1111");
    await captureWithText(page, "Wrong PIN", `pin-entry${suffix}`);
  });
}

test("settings sheets", async ({ openApp }) => {
  const page = await openApp("/settings");
  const sheets = [
    [/^Server, /, "server"],
    [/^Quality/, "quality"],
    ["Change password", "password"],
    ["Sign out", "sign-out"],
  ];
  for (const [label, name] of sheets) {
    await pressButton(page, label);
    await expect(page.getByRole("dialog")).toBeVisible();
    await saveScreenshot(page, `settings-${name}`);
    await pressButton(page, "Close");
  }
  await saveScreenshot(page, "settings-end");
});

test("a member's empty, offline and failed states", async ({ server, openApp }) => {
  const page = await openApp("/collections", { account: await server.signIn("jonah") });
  await captureWithText(page, "No collections yet", "collections-empty");
  const reconnect = await refuseRequests(page);
  await pressButton(page, "New collection");
  await page.getByRole("textbox", { name: "Name" }).fill("Long weekend");
  await pressButton(page, "Create");
  await captureWithText(page, "Waiting to sync", "collections-offline");
  await reconnect();
  await pressButton(page, /^Long weekend, 0 items/);
  await captureWithText(page, "Nothing here yet", "collection-empty");
  const recover = await failRequests(page, /\/api\/requests/);
  await page.goto(`${process.env.PREVIEW_URL}/requests`);
  await captureWithText(page, "Server error, try again", "requests-error");
  await recover();
  await pressButton(page, "Retry");
  await pressButton(page, /^Polar Station/);
  await captureWithText(page, "Your request", "request-member");
});
