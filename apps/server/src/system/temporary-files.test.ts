import { existsSync } from "node:fs";
import { mkdtemp, rm, utimes } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { writeFiles } from "../../test/media-fixtures";
import { deleteTemporaryFilesJob } from "./temporary-files";

const HOUR_SECONDS = 3600;

test.each([
  ["deletes an old RAR directory", "tmp/mantel-rar-a", 2, false],
  ["keeps a RAR directory that may be in use", "tmp/mantel-rar-a", 0, true],
  ["keeps another program's directory", "tmp/other", 2, true],
  ["deletes an old unpacked comic", "data/cache/comics/unpacking-a", 2, false],
  ["keeps a comic that is being unpacked", "data/cache/comics/unpacking-a", 0, true],
])("the daily run %s", async (_description, relativePath, ageHours, expectedToExist) => {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-test-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  vi.stubEnv("TMPDIR", path.join(directory, "tmp"));
  onTestFinished(() => void vi.unstubAllEnvs());
  const entryPath = path.join(directory, relativePath);
  await writeFiles(entryPath, { 0: "" });
  const modifiedAtSeconds = Date.now() / 1000 - ageHours * HOUR_SECONDS;
  await utimes(entryPath, modifiedAtSeconds, modifiedAtSeconds);

  const context = { settings: { dataDirectory: path.join(directory, "data") } };
  await deleteTemporaryFilesJob.run(context, {}, new AbortController().signal);

  expect(existsSync(entryPath)).toBe(expectedToExist);
});
