import type { DeviceProfile, PlaybackRequest } from "@mantel/contract/playback";
import type { SubtitleStream, VideoStream } from "../../formats/media-streams";
import type { VideoEncoding } from "../plan";

const FRAGMENTED_MP4_CODECS = ["h264", "hevc", "av1", "vp9"];
const FULL_HD = { maxWidth: 1920, maxHeight: 1080 };
const FULL_HD_PIXEL_COUNT = FULL_HD.maxWidth * FULL_HD.maxHeight;
const FULL_HD_BITRATE = 10_000_000;
const MINIMUM_BITRATE = 50_000;

function getProfileScale(
  { width, height }: VideoStream,
  { maxWidth, maxHeight }: Pick<DeviceProfile, "maxWidth" | "maxHeight">,
): number {
  return Math.min(maxWidth / Math.max(width, height), maxHeight / Math.min(width, height));
}

function getQualityScale({ width, height }: VideoStream, maxHeight = Infinity): number {
  return Math.min(maxHeight / height, Math.ceil((maxHeight * 16) / 9) / width);
}

function supportsBitDepth({ codec, bitDepth }: VideoStream, profile: DeviceProfile): boolean {
  if (bitDepth <= 8) return true;
  return bitDepth <= 10 && (profile.tenBitVideoCodecs?.includes(codec) ?? codec !== "h264");
}

/** Why the device can't take the video stream in any container, if it can't. */
export function findVideoProblem(
  video: VideoStream,
  { profile, maxHeight }: PlaybackRequest,
): string | undefined {
  if (!profile.videoCodecs.includes(video.codec)) return `The device doesn't decode ${video.codec} video`;
  if (!supportsBitDepth(video, profile))
    return `The device doesn't decode ${video.bitDepth}-bit ${video.codec}`;
  if (video.pixelFormat && !video.pixelFormat.includes("420")) {
    return `The device doesn't decode the pixel format ${video.pixelFormat}`;
  }
  if (video.hdrFormat && !(profile.hdrFormats ?? ["hdr10", "hlg"]).includes(video.hdrFormat)) {
    return `The device doesn't display ${video.hdrFormat}`;
  }
  if (video.interlaced && profile.interlaced === false) return "The device doesn't deinterlace";
  if (getProfileScale(video, profile) < 1)
    return `${video.width} × ${video.height} exceeds the device's resolution`;
  if (getQualityScale(video, maxHeight) < 1) return `Quality is limited to ${maxHeight}p`;
  return undefined;
}

/** Why a stream that the device decodes can't be copied into HLS, if it can't. */
export function findVideoRemuxProblem(video: VideoStream, hasKeyframeIndex: boolean): string | undefined {
  if (!FRAGMENTED_MP4_CODECS.includes(video.codec)) return `HLS can't carry ${video.codec} video`;
  if (video.rotationDegrees !== 0) return "HLS players ignore the video's rotation";
  if (!hasKeyframeIndex) return "The file's keyframes aren't indexed";
  return undefined;
}

function roundDownToEven(size: number): number {
  return Math.max(2, Math.floor(Math.round(size) / 2) * 2);
}

export function planVideoEncoding(
  video: VideoStream,
  request: PlaybackRequest,
  burnedSubtitle: SubtitleStream | null,
  audioBitrate: number,
): VideoEncoding {
  const scale = Math.min(
    1,
    getProfileScale(video, request.profile),
    getQualityScale(video, request.maxHeight),
    request.forceTranscode ? getProfileScale(video, FULL_HD) : 1,
  );
  const width = roundDownToEven(video.width * scale);
  const height = roundDownToEven(video.height * scale);
  // The bitrate for equal quality grows more slowly than the pixel count.
  const sufficientBitrate = FULL_HD_BITRATE * ((width * height) / FULL_HD_PIXEL_COUNT) ** 0.75;
  const availableBitrate = (request.maxBitrate ?? Infinity) - audioBitrate;
  const maxBitrate = Math.round(Math.max(MINIMUM_BITRATE, Math.min(sufficientBitrate, availableBitrate)));
  return { width, height, maxBitrate, burnedSubtitle };
}

/**
 * The SDR variant for `video` when it is copied into HLS, if the device needs one. It is the fallback that
 * `forceTranscode` gives. Dolby Vision without a base layer has none, since tone mapping gives it wrong colours.
 */
export function planSdrEncoding(
  video: VideoStream,
  request: PlaybackRequest,
  audioBitrate: number,
): VideoEncoding | undefined {
  const isToneMappable = video.hdrFormat === "hdr10" || video.hdrFormat === "hlg";
  if (!request.profile.requiresSdrVariant || !isToneMappable) return undefined;
  return planVideoEncoding(video, { ...request, forceTranscode: true }, null, audioBitrate);
}
