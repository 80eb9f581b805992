import { z } from "zod";
import { idSchema } from "./common";

export const LIBRARY_KINDS = [
  "movies",
  "series",
  "music",
  "audiobooks",
  "books",
  "comics",
  "images",
] as const;
export const libraryKindSchema = z.enum(LIBRARY_KINDS);
export type LibraryKind = z.infer<typeof libraryKindSchema>;

export const librarySchema = z.object({ id: idSchema, name: z.string(), kind: libraryKindSchema });
export type Library = z.infer<typeof librarySchema>;
