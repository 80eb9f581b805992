import type { PlaybackRequest } from "@mantel/contract/playback";
import type { VersionFiles } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { SubtitleStream } from "../../formats/media-streams";
import { HttpError } from "../../http/errors";
import type { NonEmptyArray } from "../../utilities/group-by";
import { planAudioEncoding } from "../decision/audio";
import { AUDIO_BITRATE_SHARE } from "../decision/decide-playback";
import { chooseAudio, chooseSubtitle } from "../decision/tracks";
import type { PlannedFile, PlaybackPlan } from "../plan";
import { findContinuingAudio, listTimelineSubtitles } from "./tracks";

/** Parts of one picture differ by less, through crops and rounding. */
const ASPECT_RATIO_TOLERANCE = 0.05;

/** With `allowsVideoCopy` false, the plan encodes the video. */
type PlanFile = (
  file: MediaFileRow,
  request: PlaybackRequest,
  allowsVideoCopy: boolean,
) => Promise<PlannedFile>;

/** What a player's decoder can't change in the middle of a playlist. */
function getVideoFormat({ video }: PlaybackPlan): string {
  if (!video || video.encoding) return "encoded";
  const { codec, width, height, pixelFormat, hdrFormat } = video.source;
  return JSON.stringify([codec, width, height, pixelFormat, hdrFormat]);
}

function getAudioFormat({ audio }: PlaybackPlan): string {
  const { codec, channelCount, sampleRate } = audio?.encoding ?? audio?.source ?? {};
  return JSON.stringify([codec, channelCount, sampleRate, !audio?.encoding && audio?.source.profile]);
}

function hasOneFormat(parts: PlannedFile[], getFormat: (plan: PlaybackPlan) => string): boolean {
  return new Set(parts.map(({ plan }) => getFormat(plan))).size === 1;
}

/** Gives an encoded part the size of the widest, unless that would distort it. */
function matchVideoSize({ video }: PlaybackPlan, parts: PlannedFile[]): PlaybackPlan["video"] {
  const [widest] = parts
    .flatMap(({ plan }) => plan.video?.encoding ?? [])
    .sort((first, second) => second.width - first.width);
  if (!video?.encoding || !widest) return video;
  const distortion = (video.encoding.width / video.encoding.height) * (widest.height / widest.width);
  if (Math.abs(distortion - 1) > ASPECT_RATIO_TOLERANCE) return video;
  return { ...video, encoding: { ...widest, burnedSubtitle: video.encoding.burnedSubtitle } };
}

interface PartRequests {
  /** The chosen track of the whole timeline. */
  subtitle: SubtitleStream | undefined;
  getRequest: (file: MediaFileRow) => PlaybackRequest;
}

/** `request` for each of `files`, with the indexes that the chosen tracks have in that file. */
function createPartRequests(files: VersionFiles, request: PlaybackRequest): PartRequests {
  const [firstFile] = files;
  const subtitles = listTimelineSubtitles(files);
  const streams = { startTimeMs: 0, video: null, audio: [], ...firstFile.streams, subtitles };
  const audio = chooseAudio(streams, request);
  const subtitle = subtitles.find(({ index }) => index === chooseSubtitle(streams, audio, request)?.index);
  const getRequest = (file: MediaFileRow): PlaybackRequest => ({
    ...request,
    profile: { ...request.profile, containers: ["hls"] },
    audioTrack: audio && findContinuingAudio(audio, firstFile, file)?.index,
    subtitleTrack: subtitle?.streamsByFileId.get(file.id)?.index ?? null,
  });
  return { subtitle, getRequest };
}

/**
 * Plans the parts of a version as one HLS stream. Where they differ in the format of their video or audio, that is
 * encoded in all of them. Each plan's `subtitle` is the track of the whole timeline.
 */
export async function planTimeline(
  files: VersionFiles,
  request: PlaybackRequest,
  planFile: PlanFile,
): Promise<NonEmptyArray<PlannedFile>> {
  if (!request.profile.containers.includes("hls")) {
    const message = `The video is in ${files.length} files, and the profile lacks the hls container to join them in`;
    throw new HttpError(422, "no_compatible_format", message);
  }
  if (new Set(files.map(({ streams }) => streams?.audio.length === 0)).size > 1)
    throw new HttpError(
      422,
      "unreadable_file",
      "One part of this video has no sound, so its parts can't be joined",
    );
  const { subtitle, getRequest } = createPartRequests(files, request);
  const planParts = (allowsVideoCopy: boolean): Promise<NonEmptyArray<PlannedFile>> => {
    const planPart = (file: MediaFileRow): Promise<PlannedFile> =>
      planFile(file, getRequest(file), allowsVideoCopy);
    return Promise.all([planPart(files[0]), ...files.slice(1).map(planPart)]);
  };
  const leastConvertedParts = await planParts(true);
  const hasOneVideoFormat = hasOneFormat(leastConvertedParts, getVideoFormat);
  const parts = hasOneVideoFormat ? leastConvertedParts : await planParts(false);

  const { audio, video, reason } = parts[0].plan;
  const audioEncoding =
    audio && !hasOneFormat(parts, getAudioFormat)
      ? (audio.encoding ??
        planAudioEncoding(audio.source, request, (request.maxBitrate ?? Infinity) * AUDIO_BITRATE_SHARE))
      : undefined;
  const hasEncoding = Boolean(video?.encoding ?? audioEncoding ?? audio?.encoding);
  const conversionReason =
    hasOneVideoFormat && !audioEncoding ? reason : "The parts of the video differ in their format";
  const joinPart = ({ plan, ...part }: PlannedFile): PlannedFile => ({
    ...part,
    plan: {
      ...plan,
      mode: hasEncoding ? "transcode" : "remux",
      reason: hasEncoding ? conversionReason : `The video is joined from ${files.length} files`,
      video: matchVideoSize(plan, parts),
      audio: plan.audio && { ...plan.audio, encoding: audioEncoding ?? plan.audio.encoding },
      subtitle: subtitle ?? null,
    },
  });
  return [joinPart(parts[0]), ...parts.slice(1).map(joinPart)];
}
