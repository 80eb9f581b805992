import type { DeviceProfile, PlaybackRequest } from "@mantel/contract/playback";
import type { AudioStream } from "../../formats/media-streams";
import type { AudioEncoding } from "../plan";

const FRAGMENTED_MP4_CODECS = ["aac", "mp3", "ac3", "eac3", "flac", "alac", "opus"];
const AAC_BITRATES: Record<number, number> = { 1: 96_000, 2: 256_000, 6: 512_000 };
const MINIMUM_AAC_BITRATE = 32_000;
const MAXIMUM_FLAC_CHANNEL_COUNT = 8;
const MAXIMUM_FLAC_SAMPLE_RATE = 192_000;
/** The longest frame that ffmpeg writes by default. The reference encoder's are shorter. */
const SOURCE_FLAC_FRAME_SECONDS = 0.105;
/** Stands in for the bitrate that Matroska often doesn't state. */
const LOSSY_BITRATE_PER_CHANNEL = 110_000;

/** Why the device can't take the audio stream in any container, if it can't. */
export function findAudioProblem(audio: AudioStream, profile: DeviceProfile): string | undefined {
  if (!profile.audioCodecs.includes(audio.codec)) return `The device doesn't decode ${audio.codec} audio`;
  if (audio.lossless && !profile.lossless) return "The device doesn't play lossless audio";
  if (audio.hasCustomLayout && profile.requiresStandardAacLayout)
    return "The device doesn't decode AAC without a standard channel layout";
  return undefined;
}

export function isAudioCodecPlayableInHls(codec: string, profile: DeviceProfile): boolean {
  return (
    FRAGMENTED_MP4_CODECS.includes(codec) && (profile.hlsAudioCodecs ?? profile.audioCodecs).includes(codec)
  );
}

function getUncompressedBitrate({ channelCount, sampleRate, bitDepth }: AudioStream): number {
  return channelCount * Math.min(sampleRate ?? 48_000, MAXIMUM_FLAC_SAMPLE_RATE) * (bitDepth ?? 24);
}

export function estimateAudioBitrate(audio: AudioStream): number {
  return (
    audio.bitrate ??
    (audio.lossless ? getUncompressedBitrate(audio) : audio.channelCount * LOSSY_BITRATE_PER_CHANNEL)
  );
}

/** Why the device can't take a FLAC stream in Matroska or HLS, if it can't. A frame may be incompressible. */
export function findFlacFrameProblem(
  audio: AudioStream,
  { maxFlacFrameBytes = Infinity }: DeviceProfile,
): string | undefined {
  const frameBytes = (getUncompressedBitrate(audio) / 8) * SOURCE_FLAC_FRAME_SECONDS;
  return audio.codec === "flac" && frameBytes > maxFlacFrameBytes
    ? "The FLAC frames are too large for the device's decoder"
    : undefined;
}

export function planAudioEncoding(
  audio: AudioStream,
  { profile, forceTranscode }: PlaybackRequest,
  maxBitrate: number,
): AudioEncoding {
  const staysLossless =
    audio.lossless && profile.lossless && !forceTranscode && isAudioCodecPlayableInHls("flac", profile);
  if (staysLossless && getUncompressedBitrate(audio) <= maxBitrate) {
    return {
      codec: "flac",
      channelCount: Math.min(audio.channelCount, MAXIMUM_FLAC_CHANNEL_COUNT),
      sampleRate: Math.min(audio.sampleRate ?? 48_000, MAXIMUM_FLAC_SAMPLE_RATE),
      bitrate: getUncompressedBitrate(audio),
    };
  }
  const isSurround =
    Math.min(audio.channelCount, profile.maxAudioChannelCount ?? 2) >= 6 && maxBitrate >= 384_000;
  const channelCount = isSurround ? 6 : Math.min(audio.channelCount, 2);
  return {
    codec: "aac",
    channelCount,
    sampleRate: audio.sampleRate === 44_100 ? 44_100 : 48_000,
    bitrate: Math.round(Math.max(MINIMUM_AAC_BITRATE, Math.min(AAC_BITRATES[channelCount] ?? 0, maxBitrate))),
  };
}
