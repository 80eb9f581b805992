import type { MediaVersion } from "@mantel/contract/items";
import { joinMetadataFields } from "./item-text";

const CODEC_NAMES: Record<string, string> = {
  h264: "H.264",
  mpeg2video: "MPEG-2",
  mpeg4: "MPEG-4",
  vc1: "VC-1",
  ac3: "AC-3",
  eac3: "E-AC-3",
  truehd: "TrueHD",
  opus: "Opus",
  vorbis: "Vorbis",
};
const CHANNEL_LAYOUTS: Record<number, string> = { 1: "mono", 2: "stereo", 6: "5.1", 8: "7.1" };

export function formatCodec(codec: string | null): string | null {
  if (codec?.startsWith("pcm_")) return "PCM";
  return codec && (CODEC_NAMES[codec] ?? codec.toUpperCase());
}

export function formatAudio(codec: string | null, channelCount: number | null): string {
  return [formatCodec(codec), channelCount && CHANNEL_LAYOUTS[channelCount]].filter(Boolean).join(" ");
}

/** A cropped film is named after its width: 1920×800 is 1080p. */
export function formatResolution({ width, height }: Pick<MediaVersion, "width" | "height">): string | null {
  if (!width || !height) return null;
  const lineCount = Math.max(Math.min(width, height), (Math.max(width, height) * 9) / 16);
  if (lineCount >= 2000) return "4K";
  return `${[1440, 1080, 720].find((standard) => lineCount >= standard * 0.94) ?? Math.min(width, height)}p`;
}

function formatBitrate(bitrate: number): string | null {
  if (bitrate <= 0) return null;
  return bitrate >= 1_000_000
    ? `${Number((bitrate / 1_000_000).toFixed(1))} Mbps`
    : `${Math.round(bitrate / 1000)} kbps`;
}

export function formatVersionTitle(version: MediaVersion): string {
  const resolution = formatResolution(version);
  const label = version.label?.toLowerCase() === resolution?.toLowerCase() ? null : version.label;
  return (
    joinMetadataFields(label, resolution, version.hdr && "HDR", formatCodec(version.videoCodec)) ||
    version.container.toUpperCase()
  );
}

export function formatVersionDetails({
  audioCodec,
  audioChannelCount,
  bitrate,
  container,
}: MediaVersion): string {
  return joinMetadataFields(
    formatAudio(audioCodec, audioChannelCount),
    formatBitrate(bitrate),
    container.toUpperCase(),
  );
}

export function getVersionBadges(version: MediaVersion | undefined): string[] {
  if (!version) return [];
  return [formatResolution(version), version.hdr ? "HDR" : null, version.lossless ? "Lossless" : null].filter(
    (badge) => badge !== null,
  );
}
