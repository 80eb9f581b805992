import { estimateAudioBitrate } from "../decision/audio";
import { getSdrVariantPlan, type PlaybackPlan } from "../plan";
import { listCodecStrings } from "./codec-strings";
import { getOutputFrameRate, type SegmentBoundaries } from "./segments";

const HEADER_LINES = ["#EXTM3U", "#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS"];
/** A copied stream's peak is unknown without reading the whole file. */
const PEAK_TO_AVERAGE_RATIO = 2;
/** AVPlayer's timeout for a segment is proportional to the target duration, and an encode sends nothing early. */
const MINIMUM_TARGET_DURATION_SECONDS = 6;
const VIDEO_RANGES = { hdr10: "PQ", "dolby-vision": "PQ", hlg: "HLG" };

function listVideoAttributes({ source, encoding }: NonNullable<PlaybackPlan["video"]>): string[] {
  const { width, height } = encoding ?? source;
  const frameRate = encoding ? getOutputFrameRate(source) : source.frameRate;
  return [
    `RESOLUTION=${width}x${height}`,
    ...(frameRate ? [`FRAME-RATE=${frameRate.toFixed(3)}`] : []),
    `VIDEO-RANGE=${!encoding && source.hdrFormat ? VIDEO_RANGES[source.hdrFormat] : "SDR"}`,
  ];
}

function estimateAverageBitrate({ video, audio }: PlaybackPlan, fileBitrate: number): number {
  const videoBitrate = video ? (video.encoding?.maxBitrate ?? video.source.bitrate ?? fileBitrate) : 0;
  const audioBitrate = audio ? (audio.encoding?.bitrate ?? estimateAudioBitrate(audio.source)) : 0;
  return Math.round(videoBitrate + audioBitrate);
}

function formatVariant(plan: PlaybackPlan, averageBitrate: number, query: string): string {
  const attributes = [
    `BANDWIDTH=${averageBitrate * PEAK_TO_AVERAGE_RATIO}`,
    `AVERAGE-BANDWIDTH=${averageBitrate}`,
    `CODECS="${listCodecStrings(plan).join(",")}"`,
    ...(plan.video ? listVideoAttributes(plan.video) : []),
  ];
  return `#EXT-X-STREAM-INF:${attributes.join(",")}\nmedia.m3u8?${query}`;
}

/** Selects the SDR variant of a media playlist or a segment. */
export function createSdrVariantQuery(signedQuery: string): string {
  return `${signedQuery}&variant=sdr`;
}

export function createMasterPlaylist(plan: PlaybackPlan, fileBitrate: number, signedQuery: string): string {
  // Both variants declare one bitrate, so that a player selects by VIDEO-RANGE and never by throughput.
  const averageBitrate = estimateAverageBitrate(plan, fileBitrate);
  const sdrPlan = getSdrVariantPlan(plan);
  return [
    ...HEADER_LINES,
    formatVariant(plan, averageBitrate, signedQuery),
    ...(sdrPlan ? [formatVariant(sdrPlan, averageBitrate, createSdrVariantQuery(signedQuery))] : []),
    "",
  ].join("\n");
}

export interface PlaylistPart {
  boundaries: SegmentBoundaries;
  /** Of the part's segments, relative to the playlist. Empty, or with a final slash. */
  directory: string;
}

function listDurations({ boundaries }: PlaylistPart): number[] {
  return boundaries.slice(1).map((end, index) => end - (boundaries[index] ?? 0));
}

/** Each of `parts` is another file, with its own codec parameters, so it has its own init segment. */
export function createMediaPlaylist(parts: PlaylistPart[], signedQuery: string): string {
  const longestDuration = parts
    .flatMap(listDurations)
    .reduce((longest, duration) => Math.max(longest, duration), 0);
  return [
    ...HEADER_LINES,
    `#EXT-X-TARGETDURATION:${Math.max(MINIMUM_TARGET_DURATION_SECONDS, Math.ceil(longestDuration))}`,
    "#EXT-X-MEDIA-SEQUENCE:0",
    "#EXT-X-PLAYLIST-TYPE:VOD",
    ...parts.flatMap((part, partIndex) => [
      ...(partIndex > 0 ? ["#EXT-X-DISCONTINUITY"] : []),
      `#EXT-X-MAP:URI="${part.directory}init.mp4?${signedQuery}"`,
      ...listDurations(part).map(
        (duration, index) => `#EXTINF:${duration.toFixed(6)},\n${part.directory}${index}.m4s?${signedQuery}`,
      ),
    ]),
    "#EXT-X-ENDLIST",
    "",
  ].join("\n");
}
