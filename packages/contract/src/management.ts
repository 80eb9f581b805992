import { z } from "zod";
import { createUserRequestSchema, newPasswordSchema, userSchema, usernameSchema } from "./accounts";
import { idSchema, textSchema, timestampSchema } from "./common";
import { itemSchema } from "./items";
import {
  createValueSchema,
  mapMetadataFields,
  type MetadataShape,
  type PartialMetadata,
} from "./metadata-fields";
import { playbackModeSchema } from "./playback";

export const serverNameSchema = textSchema.trim().min(1, "Enter a name").max(60, "Use at most 60 characters");

export const setupStatusSchema = z.object({ isRequired: z.boolean() });

export const setupRequestSchema = z.object({
  code: z.string().trim().min(1, "Enter the code from the server’s log").max(100),
  serverName: serverNameSchema,
  username: usernameSchema,
  password: newPasswordSchema,
});
export type SetupRequest = z.infer<typeof setupRequestSchema>;

export const MANAGEMENT_PAGES = ["libraries", "plugins", "scans", "users"] as const;
export type ManagementPage = (typeof MANAGEMENT_PAGES)[number];

export const managementLinkRequestSchema = z.object({
  page: z.enum(MANAGEMENT_PAGES).default("libraries"),
});
export type ManagementLinkRequest = z.infer<typeof managementLinkRequestSchema>;
export const managementLinkSchema = z.object({ url: z.string() });

export const deviceSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const managedUserSchema = userSchema.extend({
  /** Null means every library, also those added later. It has no effect while `isAdmin` is true. */
  libraryIds: z.array(idSchema).nullable(),
  devices: z.array(deviceSchema),
});
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const updateUserRequestSchema = z.object({
  isAdmin: z.boolean().optional(),
  libraryIds: createUserRequestSchema.shape.libraryIds,
  /** Also signs the user out everywhere. */
  password: newPasswordSchema.optional(),
});
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const directoryListingSchema = z.object({
  path: z.string(),
  parentPath: z.string().nullable(),
  directories: z.array(z.object({ name: z.string(), path: z.string() })),
});
export type DirectoryListing = z.infer<typeof directoryListingSchema>;

const lossSchema = z.object({
  itemCount: z.number(),
  progressCount: z.number(),
  editedItemCount: z.number(),
});
export type Loss = z.infer<typeof lossSchema>;

export const librarySummarySchema = z.object({
  fileCount: z.number(),
  unreadableFileCount: z.number(),
  missingFileCount: z.number(),
  /** Media in a format that the library doesn't read. */
  skippedFileCount: z.number(),
  /** What removing the library deletes. */
  removal: lossSchema,
  /** What purging its missing files deletes, without those of `emptyDirectories`. */
  purge: lossSchema,
  /** Directories that held missing files and are now empty, as an absent mount is. Each `path` is absolute. */
  emptyDirectories: z.array(z.object({ path: z.string(), fileCount: z.number() })),
  purgeWithEmptyDirectories: lossSchema,
});
export type LibrarySummary = z.infer<typeof librarySummarySchema>;

export const purgeRequestSchema = z.object({
  /** The paths among the summary's `emptyDirectories` whose files are purged too. */
  emptyDirectories: z.array(textSchema).default([]),
});

/** An absent field stays as it is, and null clears it. */
export const itemEditRequestSchema = z
  .object(
    mapMetadataFields<MetadataShape<Required<PartialMetadata>>>((field) =>
      field.isRequired ? createValueSchema(field) : createValueSchema(field).nullable(),
    ),
  )
  .partial();
export type ItemEditRequest = z.infer<typeof itemEditRequestSchema>;

export const managedItemSchema = itemSchema.extend({ isEdited: z.boolean(), filePaths: z.array(z.string()) });
export type ManagedItem = z.infer<typeof managedItemSchema>;

export const activePlaybackSchema = z.object({
  id: idSchema,
  username: z.string(),
  deviceName: z.string().nullable(),
  item: itemSchema,
  percent: z.number().nullable(),
  mode: playbackModeSchema,
  reason: z.string().nullable(),
});
export type ActivePlayback = z.infer<typeof activePlaybackSchema>;

export const storageUseSchema = z.object({
  storage: z.array(z.object({ name: z.string(), sizeBytes: z.number() })),
  /** The disk that holds the data directory. */
  disk: z.object({ freeBytes: z.number(), totalBytes: z.number() }),
});
export type StorageUse = z.infer<typeof storageUseSchema>;

/** A part that the server's build of ffmpeg lacks. */
export const ffmpegProblemSchema = z.object({ title: z.string(), description: z.string() });
export type FfmpegProblem = z.infer<typeof ffmpegProblemSchema>;

export const BACKUP_REASONS = ["daily", "manual", "migration"] as const;
export const backupSchema = z.object({
  id: z.string(),
  reason: z.enum(BACKUP_REASONS),
  createdAt: timestampSchema,
  sizeBytes: z.number(),
});
export type Backup = z.infer<typeof backupSchema>;

/** Takes an address as people type or paste it: without a scheme, or as the address of a management page. */
const publicUrlSchema = textSchema
  .trim()
  .max(2000, "Use at most 2,000 characters")
  .transform((text, context) => {
    if (text === "") return null;
    const address = text.includes("://") ? text : `https://${text}`;
    const url = z.url({ normalize: true }).safeParse(address).data ?? "";
    // The pattern excludes credentials and the spaces that Chromium encodes in a host. It leaves out a query and a fragment.
    const [, origin, path = ""] = /^(https?:\/\/[^/@%]+)(\/[^?#]*)/.exec(url) ?? [];
    if (origin) return origin + path.replace(/\/admin(\/.*)?$/, "").replace(/\/+$/, "");
    context.addIssue("Enter an address such as https://home.example.org");
    return z.NEVER;
  });

export const serverSettingsSchema = z.object({
  name: serverNameSchema,
  publicUrl: publicUrlSchema.nullable(),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;
