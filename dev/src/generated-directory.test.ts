import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { ensureGeneratedDirectory } from "./generated-directory";

let parentDirectory;
let directory;

const createGenerator = (content) => (outputDirectory) =>
  writeFile(path.join(outputDirectory, "file"), content);
const readContent = () => readFile(path.join(directory, "file"), "utf8");

beforeEach(async () => {
  parentDirectory = await mkdtemp(path.join(tmpdir(), "mantel-test-"));
  directory = path.join(parentDirectory, "output");
  await ensureGeneratedDirectory(directory, "hash1", createGenerator("first"));
});
afterEach(() => rm(parentDirectory, { recursive: true }));

test("keeps a directory whose source hash is unchanged", async () => {
  await ensureGeneratedDirectory(directory, "hash1", createGenerator("second"));

  expect(await readContent()).toBe("first");
});

test("regenerates a directory whose source hash has changed", async () => {
  await ensureGeneratedDirectory(directory, "hash2", createGenerator("second"));

  expect(await readContent()).toBe("second");
});

test("keeps the previous contents when generation fails", async () => {
  const generation = ensureGeneratedDirectory(directory, "hash2", () => Promise.reject(new Error("failure")));

  await expect(generation).rejects.toThrow("failure");
  expect(await readContent()).toBe("first");
});
