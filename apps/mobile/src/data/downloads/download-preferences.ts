import { z } from "zod";
import { QUALITIES, type Quality } from "../playback-preferences";
import type { Preference } from "../preference-store";

export const DOWNLOAD_ONLY_ON_WIFI: Preference<boolean> = {
  key: "downloads.onlyOnWifi",
  schema: z.boolean(),
  defaultValue: true,
};

/** Null until the first download of a video, which therefore opens the sheet. */
export const VIDEO_DOWNLOAD_QUALITY: Preference<Quality | null> = {
  key: "downloads.videoQuality",
  schema: z.enum(QUALITIES).nullable(),
  defaultValue: null,
};

/** The same for music and audiobooks. */
export const AUDIO_DOWNLOAD_QUALITY: Preference<Quality | null> = {
  ...VIDEO_DOWNLOAD_QUALITY,
  key: "downloads.audioQuality",
};
