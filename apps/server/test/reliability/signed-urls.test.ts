import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { findLoginByToken } from "../../src/accounts/logins";
import { createSignedUrl } from "../../src/accounts/signed-urls";
import { mediaFiles } from "../../src/catalog/schema";
import { insertItem, insertLibrary } from "../catalog-rows";
import { startSuiteServer } from "../suite-server";

const server = await startSuiteServer();
const { database, anonymous } = server;
const library = await insertLibrary(database);

async function insertFile(relativePath) {
  await writeFile(path.join(server.temporaryDirectory, relativePath), "0123456789");
  const item = await insertItem(database, { libraryId: library.id, title: relativePath });
  const values = {
    libraryId: library.id,
    itemId: item.id,
    rootPath: server.temporaryDirectory,
    relativePath,
  };
  const [file] = await database
    .insert(mediaFiles)
    .values({ ...values, sizeBytes: 10, modifiedAtMs: 0, status: "indexed", container: "mp4" })
    .returning();
  return file;
}

async function signFileUrl(client, file) {
  return createSignedUrl(await findLoginByToken(database, client.token), `/api/files/${file.id}/original`);
}

const file = await insertFile("100% #1?...mp4");

test("a signed URL serves a byte range without a header", async () => {
  const response = await anonymous.get(await signFileUrl(server.admin, file), { range: "bytes=2-4" });

  expect([response.status, response.body.toString()]).toEqual([206, "234"]);
});

test("a range past the end gets 416", async () => {
  expect((await anonymous.get(await signFileUrl(server.admin, file), { range: "bytes=50-" })).status).toBe(
    416,
  );
});

test("a signature doesn't open another file", async () => {
  const otherFile = await insertFile("other.mp4");
  const url = (await signFileUrl(server.admin, file)).replace(file.id, otherFile.id);

  expect((await anonymous.get(url)).status).toBe(401);
});

test("a signature doesn't open a member route", async () => {
  const url = createSignedUrl(await findLoginByToken(database, server.admin.token), "/api/home");

  expect((await anonymous.get(url)).status).toBe(401);
});

test("a signed URL ends with its login", async () => {
  const member = await server.createMember();
  const url = await signFileUrl(member, file);

  await member.post("/api/auth/logout");

  expect((await anonymous.get(url)).status).toBe(401);
});
