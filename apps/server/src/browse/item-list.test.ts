import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { insertItem, insertItems, insertLibrary, insertProgress } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { progressRecords } from "../progress/schema";

const server = await startSuiteServer();
const { database, admin } = server;

async function createLibrary(values, kind = "movies") {
  const library = await insertLibrary(database, kind);
  const rows = await insertItems(
    database,
    values.map((value) => ({ libraryId: library.id, ...value })),
  );
  return { libraryId: library.id, rows };
}

async function listTitles(query, client = admin) {
  const { body } = await client.get(`/api/items?${query}`);
  return body.items.map(({ title }) => title);
}

test("titles sort without a leading article and with numbers in order", async () => {
  const { libraryId } = await createLibrary(
    ["The Zebra", "Room 10", "Élan", "Room 2", "A Pond"].map((title) => ({ title })),
  );

  expect(await listTitles(`libraryId=${libraryId}`)).toEqual([
    "Élan",
    "A Pond",
    "Room 2",
    "Room 10",
    "The Zebra",
  ]);
});

test.each([
  ["desc", ["New", "Old", "Unknown"]],
  ["asc", ["Old", "New", "Unknown"]],
])("items without a year come last in %s year order", async (order, expectedTitles) => {
  const { libraryId } = await createLibrary([
    { title: "Unknown" },
    { title: "Old", year: 1960 },
    { title: "New", year: 2020 },
  ]);

  expect(await listTitles(`libraryId=${libraryId}&sort=year&order=${order}`)).toEqual(expectedTitles);
});

test.each(["title", "dateAdded", "year"])(
  "pages by %s hold each item once when all items tie",
  async (sort) => {
    const { libraryId, rows } = await createLibrary(Array.from({ length: 120 }, () => ({ title: "Same" })));

    const pages = await Promise.all(
      [1, 2, 3].map((page) => admin.get(`/api/items?libraryId=${libraryId}&sort=${sort}&page=${page}`)),
    );

    const listedIds = pages.flatMap(({ body }) => body.items.map(({ id }) => id));
    expect(listedIds.sort()).toEqual(rows.map(({ id }) => id).sort());
  },
);

test("a page of several libraries continues their merged order", async () => {
  const numbers = Array.from({ length: 60 }, (_, index) => index);
  for (const remainder of [0, 1]) {
    const values = numbers.filter((number) => number % 2 === remainder);
    await createLibrary(
      values.map((number) => ({ kind: "audiobook", title: `Part ${number}` })),
      "audiobooks",
    );
  }

  const titles = await listTitles("libraryKind=audiobooks&sort=title&page=2");

  expect(titles).toEqual(numbers.slice(50).map((number) => `Part ${number}`));
});

test("a kind without a library has an empty page", async () => {
  const { body } = await admin.get("/api/items?libraryKind=images");

  expect(body).toMatchObject({ items: [], totalCount: 0 });
});

test("a page past the end is empty and has the total", async () => {
  const { libraryId } = await createLibrary([{ title: "Only" }]);

  const { body } = await admin.get(`/api/items?libraryId=${libraryId}&page=9`);

  expect(body).toEqual({ items: [], page: 9, pageSize: 50, totalCount: 1 });
});

test("several genres match any of them", async () => {
  const { libraryId } = await createLibrary([
    { title: "A", genres: ["Drama"] },
    { title: "B", genres: ["Comedy"] },
    { title: "C", genres: ["Crime", "Mystery"] },
  ]);

  expect(await listTitles(`libraryId=${libraryId}&genre=Drama&genre=Mystery`)).toEqual(["A", "C"]);
});

test("unwatched excludes only what this account completed", async () => {
  const member = await server.createMember();
  const { libraryId, rows } = await createLibrary([
    { title: "Mine" },
    { title: "Started" },
    { title: "Theirs" },
  ]);
  await insertProgress(database, { accountId: admin.id, itemId: rows[0].id, percent: 100 });
  await insertProgress(database, { accountId: admin.id, itemId: rows[1].id, percent: 40 });
  await insertProgress(database, { accountId: member.id, itemId: rows[2].id, percent: 100 });

  expect(await listTitles(`libraryId=${libraryId}&unwatched=true`)).toEqual(["Started", "Theirs"]);
});

test("children are listed in their natural order", async () => {
  const { libraryId, rows } = await createLibrary([{ title: "Album", kind: "album" }], "music");
  const track = { libraryId, parentId: rows[0].id, kind: "track" };
  await insertItems(database, [
    { ...track, title: "Alpha", orderKey: "2" },
    { ...track, title: "Omega", orderKey: "1" },
  ]);

  expect(await listTitles(`parentId=${rows[0].id}`)).toEqual(["Omega", "Alpha"]);
});

test("a missing item is hidden", async () => {
  const { libraryId } = await createLibrary([{ title: "Gone", missing: true }, { title: "Here" }]);

  expect(await listTitles(`libraryId=${libraryId}`)).toEqual(["Here"]);
});

test("an item holds no internal column", async () => {
  const { rows } = await createLibrary([{ title: "Plain" }]);

  const { body } = await admin.get(`/api/items/${rows[0].id}`);

  expect(body).not.toHaveProperty("naturalKey");
});

test("an account sees only its libraries", async () => {
  const allowed = await createLibrary([{ title: "Allowed" }]);
  await createLibrary([{ title: "Restricted" }]);
  const member = await server.createMember();
  await database
    .update(accounts)
    .set({ libraryIds: [allowed.libraryId] })
    .where(eq(accounts.id, member.id));

  expect(await listTitles("libraryKind=movies", member)).toEqual(["Allowed"]);
});

test("a restricted item looks like an unknown ID", async () => {
  const { rows } = await createLibrary([{ title: "Restricted" }]);
  const member = await server.createMember();
  await database.update(accounts).set({ libraryIds: [] }).where(eq(accounts.id, member.id));

  const restricted = await member.get(`/api/items/${rows[0].id}`);

  expect(restricted).toMatchObject({ status: 404, body: (await member.get("/api/items/unknown")).body });
});

test("genres are listed once each, in order", async () => {
  const { libraryId } = await createLibrary([
    { title: "A", genres: ["Mystery", "Drama"] },
    { title: "B", genres: ["Drama"] },
  ]);

  expect((await admin.get(`/api/genres?libraryId=${libraryId}`)).body).toEqual(["Drama", "Mystery"]);
});

test("books are grouped by author", async () => {
  const book = { kind: "ebook" };
  const { libraryId } = await createLibrary(
    [
      { ...book, title: "A", author: "Weyl" },
      { ...book, title: "B", author: "Marsh" },
      { ...book, title: "C", author: "Weyl" },
      { ...book, title: "D" },
    ],
    "books",
  );

  const { body } = await admin.get(`/api/item-groups?libraryId=${libraryId}&by=author`);

  expect(body.items).toMatchObject([
    { name: "Marsh", itemCount: 1, items: [{ title: "B" }] },
    { name: "Weyl", itemCount: 2, items: [{ title: "A" }, { title: "C" }] },
  ]);
});

test("a comic's detail names the next issue", async () => {
  const issue = { kind: "comic", seriesTitle: "Ring Patrol" };
  const { libraryId, rows } = await createLibrary([{ ...issue, title: "#1", orderKey: "1" }], "comics");
  await insertItem(database, { ...issue, libraryId, title: "#2", orderKey: "2" });

  expect((await admin.get(`/api/items/${rows[0].id}`)).body.nextItem.title).toBe("#2");
});

test("the total follows the library and the account's progress", async () => {
  const { libraryId, rows } = await createLibrary([{ title: "First" }]);
  const getTotal = async () =>
    (await admin.get(`/api/items?libraryId=${libraryId}&unwatched=true`)).body.totalCount;
  const totals = [await getTotal()];

  await insertItem(database, { libraryId, title: "Second" });
  totals.push(await getTotal());
  await insertProgress(database, { accountId: admin.id, itemId: rows[0].id, percent: 100 });
  totals.push(await getTotal());

  expect(totals).toEqual([1, 2, 1]);
});

test("the totals of both libraries follow an item that a statement moves", async () => {
  const source = await createLibrary([{ title: "Moved" }]);
  const target = await createLibrary([{ title: "Kept" }]);
  const getTotal = async ({ libraryId }) =>
    (await admin.get(`/api/items?libraryId=${libraryId}`)).body.totalCount;
  await Promise.all([source, target].map(getTotal));

  await database.update(items).set({ libraryId: target.libraryId }).where(eq(items.id, source.rows[0].id));

  expect(await Promise.all([source, target].map(getTotal))).toEqual([0, 2]);
});

test("an account doesn't get another's cached unwatched total", async () => {
  const { libraryId, rows } = await createLibrary([{ title: "Watched" }]);
  const path = `/api/items?libraryId=${libraryId}&unwatched=true`;
  await insertProgress(database, { accountId: admin.id, itemId: rows[0].id, percent: 100 });
  await admin.get(path);

  const member = await server.createMember();

  expect((await member.get(path)).body.totalCount).toBe(1);
});

test("the unwatched total follows an item that is no longer completed", async () => {
  const { libraryId, rows } = await createLibrary([{ title: "Watched" }]);
  const path = `/api/items?libraryId=${libraryId}&unwatched=true`;
  await insertProgress(database, { accountId: admin.id, itemId: rows[0].id, percent: 100 });
  await admin.get(path);

  await database
    .update(progressRecords)
    .set({ completed: false })
    .where(eq(progressRecords.itemId, rows[0].id));

  expect((await admin.get(path)).body.totalCount).toBe(1);
});

test("the genres follow an administrator's edit", async () => {
  const { libraryId, rows } = await createLibrary([{ title: "A", genres: ["Drama"] }]);
  await admin.get(`/api/genres?libraryId=${libraryId}`);

  await admin.patch(`/api/admin/items/${rows[0].id}`, { genres: ["Comedy"] });

  expect((await admin.get(`/api/genres?libraryId=${libraryId}`)).body).toEqual(["Comedy"]);
});

test("the unwatched total follows a swap of completed items", async () => {
  const { libraryId, rows } = await createLibrary([
    { title: "Drama", genres: ["Drama"] },
    { title: "Comedy", genres: ["Comedy"] },
  ]);
  const path = `/api/items?libraryId=${libraryId}&genre=Drama&unwatched=true`;
  const session = { sessionId: "session", clientSessionStartedAt: new Date(0) };
  const writePercent = (item, percent) =>
    admin.put(`/api/progress/${item.id}`, { ...session, positionMs: 0, percent });
  await writePercent(rows[0], 100);
  await writePercent(rows[1], 10);
  await admin.get(path);

  await writePercent(rows[0], 10);
  await writePercent(rows[1], 100);

  expect((await admin.get(path)).body.totalCount).toBe(1);
});

test("the authors follow a new book", async () => {
  const { libraryId } = await createLibrary([{ kind: "ebook", title: "First", author: "Oak" }], "books");
  const path = `/api/item-groups?libraryId=${libraryId}&by=author`;
  await admin.get(path);

  await insertItem(database, { libraryId, kind: "ebook", title: "Second", author: "Ash" });

  expect((await admin.get(path)).body.items.map(({ name }) => name)).toEqual(["Ash", "Oak"]);
});

test("an item's times are in UTC with milliseconds", async () => {
  const capturedAt = new Date("1880-05-01T12:00:00.500Z");
  const { rows } = await createLibrary([{ title: "Plate", capturedAt }]);

  const { body } = await admin.get(`/api/items/${rows[0].id}`);

  expect(body.capturedAt).toBe("1880-05-01T12:00:00.500Z");
});
