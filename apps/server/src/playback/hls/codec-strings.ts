import type { VideoStream } from "../../formats/media-streams";
import type { PlaybackPlan, VideoEncoding } from "../plan";
import { getOutputFrameRate } from "./segments";

const H264_PROFILE_CODES: Record<string, string> = {
  "Constrained Baseline": "42E0",
  Baseline: "4200",
  Main: "4D40",
  High: "6400",
  "High 10": "6E00",
};
const AUDIO_CODEC_STRINGS: Record<string, string> = {
  aac: "mp4a.40.2",
  mp3: "mp4a.40.34",
  ac3: "ac-3",
  eac3: "ec-3",
  flac: "fLaC",
  alac: "alac",
  opus: "opus",
};
const AAC_PROFILE_STRINGS: Record<string, string> = { "HE-AAC": "mp4a.40.5", "HE-AACv2": "mp4a.40.29" };

/** Table A-1 of the H.264 specification. */
const H264_LEVELS = [
  { level: 41, frameMacroblockCount: 8192, macroblocksPerSecond: 245_760 },
  { level: 42, frameMacroblockCount: 8704, macroblocksPerSecond: 522_240 },
  { level: 51, frameMacroblockCount: 36_864, macroblocksPerSecond: 983_040 },
  { level: 52, frameMacroblockCount: 36_864, macroblocksPerSecond: 2_073_600 },
];

export function calculateH264Level(source: VideoStream, { width, height }: VideoEncoding): number {
  const macroblockCount = Math.ceil(width / 16) * Math.ceil(height / 16);
  const sufficientLevel = H264_LEVELS.find(
    (limits) =>
      macroblockCount <= limits.frameMacroblockCount &&
      macroblockCount * getOutputFrameRate(source) <= limits.macroblocksPerSecond,
  );
  return sufficientLevel?.level ?? 62;
}

function formatH264(profile: string | null, level: number): string {
  return `avc1.${H264_PROFILE_CODES[profile ?? ""] ?? "6400"}${level.toString(16).padStart(2, "0")}`;
}

function formatCopiedVideo({
  codec,
  profile,
  level,
  bitDepth,
  dolbyVisionProfile,
  hdrFormat,
}: VideoStream): string {
  const padNumber = (value: number): string => String(value).padStart(2, "0");
  if (codec === "h264") return formatH264(profile, level ?? 41);
  if (codec === "av1") return `av01.0.${padNumber(level ?? 8)}M.${padNumber(bitDepth)}`;
  if (codec === "vp9")
    return `vp09.${bitDepth > 8 ? "02" : "00"}.${padNumber(level ?? 41)}.${padNumber(bitDepth)}`;
  if (hdrFormat === "dolby-vision") return `dvh1.${padNumber(dolbyVisionProfile ?? 5)}.06`;
  return `hvc1.${bitDepth > 8 ? "2.4" : "1.6"}.L${level ?? 153}.B0`;
}

/** RFC 6381 names, for the CODECS attribute. */
export function listCodecStrings({ video, audio }: PlaybackPlan): string[] {
  const videoString =
    video &&
    (video.encoding
      ? formatH264("High", calculateH264Level(video.source, video.encoding))
      : formatCopiedVideo(video.source));
  const copiedAacString =
    audio && !audio.encoding ? AAC_PROFILE_STRINGS[audio.source.profile ?? ""] : undefined;
  const audioString =
    audio && (copiedAacString ?? AUDIO_CODEC_STRINGS[(audio.encoding ?? audio.source).codec]);
  return [videoString, audioString].filter((codecString) => typeof codecString === "string");
}
