import type { AudioStream, SubtitleStream, VideoStream } from "./media-streams";

/** The fields that Mantel reads from a stream of `ffprobe -show_streams`. */
export interface ProbeStream {
  index: number;
  /** The PID or stream ID of an MPEG stream, such as "0x100". */
  id?: string;
  codec_type?: string;
  codec_name?: string;
  codec_tag_string?: string;
  profile?: string;
  level?: number;
  pix_fmt?: string;
  color_transfer?: string;
  field_order?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  avg_frame_rate?: string;
  r_frame_rate?: string;
  channels?: number;
  sample_rate?: string;
  bit_rate?: string;
  bits_per_sample?: number;
  bits_per_raw_sample?: string;
  extradata_size?: number;
  disposition?: Record<string, number>;
  tags?: Record<string, string>;
  side_data_list?: { rotation?: number; dv_profile?: number; dv_bl_signal_compatibility_id?: number }[];
}

const LOSSLESS_CODEC_PATTERN =
  /^(flac|alac|truehd|mlp|ape|wavpack|tta|wmalossless|pcm_[suf]\d.*|pcm_bluray|pcm_dvd|dst|dsd_.*)$/;
const HDR_FORMATS: Record<string, VideoStream["hdrFormat"]> = { smpte2084: "hdr10", "arib-std-b67": "hlg" };
/** By Dolby Vision's compatibility ID. 2 is SDR. */
const BASE_LAYER_FORMATS: Record<number, VideoStream["hdrFormat"]> = { 1: "hdr10", 4: "hlg", 6: "hdr10" };
/** With compatibility ID 0, their pictures are in Dolby's IPT colour space, whatever the stream's tags say. */
const IPT_DOLBY_VISION_PROFILES = [5, 10, 20];

/** Containers differ in the letter case of their tag names. */
export function getTag(tags: Record<string, string> | undefined, name: string): string | undefined {
  const entry = Object.entries(tags ?? {}).find(([key]) => key.toLowerCase() === name);
  return entry?.[1].trim() || undefined;
}

export function parsePositive(value: string | number | undefined): number | null {
  const number = Number(value);
  return Number.isFinite(number) && number > 0 ? number : null;
}

function parseRatio(ratio: string | undefined): number | null {
  const [numerator, denominator] = ratio?.split(/[:/]/) ?? [];
  return parsePositive(Number(numerator) / Number(denominator));
}

function getBitrate(stream: ProbeStream): number | null {
  return parsePositive(stream.bit_rate ?? getTag(stream.tags, "bps") ?? getTag(stream.tags, "bps-eng"));
}

function getTrackLabels(stream: ProbeStream): Pick<AudioStream, "language" | "title" | "isDefault"> {
  const language = getTag(stream.tags, "language");
  return {
    language: language === "und" ? null : (language ?? null),
    title: getTag(stream.tags, "title") ?? null,
    isDefault: stream.disposition?.default === 1,
  };
}

/** Dolby Vision with an HDR10, HLG or SDR base layer plays as that. */
function getHdrFormat({
  side_data_list: sideData,
  color_transfer: transfer,
}: ProbeStream): VideoStream["hdrFormat"] {
  const { dv_profile: profile = 0, dv_bl_signal_compatibility_id: compatibilityId = 0 } =
    sideData?.find((data) => data.dv_profile !== undefined) ?? {};
  if (compatibilityId === 0 && IPT_DOLBY_VISION_PROFILES.includes(profile)) return "dolby-vision";
  return HDR_FORMATS[transfer ?? ""] ?? BASE_LAYER_FORMATS[compatibilityId] ?? null;
}

export function describeVideoStream(stream: ProbeStream): VideoStream {
  const { width: storedWidth = 0, height: storedHeight = 0, side_data_list: sideData = [] } = stream;
  // ffprobe reports counterclockwise degrees.
  const rotation = Math.round(sideData.find((data) => data.rotation !== undefined)?.rotation ?? 0);
  const rotationDegrees = (360 - (rotation % 360)) % 360;
  const isSideways = rotationDegrees % 180 === 90;
  const scaledWidth = Math.round(storedWidth * Math.min(parseRatio(stream.sample_aspect_ratio) ?? 1, 100));
  const dolbyVisionProfile = sideData.find((data) => data.dv_profile !== undefined)?.dv_profile ?? null;
  return {
    index: stream.index,
    codec: stream.codec_name ?? "unknown",
    codecTag: stream.codec_tag_string?.includes("[") ? null : (stream.codec_tag_string ?? null),
    profile: stream.profile ?? null,
    level: parsePositive(stream.level),
    pixelFormat: stream.pix_fmt ?? null,
    bitDepth: Number(/(9|1[0246])[lb]e$/.exec(stream.pix_fmt ?? "")?.[1] ?? 8),
    hdrFormat: getHdrFormat(stream),
    dolbyVisionProfile,
    width: isSideways ? storedHeight : scaledWidth,
    height: isSideways ? scaledWidth : storedHeight,
    storedWidth,
    storedHeight,
    rotationDegrees,
    frameRate: parseRatio(stream.avg_frame_rate) ?? parseRatio(stream.r_frame_rate),
    interlaced: ["tt", "bb", "tb", "bt"].includes(stream.field_order ?? ""),
    bitrate: getBitrate(stream),
  };
}

export function isLosslessCodec(codec: string): boolean {
  return LOSSLESS_CODEC_PATTERN.test(codec);
}

export function describeAudioStream(stream: ProbeStream): AudioStream {
  const codec = stream.codec_name ?? "unknown";
  return {
    index: stream.index,
    codec,
    profile: stream.profile ?? null,
    channelCount: parsePositive(stream.channels) ?? 2,
    sampleRate: parsePositive(stream.sample_rate),
    bitDepth: parsePositive(stream.bits_per_raw_sample) ?? parsePositive(stream.bits_per_sample),
    bitrate: getBitrate(stream),
    lossless: isLosslessCodec(codec) || stream.profile?.startsWith("DTS-HD MA") === true,
    ...getTrackLabels(stream),
  };
}

export function describeSubtitleStream(stream: ProbeStream): SubtitleStream {
  const labels = getTrackLabels(stream);
  return {
    index: stream.index,
    codec: stream.codec_name ?? "unknown",
    sidecarPath: null,
    ...labels,
    isForced: stream.disposition?.forced === 1 || /(?<!non-)\bforced\b/i.test(labels.title ?? ""),
    isHearingImpaired: stream.disposition?.hearing_impaired === 1 || /\b(sdh|cc)\b/i.test(labels.title ?? ""),
    width: parsePositive(stream.width),
    height: parsePositive(stream.height),
  };
}
