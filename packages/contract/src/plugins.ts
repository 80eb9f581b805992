import { z } from "zod";
import { idSchema, textSchema, timestampSchema } from "./common";
import { itemKindSchema } from "./items";
import { libraryKindSchema } from "./libraries";

/** One control of a settings form, derived from the plugin's schema. */
export const settingFieldSchema = z.object({
  name: z.string(),
  label: z.string(),
  description: z.string().nullable(),
  type: z.enum(["text", "secret", "number", "boolean"]),
  options: z.array(z.string()).nullable(),
  isRequired: z.boolean(),
  /** The saved or default value. Always null for a secret. */
  value: z.union([z.string(), z.number(), z.boolean()]).nullable(),
  isSet: z.boolean(),
});
export type SettingField = z.infer<typeof settingFieldSchema>;

export const pluginSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  capabilities: z.array(z.enum(["catalog", "acquisition"])),
  status: z.enum(["off", "connected", "failing"]),
  lastError: z.string().nullable(),
  fields: z.array(settingFieldSchema),
});
export type PluginDescription = z.infer<typeof pluginSchema>;

/** A secret that is absent keeps its saved value. */
export const pluginSettingsRequestSchema = z.object({
  settings: z.record(textSchema.max(100), z.union([textSchema.max(2000), z.number(), z.boolean()])),
});
export type PluginSettings = z.infer<typeof pluginSettingsRequestSchema>["settings"];

export const connectionTestSchema = z.object({ message: z.string() });

export const remoteLibrarySchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: libraryKindSchema,
  /** Its root directories, as the other application sees them. */
  paths: z.array(z.string()),
});
export type RemoteLibrary = z.infer<typeof remoteLibrarySchema>;

const pathSchema = textSchema.trim().min(1, "Enter a folder").max(1024);

export const connectLibraryRequestSchema = z.object({
  pluginId: z.string(),
  remoteLibraryId: textSchema.max(1024),
  name: textSchema.trim().min(1, "Enter a name").max(80, "Use at most 80 characters"),
  /** One directory, as the other application and as this server see it. */
  remotePath: pathSchema,
  localPath: pathSchema,
});
export type ConnectLibraryRequest = z.infer<typeof connectLibraryRequestSchema>;

export const connectedLibrarySchema = connectLibraryRequestSchema.extend({
  libraryId: idSchema,
  syncedAt: timestampSchema.nullable(),
  matchedItemCount: z.number(),
  error: z.string().nullable(),
});
export type ConnectedLibrary = z.infer<typeof connectedLibrarySchema>;

export const suggestionQuerySchema = z.object({ kind: itemKindSchema, q: textSchema.trim().min(2).max(200) });

/** A title that an acquisition plugin can get. */
export const suggestionReferenceSchema = z.object({
  pluginId: textSchema.max(100),
  candidateId: textSchema.max(1000),
});
export const suggestionSchema = suggestionReferenceSchema.extend({
  title: z.string(),
  year: z.number().nullable(),
  creator: z.string().nullable(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const acquisitionSchema = z.object({
  /** `waiting`: for a release or a source. `imported`: the file is there, and a scan will find it. */
  state: z.enum(["waiting", "downloading", "imported", "failed"]),
  percent: z.number().nullable(),
  error: z.string().nullable(),
});
export type Acquisition = z.infer<typeof acquisitionSchema>;
