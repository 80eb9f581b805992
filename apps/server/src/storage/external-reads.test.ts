import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { expect, onTestFinished, test } from "vitest";
import { hangFile } from "../../test/reliability/hung-files";
import { runExternalRead } from "./external-reads";
import { VolumeTimeoutError } from "./volume";
import { registerRoots, setVolumeTimeout } from "./volumes";

setVolumeTimeout(500);

async function createFileInNewRoot() {
  const rootPath = await mkdtemp(path.join(tmpdir(), "mantel-root-"));
  onTestFinished(() => rm(rootPath, { recursive: true }));
  registerRoots([rootPath]);
  await writeFile(path.join(rootPath, "file"), "content");
  return path.join(rootPath, "file");
}

function startReadThatHangs(filePath, options) {
  return runExternalRead(filePath, () => new Promise(() => void hangFile(filePath)), options);
}

test("a read whose file hangs after its start is rejected", async () => {
  await expect(startReadThatHangs(await createFileInNewRoot(), {})).rejects.toThrow(VolumeTimeoutError);
});

test("a read that hangs frees its slot for another volume", async () => {
  const limit = pLimit(1);
  await startReadThatHangs(await createFileInNewRoot(), { limit }).catch(() => undefined);

  const result = await runExternalRead(await createFileInNewRoot(), async () => "read", { limit });

  expect(result).toBe("read");
});
