import { z } from "zod";
import { idSchema } from "./common";

const nameListSchema = z.array(z.string().max(40)).max(100);
const languageSchema = z.string().max(35);
const positiveIntegerSchema = z.number().int().positive();

export const deviceProfileSchema = z.object({
  /** File extensions, or `hls`. */
  containers: nameListSchema,
  /** ffprobe codec names. */
  videoCodecs: nameListSchema,
  audioCodecs: nameListSchema,
  /** In landscape orientation; a portrait video is compared with its sides swapped. */
  maxWidth: positiveIntegerSchema,
  maxHeight: positiveIntegerSchema,
  lossless: z.boolean(),
  /** The codecs that decode with 10 bits per sample. Default: all of `videoCodecs` but `h264`. */
  tenBitVideoCodecs: nameListSchema.optional(),
  /** Any of `hdr10`, `hlg` and `dolby-vision`. Default: `hdr10` and `hlg`. */
  hdrFormats: nameListSchema.optional(),
  /** Whether the device deinterlaces. Default: true. */
  interlaced: z.boolean().optional(),
  /** AVPlayer plays HEVC only with the `hvc1` sample entry, not `hev1`. Default: false. */
  requiresHvc1: z.boolean().optional(),
  /** The audio codecs that play in fragmented MP4. Default: `audioCodecs`. */
  hlsAudioCodecs: nameListSchema.optional(),
  /** The most channels to encode lossy audio with. Default: 2. */
  maxAudioChannelCount: positiveIntegerSchema.optional(),
  /** The FLAC decoder's input buffer in Matroska and HLS, which state no frame size. Default: unlimited. */
  maxFlacFrameBytes: positiveIntegerSchema.optional(),
  /** The AAC decoder fails on channel configuration 0, a layout in a program config element. Default: false. */
  requiresStandardAacLayout: z.boolean().optional(),
  /** Of several audio tracks, the player prefers the device's language to an MP4's default. Default: false. */
  selectsAudioByLocale: z.boolean().optional(),
  /** The player maps the first timestamp of an HLS stream to position 0, whatever its value. Default: false. */
  alignsHlsTimestamps: z.boolean().optional(),
  /** On an SDR display, the player rejects an HLS playlist whose only variant is HDR. Default: false. */
  requiresSdrVariant: z.boolean().optional(),
});
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;

export const playbackRequestSchema = z.object({
  profile: deviceProfileSchema,
  /** Default: the version that gives this device the best picture. */
  versionId: idSchema.optional(),
  /** The `index` of a track. Default: one in `audioLanguage`, then the file's default track. */
  audioTrack: z.number().int().min(0).nullish(),
  /** Null is off. Default: a track in `subtitleLanguage`, then a forced track in the audio's language. */
  subtitleTrack: z.number().int().min(0).nullish(),
  /** BCP 47 or ISO 639-2 codes. */
  audioLanguage: languageSchema.nullish(),
  subtitleLanguage: languageSchema.nullish(),
  /** Also limits the width to 16:9 of it, so that 720 turns a cropped 1920 × 800 into 1280 × 532. */
  maxHeight: z.number().int().min(16).optional(),
  /** For a device that failed to decode a stream: H.264 of at most 1080p and AAC, whatever the profile allows. */
  forceTranscode: z.boolean().optional(),
  /** Bits per second. */
  maxBitrate: z.number().int().min(32_000).optional(),
  /** Where the player will seek first, so that ffmpeg needn't start twice. For a video, it starts there at once. */
  startPositionMs: z.number().min(0).optional(),
});
export type PlaybackRequest = z.infer<typeof playbackRequestSchema>;

export const playbackModeSchema = z.enum(["direct", "remux", "transcode"]);
export type PlaybackMode = z.infer<typeof playbackModeSchema>;

const trackSchema = z.object({
  index: z.number(),
  /** As the file states it. */
  language: z.string().nullable(),
  /** In English, because Hermes has no `Intl.DisplayNames`. */
  languageName: z.string().nullable(),
  title: z.string().nullable(),
  codec: z.string(),
  isDefault: z.boolean(),
});

export const audioTrackSchema = trackSchema.extend({ channelCount: z.number(), lossless: z.boolean() });
export type AudioTrack = z.infer<typeof audioTrackSchema>;

export const subtitleTrackSchema = trackSchema.extend({
  isForced: z.boolean(),
  isHearingImpaired: z.boolean(),
  /** WebVTT. A bitmap track has no URL: request it as `subtitleTrack` to have it burned in. */
  url: z.string().optional(),
});
export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>;

/** Thumbnails in sheets, filled row by row. A sheet answers 404 until the background job has made it. */
export const seekPreviewsSchema = z.object({
  /** Add the query parameter `sheet`, from 0. */
  url: z.string(),
  intervalMs: z.number(),
  width: z.number(),
  height: z.number(),
  columnCount: z.number(),
  rowCount: z.number(),
});
export type SeekPreviews = z.infer<typeof seekPreviewsSchema>;

/** `streamUrl` is the original file when `mode` is direct, and an HLS playlist otherwise. */
const streamSchema = z.object({ mode: playbackModeSchema, streamUrl: z.string() });

export const playbackSessionSchema = streamSchema.extend({
  id: idSchema,
  itemId: idSchema,
  versionId: idSchema,
  /** Why the original can't be played as it is; null in direct mode. */
  reason: z.string().nullable(),
  /** What the device receives. */
  video: z
    .object({
      codec: z.string(),
      width: z.number(),
      height: z.number(),
      hdr: z.boolean(),
      reencoded: z.boolean(),
    })
    .nullable(),
  audio: z
    .object({ codec: z.string(), channelCount: z.number(), lossless: z.boolean(), reencoded: z.boolean() })
    .nullable(),
  audioTrack: z.number().nullable(),
  subtitleTrack: z.number().nullable(),
  audioTracks: z.array(audioTrackSchema),
  subtitleTracks: z.array(subtitleTrackSchema),
  seekPreviews: seekPreviewsSchema.nullable(),
  /** The files of an audiobook that has several, in timeline order. */
  parts: z.array(streamSchema.extend({ id: idSchema.optional(), startMs: z.number() })).optional(),
});
export type PlaybackSession = z.infer<typeof playbackSessionSchema>;
