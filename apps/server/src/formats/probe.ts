import { extname } from "node:path";
import { runExternalRead } from "../storage/external-reads";
import { hasCustomAacLayout } from "./aac-layout";
import { createInputArguments, runMediaTool } from "./ffmpeg";
import { LIMITS, UnreadableFileError } from "./limits";
import {
  NEGLIGIBLE_START_TIME_MS,
  type AudioStream,
  type MediaStreams,
  type StretchList,
} from "./media-streams";
import type { ChapterEntry } from "./metadata";
import { measureEndSeconds } from "./probe-packets";
import {
  describeAudioStream,
  describeSubtitleStream,
  describeVideoStream,
  getTag,
  parsePositive,
  type ProbeStream,
} from "./probe-streams";
import { findStretches, isRecordingContainer } from "./recordings/stretches";

interface ProbeOutput {
  streams?: ProbeStream[];
  chapters?: { start_time?: string; tags?: Record<string, string> }[];
  format: {
    format_name: string;
    start_time?: string;
    duration?: string;
    size?: string;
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

async function describeAudioStreams(path: string, probeStreams: ProbeStream[]): Promise<AudioStream[]> {
  const audioStreams: AudioStream[] = [];
  for (const stream of probeStreams) {
    const hasCustomLayout = await hasCustomAacLayout(path, stream);
    audioStreams.push({ ...describeAudioStream(stream), ...(hasCustomLayout && { hasCustomLayout }) });
  }
  return audioStreams;
}

function applyStretches(
  stated: MediaProperties,
  stretchList: StretchList,
  sizeBytes: number,
): MediaProperties {
  const seconds = stretchList.stretches.reduce((total, { durationSeconds }) => total + durationSeconds, 0);
  const video = stated.streams.video && { ...stated.streams.video, stretchList };
  return {
    ...stated,
    durationMs: convertToMilliseconds(seconds),
    bitrate: roundBitrate((8 * sizeBytes) / seconds),
    streams: { ...stated.streams, startTimeMs: 0, video },
  };
}

/** ffprobe's duration holds only for a video whose timestamps are continuous and, outside recordings, start at 0. */
async function correctTimeline(
  path: string,
  stated: MediaProperties,
  { format, streams = [] }: ProbeOutput,
): Promise<MediaProperties> {
  const { container, durationMs } = stated;
  const { video, startTimeMs } = stated.streams;
  if (!video) return stated;
  const [startSeconds, durationSeconds] = [startTimeMs / 1000, (durationMs ?? 0) / 1000];
  if (isRecordingContainer(container)) {
    const stretchList = await findStretches(path, { container, startSeconds, durationSeconds, streams });
    return stretchList ? applyStretches(stated, stretchList, Number(format.size)) : stated;
  }
  if (startTimeMs <= NEGLIGIBLE_START_TIME_MS || durationMs === null) return stated;
  // A file that can't seek keeps its stated duration.
  const endSeconds = await measureEndSeconds(path, durationSeconds).catch((error: unknown) => {
    if (error instanceof UnreadableFileError) return 0;
    throw error;
  });
  return { ...stated, durationMs: convertToMilliseconds(endSeconds - startSeconds) ?? durationMs };
}

export async function probeMedia(path: string): Promise<ProbeResult> {
  const probeArguments = [
    ...["-of", "json", "-show_format", "-show_streams", "-show_chapters"],
    ...createInputArguments(path),
  ];
  const output = await runExternalRead(path, (timeoutSignal) =>
    runMediaTool("ffprobe", probeArguments, timeoutSignal),
  );
  const probe = JSON.parse(output.toString()) as ProbeOutput;
  const { format, streams: probeStreams = [], chapters = [] } = probe;
  const selectStreams = (type: string): ProbeStream[] =>
    probeStreams.filter((stream) => stream.codec_type === type);
  const videoStream = selectStreams("video").find(({ disposition }) => !disposition?.attached_pic);
  const streams: MediaStreams = {
    startTimeMs: Math.round(Number(format.start_time) * 1000) || 0,
    video: videoStream ? describeVideoStream(videoStream) : null,
    audio: await describeAudioStreams(path, selectStreams("audio")),
    subtitles: selectStreams("subtitle").map(describeSubtitleStream),
  };
  const statedProperties = {
    container: getContainer(path, format, streams),
    durationMs: convertToMilliseconds(format.duration),
    bitrate: roundBitrate(format.bit_rate),
    streams,
  };
  const chapterOriginMs = streams.startTimeMs > NEGLIGIBLE_START_TIME_MS ? streams.startTimeMs : 0;
  return {
    properties: await correctTimeline(path, statedProperties, probe),
    chapters: chapters.slice(0, LIMITS.chapterCount).map((chapter) => ({
      title: getTag(chapter.tags, "title") ?? "",
      startMs: Math.max(0, (convertToMilliseconds(chapter.start_time) ?? 0) - chapterOriginMs),
    })),
    tags: { ...selectStreams("audio")[0]?.tags, ...format.tags },
    coverStreamIndex: selectStreams("video").find(
      ({ disposition }) => disposition?.attached_pic && !disposition.timed_thumbnails,
    )?.index,
  };
}
