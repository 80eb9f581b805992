import { z } from "zod";
import { idSchema } from "./common";

export const linkModeSchema = z.enum(["shared", "separate"]);
export type LinkMode = z.infer<typeof linkModeSchema>;

export const chapterPairSchema = z.object({
  textChapterIndex: z.number().int().min(0),
  audioChapterIndex: z.number().int().min(0),
});
export type ChapterPair = z.infer<typeof chapterPairSchema>;

/**
 * How a book's text lines up with its narration. A text offset counts an EPUB's characters, without
 * white space, or a PDF's pages.
 */
export const alignmentSchema = z.object({
  textUnit: z.enum(["character", "page"]),
  textLength: z.number(),
  /** The offset of each of the ebook's chapters, by chapter index. */
  chapterOffsets: z.array(z.number()),
  durationMs: z.number(),
  /** The paired chapters in reading order. Empty when only the whole book's fraction can be mapped. */
  spans: z.array(
    chapterPairSchema.extend({
      textStart: z.number(),
      textEnd: z.number(),
      startMs: z.number(),
      endMs: z.number(),
    }),
  ),
});
export type Alignment = z.infer<typeof alignmentSchema>;
export type AlignedSpan = Alignment["spans"][number];

const editionPairSchema = z.object({ ebookId: idSchema, audiobookId: idSchema });

export const editionLinkRequestSchema = editionPairSchema.extend({
  linkMode: linkModeSchema,
  /** Replaces the automatic chapter pairs. Null returns to them, and an absent field changes nothing. */
  chapterPairs: z.array(chapterPairSchema).max(5000).nullish(),
});
export type EditionLinkRequest = z.infer<typeof editionLinkRequestSchema>;

export const editionLinkSchema = editionPairSchema.extend({
  linkMode: linkModeSchema,
  ebookTitle: z.string(),
  audiobookTitle: z.string(),
  /** False once an administrator has made or changed the link. */
  isAutomatic: z.boolean(),
  hasManualPairs: z.boolean(),
  chapterPairs: z.array(chapterPairSchema),
});
export type EditionLink = z.infer<typeof editionLinkSchema>;
