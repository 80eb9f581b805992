import { join } from "node:path";
import type { ArtworkSource, ArtworkLocation } from "../catalog/artwork-source";
import { removeTrackSuffix } from "../catalog/track-paths";
import { MediaToolCrashError } from "../formats/ffmpeg";
import { assertImageSignature } from "../formats/image";
import { readTextFile } from "../formats/text";
import { assertFileReadable } from "../storage/external-reads";
import { VolumeTimeoutError } from "../storage/volume";
import { registerRoots } from "../storage/volumes";
import type { FileEntry } from "./directory-contents";
import { createFileLocator } from "./file-locator";
import { createContentHash } from "./fingerprints";
import { getExtension } from "./naming/names";
import { ARTWORK_EXTENSIONS, type Sidecars } from "./sidecars";

export interface FileFailure {
  message: string;
  /** The cause lies outside the file's content, so the next scan tries again. */
  isTransient: boolean;
}

function describeFailure(error: unknown): FileFailure {
  // It fails the scan, so that the files keep what is known about them.
  if (error instanceof VolumeTimeoutError) throw error;
  const { message, syscall, code, cause } = error as NodeJS.ErrnoException;
  const systemCode = syscall ? code : (cause as NodeJS.ErrnoException | undefined)?.code;
  return {
    message: syscall ? `It can't be read (${code})` : message,
    isTransient:
      error instanceof MediaToolCrashError ||
      (typeof systemCode === "string" && /^E[A-Z]+$/.test(systemCode)),
  };
}

/** Opens the files of one unit, and records what goes wrong. It throws only `VolumeTimeoutError`. */
export class UnitReader {
  readonly failures = new Map<string, FileFailure>();
  /** Problems that leave the files playable, such as a broken sidecar. */
  readonly warnings: FileFailure[] = [];

  constructor(private readonly rootPath: string) {
    registerRoots([rootPath]);
  }

  getPath(file: FileEntry): string {
    return join(this.rootPath, removeTrackSuffix(file.path));
  }

  async readMedia<Result>(
    file: FileEntry,
    read: (path: string) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (this.failures.has(file.path)) return undefined;
    if (file.error !== undefined || file.sizeBytes === 0) {
      this.failures.set(file.path, { message: file.error ?? "The file is empty", isTransient: false });
      return undefined;
    }
    try {
      return await read(this.getPath(file));
    } catch (error) {
      // A decoder reports a vanished mount as a damaged file.
      const accessError = await assertFileReadable(this.getPath(file)).catch((reason: unknown) => reason);
      this.failures.set(file.path, describeFailure(accessError ?? error));
      return undefined;
    }
  }

  /**
   * The `createContentHash` of each of `files`, with null for an unreadable one. Undefined if one has changed
   * its size since the walk.
   */
  async hashFiles(files: FileEntry[]): Promise<(string | null)[] | undefined> {
    const contentHashes: (string | null)[] = [];
    for (const file of files) {
      const contentHash = await this.readMedia(file, (path) => createContentHash(path, file.sizeBytes));
      if (contentHash === null) return undefined;
      // The tracks of one file differ by their start. The first has the hash of the file, and so continues its item.
      const suffix = file.excerpt?.startSeconds ? `@${file.excerpt.startSeconds}` : "";
      contentHashes.push(contentHash ? contentHash + suffix : null);
    }
    return contentHashes;
  }

  /** True if a read failed because the file or its mount has gone since the walk. That says nothing about the file. */
  async hasVanishedFile(): Promise<boolean> {
    const locateFile = createFileLocator();
    for (const [path, { isTransient }] of this.failures) {
      if (isTransient && (await locateFile(this.rootPath, path)).state !== "present") return true;
    }
    return false;
  }

  readonly addWarning = (error: unknown, subject = "Some metadata"): undefined => {
    const failure = describeFailure(error);
    this.warnings.push({ ...failure, message: `${subject} was skipped: ${failure.message}` });
  };

  async readSidecar<Result>(
    file: FileEntry | undefined,
    parse: (text: string) => Result,
  ): Promise<Result | undefined> {
    if (!file) return undefined;
    return readTextFile(this.getPath(file))
      .then(parse)
      .catch((error: unknown) => this.addWarning(error, file.path));
  }

  /** Leaves out the image sidecars that aren't images, so that the next source of artwork applies. */
  async discardInvalidImages(sidecars: Sidecars): Promise<Sidecars> {
    const validSidecars = { ...sidecars };
    for (const [role, file] of Object.entries(sidecars)) {
      if (!file || !ARTWORK_EXTENSIONS.includes(getExtension(file.path))) continue;
      validSidecars[role] = await assertImageSignature(this.getPath(file)).then(
        () => file,
        (error: unknown) => this.addWarning(error, file.path),
      );
    }
    return validSidecars;
  }

  createArtwork(
    file: FileEntry | undefined,
    location: ArtworkLocation = { type: "image" },
  ): ArtworkSource | undefined {
    return (
      file && {
        path: this.getPath(file),
        sizeBytes: file.sizeBytes,
        modifiedAtMs: file.modifiedAtMs,
        ...location,
      }
    );
  }
}
