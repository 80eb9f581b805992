/** A first timestamp up to this is a codec's delay, and no player's position differs noticeably for it. */
export const NEGLIGIBLE_START_TIME_MS = 500;

/** `endOffset` is exclusive. */
export interface ByteRange {
  startOffset: number;
  endOffset: number;
}

/** A part of a recording whose timestamps are continuous. */
export interface Stretch extends ByteRange {
  durationSeconds: number;
}

/** The stretches play one after another, on a timeline that starts at 0. */
export interface StretchList {
  stretches: Stretch[];
  /** By stream index. Empty if every stretch has its streams in the same order, as in MPEG-TS. */
  streamIds: number[];
}

export interface VideoStream {
  /** ffprobe's stream index. */
  index: number;
  codec: string;
  /** The container's sample entry, such as `hvc1` or `hev1`. */
  codecTag: string | null;
  profile: string | null;
  level: number | null;
  pixelFormat: string | null;
  bitDepth: number;
  /** Names the base layer; "dolby-vision" only when there is no HDR10, HLG or SDR one. */
  hdrFormat: "hdr10" | "hlg" | "dolby-vision" | null;
  dolbyVisionProfile: number | null;
  /** Display size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  /** Size of the stored frame. */
  storedWidth: number;
  storedHeight: number;
  /** Clockwise. */
  rotationDegrees: number;
  frameRate: number | null;
  interlaced: boolean;
  bitrate: number | null;
  /** Set for a recording whose timestamps restart, jump or wrap. */
  stretchList?: StretchList;
}

export interface AudioStream {
  /** ffprobe's stream index; 0 for a file that the tag reader described. */
  index: number;
  /** ffprobe's codec name, also when the tag reader described the file. */
  codec: string;
  profile: string | null;
  channelCount: number;
  /** True for AAC that describes its channels in a program config element instead of naming a standard layout. */
  hasCustomLayout?: boolean;
  sampleRate: number | null;
  bitDepth: number | null;
  bitrate: number | null;
  lossless: boolean;
  language: string | null;
  title: string | null;
  isDefault: boolean;
}

export interface SubtitleStream {
  /** ffprobe's stream index. Sidecar files are numbered from 1000, in file name order. */
  index: number;
  codec: string;
  /** Set for a sidecar file: its name in the video's directory, or below it. */
  sidecarPath: string | null;
  /** Which track of a VobSub sidecar, which can hold several languages. */
  sidecarStreamIndex?: number;
  language: string | null;
  title: string | null;
  isDefault: boolean;
  isForced: boolean;
  isHearingImpaired: boolean;
  /** Canvas size of a bitmap subtitle. */
  width: number | null;
  height: number | null;
}

/** A span of an audio file that plays as a file of its own. Without `endSeconds` it lasts to the file's end. */
export interface AudioExcerpt {
  startSeconds: number;
  endSeconds?: number;
}

export interface MediaStreams {
  /** The container's first timestamp; MPEG-TS rarely starts at 0. */
  startTimeMs: number;
  video: VideoStream | null;
  audio: AudioStream[];
  subtitles: SubtitleStream[];
  /** If set, the streams, and the row's container and duration, describe this excerpt as it is served. */
  excerpt?: AudioExcerpt;
}

/** The track that a player picks by itself. */
export function findDefaultAudio(audioStreams: AudioStream[]): AudioStream | undefined {
  return audioStreams.find(({ isDefault }) => isDefault) ?? audioStreams[0];
}
