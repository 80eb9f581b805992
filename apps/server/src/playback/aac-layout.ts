import type { DeviceProfile } from "@mantel/contract/playback";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import { hasCustomAacLayoutInMp4 } from "../formats/aac-layout";
import type { MediaStreams } from "../formats/media-streams";

/** `streams` with the `hasCustomLayout` of an M4A's track. Reading it in a scan would add half to the cost of each file. */
export async function detectAacLayout(
  file: MediaFileRow,
  streams: MediaStreams,
  { requiresStandardAacLayout }: DeviceProfile,
): Promise<MediaStreams> {
  const [track, ...otherTracks] = streams.audio;
  if (!requiresStandardAacLayout || file.container !== "m4a" || track?.codec !== "aac") return streams;
  // The check of the file's disk, or its stream, reports a file that can't be read.
  const hasCustomLayout = await hasCustomAacLayoutInMp4(getAbsolutePath(file)).catch(() => false);
  return hasCustomLayout ? { ...streams, audio: [{ ...track, hasCustomLayout }, ...otherTracks] } : streams;
}
