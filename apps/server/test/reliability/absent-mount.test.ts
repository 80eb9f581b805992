import { expect, test } from "vitest";
import { createAudio, createEpub } from "../media-fixtures";
import { HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";

const server = await startSuiteServer();
const { admin } = server;
const sound = await createAudio();
const profile = { ...HLS_PROFILE, containers: ["mp3"], audioCodecs: ["mp3"] };
const UNAVAILABLE = { status: 404, body: { error: { code: "file_unavailable" } } };

async function createAbsentItem(kind, fileName, content) {
  const library = await scanFiles(server, kind, { [fileName]: content });
  const { itemId } = await library.getFile(fileName);
  await library.remove(fileName);
  return itemId;
}

test.each(["music", "audiobooks"])("a playback request for %s reports an absent mount", async (kind) => {
  const itemId = await createAbsentItem(kind, "a.mp3", sound);

  expect(await admin.post(`/api/playback/${itemId}`, { profile })).toMatchObject(UNAVAILABLE);
});

test("an EPUB's manifest reports an absent mount", async () => {
  const itemId = await createAbsentItem("books", "a.epub", await createEpub());

  expect(await admin.get(`/api/items/${itemId}/reading`)).toMatchObject(UNAVAILABLE);
});
