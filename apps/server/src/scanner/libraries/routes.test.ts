import { existsSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { waitForScan } from "../../../test/libraries";
import { createJpeg } from "../../../test/media-fixtures";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";
import { queueScan } from "../scan-jobs";

const server = await startSuiteServer();
const { admin, temporaryDirectory } = server;
const photo = await createJpeg();

test("a member can't list libraries with their paths", async () => {
  const member = await server.createMember();

  expect((await member.get("/api/admin/libraries")).status).toBe(403);
});

test.each([
  [["media"], /absolute path/],
  [[path.join(temporaryDirectory, "absent")], /doesn't exist/],
  [[temporaryDirectory, path.join(temporaryDirectory, "data")], /is inside/],
])("the paths %j are refused with the cause", async (paths, message) => {
  const { status, body } = await admin.post("/api/admin/libraries", {
    name: "Photos",
    kind: "images",
    paths,
  });

  expect([status, body.error.message]).toEqual([400, expect.stringMatching(message)]);
});

test("a second library with the same name and directory is saved with two warnings", async () => {
  const { rootPath } = await scanFiles(server, "images", { "a.jpg": photo });

  const { status, body } = await admin.post("/api/admin/libraries", {
    name: "Images",
    kind: "images",
    paths: [rootPath],
  });

  expect([status, body.warnings]).toEqual([
    201,
    [expect.stringMatching(/already called/), expect.stringContaining(rootPath)],
  ]);
});

test("a scan reports its counts", async () => {
  const { scan } = await scanFiles(server, "images", {
    "a.jpg": photo,
    "b.jpg": "damaged",
    "notes.txt": "ignored",
  });

  expect(scan).toMatchObject({
    status: "completed",
    processedFileCount: 2,
    totalFileCount: 2,
    unreadableFileCount: 1,
  });
});

test("files can be listed by status", async () => {
  const { id } = await scanFiles(server, "images", { "a.jpg": photo, "b.jpg": "" });

  const { body } = await admin.get(`/api/admin/libraries/${id}/files?status=unreadable`);

  expect(body).toMatchObject({ totalCount: 1, items: [{ path: "b.jpg", error: "The file is empty" }] });
});

test("a cancelled scan appears in the history", async () => {
  const { id } = await scanFiles(server, "images", { "a.jpg": photo });
  await queueScan(server.database, id, "schedule", 3_600_000);

  await admin.delete(`/api/admin/libraries/${id}/scan`);

  expect((await admin.get(`/api/admin/libraries/${id}/scans`)).body).toMatchObject([
    { status: "cancelled" },
    { status: "completed" },
  ]);
});

test("a request starts a waiting scan at once", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });
  const { id } = await queueScan(server.database, library.id, "watcher", 3_600_000);

  expect(await library.rescan()).toMatchObject({ id, trigger: "request", status: "completed" });
});

test("items survive a move of the library to another root", async () => {
  const library = await scanFiles(server, "images", { "old/a.jpg": photo });
  const { id } = await library.getItemOfFile("old/a.jpg");

  await admin.patch(`/api/admin/libraries/${library.id}`, { paths: [path.join(library.rootPath, "old")] });
  await waitForScan(admin, library.id);

  expect(await library.getFile("a.jpg")).toMatchObject({ itemId: id, status: "indexed" });
});

test("removing a library leaves its media files", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });

  await admin.delete(`/api/admin/libraries/${library.id}`);

  expect((await admin.get(`/api/admin/libraries/${library.id}`)).status).toBe(404);
  expect(existsSync(path.join(library.rootPath, "a.jpg"))).toBe(true);
});
