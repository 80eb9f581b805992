import { expect, refuseRequests, test } from "../harness";

const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getCard = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}, `) });
const getSheet = (page, name) => page.getByRole("dialog", { name });

async function listCollections(account) {
  return (await account.get("/api/collections")).body.map(({ name, itemIds }) => ({ name, itemIds }));
}

async function submitName(page, name) {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeHidden();
}

async function chooseOption(page, collectionName, option) {
  await getButton(page, `Options for ${collectionName}`).click();
  await getButton(page, option).click();
}

async function addToNewCollection(page, name) {
  await getSheet(page, "Add to collection").getByRole("button", { name: "New collection" }).click();
  await submitName(page, name);
  await expect(page.getByRole("checkbox", { name: `${name}, 1 item` })).toBeChecked();
  await getButton(page, "Done").click();
}

test("acceptance check 10: a new collection from Item Detail contains the item", async ({
  server,
  openApp,
}) => {
  const movie = await server.findItem("movie", "Far Tethys");
  const page = await openApp(`/item/${movie.id}`);

  await getButton(page, "Add to collection").click();
  await addToNewCollection(page, "Weekend");

  await expect
    .poll(() => listCollections(server.admin))
    .toContainEqual({ name: "Weekend", itemIds: [movie.id] });
});

test("acceptance check 11: a rename in airplane mode reaches the server", async ({
  server,
  openApp,
  context,
}) => {
  const page = await openApp("/collections");
  await expect(getCard(page, "Book club")).toBeVisible();

  await context.setOffline(true);
  await chooseOption(page, "Book club", "Rename");
  await submitName(page, "Reading circle");
  await expect(getButton(page, "Reading circle, Waiting to sync")).toBeVisible();
  await expect(page.getByText("1 change will sync when you reconnect")).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
  await expect
    .poll(async () => (await listCollections(server.admin)).map(({ name }) => name))
    .toContain("Reading circle");
});

test("offline edits survive a restart, and the server ends in the app's state", async ({
  server,
  openApp,
}) => {
  const member = await server.signIn("jonah");
  for (const name of ["Old", "Unwanted"]) await member.post("/api/collections", { name });
  const page = await openApp("/", { account: member });
  await expect(getCard(page, "Old")).toBeAttached();
  const addButton = page.getByRole("button", { name: /^Add .* to a collection$/ }).first();
  const title = (await addButton.getAttribute("aria-label")).slice("Add ".length, -" to a collection".length);

  const reconnect = await refuseRequests(page);
  await addButton.click();
  await addToNewCollection(page, "Trips");
  await page.getByRole("tab", { name: "Collections" }).click();
  await chooseOption(page, "Old", "Rename");
  await submitName(page, "New");
  await chooseOption(page, "Unwanted", "Delete");
  await getSheet(page, "Delete “Unwanted”?").getByRole("button", { name: "Delete" }).click();
  await page.reload();
  await expect(page.getByText("4 changes will sync when you reconnect")).toBeVisible();
  await expect(page.getByTestId("card")).toHaveText([/Trips/, /New/]);
  await reconnect();

  await expect(page.getByTestId("card")).toHaveText([/Trips1 item/, /New0 items/]);
  await expect
    .poll(async () => (await member.get("/api/collections")).body)
    .toMatchObject([
      { name: "Trips", coverItems: [{ title }] },
      { name: "New", itemIds: [] },
    ]);
});

test("a name that was taken meanwhile is shown, and the collection keeps its item", async ({
  server,
  openApp,
}) => {
  const movie = await server.findItem("movie", "Far Tethys");
  const page = await openApp(`/item/${movie.id}`);
  await expect(getButton(page, "Add to collection")).toBeVisible();

  const reconnect = await refuseRequests(page);
  await getButton(page, "Add to collection").click();
  await addToNewCollection(page, "Weekend");
  await server.admin.post("/api/collections", { name: "WEEKEND" });
  await reconnect();

  await expect(page.getByText("New collection “Weekend”: Name already used").last()).toBeVisible();
  await expect
    .poll(() => listCollections(server.admin))
    .toContainEqual({ name: "Weekend (2)", itemIds: [movie.id] });
});

test("Undo puts a removed item back at its index", async ({ server, openApp }) => {
  const collection = (await server.admin.get("/api/collections")).body.find(
    ({ name }) => name === "Out there",
  );
  const getItemIds = async () => (await server.admin.get(`/api/collections/${collection.id}`)).body.itemIds;
  const page = await openApp(`/collection/${collection.id}`);

  await getButton(page, "Remove Red Acre").click();
  await expect.poll(getItemIds).toHaveLength(collection.itemIds.length - 1);
  await getButton(page, "Undo").click();

  await expect(getButton(page, "Remove Red Acre")).toBeVisible();
  await expect.poll(getItemIds).toEqual(collection.itemIds);
});

test("deleting an open collection returns to the list", async ({ openApp }) => {
  const page = await openApp("/collections");
  await getCard(page, "Out there").click();

  await getButton(page, "Delete").click();
  await getSheet(page, "Delete “Out there”?").getByRole("button", { name: "Delete" }).click();

  await expect(getCard(page, "Rainy nights")).toBeVisible();
  await expect(getCard(page, "Out there")).toBeHidden();
});
