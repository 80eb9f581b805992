import type { MediaVersion } from "@mantel/contract/items";
import { QUALITIES, QUALITY_LIMITS, type Quality } from "../../../data/playback-preferences";
import { joinMetadataFields } from "../../../items/item-text";
import { formatResolution } from "../../../items/version-text";
import type { MediaSource } from "../../../media/resolve-media-source";
import { MODE_NAMES } from "../stream-text";

interface QualityOption {
  quality: Quality;
  title: string;
  details: string;
}

function describeMode({ mode, reason, video }: MediaSource): string {
  if (mode === "direct") return "the file as it is";
  if (mode === "remux") return "same picture and sound, new container";
  return video?.reencoded ? (reason ?? "") : "same picture, converted sound";
}

function lowersQuality(quality: Quality, { width, height, bitrate }: MediaVersion): boolean {
  const { maxHeight = Infinity, maxVideoBitrate = Infinity } = QUALITY_LIMITS[quality];
  return (
    (height ?? 0) > maxHeight || (width ?? 0) > Math.ceil((maxHeight * 16) / 9) || bitrate > maxVideoBitrate
  );
}

/** The original, each limit that is below `version`, and the limit in force. */
export function listQualityOptions(
  version: MediaVersion | undefined,
  selectedQuality: Quality,
  source: MediaSource,
): QualityOption[] {
  return QUALITIES.filter(
    (quality) =>
      quality === "original" || quality === selectedQuality || (version && lowersQuality(quality, version)),
  ).map((quality) => {
    const { maxVideoBitrate } = QUALITY_LIMITS[quality];
    if (maxVideoBitrate)
      return { quality, title: quality, details: `Up to ${maxVideoBitrate / 1_000_000} Mbps` };
    return {
      quality,
      title: joinMetadataFields("Original", version && formatResolution(version)),
      details:
        quality === selectedQuality
          ? joinMetadataFields(MODE_NAMES[source.mode], describeMode(source))
          : "The best that this device plays",
    };
  });
}
