import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { SegmentCache } from "./segment-cache";

const SEGMENT = [Buffer.alloc(10)];

async function createFullCache() {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-segments-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  const cache = new SegmentCache(directory, 20);
  await cache.addSegment("first", 0, SEGMENT);
  await cache.addSegment("second", 0, SEGMENT);
  return { cache, listFiles: async () => (await readdir(directory)).sort() };
}

test("past the size limit, the least recently used file is deleted", async () => {
  const { cache, listFiles } = await createFullCache();
  cache.findSegment("first", 0);

  await cache.addSegment("first", 1, SEGMENT);

  expect(await listFiles()).toEqual(["first_0.mp4", "first_1.mp4"]);
});

test("writing a segment again evicts nothing", async () => {
  const { cache, listFiles } = await createFullCache();

  await cache.addSegment("second", 0, SEGMENT);

  expect(await listFiles()).toEqual(["first_0.mp4", "second_0.mp4"]);
});

test("concurrent writes leave no file beyond the size limit", async () => {
  const { cache, listFiles } = await createFullCache();

  await Promise.all([1, 2, 3, 4, 5].map((index) => cache.addSegment("first", index, SEGMENT)));

  expect((await listFiles()).length).toBeLessThanOrEqual(2);
});

test("removing a stream deletes only its files", async () => {
  const { cache, listFiles } = await createFullCache();

  await cache.removeStream("first");

  expect(await listFiles()).toEqual(["second_0.mp4"]);
});
