import { renameSync } from "node:fs";
import { join } from "node:path";
import type { UnrarError } from "node-unrar-js";
import { ArchiveEntryList, createEncryptedArchiveError, type ArchiveEntry } from "../archive-entries";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";

async function readEntries(path: string): Promise<ArchiveEntry[]> {
  const { createExtractorFromFile } = await import("node-unrar-js");
  const { arcHeader, fileHeaders } = (await createExtractorFromFile({ filepath: path })).getFileList();
  // The extractor closes the file only when its iterator ends, so a refusal waits for that.
  const headers = [];
  for (const header of fileHeaders) {
    if (headers.length <= LIMITS.archiveEntryCount) headers.push(header);
  }
  if (arcHeader.flags.volume) throw new UnreadableFileError("The RAR archive is split into volumes");
  const list = new ArchiveEntryList();
  for (const { name, unpSize, flags } of headers) {
    enforceLimit(`The size of "${name}" in bytes`, unpSize, LIMITS.archiveEntryBytes);
    list.add({ name, sizeBytes: unpSize }, flags);
  }
  return list.entries;
}

export function listRarEntries({ path }: { path: string }): Promise<ArchiveEntry[]> {
  return readEntries(path).catch((error: UnrarError) => {
    // With encrypted headers, unrar fails before any entry can show its flag.
    throw error.reason === "ERAR_MISSING_PASSWORD" ? createEncryptedArchiveError() : error;
  });
}

const CURRENT_FILE_NAME = "current";

interface ExtractionRequest {
  path: string;
  entryNames: string[];
  outputDirectory: string;
}

/** Output files are named by index, so no name in the archive can leave `outputDirectory`. */
export async function extractRarEntries({
  path,
  entryNames,
  outputDirectory,
}: ExtractionRequest): Promise<void> {
  const { createExtractorFromFile } = await import("node-unrar-js");
  const extractor = await createExtractorFromFile({
    filepath: path,
    targetPath: outputDirectory,
    // unrar rewrites a name such as "/1.jpg" before this, so the name that it passes identifies no entry.
    filenameTransform: () => CURRENT_FILE_NAME,
  });
  const remainingNames: (string | null)[] = [...entryNames];
  let extractedCount = 0;
  for (const { fileHeader } of extractor.extract({ files: entryNames }).files) {
    const index = remainingNames.indexOf(fileHeader.name);
    if (index < 0) continue;
    renameSync(join(outputDirectory, CURRENT_FILE_NAME), join(outputDirectory, String(index)));
    remainingNames[index] = null;
    extractedCount += 1;
  }
  if (extractedCount < entryNames.length) {
    throw new UnreadableFileError(
      `The archive holds ${extractedCount} of ${entryNames.length} requested entries`,
    );
  }
}
