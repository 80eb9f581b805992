import path from "node:path";
import { getAbsolutePath, type VersionFiles } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import { UnreadableFileError } from "../../formats/limits";
import type { SubtitleStream } from "../../formats/media-streams";
import { createNotFoundError, HttpError } from "../../http/errors";
import { joinSubtitles } from "../parts/join-subtitles";
import type { TimelineSubtitle } from "../parts/tracks";
import { createEmbeddedSubtitleReader } from "./embedded";
import { convertSidecarSubtitle } from "./sidecar";

/** Gives one stream of a file as WebVTT. */
export type ReadSubtitle = (
  file: MediaFileRow,
  subtitle: SubtitleStream,
  abortSignal: AbortSignal,
) => Promise<string>;

function rethrowAsHttpError(error: NodeJS.ErrnoException): never {
  if (error instanceof UnreadableFileError) throw new HttpError(422, "unreadable_file", error.message);
  throw error.code === "ENOENT" ? createNotFoundError("subtitle") : error;
}

export function createSubtitleReader(context: ServerContext, shutdownSignal: AbortSignal): ReadSubtitle {
  const readEmbeddedSubtitle = createEmbeddedSubtitleReader(context, shutdownSignal);
  return (file, subtitle, abortSignal) => {
    const conversion =
      subtitle.sidecarPath === null
        ? readEmbeddedSubtitle(file, subtitle.index, abortSignal)
        : convertSidecarSubtitle(
            path.join(path.dirname(getAbsolutePath(file)), subtitle.sidecarPath),
            subtitle.language,
            file.streams?.video?.frameRate,
          );
    return conversion.catch(rethrowAsHttpError);
  };
}

/** One track of a whole version, as WebVTT. */
export async function readTimelineSubtitle(
  readSubtitle: ReadSubtitle,
  files: VersionFiles,
  track: TimelineSubtitle,
  abortSignal: AbortSignal,
): Promise<string> {
  const parts = files.map(async (file) => {
    const stream = track.streamsByFileId.get(file.id);
    return { startMs: file.startMs, webVtt: stream ? await readSubtitle(file, stream, abortSignal) : "" };
  });
  return joinSubtitles(await Promise.all(parts));
}
