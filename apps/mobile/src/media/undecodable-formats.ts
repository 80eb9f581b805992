import type { MediaVersion } from "@mantel/contract/items";
import type { DeviceProfile, PlaybackSession } from "@mantel/contract/playback";
import { z } from "zod";
import type { Preference } from "../data/preference-store";

/** A damaged file looks like a missing decoder, so the original is tried again after this long. */
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const FULL_HD = { maxWidth: 1920, maxHeight: 1080 };
/** Every device decodes it up to 1080p, and transcodes use it. */
const BASELINE_CODEC = "h264";

const formatSchema = z.object({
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

export function addUndecodableFormat(
  formats: UndecodableFormat[],
  video: NonNullable<PlaybackSession["video"]>,
  nowMs: number,
): UndecodableFormat[] {
  if (video.codec === BASELINE_CODEC && !exceedsFullHd(video)) return formats;
  return [
    ...listCurrentFormats(formats, nowMs),
    { codec: video.codec, isHdr: video.hdr, exceedsFullHd: exceedsFullHd(video), failedAtMs: nowMs },
  ];
}

export function limitToFullHd(profile: DeviceProfile): DeviceProfile {
  return {
    ...profile,
    maxWidth: Math.min(profile.maxWidth, FULL_HD.maxWidth),
    maxHeight: Math.min(profile.maxHeight, FULL_HD.maxHeight),
  };
}

/** The profile for one item. A failure with 4K or HDR says nothing about the codec at 1080p or in SDR. */
export function restrictProfile(
  profile: DeviceProfile,
  versions: MediaVersion[],
  formats: UndecodableFormat[],
  nowMs: number,
): DeviceProfile {
  const failedCodecs = listCurrentFormats(formats, nowMs)
    .filter((format) =>
      versions.some(
        (version) =>
          version.videoCodec === format.codec &&
          (version.hdr || !format.isHdr) &&
          (exceedsFullHd(version) || !format.exceedsFullHd),
      ),
    )
    .map(({ codec }) => codec);
  if (failedCodecs.length === 0) return profile;
  return {
    ...limitToFullHd(profile),
    videoCodecs: profile.videoCodecs.filter(
      (codec) => codec === BASELINE_CODEC || !failedCodecs.includes(codec),
    ),
  };
}
