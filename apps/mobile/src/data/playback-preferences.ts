import type { ItemKind } from "@mantel/contract/items";
import type { PlaybackRequest } from "@mantel/contract/playback";
import { z } from "zod";
import type { Preference } from "./preference-store";

/** An ISO 639-1 code. Null shows only forced subtitles. */
export const SUBTITLE_LANGUAGE: Preference<string | null> = {
  key: "playback.subtitleLanguage",
  schema: z.string().nullable(),
  defaultValue: null,
};

/** An ISO 639-1 code. Null plays each file's default track. */
export const AUDIO_LANGUAGE: Preference<string | null> = {
  key: "playback.audioLanguage",
  schema: z.string().nullable(),
  defaultValue: null,
};

export const QUALITIES = ["original", "1080p", "720p", "480p"] as const;
export type Quality = (typeof QUALITIES)[number];

interface QualityLimit {
  maxHeight?: number;
  /** Bits per second of a video with its sound. */
  maxVideoBitrate?: number;
  /** Bits per second of music and audiobooks. */
  maxAudioBitrate?: number;
}

export const QUALITY_LIMITS: Record<Quality, QualityLimit> = {
  original: {},
  "1080p": { maxHeight: 1080, maxVideoBitrate: 8_000_000, maxAudioBitrate: 330_000 },
  "720p": { maxHeight: 720, maxVideoBitrate: 4_000_000, maxAudioBitrate: 260_000 },
  "480p": { maxHeight: 480, maxVideoBitrate: 1_500_000, maxAudioBitrate: 130_000 },
};

export function isVideoKind(kind: ItemKind): boolean {
  return kind === "movie" || kind === "episode";
}

export function getQualityLimits(
  kind: ItemKind,
  quality: Quality,
): Pick<PlaybackRequest, "maxHeight" | "maxBitrate"> {
  const { maxHeight, maxVideoBitrate, maxAudioBitrate } = QUALITY_LIMITS[quality];
  return isVideoKind(kind) ? { maxHeight, maxBitrate: maxVideoBitrate } : { maxBitrate: maxAudioBitrate };
}

export const CELLULAR_QUALITY: Preference<Quality> = {
  key: "playback.cellularQuality",
  schema: z.enum(QUALITIES),
  defaultValue: "720p",
};

/** For any network but cellular, while the address in use isn't a home address. */
export const AWAY_QUALITY: Preference<Quality> = {
  key: "playback.awayQuality",
  schema: z.enum(QUALITIES),
  defaultValue: "original",
};
