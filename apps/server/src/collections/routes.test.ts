import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { insertItem, insertItems, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";
import { accounts } from "../accounts/schema";
import { collections } from "./schema";

const server = await startSuiteServer();
const { database, admin } = server;
const library = await insertLibrary(database);
const movies = await insertItems(
  database,
  Array.from({ length: 60 }, (_, index) => ({ libraryId: library.id, title: `Movie ${index}` })),
);
const movieIds = movies.map(({ id }) => id);
const [firstId, secondId, thirdId] = movieIds;

async function createCollection(itemIds = []) {
  const member = await server.createMember();
  const { body } = await member.post("/api/collections", { name: "Café", itemIds });
  const path = `/api/collections/${body.id}`;
  return { member, path, id: body.id, getItemIds: async () => (await member.get(path)).body.itemIds };
}

test("a new collection has a trimmed name, its items in order and three covers", async () => {
  const itemIds = movieIds.slice(0, 5).reverse();

  const { status, body } = await admin.post("/api/collections", { name: "  Weekend ", itemIds });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    name: "Weekend",
    itemIds,
    coverItems: itemIds.slice(0, 3).map((id) => ({ id })),
  });
});

test.each([
  ["   ", 400],
  ["x".repeat(81), 400],
  ["a\0b", 400],
  ["🎬".repeat(80), 201],
])("the name %j gets status %i", async (name, status) => {
  expect((await admin.post("/api/collections", { name })).status).toBe(status);
});

test("a name in another case and Unicode form is already used", async () => {
  const { member } = await createCollection();

  const { status, body } = await member.post("/api/collections", { name: "CAFE\u0301" });

  expect([status, body.error]).toEqual([
    409,
    { code: "collection_name_taken", message: "Name already used" },
  ]);
});

test("a rename to another collection's name is refused", async () => {
  const { member, path } = await createCollection();
  await member.post("/api/collections", { name: "Other" });

  expect((await member.patch(path, { name: "other" })).status).toBe(409);
});

test("a rename may change only the case", async () => {
  const { member, path } = await createCollection();

  expect((await member.patch(path, { name: "CAFÉ" })).body.name).toBe("CAFÉ");
});

test("concurrent replays of a creation make one collection", async () => {
  const member = await server.createMember();

  const responses = await Promise.all(
    [1, 2, 3].map(() => member.post("/api/collections", { id: "from-client", name: "Once" })),
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect((await member.get("/api/collections")).body).toMatchObject([{ id: "from-client" }]);
});

test("an unknown item creates nothing", async () => {
  const member = await server.createMember();

  const { status } = await member.post("/api/collections", {
    name: "Partial",
    itemIds: [firstId, "unknown"],
  });

  expect([status, (await member.get("/api/collections")).body]).toEqual([404, []]);
});

test("adding and removing an item are idempotent", async () => {
  const { member, path, getItemIds } = await createCollection([firstId, secondId]);

  for (const itemId of [thirdId, thirdId, firstId]) await member.put(`${path}/items/${itemId}`);
  await member.delete(`${path}/items/${secondId}`);
  const { status } = await member.delete(`${path}/items/${secondId}`);

  expect([status, await getItemIds()]).toEqual([204, [firstId, thirdId]]);
});

test("beforeItemId inserts an item in the middle", async () => {
  const { member, path, getItemIds } = await createCollection([firstId, thirdId]);

  await member.put(`${path}/items/${secondId}?beforeItemId=${thirdId}`);

  expect(await getItemIds()).toEqual([firstId, secondId, thirdId]);
});

test("items come in pages of 50", async () => {
  const { member, path } = await createCollection(movieIds);

  const { body } = await member.get(`${path}/items?page=2`);

  expect([body.totalCount, body.items.map(({ id }) => id)]).toEqual([60, movieIds.slice(50)]);
});

test("not even an administrator reaches another account's collection", async () => {
  const { path } = await createCollection([firstId]);

  const responses = await Promise.all([
    admin.get(path),
    admin.get(`${path}/items`),
    admin.patch(path, { name: "Mine" }),
    admin.put(`${path}/items/${secondId}`),
    admin.delete(`${path}/items/${firstId}`),
    admin.delete(path),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
});

test("an item of a library that the account lost is hidden, and can't be added", async () => {
  const hidden = await insertItem(database, {
    libraryId: (await insertLibrary(database)).id,
    title: "Hidden",
  });
  const { member, path } = await createCollection([hidden.id, firstId]);

  await database
    .update(accounts)
    .set({ libraryIds: [library.id] })
    .where(eq(accounts.id, member.id));

  expect((await member.get("/api/home")).body.collections).toMatchObject([
    { itemIds: [firstId], coverItems: [{ id: firstId }] },
  ]);
  expect((await member.get(`${path}/items`)).body).toMatchObject({ totalCount: 1, items: [{ id: firstId }] });
  expect((await member.put(`${path}/items/${hidden.id}`)).status).toBe(404);
});

test("deleting an account deletes its collections", async () => {
  const { member } = await createCollection([firstId]);

  await admin.delete(`/api/admin/users/${member.id}`);

  expect(await database.$count(collections, eq(collections.accountId, member.id))).toBe(0);
});
