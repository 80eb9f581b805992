import { enforceLimit, LIMITS, UnreadableFileError } from "./limits";

export interface ArchiveEntry {
  /** With forward slashes. It comes from the archive, so never use it as a file system path. */
  name: string;
  sizeBytes: number;
}

export function createEncryptedArchiveError(): UnreadableFileError {
  return new UnreadableFileError("The archive is encrypted with a password");
}

/** Collects an archive's entries, and refuses the archive as soon as it passes a limit. */
export class ArchiveEntryList {
  readonly entries: ArchiveEntry[] = [];
  private entryCount = 0;
  private expandedBytes = 0;

  add(entry: ArchiveEntry, flags: { directory: boolean; encrypted: boolean }): void {
    if (flags.encrypted) throw createEncryptedArchiveError();
    this.expandedBytes += entry.sizeBytes;
    enforceLimit("The archive's entry count", ++this.entryCount, LIMITS.archiveEntryCount);
    enforceLimit("The archive's expanded size in bytes", this.expandedBytes, LIMITS.archiveExpandedBytes);
    if (!flags.directory) this.entries.push(entry);
  }
}
