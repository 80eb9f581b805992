import type { MediaFileRow } from "../../catalog/schema";
import type { AudioStream, SubtitleStream } from "../../formats/media-streams";
import { isTextSubtitle, listSupportedSubtitles } from "../decision/tracks";

/** The `index` of a track that the first part lacks is its own plus this much for each earlier part. */
const PART_INDEX_STEP = 10_000;

/** One subtitle track of a version, which each of its parts may hold a stream of. */
export interface TimelineSubtitle extends SubtitleStream {
  streamsByFileId: Map<string, SubtitleStream>;
}

function createSubtitleKey(stream: SubtitleStream): string {
  return JSON.stringify([stream.language, stream.isForced, stream.isHearingImpaired, isTextSubtitle(stream)]);
}

/** Joins the streams of `files` that have the same language and flags, the first with the first and so on. */
export function listTimelineSubtitles(files: MediaFileRow[]): TimelineSubtitle[] {
  const tracks: TimelineSubtitle[] = [];
  for (const [partIndex, { id, streams }] of files.entries()) {
    for (const stream of streams ? listSupportedSubtitles(streams) : []) {
      const track = tracks.find(
        (other) => !other.streamsByFileId.has(id) && createSubtitleKey(other) === createSubtitleKey(stream),
      );
      const index = stream.index + partIndex * PART_INDEX_STEP;
      if (track) track.streamsByFileId.set(id, stream);
      else tracks.push({ ...stream, index, streamsByFileId: new Map([[id, stream]]) });
    }
  }
  return tracks;
}

/** The stream of `part` that continues `audio`, a stream of `firstPart`: by language, and then by order. */
export function findContinuingAudio(
  audio: AudioStream,
  firstPart: MediaFileRow,
  part: MediaFileRow,
): AudioStream | undefined {
  const [firstStreams = [], partStreams = []] = [firstPart.streams?.audio, part.streams?.audio];
  const hasLanguage = ({ language }: AudioStream): boolean => language === audio.language;
  const isAudio = ({ index }: AudioStream): boolean => index === audio.index;
  return (
    partStreams.filter(hasLanguage)[firstStreams.filter(hasLanguage).findIndex(isAudio)] ??
    partStreams.find(hasLanguage) ??
    partStreams[firstStreams.findIndex(isAudio)]
  );
}
