import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { insertItem, insertLibrary } from "../../test/catalog-rows";
import { createJpeg } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { accounts } from "../accounts/schema";

const server = await startSuiteServer();
const { database, admin } = server;
const member = await server.createMember("jonah");
const { id: libraryId } = await insertLibrary(database);
const movie = await insertItem(database, { libraryId, title: "Rain on Calder St.", year: 2021 });
await insertItem(database, { libraryId, title: "!!!" });

async function createRequest(title, kind = "movie", account = member) {
  return `/api/requests/${(await account.post("/api/requests", { title, kind })).body.id}`;
}

const approveRequest = async (path) => (await admin.patch(path, { status: "approved" })).body;

test("a new request is pending", async () => {
  const { status, body } = await member.post("/api/requests", {
    title: " Dune ",
    kind: "ebook",
    note: "Unabridged",
  });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: "Dune",
    note: "Unabridged",
    status: "pending",
    releaseDate: null,
    username: "jonah",
  });
});

test("a member lists their own requests, and an administrator all", async () => {
  const otherMember = await server.createMember();
  await createRequest("Private", "movie", otherMember);
  const listTitles = async (account) => (await account.get("/api/requests")).body.map(({ title }) => title);

  expect(await listTitles(member)).not.toContain("Private");
  expect(await listTitles(admin)).toContain("Private");
});

test("a member can withdraw only their own request", async () => {
  const paths = [await createRequest("Own"), await createRequest("Other", "movie", admin)];

  const responses = await Promise.all(paths.map((path) => member.delete(path)));

  expect(responses.map(({ status }) => status)).toEqual([204, 404]);
});

test("a member can't edit a request", async () => {
  expect((await member.patch(await createRequest("Own"), { releaseDate: "2027-03-12" })).status).toBe(403);
});

test("a release date stays through a change of status", async () => {
  const path = await createRequest("Later");

  await admin.patch(path, { releaseDate: "2027-01-01" });

  expect((await approveRequest(path)).releaseDate).toBe("2027-01-01");
});

test.each(["2027-02-30", "0000-01-01", "2027-03-12T00:00:00Z"])(
  "the release date %s is refused",
  async (releaseDate) => {
    expect((await admin.patch(await createRequest("Later"), { releaseDate })).status).toBe(400);
  },
);

test.each([
  ["rain on calder st", "movie", "available"],
  ["Rain on Calder St. (2021)", "movie", "available"],
  ["Rain on Calder St. (1984)", "movie", "approved"],
  ["Rain on Calder St.", "ebook", "approved"],
  ["Rain", "movie", "approved"],
  ["???", "movie", "approved"],
])("approving %j as %s makes it %s", async (title, kind, status) => {
  const request = await approveRequest(await createRequest(title, kind));

  expect(request).toMatchObject({ status, itemId: status === "available" ? movie.id : null });
});

test("a scan makes an approved request available, and leaves a pending one", async () => {
  const paths = [await createRequest("Regatta", "gallery"), await createRequest("Regatta", "gallery")];
  await approveRequest(paths[0]);

  await scanFiles(server, "images", { "Regatta/start.jpg": await createJpeg() });

  expect((await member.get(paths[0])).body).toMatchObject({
    status: "available",
    item: { title: "Regatta" },
  });
  expect((await member.get(paths[1])).body.status).toBe("pending");
});

test("a library that the account may not see neither fulfils a request nor shows its item", async () => {
  const child = await server.createMember();
  const earlierPath = await createRequest(movie.title, "movie", child);
  await approveRequest(earlierPath);
  await database.update(accounts).set({ libraryIds: [] }).where(eq(accounts.id, child.id));

  const laterRequest = await approveRequest(await createRequest(movie.title, "movie", child));

  expect(laterRequest.status).toBe("approved");
  expect((await child.get(earlierPath)).body).toMatchObject({ itemId: null, item: null });
});

test("deleting an account deletes its requests", async () => {
  const formerMember = await server.createMember();
  const path = await createRequest("Gone", "movie", formerMember);

  await admin.delete(`/api/admin/users/${formerMember.id}`);

  expect((await admin.get(path)).status).toBe(404);
});
