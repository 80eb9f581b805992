import type { DownloadEstimates } from "@mantel/contract/downloads";
import { QUALITIES, QUALITY_LIMITS, isVideoKind, type Quality } from "../../data/playback-preferences";
import { joinMetadataFields } from "../../items/item-text";
import { formatResolution } from "../../items/version-text";

export interface QualityOption {
  quality: Quality;
  title: string;
  description?: string;
  sizeBytes: number;
  isApproximate: boolean;
}

const VIDEO_DESCRIPTIONS: Partial<Record<Quality, string>> = {
  "1080p": "Best for a tablet",
  "720p": "Good on a phone",
  "480p": "Takes the least space",
};

/** The quality whose limit for audio is 256 kbit/s of AAC. */
const AAC_QUALITY: Quality = "720p";

/** `estimates` have a size for each of `QUALITIES`. */
export function getSizeBytes({ sizes }: DownloadEstimates[number], quality: Quality): number {
  return sizes[QUALITIES.indexOf(quality)]?.sizeBytes ?? 0;
}

function measureQuality(estimates: DownloadEstimates, quality: Quality): Omit<QualityOption, "title"> {
  return {
    quality,
    sizeBytes: estimates.reduce((total, estimate) => total + getSizeBytes(estimate, quality), 0),
    isApproximate: estimates.some(({ sizes }) => sizes[QUALITIES.indexOf(quality)]?.isConverted),
  };
}

/** The original first. A quality that exceeds every source, or that saves no space, is left out. */
export function listQualityOptions(estimates: DownloadEstimates): QualityOption[] {
  const original = measureQuality(estimates, "original");
  const videos = estimates.filter(({ item }) => isVideoKind(item.kind));
  const [largestVideo] = [...videos].sort((left, right) => (right.width ?? 0) - (left.width ?? 0));
  const options: QualityOption[] = largestVideo
    ? QUALITIES.slice(1)
        // A quality also limits the width, to 16:9 of its height.
        .filter(
          (quality) =>
            Math.max(largestVideo.height ?? 0, ((largestVideo.width ?? 0) * 9) / 16) >=
            (QUALITY_LIMITS[quality].maxHeight ?? 0),
        )
        .map((quality) => ({
          ...measureQuality(estimates, quality),
          title: quality,
          description: VIDEO_DESCRIPTIONS[quality],
        }))
    : [{ ...measureQuality(estimates, AAC_QUALITY), title: "AAC", description: "Takes less space" }];
  const title = joinMetadataFields("Original", largestVideo && formatResolution(largestVideo));
  return [{ ...original, title }, ...options.filter(({ sizeBytes }) => sizeBytes < original.sizeBytes)];
}
