import { z } from "zod";
import { idSchema } from "./common";

const pageSizeSchema = z.object({ width: z.number(), height: z.number() });
export type PageSize = z.infer<typeof pageSizeSchema>;

/** What a reader needs to fetch a book or a comic. */
export const readingManifestSchema = z.object({
  /** Changes when the file's content does, and for a PDF also when the server gains or loses a CJK font. */
  revision: z.string(),
  /**
   * An EPUB, a PDF, or for a comic a CBZ of only its pages, whose names sort in reading order. With an added
   * `sliced=true`, that has the slices of a strip in its place.
   */
  downloadUrl: z.string(),
  /** Null for an EPUB. */
  pages: z
    .object({
      count: z.number(),
      /** Replace `{index}`. Accepts the added query parameters `width`, `sliceIndex` and `sliceCount`. */
      urlTemplate: z.string(),
      /** Width divided by height, of a typical page. */
      aspectRatio: z.number(),
      /** A comic's, in pixels, with null for a damaged page. Absent while the server is still measuring them. */
      sizes: z.array(pageSizeSchema.nullable()).optional(),
    })
    .nullable(),
});
export type ReadingManifest = z.infer<typeof readingManifestSchema>;

export const pageTextSchema = z.object({ text: z.string() });

/** Every photo of a gallery in capture order, with few enough fields that 10,000 fit in one response. */
export const photoListSchema = z.object({
  /** Replace `{artworkId}`. Accepts an added `width` query parameter. */
  urlTemplate: z.string(),
  photos: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      artworkId: z.string(),
      aspectRatio: z.number(),
      thumbhash: z.string().nullable(),
    }),
  ),
});
export type PhotoList = z.infer<typeof photoListSchema>;
