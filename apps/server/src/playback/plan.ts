import type { PlaybackMode } from "@mantel/contract/playback";
import type { MediaFileRow } from "../catalog/schema";
import type { AudioStream, SubtitleStream, VideoStream } from "../formats/media-streams";

/** To 8-bit SDR H.264 with square pixels. */
export interface VideoEncoding {
  width: number;
  height: number;
  maxBitrate: number;
  burnedSubtitle: SubtitleStream | null;
}

export interface AudioEncoding {
  codec: "aac" | "flac";
  channelCount: number;
  sampleRate: number;
  /** An upper estimate for FLAC. */
  bitrate: number;
}

/** How one file reaches a device. A stream without an `encoding` is copied. */
export interface PlaybackPlan {
  mode: PlaybackMode;
  reason: string | null;
  video: { source: VideoStream; encoding: VideoEncoding | null } | null;
  audio: { source: AudioStream; encoding: AudioEncoding | null } | null;
  subtitle: SubtitleStream | null;
  /** The profile's field of this name. */
  alignsHlsTimestamps?: boolean;
  /** A second HLS variant beside copied HDR video. It is encoded only if the player selects it. */
  sdrEncoding?: VideoEncoding;
}

export interface PlannedFile {
  file: MediaFileRow;
  plan: PlaybackPlan;
  /** Empty unless the plan copies video into HLS. */
  keyframeTimesMs: number[];
}

/** The plan of the HLS variant that `sdrEncoding` describes, if there is one. */
export function getSdrVariantPlan({ sdrEncoding, ...plan }: PlaybackPlan): PlaybackPlan | undefined {
  if (!sdrEncoding || !plan.video) return undefined;
  return { ...plan, mode: "transcode", video: { source: plan.video.source, encoding: sdrEncoding } };
}

/** Such a stream is cut at the file's own keyframes, so it needs their index. */
export function copiesVideoIntoHls({ mode, video }: PlaybackPlan): boolean {
  return mode !== "direct" && video !== null && video.encoding === null;
}
