import { execFileSync } from "node:child_process";
import { closeSync, constants, linkSync, openSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import { onTestFinished } from "vitest";

/**
 * Replaces the file with a FIFO that has no writer, so that `open` blocks its thread in the kernel, as on a hung
 * mount. The returned function restores the file and ends those calls; it also runs when the test ends.
 */
export function hangFile(filePath: string) {
  const createHiddenPath = (suffix: string) =>
    path.join(path.dirname(filePath), `.${path.basename(filePath)}.${suffix}`);
  const [originalPath, fifoPath] = [createHiddenPath("original"), createHiddenPath("fifo")];
  execFileSync("mkfifo", [fifoPath]);
  renameSync(filePath, originalPath);
  linkSync(fifoPath, filePath);

  let isRestored = false;
  function restoreFile() {
    if (isRestored) return;
    isRestored = true;
    renameSync(originalPath, filePath);
    closeSync(openSync(fifoPath, constants.O_RDWR));
    rmSync(fifoPath);
  }
  onTestFinished(restoreFile);
  return restoreFile;
}
