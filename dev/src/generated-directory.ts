import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { glob } from "tinyglobby";
import { REPOSITORY_DIRECTORY } from "./paths";

/** Hashes the names and contents of the files that `patterns` match, relative to the repository. */
export async function hashSources(patterns: string[]): Promise<string> {
  const filePaths = await glob(patterns, {
    cwd: REPOSITORY_DIRECTORY,
    ignore: ["**/node_modules", "**/*.test.*"],
  });
  const hash = createHash("sha256");
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(await readFile(path.join(REPOSITORY_DIRECTORY, filePath)));
  }
  return hash.digest("hex").slice(0, 16);
}

/**
 * Replaces `directory` with the output of `generate`, unless it was generated from `sourceHash`.
 * An interrupted run leaves the previous contents.
 */
export async function ensureGeneratedDirectory(
  directory: string,
  sourceHash: string,
  generate: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  const markerName = `.source-${sourceHash}`;
  if (existsSync(path.join(directory, markerName))) return;

  await mkdir(path.dirname(directory), { recursive: true });
  const outputDirectory = await mkdtemp(`${directory}-partial-`);
  try {
    await generate(outputDirectory);
    await writeFile(path.join(outputDirectory, markerName), "");
    await rm(directory, { recursive: true, force: true });
    await rename(outputDirectory, directory);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
