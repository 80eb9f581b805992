import { createInputArguments } from "../../formats/ffmpeg";
import type { AudioStream, VideoStream } from "../../formats/media-streams";
import { isRecordingContainer } from "../../formats/recordings/stretches";
import type { AudioEncoding, PlaybackPlan, VideoEncoding } from "../plan";
import { createBitmapSidecarArguments } from "../subtitles/bitmap-seek";
import { calculateH264Level } from "./codec-strings";
import { TIMESTAMP_OFFSET_SECONDS } from "./init-segment";
import {
  AUDIO_FRAGMENT_SAMPLE_COUNT,
  AUDIO_GRID_SAMPLE_COUNT,
  getOutputFrameRate,
  getSegmentFrameCount,
  type SegmentBoundaries,
} from "./segments";
import type { VideoEncoder } from "./video-encoders";
import { createVideoFilterGraph, PLAUSIBLE_TIMESTAMP_EXPRESSION } from "./video-filters";

// A run starts a little before its first segment, and that pre-roll is discarded. The audio encoder is
// then primed, and the segment holds the same audio packets as it does in a run that started earlier.
const ENCODED_VIDEO_PREROLL_SECONDS = 0.15;
const COPIED_VIDEO_PREROLL_SECONDS = 0.5;
const AUDIO_DECODER_PREROLL_SECONDS = 0.5;
/** A seek in a container without an index lands on any packet, so it must leave room for a keyframe. */
const UNINDEXED_SEEK_MARGIN_SECONDS = 12;
const UNINDEXED_CONTAINERS = ["ts", "mpg", "flv"];
/** Divides AUDIO_GRID_SAMPLE_COUNT. At 8 channels of 24 bits, a frame still fits Android's 32 KiB input buffer. */
const FLAC_FRAME_SAMPLE_COUNT = 1024;
/** With `-strict experimental`, ffmpeg 7 and newer would write 32 bits, which few devices decode. 16 stay 16. */
const FLAC_MAXIMUM_BIT_DEPTH = 24;

export interface StreamSource {
  filePath: string;
  container: string;
  /** The container timestamp that is position 0. */
  originSeconds: number;
  plan: PlaybackPlan;
  boundaries: SegmentBoundaries;
}

export interface RunOptions {
  /** From `findSubtitleSeek`. */
  subtitleSeekSeconds?: number;
  /** Without it, ffmpeg exits with an error where the audio's channel count or sample rate changes. */
  allowsAudioFormatChange?: boolean;
}

function calculatePrerollSeconds({ video, audio }: PlaybackPlan): number {
  if (video?.encoding) {
    const frameRate = getOutputFrameRate(video.source);
    return Math.ceil(ENCODED_VIDEO_PREROLL_SECONDS * frameRate) / frameRate;
  }
  if (!video && audio?.encoding) return AUDIO_FRAGMENT_SAMPLE_COUNT / audio.encoding.sampleRate;
  return COPIED_VIDEO_PREROLL_SECONDS;
}

/** The filters cut at exact frames and samples, so ffmpeg's own trimming is off. */
function createSeekArguments(seconds: number): string[] {
  return seconds > 0 ? ["-noaccurate_seek", "-ss", seconds.toFixed(6)] : [];
}

function createSourceArguments(
  { filePath, container, originSeconds, plan }: StreamSource,
  startSeconds: number,
  { subtitleSeekSeconds, allowsAudioFormatChange }: RunOptions,
): string[] {
  const videoMargin = UNINDEXED_CONTAINERS.includes(container) ? UNINDEXED_SEEK_MARGIN_SECONDS : 0;
  const sidecarPath = plan.video?.encoding?.burnedSubtitle?.sidecarPath;
  const firstNeededSeconds = sidecarPath
    ? startSeconds
    : Math.min(startSeconds, subtitleSeekSeconds ?? Infinity);
  const seekSeconds = firstNeededSeconds - (plan.video ? videoMargin : AUDIO_DECODER_PREROLL_SECONDS);
  const mediaArguments = [
    ...["-copyts", "-itsoffset", (-originSeconds).toFixed(6)],
    // At a change of format, ffmpeg would rebuild the filters, which would pad again from the start of the run.
    ...(plan.video?.source.rotationDegrees === 0 ? ["-reinit_filter:v", "0"] : []),
    ...(allowsAudioFormatChange ? [] : ["-reinit_filter:a", "0"]),
    ...createSeekArguments(seekSeconds),
    ...createInputArguments(filePath, plan.video?.source.stretchList),
  ];
  if (!sidecarPath) return mediaArguments;
  return [
    ...mediaArguments,
    // Without `seek_timestamp`, the position would count from the sidecar's first cue.
    ...["-seek_timestamp", "1", ...createSeekArguments(subtitleSeekSeconds ?? 0)],
    ...createBitmapSidecarArguments(filePath, sidecarPath),
  ];
}

function createVideoCopyArguments({ index, codec, hdrFormat }: VideoStream): string[] {
  const hevcTag = hdrFormat === "dolby-vision" ? "dvh1" : "hvc1";
  return ["-map", `0:${index}`, "-c:v", "copy", ...(codec === "hevc" ? ["-tag:v", hevcTag] : [])];
}

interface RunTimeline {
  /** The start of the pre-roll. */
  startSeconds: number;
  firstSegmentSeconds: number;
  durationSeconds: number;
  /** A recording's timestamps and formats may change at any frame. */
  isRecording: boolean;
}

function createVideoEncodeArguments(
  source: VideoStream,
  encoding: VideoEncoding,
  encoder: VideoEncoder,
  timeline: RunTimeline,
): string[] {
  const segmentFrameCount = getSegmentFrameCount(source);
  const prerollFrameCount = Math.round(
    (timeline.firstSegmentSeconds - timeline.startSeconds) * getOutputFrameRate(source),
  );
  const filterGraph = createVideoFilterGraph({
    source,
    encoding,
    ...timeline,
    outputFilter: encoder.outputFilter,
  });
  return [
    ...["-filter_complex", filterGraph, "-map", "[video]", "-fps_mode", "passthrough"],
    ...["-c:v", encoder.name, ...encoder.createArguments(encoding.maxBitrate)],
    ...["-profile:v", "high", "-level:v", String(calculateH264Level(source, encoding))],
    ...["-maxrate", String(encoding.maxBitrate), "-bufsize", String(encoding.maxBitrate * 2)],
    ...["-g", String(segmentFrameCount)],
    ...["-force_key_frames", `expr:eq(mod(n,${segmentFrameCount}),${prerollFrameCount})`],
  ];
}

/** Starts at a sample of the grid. `async` fills gaps so that audio stays in sync. */
function createAudioFilter(
  sampleRate: number,
  { startSeconds, isRecording }: RunTimeline,
  options: RunOptions,
): string {
  const firstSample =
    Math.floor(Math.round(startSeconds * sampleRate) / AUDIO_GRID_SAMPLE_COUNT) * AUDIO_GRID_SAMPLE_COUNT;
  // `first_pts` also pads a late start, which filters that may be rebuilt must not do.
  const start = options.allowsAudioFormatChange
    ? `,atrim=start_pts=${firstSample}`
    : `:first_pts=${firstSample}`;
  const selection = isRecording ? `aselect=${PLAUSIBLE_TIMESTAMP_EXPRESSION},` : "";
  return `${selection}aresample=${sampleRate}:async=1${start}`;
}

function createAudioArguments(
  source: AudioStream,
  encoding: AudioEncoding | null,
  hasVideo: boolean,
  timeline: RunTimeline,
  options: RunOptions,
): string[] {
  const mapArguments = ["-map", hasVideo ? `0:${source.index}` : "0:a:0"];
  // `delay_moov` turns off ffmpeg's automatic conversion of the ADTS frames in MPEG-TS.
  if (!encoding)
    return [...mapArguments, "-c:a", "copy", ...(source.codec === "aac" ? ["-bsf:a", "aac_adtstoasc"] : [])];

  const { codec, channelCount, sampleRate, bitrate } = encoding;
  const codecArguments =
    codec === "flac"
      ? [
          "-frame_size",
          String(FLAC_FRAME_SAMPLE_COUNT),
          "-bits_per_raw_sample:a",
          String(FLAC_MAXIMUM_BIT_DEPTH),
        ]
      : ["-b:a", String(bitrate), "-aac_coder", "fast"];
  return [
    ...mapArguments,
    ...["-af", createAudioFilter(sampleRate, timeline, options)],
    ...["-ac", String(channelCount), "-c:a", codec, ...codecArguments],
  ];
}

function createFragmentArguments({ video, audio }: PlaybackPlan): string[] {
  const flags = "+delay_moov+default_base_moof+frag_discont+skip_trailer";
  if (video) return ["-movflags", `${flags}+frag_keyframe`, "-video_track_timescale", "90000"];
  if (!audio?.encoding) return ["-movflags", `${flags}+frag_every_frame`];
  const fragmentMicroseconds = Math.floor(
    ((AUDIO_FRAGMENT_SAMPLE_COUNT - 1) / audio.encoding.sampleRate) * 1e6,
  );
  return ["-movflags", flags, "-frag_duration", String(fragmentMicroseconds)];
}

/** The input and its tracks, without an output, from just before `segmentIndex` to the end of the file. */
export function createConversionArguments(
  source: StreamSource,
  encoder: VideoEncoder,
  options: RunOptions,
  segmentIndex = 0,
): string[] {
  const { plan, boundaries, container } = source;
  const { video, audio } = plan;
  const firstSegmentSeconds = boundaries[segmentIndex] ?? 0;
  const startSeconds = Math.max(0, firstSegmentSeconds - calculatePrerollSeconds(plan));
  const timeline = {
    startSeconds,
    firstSegmentSeconds,
    durationSeconds: boundaries.at(-1) ?? 0,
    isRecording: isRecordingContainer(container),
  };
  return [
    ...["-nostdin", ...(video?.encoding ? encoder.globalArguments : [])],
    ...createSourceArguments(source, startSeconds, options),
    ...(video?.encoding ? createVideoEncodeArguments(video.source, video.encoding, encoder, timeline) : []),
    ...(video && !video.encoding ? createVideoCopyArguments(video.source) : []),
    ...(audio ? createAudioArguments(audio.source, audio.encoding, video !== null, timeline, options) : []),
    ...["-map_metadata", "-1", "-map_chapters", "-1", "-max_muxing_queue_size", "4096"],
  ];
}

/** Writes that conversion to standard output, as fragmented MP4. */
export function createStreamArguments(
  source: StreamSource,
  segmentIndex: number,
  encoder: VideoEncoder,
  options: RunOptions = {},
): string[] {
  return [
    ...createConversionArguments(source, encoder, options, segmentIndex),
    ...["-output_ts_offset", String(TIMESTAMP_OFFSET_SECONDS)],
    ...["-avoid_negative_ts", "disabled", "-use_editlist", "0"],
    // ffmpeg 5 calls FLAC in MP4 experimental.
    ...["-strict", "experimental", ...createFragmentArguments(source.plan), "-f", "mp4", "pipe:1"],
  ];
}
