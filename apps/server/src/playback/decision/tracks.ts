import type { PlaybackRequest } from "@mantel/contract/playback";
import {
  findDefaultAudio,
  type AudioStream,
  type MediaStreams,
  type SubtitleStream,
} from "../../formats/media-streams";
import { HttpError } from "../../http/errors";
import { isSameLanguage } from "./languages";

const BITMAP_SUBTITLE_CODECS = ["hdmv_pgs_subtitle", "dvd_subtitle", "dvb_subtitle", "xsub"];
const TEXT_SUBTITLE_CODECS = ["subrip", "ass", "ssa", "webvtt", "microdvd", "mov_text", "text"];

export function isTextSubtitle({ codec }: SubtitleStream): boolean {
  return TEXT_SUBTITLE_CODECS.includes(codec);
}

export function listSupportedSubtitles({ subtitles }: MediaStreams): SubtitleStream[] {
  return subtitles.filter(
    (subtitle) => isTextSubtitle(subtitle) || BITMAP_SUBTITLE_CODECS.includes(subtitle.codec),
  );
}

function getTrack<Track extends { index: number }>(
  tracks: Track[],
  index: number,
  parameterName: string,
): Track {
  const track = tracks.find((candidate) => candidate.index === index);
  if (track) return track;
  const validIndexes = tracks.map((candidate) => candidate.index).join(", ");
  throw new HttpError(
    400,
    "invalid_track",
    `${parameterName} must be one of [${validIndexes}], received ${index}`,
  );
}

export function chooseAudio(streams: MediaStreams, request: PlaybackRequest): AudioStream | undefined {
  if (typeof request.audioTrack === "number")
    return getTrack(streams.audio, request.audioTrack, "audioTrack");
  const preferredStreams = streams.audio.filter(({ language }) =>
    isSameLanguage(language, request.audioLanguage),
  );
  return findDefaultAudio(preferredStreams) ?? findDefaultAudio(streams.audio);
}

/** Lower is better. Text comes first, as a bitmap track costs a transcode. */
function rankSubtitle(subtitle: SubtitleStream): number {
  return (
    (isTextSubtitle(subtitle) ? 0 : 4) + (subtitle.isHearingImpaired ? 2 : 0) + (subtitle.isDefault ? 0 : 1)
  );
}

export function chooseSubtitle(
  streams: MediaStreams,
  audio: AudioStream | undefined,
  request: PlaybackRequest,
): SubtitleStream | undefined {
  const subtitles = listSupportedSubtitles(streams).sort(
    (left, right) => rankSubtitle(left) - rankSubtitle(right),
  );
  if (request.subtitleTrack === null) return undefined;
  if (request.subtitleTrack !== undefined) return getTrack(subtitles, request.subtitleTrack, "subtitleTrack");
  // A forced track translates only foreign dialogue. A default flag alone doesn't turn subtitles on.
  return (
    subtitles.find(
      ({ isForced, language }) => !isForced && isSameLanguage(language, request.subtitleLanguage),
    ) ?? subtitles.find(({ isForced, language }) => isForced && isSameLanguage(language, audio?.language))
  );
}
