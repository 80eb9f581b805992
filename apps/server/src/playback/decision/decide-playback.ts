import type { DeviceProfile, PlaybackRequest } from "@mantel/contract/playback";
import {
  findDefaultAudio,
  NEGLIGIBLE_START_TIME_MS,
  type AudioStream,
  type MediaStreams,
} from "../../formats/media-streams";
import { isRecordingContainer } from "../../formats/recordings/stretches";
import { HttpError } from "../../http/errors";
import type { PlaybackPlan } from "../plan";
import {
  estimateAudioBitrate,
  findAudioProblem,
  findFlacFrameProblem,
  isAudioCodecPlayableInHls,
  planAudioEncoding,
} from "./audio";
import { chooseAudio, chooseSubtitle, isTextSubtitle } from "./tracks";
import { findVideoProblem, findVideoRemuxProblem, planSdrEncoding, planVideoEncoding } from "./video";

/** The share of a bitrate limit that audio may take beside video. */
export const AUDIO_BITRATE_SHARE = 0.15;

/** Extensions that name the same container. */
const CONTAINER_ALIASES: Record<string, string[]> = {
  mp4: ["m4v"],
  m4a: ["m4b", "mp4"],
  mka: ["mkv"],
  webm: ["mkv"],
  ogg: ["oga", "opus"],
  opus: ["ogg"],
};

const MATROSKA_CONTAINERS = ["mkv", "mka", "webm"];

export interface MediaSource {
  container: string;
  bitrate: number | null;
  streams: MediaStreams;
  hasKeyframeIndex: boolean;
}

/** Whether a player with `selectsAudioByLocale` may play another track than `findDefaultAudio` returns. */
function isDefaultAudioAmbiguous({ container, streams: { video, audio } }: MediaSource): boolean {
  // Rotated video can't be remuxed. It is a phone's recording, whose tracks are formats of the same sound.
  if (audio.length < 2 || video?.rotationDegrees) return false;
  return !MATROSKA_CONTAINERS.includes(container) || audio.filter(({ isDefault }) => isDefault).length !== 1;
}

/** A player's position in such a file is its timestamp, whereas subtitles, chapters and progress count from the first frame. */
function hasLateStart({ container, streams }: MediaSource): boolean {
  return (
    streams.video !== null &&
    !isRecordingContainer(container) &&
    streams.startTimeMs > NEGLIGIBLE_START_TIME_MS
  );
}

function findContainerProblem(
  source: MediaSource,
  audio: AudioStream | undefined,
  profile: DeviceProfile,
): string | undefined {
  const { container, streams } = source;
  if (
    ![container, ...(CONTAINER_ALIASES[container] ?? [])].some((name) => profile.containers.includes(name))
  ) {
    return `The device doesn't play the ${container} container`;
  }
  if (streams.video?.stretchList) return "The recording's timestamps aren't continuous";
  if (hasLateStart(source) && profile.containers.includes("hls"))
    return "The file's timestamps don't start at 0";
  if (profile.requiresHvc1 && streams.video?.codecTag === "hev1")
    return "The device needs HEVC tagged as hvc1";
  // Native players switch tracks unreliably, so they get a stream that has only the chosen one.
  if (audio !== findDefaultAudio(streams.audio)) return "The chosen audio track isn't the file's default";
  if (profile.selectsAudioByLocale && isDefaultAudioAmbiguous(source))
    return "The device would choose among the audio tracks by itself";
  return undefined;
}

function assertPlanIsPlayable(plan: PlaybackPlan, profile: DeviceProfile): void {
  const audioCodec = plan.audio?.encoding?.codec;
  const missingFormat =
    (!profile.containers.includes("hls") && "the hls container") ||
    (plan.video?.encoding && !profile.videoCodecs.includes("h264") && "h264") ||
    (audioCodec && !isAudioCodecPlayableInHls(audioCodec, profile) && audioCodec);
  if (missingFormat) {
    throw new HttpError(
      422,
      "no_compatible_format",
      `${plan.reason}, and the profile lacks ${missingFormat} to convert to`,
    );
  }
}

/** Chooses the tracks, and the least conversion that lets the device play them within the requested limits. */
export function decidePlayback(source: MediaSource, request: PlaybackRequest): PlaybackPlan {
  const { profile, maxBitrate = Infinity } = request;
  const { video } = source.streams;
  const audio = chooseAudio(source.streams, request);
  const subtitle = (video && chooseSubtitle(source.streams, audio, request)) ?? null;
  const burnedSubtitle = subtitle && !isTextSubtitle(subtitle) ? subtitle : null;

  // Embedded cover art inflates the container's bitrate, but only the audio stream can be reduced.
  const sourceBitrate = (video ? source.bitrate : (audio?.bitrate ?? source.bitrate)) ?? 0;
  const bitrateProblem =
    sourceBitrate > maxBitrate ? `Quality is limited to ${Math.round(maxBitrate / 1000)} kbit/s` : undefined;
  const burnProblem = burnedSubtitle ? `${burnedSubtitle.codec} subtitles are burned in` : undefined;
  const decodeProblem = request.forceTranscode ? "The device couldn't decode the original" : undefined;
  let videoProblem = video
    ? (decodeProblem ?? findVideoProblem(video, request) ?? bitrateProblem ?? burnProblem)
    : undefined;
  let audioProblem =
    audio && (decodeProblem ?? findAudioProblem(audio, profile) ?? (video ? undefined : bitrateProblem));
  if (audio && MATROSKA_CONTAINERS.includes(source.container))
    audioProblem ??= findFlacFrameProblem(audio, profile);
  const containerProblem = findContainerProblem(source, audio, profile);
  const isDirect = !videoProblem && !audioProblem && !containerProblem;

  if (!isDirect && video) videoProblem ??= findVideoRemuxProblem(video, source.hasKeyframeIndex);
  const maxAudioBitrate = videoProblem ? maxBitrate * AUDIO_BITRATE_SHARE : maxBitrate;
  if (!isDirect && audio) {
    if (!isAudioCodecPlayableInHls(audio.codec, profile))
      audioProblem ??= `The device doesn't play ${audio.codec} audio in HLS`;
    audioProblem ??= findFlacFrameProblem(audio, profile);
    if (videoProblem && estimateAudioBitrate(audio) > maxAudioBitrate) audioProblem ??= videoProblem;
    // A recording's channel count may change, which only the index of a remux rules out.
    if (isRecordingContainer(source.container)) audioProblem ??= videoProblem;
  }

  const audioEncoding = audio && audioProblem ? planAudioEncoding(audio, request, maxAudioBitrate) : null;
  const audioBitrate = audioEncoding?.bitrate ?? (audio ? estimateAudioBitrate(audio) : 0);
  const videoEncoding =
    video && videoProblem ? planVideoEncoding(video, request, burnedSubtitle, audioBitrate) : null;
  const hlsMode = videoEncoding || audioEncoding ? "transcode" : "remux";
  const plan: PlaybackPlan = {
    mode: isDirect ? "direct" : hlsMode,
    reason: videoProblem ?? audioProblem ?? containerProblem ?? null,
    video: video && { source: video, encoding: videoEncoding },
    audio: audio ? { source: audio, encoding: audioEncoding } : null,
    subtitle,
  };
  if (isDirect) return plan;
  assertPlanIsPlayable(plan, profile);
  return {
    ...plan,
    alignsHlsTimestamps: profile.alignsHlsTimestamps,
    sdrEncoding: video && !videoEncoding ? planSdrEncoding(video, request, audioBitrate) : undefined,
  };
}
