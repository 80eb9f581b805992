import { z } from "zod";
import { idSchema } from "./common";
import { itemSchema } from "./items";
import { playbackRequestSchema, playbackSessionSchema } from "./playback";
import { readingManifestSchema } from "./reading";

export const MAXIMUM_DOWNLOAD_ITEM_COUNT = 10_000;

const limitsSchema = playbackRequestSchema.pick({ maxHeight: true, maxBitrate: true });
const choicesSchema = playbackRequestSchema.pick({
  profile: true,
  versionId: true,
  audioTrack: true,
  audioLanguage: true,
  subtitleLanguage: true,
});

/**
 * `itemId` names a movie, an episode, a track, an audiobook, an ebook, a comic or a gallery. While the files are
 * unchanged, a repeated request of one login gives the same download, and prepares it again if it had failed.
 */
export const downloadRequestSchema = choicesSchema.extend({ itemId: idSchema, ...limitsSchema.shape });
export type DownloadRequest = z.infer<typeof downloadRequestSchema>;

export const downloadFileSchema = z.object({
  /** `media` is what plays or opens: a video, a part of an audiobook, a book, an archive of pages or a photo. */
  role: z.enum(["media", "subtitle", "artwork", "backdrop"]),
  /** A file name with the format's extension. Files with equal names have equal bytes. */
  name: z.string().regex(/^[\w-]+\.\w+$/),
  /** Supports Range, and stays the same until the download expires. 410 once the source has changed. */
  url: z.string(),
  sizeBytes: z.number(),
  /** The item that the file shows: the download's, a parent for its artwork, or a gallery's photo. */
  itemId: idSchema,
  /** The ID that a position names a part of an audiobook by, and where that part begins. */
  partId: idSchema.optional(),
  startMs: z.number().optional(),
  /** The `index` of a subtitle's track. */
  trackIndex: z.number().optional(),
  /** A ZIP of page images, whose names sort in reading order. */
  isArchive: z.boolean().optional(),
});
export type DownloadFile = z.infer<typeof downloadFileSchema>;

export const downloadSchema = z.object({
  id: idSchema,
  status: z.enum(["preparing", "ready", "failed"]),
  /** Of the preparation. 0 while it waits for its turn. */
  percent: z.number(),
  error: z
    .object({ code: z.enum(["conversion_failed", "server_disk_full"]), message: z.string() })
    .nullable(),
  /** Empty until `status` is `ready`. */
  files: z.array(downloadFileSchema),
  /** For video and audio. It lists only the tracks that `files` have, without URLs. */
  playback: playbackSessionSchema
    .pick({
      itemId: true,
      versionId: true,
      mode: true,
      reason: true,
      video: true,
      audio: true,
      audioTrack: true,
      subtitleTrack: true,
      audioTracks: true,
      subtitleTracks: true,
    })
    .nullable(),
  /** For an ebook or a comic. */
  reading: z
    .object({
      revision: z.string(),
      pages: readingManifestSchema.shape.pages.unwrap().omit({ urlTemplate: true }).nullable(),
    })
    .nullable(),
});
export type Download = z.infer<typeof downloadSchema>;

export const downloadTargetSchema = z.object({
  /** `item` includes an item's descendants. `bookSeries` is every book or comic in the series of the item. */
  type: z.enum(["item", "bookSeries", "collection"]),
  id: idSchema,
});
export type DownloadTarget = z.infer<typeof downloadTargetSchema>;

export const downloadEstimateRequestSchema = choicesSchema.extend({
  target: downloadTargetSchema,
  /** For music and audiobooks, `maxAudioBitrate` takes the place of `maxBitrate`. */
  limits: z
    .array(limitsSchema.extend({ maxAudioBitrate: limitsSchema.shape.maxBitrate }))
    .min(1)
    .max(8),
});
export type DownloadEstimateRequest = z.infer<typeof downloadEstimateRequestSchema>;

/** What can be downloaded of one target, in its natural order. */
export const downloadEstimatesSchema = z.array(
  z.object({
    item: itemSchema,
    /** One for each of the request's `limits`. `isConverted` sizes are approximate. */
    sizes: z.array(z.object({ sizeBytes: z.number(), isConverted: z.boolean() })),
    /** Of the original video. */
    width: z.number().nullable(),
    height: z.number().nullable(),
    audioLanguageName: z.string().nullable(),
    subtitleLanguageNames: z.array(z.string()),
  }),
);
export type DownloadEstimates = z.infer<typeof downloadEstimatesSchema>;

export const downloadAccessRequestSchema = z.object({
  itemIds: z.array(idSchema).max(MAXIMUM_DOWNLOAD_ITEM_COUNT),
});

/** In the order of `itemIds`. `missing`: the server no longer has the item or its file. `revoked`: the account may not see it. */
export const downloadAccessSchema = z.array(z.enum(["allowed", "missing", "revoked"]));
export type DownloadAccess = z.infer<typeof downloadAccessSchema>;
