import { rm } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createJpeg } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { updateMetadataLayer } from "../catalog/metadata-layers";
import { UnreadableFileError } from "../formats/limits";
import { storeArtwork } from "./stored-artwork";
import { calculateTint } from "./tint";

const server = await startSuiteServer();
const library = await scanFiles(server, "images", {
  "large.jpg": await createJpeg("#cc2020", 900, 600),
  "other.jpg": await createJpeg("blue"),
  "replaced.jpg": await createJpeg("green"),
});
const photo = await library.getItemOfFile("large.jpg");

async function fetchWidth(url) {
  return (await sharp((await server.anonymous.get(url)).body).metadata()).width;
}

test.each([
  [300, 320],
  [320, 320],
  [99_999, 900],
])("width=%i gives an image %i pixels wide", async (width, expected) => {
  expect(await fetchWidth(`${photo.artworkUrl}&width=${width}`)).toBe(expected);
});

test("artwork may be cached forever", async () => {
  expect((await server.anonymous.get(photo.artworkUrl)).headers.get("cache-control")).toContain("immutable");
});

test("an item's signature doesn't open another item's artwork", async () => {
  const other = await library.getItemOfFile("other.jpg");

  const { status } = await server.anonymous.get(
    photo.artworkUrl.replace(photo.artworkVersion, other.artworkVersion),
  );

  expect(status).toBe(404);
});

test("a deleted cache is rebuilt", async () => {
  await fetchWidth(`${photo.artworkUrl}&width=160`);
  await rm(path.join(server.context.settings.dataDirectory, "cache"), { recursive: true });

  expect(await fetchWidth(`${photo.artworkUrl}&width=160`)).toBe(160);
});

test("a replaced image gets another URL", async () => {
  const before = await library.getItemOfFile("replaced.jpg");

  await library.write({ "replaced.jpg": await createJpeg("yellow", 70) });
  await library.rescan();

  const after = await library.getItem(before.id);
  expect(after.artworkUrl).not.toBe(before.artworkUrl);
  expect(await fetchWidth(after.artworkUrl)).toBe(70);
});

test("a thumbhash and a tint follow the scan", async () => {
  await expect
    .poll(() => library.getItem(photo.id), { timeout: 30_000 })
    .toMatchObject({ thumbhash: expect.any(String), tint: expect.stringMatching(/^#c.[12].[12].$/) });
});

test("a stored image becomes an item's artwork through an edit", async () => {
  const artworkId = await storeArtwork(server.context, await createJpeg("orange", 50));

  await updateMetadataLayer(server.database, photo.parentId, "edits", { artworkId });

  expect(await fetchWidth((await library.getItem(photo.parentId)).artworkUrl)).toBe(50);
});

test("bytes that aren't an image aren't stored", async () => {
  await expect(storeArtwork(server.context, Buffer.from("text"))).rejects.toThrow(UnreadableFileError);
});

test("a small saturated area outweighs a large grey one in the tint", () => {
  const pixels = Buffer.from([...Array(20).fill([128, 128, 128, 255]).flat(), 0, 0, 255, 255]);

  expect(calculateTint(pixels)).toBe("#0000ff");
});
