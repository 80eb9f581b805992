import type { MediaVersion } from "@mantel/contract/items";
import type { DeviceProfile, PlaybackSession } from "@mantel/contract/playback";
import { z } from "zod";
import type { Preference } from "../data/preference-store";

/** A damaged file looks like a missing decoder, so one file's failure restricts nothing. */
const MINIMUM_FILE_COUNT = 2;
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const FULL_HD = { maxWidth: 1920, maxHeight: 1080 };
/** Every device decodes it up to 1080p, and transcodes use it. */
const BASELINE_CODEC = "h264";

/** One file's failure. Format 1 stored no `versionId`, so its entries fail this schema and are discarded. */
const formatSchema = z.object({
  versionId: z.string(),
  codec: z.string(),
  isHdr: z.boolean(),
  exceedsFullHd: z.boolean(),
  failedAtMs: z.number(),
});
type UndecodableFormat = z.infer<typeof formatSchema>;

export const UNDECODABLE_FORMATS: Preference<UndecodableFormat[]> = {
  key: "playback.undecodableFormats",
  schema: z.array(formatSchema),
  defaultValue: [],
};

function exceedsFullHd({ width, height }: Pick<MediaVersion, "width" | "height">): boolean {
  return Math.max(width ?? 0, height ?? 0) > FULL_HD.maxWidth;
}

function listCurrentFormats(formats: UndecodableFormat[], nowMs: number): UndecodableFormat[] {
  return formats.filter(({ failedAtMs }) => nowMs - failedAtMs < RETENTION_MS);
}

/** Keeps one entry per file. */
export function addUndecodableFormat(
  formats: UndecodableFormat[],
  { versionId, video, audio }: Pick<PlaybackSession, "versionId" | "video" | "audio">,
  nowMs: number,
): UndecodableFormat[] {
  // The transcode also replaced lossless audio, which may have been what failed.
  if (!video || audio?.lossless) return formats;
  if (video.codec === BASELINE_CODEC && !exceedsFullHd(video)) return formats;
  return [
    ...listCurrentFormats(formats, nowMs).filter((format) => format.versionId !== versionId),
    {
      versionId,
      codec: video.codec,
      isHdr: video.hdr,
      exceedsFullHd: exceedsFullHd(video),
      failedAtMs: nowMs,
    },
  ];
}

/** A failure with 4K or HDR says nothing about the codec at 1080p or in SDR. */
function isUndecodable(version: MediaVersion, formats: UndecodableFormat[]): boolean {
  const matchingFormats = formats.filter(
    (format) =>
      version.videoCodec === format.codec &&
      (version.hdr || !format.isHdr) &&
      (exceedsFullHd(version) || !format.exceedsFullHd),
  );
  return matchingFormats.length >= MINIMUM_FILE_COUNT;
}

/** The profile for an item that has `versions`. */
export function restrictProfile(
  profile: DeviceProfile,
  versions: MediaVersion[],
  formats: UndecodableFormat[],
  nowMs: number,
): DeviceProfile {
  const failedCodecs = versions
    .filter((version) => isUndecodable(version, listCurrentFormats(formats, nowMs)))
    .map(({ videoCodec }) => videoCodec);
  if (failedCodecs.length === 0) return profile;
  return {
    ...profile,
    maxWidth: Math.min(profile.maxWidth, FULL_HD.maxWidth),
    maxHeight: Math.min(profile.maxHeight, FULL_HD.maxHeight),
    videoCodecs: profile.videoCodecs.filter(
      (codec) => codec === BASELINE_CODEC || !failedCodecs.includes(codec),
    ),
  };
}
