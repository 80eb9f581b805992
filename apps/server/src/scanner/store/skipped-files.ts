import { and, eq, sql } from "drizzle-orm";
import type { LibraryRow } from "../../catalog/library-schema";
import type { Database } from "../../database/connection";
import { describeUnsupportedDirectory, describeUnsupportedFile } from "../naming/unsupported";
import { skippedFiles } from "../schema";
import type { DirectoryListing } from "../walk";
import { upsertRows } from "./upsert";

type SkippedFile = typeof skippedFiles.$inferSelect;

function createKey({ rootPath, relativePath, reason }: Omit<SkippedFile, "libraryId">): string {
  return `${rootPath}\0${relativePath}\0${reason}`;
}

/** Collects, from names alone, the media that a walk of `library` passes over. */
export class SkippedFileCollector {
  private readonly files = new Map<string, SkippedFile>();
  private readonly unreadablePrefixes: string[] = [];

  constructor(private readonly library: LibraryRow) {}

  readonly addListing = (listing: DirectoryListing): void => {
    const { rootPath } = listing;
    const addPaths = (paths: string[], describe: (name: string) => string | undefined): void => {
      for (const relativePath of paths) {
        const reason = describe(relativePath.slice(relativePath.lastIndexOf("/") + 1));
        const file = reason && { libraryId: this.library.id, rootPath, relativePath, reason };
        if (file) this.files.set(createKey(file), file);
      }
    };
    addPaths(listing.otherFilePaths, (name) => describeUnsupportedFile(this.library.kind, name));
    addPaths(listing.skippedDirectoryPaths, describeUnsupportedDirectory);
    for (const { path } of listing.unreadableDirectories)
      this.unreadablePrefixes.push(`${rootPath}\0${path}/`);
  };

  /** Writes the difference to the stored rows, after a whole walk. Those below an unreadable directory stay. */
  async storeChanges(database: Database): Promise<void> {
    const { libraryId, rootPath, relativePath, reason } = skippedFiles;
    const isInLibrary = eq(libraryId, this.library.id);
    const storedFiles = await database
      .select({ rootPath, relativePath, reason })
      .from(skippedFiles)
      .where(isInLibrary);
    const newFiles = new Map(this.files);
    const vanishedFiles = storedFiles.filter((file) => {
      const key = createKey(file);
      return !newFiles.delete(key) && !this.unreadablePrefixes.some((prefix) => key.startsWith(prefix));
    });
    if (vanishedFiles.length > 0) {
      const isVanished = sql`(${rootPath}, ${relativePath}) in (
        select * from json_to_recordset(${JSON.stringify(vanishedFiles)}::json) as file("rootPath" text, "relativePath" text))`;
      await database.delete(skippedFiles).where(and(isInLibrary, isVanished));
    }
    await upsertRows(database, skippedFiles, [...newFiles.values()], "ignore");
  }
}
