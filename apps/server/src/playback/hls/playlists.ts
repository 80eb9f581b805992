import { estimateAudioBitrate } from "../decision/audio";
import type { PlaybackPlan } from "../plan";
import { listCodecStrings } from "./codec-strings";
import { getOutputFrameRate, type SegmentBoundaries } from "./segments";

const HEADER_LINES = ["#EXTM3U", "#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS"];
/** A copied stream's peak is unknown without reading the whole file. */
const PEAK_TO_AVERAGE_RATIO = 2;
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

export function createMasterPlaylist(plan: PlaybackPlan, fileBitrate: number, signedQuery: string): string {
  const { video, audio } = plan;
  const videoBitrate = video ? (video.encoding?.maxBitrate ?? video.source.bitrate ?? fileBitrate) : 0;
  const audioBitrate = audio ? (audio.encoding?.bitrate ?? estimateAudioBitrate(audio.source)) : 0;
  const averageBitrate = Math.round(videoBitrate + audioBitrate);
  const attributes = [
    `BANDWIDTH=${averageBitrate * PEAK_TO_AVERAGE_RATIO}`,
    `AVERAGE-BANDWIDTH=${averageBitrate}`,
    `CODECS="${listCodecStrings(plan).join(",")}"`,
    ...(video ? listVideoAttributes(video) : []),
  ];
  return [...HEADER_LINES, `#EXT-X-STREAM-INF:${attributes.join(",")}`, `media.m3u8?${signedQuery}`, ""].join(
    "\n",
  );
}

export function createMediaPlaylist(boundaries: SegmentBoundaries, signedQuery: string): string {
  const durations = boundaries.slice(1).map((end, index) => end - (boundaries[index] ?? 0));
  const longestDuration = durations.reduce((longest, duration) => Math.max(longest, duration), 1);
  return [
    ...HEADER_LINES,
    `#EXT-X-TARGETDURATION:${Math.ceil(longestDuration)}`,
    "#EXT-X-MEDIA-SEQUENCE:0",
    "#EXT-X-PLAYLIST-TYPE:VOD",
    `#EXT-X-MAP:URI="init.mp4?${signedQuery}"`,
    ...durations.map((duration, index) => `#EXTINF:${duration.toFixed(6)},\n${index}.m4s?${signedQuery}`),
    "#EXT-X-ENDLIST",
    "",
  ].join("\n");
}
