import { z } from "zod";
import { idSchema } from "./common";

const nameListSchema = z.array(z.string().max(40)).max(100);

export const deviceProfileSchema = z.object({
  /** File extensions, or `hls`. */
  containers: nameListSchema,
  /** ffprobe codec names. */
  videoCodecs: nameListSchema,
  audioCodecs: nameListSchema,
  maxWidth: z.number().int().positive(),
  maxHeight: z.number().int().positive(),
  lossless: z.boolean(),
});
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;

export const playbackRequestSchema = z.object({
  profile: deviceProfileSchema,
  versionId: idSchema.optional(),
  audioTrack: z.number().int().min(0).optional(),
  subtitleTrack: z.number().int().min(0).nullish(),
  maxHeight: z.number().int().positive().optional(),
  maxBitrate: z.number().int().positive().optional(),
});
export type PlaybackRequest = z.infer<typeof playbackRequestSchema>;

export const playbackModeSchema = z.enum(["direct", "remux", "transcode"]);
export type PlaybackMode = z.infer<typeof playbackModeSchema>;

export const playbackSessionSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  mode: playbackModeSchema,
  streamUrl: z.string(),
  versionId: idSchema,
  audioTrack: z.number().nullable(),
  subtitleTrack: z.number().nullable(),
  audioTracks: z.array(
    z.object({
      index: z.number(),
      language: z.string().nullable(),
      title: z.string().nullable(),
      codec: z.string(),
      channelCount: z.number(),
      lossless: z.boolean(),
    }),
  ),
  subtitleTracks: z.array(
    z.object({ index: z.number(), language: z.string().nullable(), url: z.string().optional() }),
  ),
  /** The files of an audiobook that has several, in timeline order. */
  parts: z.array(z.object({ streamUrl: z.string(), startMs: z.number() })).optional(),
});
export type PlaybackSession = z.infer<typeof playbackSessionSchema>;
