import { z } from "zod";
import { createPageSchema, idSchema, pageNumberSchema, textSchema, timestampSchema } from "./common";
import { libraryKindSchema, librarySchema } from "./libraries";

export const scanStatusSchema = z.enum(["queued", "running", "completed", "failed", "cancelled"]);
export type ScanStatus = z.infer<typeof scanStatusSchema>;

export const scanTriggerSchema = z.enum(["request", "watcher", "schedule"]);
export type ScanTrigger = z.infer<typeof scanTriggerSchema>;

export const scanSchema = z.object({
  id: idSchema,
  status: scanStatusSchema,
  trigger: scanTriggerSchema,
  /** Includes the files that were unchanged. */
  processedFileCount: z.number(),
  /** Grows while the scan lists directories. */
  totalFileCount: z.number(),
  /** New and modified files. */
  changedFileCount: z.number(),
  /** Of the changed files. */
  unreadableFileCount: z.number(),
  /** Files that this scan no longer found, without those that had moved. */
  missingFileCount: z.number(),
  error: z.string().nullable(),
  queuedAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

export const managedLibrarySchema = librarySchema.extend({
  paths: z.array(z.string()),
  /** The roots, and the mounts below them, whose disk or network mount doesn't respond. */
  unresponsivePaths: z.array(z.string()),
  /** The running scan, or else the latest one. */
  scan: scanSchema.nullable(),
});
export type ManagedLibrary = z.infer<typeof managedLibrarySchema>;

export const savedLibrarySchema = managedLibrarySchema.extend({
  /** Another library has the same name, or shares a directory. */
  warnings: z.array(z.string()),
});
export type SavedLibrary = z.infer<typeof savedLibrarySchema>;

export const createLibraryRequestSchema = z.object({
  name: textSchema.trim().min(1, "Enter a name").max(80, "Use at most 80 characters"),
  kind: libraryKindSchema,
  /** Absolute directories on the server. */
  paths: z.array(textSchema.min(1).max(1024)).min(1, "Add at least one folder").max(50),
});
export type CreateLibraryRequest = z.infer<typeof createLibraryRequestSchema>;

export const updateLibraryRequestSchema = createLibraryRequestSchema.omit({ kind: true }).partial();
export type UpdateLibraryRequest = z.infer<typeof updateLibraryRequestSchema>;

export const fileStatusSchema = z.enum(["indexed", "unreadable", "missing", "skipped"]);
export type FileStatus = z.infer<typeof fileStatusSchema>;

export const libraryFileSchema = z.object({
  rootPath: z.string(),
  /** Relative to `rootPath`. */
  path: z.string(),
  status: fileStatusSchema,
  itemId: idSchema.nullable(),
  /** Why the file is unreadable or skipped, or which of an indexed file's metadata was skipped. */
  error: z.string().nullable(),
});
export type LibraryFile = z.infer<typeof libraryFileSchema>;

export const libraryFileQuerySchema = z.object({
  page: pageNumberSchema,
  status: fileStatusSchema.optional(),
});
export type LibraryFileQuery = z.infer<typeof libraryFileQuerySchema>;

export const libraryFilePageSchema = createPageSchema(libraryFileSchema);
