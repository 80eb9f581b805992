import { extname } from "node:path";
import { runExternalRead } from "../storage/external-reads";
import { createInputArguments, runMediaTool } from "./ffmpeg";
import { LIMITS } from "./limits";
import type { MediaStreams } from "./media-streams";
import type { ChapterEntry } from "./metadata";
import {
  describeAudioStream,
  describeSubtitleStream,
  describeVideoStream,
  getTag,
  parsePositive,
  type ProbeStream,
} from "./probe-streams";

interface ProbeOutput {
  streams?: ProbeStream[];
  chapters?: { start_time?: string; tags?: Record<string, string> }[];
  format: {
    format_name: string;
    start_time?: string;
    duration?: string;
    bit_rate?: string;
    tags?: Record<string, string>;
  };
}

export interface MediaProperties {
  container: string;
  durationMs: number | null;
  bitrate: number | null;
  streams: MediaStreams;
}

export interface ProbeResult {
  properties: MediaProperties;
  chapters: ChapterEntry[];
  tags: Record<string, string>;
  coverStreamIndex: number | undefined;
}

const MAXIMUM_BITRATE = 2 ** 31 - 1;
const MAXIMUM_DURATION_SECONDS = 100_000_000;
const WEBM_CODECS = new Set(["vp8", "vp9", "av1", "opus", "vorbis"]);
const DEMUXER_EXTENSIONS: Record<string, string> = {
  mpegts: "ts",
  mpeg: "mpg",
  mpegvideo: "mpg",
  mpc8: "mpc",
};

export function convertToMilliseconds(seconds: string | number | undefined): number | null {
  const value = parsePositive(seconds);
  return value === null || value > MAXIMUM_DURATION_SECONDS ? null : Math.round(value * 1000);
}

export function roundBitrate(bitrate: string | number | undefined): number | null {
  const value = parsePositive(bitrate);
  return value === null ? null : Math.min(Math.round(value), MAXIMUM_BITRATE);
}

function getContainer(path: string, format: ProbeOutput["format"], { video, audio }: MediaStreams): string {
  const demuxer = format.format_name.split(",")[0] ?? "";
  if (demuxer === "mov") {
    if (!video) return "m4a";
    return getTag(format.tags, "major_brand") === "qt" ? "mov" : "mp4";
  }
  if (demuxer === "matroska") {
    const hasWebmCodecs = [...audio, ...(video ? [video] : [])].every(({ codec }) => WEBM_CODECS.has(codec));
    if (hasWebmCodecs && extname(path).toLowerCase() === ".webm") return "webm";
    return video ? "mkv" : "mka";
  }
  if (demuxer === "asf") return video ? "wmv" : "wma";
  return DEMUXER_EXTENSIONS[demuxer] ?? demuxer;
}

export async function probeMedia(path: string): Promise<ProbeResult> {
  const probeArguments = [
    ...["-of", "json", "-show_format", "-show_streams", "-show_chapters"],
    ...createInputArguments(path),
  ];
  const output = await runExternalRead(path, (timeoutSignal) =>
    runMediaTool("ffprobe", probeArguments, timeoutSignal),
  );
  const { format, streams: probeStreams = [], chapters = [] } = JSON.parse(output.toString()) as ProbeOutput;
  const selectStreams = (type: string): ProbeStream[] =>
    probeStreams.filter((stream) => stream.codec_type === type);
  const videoStream = selectStreams("video").find(({ disposition }) => !disposition?.attached_pic);
  const streams: MediaStreams = {
    startTimeMs: Math.round(Number(format.start_time) * 1000) || 0,
    video: videoStream ? describeVideoStream(videoStream) : null,
    audio: selectStreams("audio").map(describeAudioStream),
    subtitles: selectStreams("subtitle").map(describeSubtitleStream),
  };
  return {
    properties: {
      container: getContainer(path, format, streams),
      durationMs: convertToMilliseconds(format.duration),
      bitrate: roundBitrate(format.bit_rate),
      streams,
    },
    chapters: chapters.slice(0, LIMITS.chapterCount).map((chapter) => ({
      title: getTag(chapter.tags, "title") ?? "",
      startMs: convertToMilliseconds(chapter.start_time) ?? 0,
    })),
    tags: { ...selectStreams("audio")[0]?.tags, ...format.tags },
    coverStreamIndex: selectStreams("video").find(
      ({ disposition }) => disposition?.attached_pic && !disposition.timed_thumbnails,
    )?.index,
  };
}
