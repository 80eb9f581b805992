import { isUtf8 } from "node:buffer";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { constants, inflateRawSync } from "node:zlib";
import { fromRandomAccessReaderPromise, getFileNameLowLevel, type Entry } from "yauzl";
import { withMediaFile, type OpenFile } from "../storage/open-file";
import { ArchiveEntryList, type ArchiveEntry } from "./archive-entries";
import { runDecodeTask } from "./decode-pool";
import { enforceLimit, LIMITS, UnreadableFileError } from "./limits";
import { decodeText } from "./text";
import { ZipReader } from "./zip-reader";

/** Starts the name of each directory that reading a RAR's entry creates in the system's temporary directory. */
export const RAR_DIRECTORY_PREFIX = "mantel-rar-";

export interface Archive {
  format: "zip" | "rar";
  entries: ArchiveEntry[];
  /** With `storedByteCount`, a ZIP may give only the start of the entry, from that many bytes of the archive. */
  readEntry: (entry: ArchiveEntry, storedByteCount?: number) => Promise<Buffer>;
}

async function openZip(file: OpenFile): Promise<Archive> {
  const { size } = await file.readStats();
  const zip = await fromRandomAccessReaderPromise(new ZipReader(file), size, {
    autoClose: false,
    decodeStrings: false,
  });
  const list = new ArchiveEntryList();
  const zipEntries = new Map<string, Entry>();
  enforceLimit("The archive's entry count", zip.entryCount, LIMITS.archiveEntryCount);
  for await (const entry of zip.eachEntry()) {
    // macOS writes UTF-8 names without setting the flag for them.
    const name = isUtf8(entry.fileNameRaw)
      ? entry.fileNameRaw.toString().replaceAll("\\", "/")
      : getFileNameLowLevel(entry.generalPurposeBitFlag, entry.fileNameRaw, entry.extraFields, false);
    const flags = { directory: name.endsWith("/"), encrypted: entry.isEncrypted() };
    list.add({ name, sizeBytes: entry.uncompressedSize }, flags);
    if (!zipEntries.has(name)) zipEntries.set(name, entry);
  }
  return {
    format: "zip",
    entries: list.entries,
    async readEntry({ name }, storedByteCount = Infinity) {
      const entry = zipEntries.get(name);
      if (!entry) throw new UnreadableFileError(`The archive has no entry "${name}"`);
      // yauzl ends the stream with an error when an entry outgrows its declared size.
      enforceLimit(`The size of "${name}" in bytes`, entry.uncompressedSize, LIMITS.archiveEntryBytes);
      if (entry.compressedSize <= storedByteCount) return buffer(await zip.openReadStreamPromise(entry));
      const range = { decodeFileData: false, start: 0, end: storedByteCount };
      const start = await buffer(await zip.openReadStreamPromise(entry, range));
      return entry.compressionMethod === 0
        ? start
        : inflateRawSync(start, { finishFlush: constants.Z_SYNC_FLUSH });
    },
  };
}

/** Writes `entryNames[index]` to `outputDirectory/index`, in one pass, which a solid archive needs. */
export function extractRarEntries(
  path: string,
  entryNames: string[],
  outputDirectory: string,
): Promise<void> {
  return runDecodeTask("extractRarEntries", { path, entryNames, outputDirectory });
}

async function openRar(path: string): Promise<Archive> {
  return {
    format: "rar",
    entries: await runDecodeTask("listRarEntries", { path }),
    async readEntry({ name }) {
      const outputDirectory = await mkdtemp(join(tmpdir(), RAR_DIRECTORY_PREFIX));
      try {
        await extractRarEntries(path, [name], outputDirectory);
        return await readFile(join(outputDirectory, "0"));
      } finally {
        await rm(outputDirectory, { recursive: true, force: true });
      }
    },
  };
}

/** Opens a ZIP or RAR archive, told apart by content, for the duration of `read`. */
export function withArchive<Result>(
  path: string,
  read: (archive: Archive) => Result | Promise<Result>,
): Promise<Result> {
  return withMediaFile(path, async (file) => {
    const signature = (await file.readBytes(0, 4)).toString("latin1");
    if (signature !== "Rar!" && !signature.startsWith("PK")) {
      throw new UnreadableFileError("The file is neither a ZIP nor a RAR archive");
    }
    return read(await (signature === "Rar!" ? openRar(path) : openZip(file)));
  });
}

/** Prefers the exact name, then one that differs only in letter case or Unicode form. */
export function findEntry({ entries }: Archive, name: string): ArchiveEntry | undefined {
  const foldedName = name.normalize().toLowerCase();
  return (
    entries.find((entry) => entry.name === name) ??
    entries.find((entry) => entry.name.normalize().toLowerCase() === foldedName)
  );
}

export async function readTextEntry(archive: Archive, entry: ArchiveEntry): Promise<string> {
  enforceLimit(`The size of "${entry.name}" in bytes`, entry.sizeBytes, LIMITS.documentBytes);
  return decodeText(await archive.readEntry(entry));
}

export function readArchiveEntry(path: string, entryName: string): Promise<Buffer> {
  return withArchive(path, (archive) => {
    const entry = findEntry(archive, entryName);
    if (!entry) throw new UnreadableFileError(`The archive has no entry "${entryName}"`);
    return archive.readEntry(entry);
  });
}
