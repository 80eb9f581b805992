import { mkdtemp, readdir, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { writeFiles } from "../test/media-fixtures";
import { DiskCache } from "./disk-cache";

const CONTENT = Buffer.alloc(100);

/** Each file has 100 bytes, and they were last used in the order of `filePaths`. The budget holds two of them. */
async function createCache(filePaths) {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-cache-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFiles(directory, Object.fromEntries(filePaths.map((filePath) => [filePath, CONTENT])));
  for (const [index, filePath] of filePaths.entries()) {
    for (const usedPath of [filePath, path.dirname(filePath)])
      await utimes(path.join(directory, usedPath), index + 1, index + 1);
  }
  const listFiles = async () =>
    (await readdir(directory, { recursive: true })).filter((name) => name.includes(".")).sort();
  return { cache: new DiskCache(directory, 250, pino({ level: "silent" })), listFiles };
}

test("the least recently used entries of all caches are evicted", async () => {
  const { cache, listFiles } = await createCache([
    "videos/a/subtitle-2.vtt",
    "comics/b.cbz",
    "streams/c.mp4",
    "artwork/dd/d/96.jpeg",
  ]);

  await cache.trim();

  expect(await listFiles()).toEqual(["artwork/dd/d/96.jpeg", "streams/c.mp4"]);
});

test("a use protects an entry from eviction", async () => {
  const { cache, listFiles } = await createCache(["comics/a.cbz", "comics/b.cbz", "comics/c.cbz"]);

  await cache.markUsed(cache.getPath("comics", "a.cbz"));
  await cache.trim();

  expect(await listFiles()).toEqual(["comics/a.cbz", "comics/c.cbz"]);
});

test("a video's files are evicted together", async () => {
  const { cache, listFiles } = await createCache(["videos/a/0.jpg", "videos/a/1.jpg", "comics/b.cbz"]);

  await cache.trim();

  expect(await listFiles()).toEqual(["comics/b.cbz"]);
});

test("a write evicts what another process has cached", async () => {
  const { cache, listFiles } = await createCache(["comics/a.cbz", "comics/b.cbz"]);

  await cache.writeFile(cache.getPath("videos", "c", "0.jpg"), CONTENT);

  await expect.poll(listFiles).toEqual(["comics/b.cbz", "videos/c/0.jpg"]);
});

test("an unfinished conversion isn't evicted", async () => {
  const filePaths = ["comics/unpacking-a/0.jpg", "comics/unpacking-a/1.jpg", "comics/unpacking-a/2.jpg"];
  const { cache, listFiles } = await createCache(filePaths);

  await cache.trim();

  expect(await listFiles()).toEqual(filePaths);
});
