import { copyFile } from "node:fs/promises";
import type { DownloadRequest } from "@mantel/contract/downloads";
import { getAbsolutePath, type VersionFiles } from "../../catalog/media-files";
import type { ItemRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import { HttpError } from "../../http/errors";
import { chooseParts } from "../../playback/choose-parts";
import { getContentType } from "../../playback/content-types";
import { getLanguageName } from "../../playback/decision/languages";
import { isTextSubtitle } from "../../playback/decision/tracks";
import { resolveExcerpt } from "../../playback/excerpts";
import { listTimelineSubtitles, type TimelineSubtitle } from "../../playback/parts/tracks";
import type { PlannedFile } from "../../playback/plan";
import { describeOutput } from "../../playback/playback-session";
import { createSubtitleReader, readTimelineSubtitle } from "../../playback/subtitles/read-subtitle";
import { describeOriginal } from "../originals";
import type { PreparedContent, PreparedFile } from "../schema";
import { convertFile, convertVideo } from "./convert";
import { writeOutputBytes, writeOutputFile, type PreparationTask } from "./task";

export type PlannedParts = [PlannedFile, ...PlannedFile[]];

/** An MP4 carries what HLS does, so a plan for HLS also holds for a profile without it. */
export function addHlsContainer<Request extends Pick<DownloadRequest, "profile">>(request: Request): Request {
  return { ...request, profile: { ...request.profile, containers: [...request.profile.containers, "hls"] } };
}

export function planParts(
  context: ServerContext,
  item: ItemRow,
  request: DownloadRequest,
): Promise<PlannedParts> {
  return chooseParts(context, item, addHlsContainer(request));
}

/** Whether every file of the download exists already. */
export function isSentAsItIs(parts: PlannedParts): boolean {
  return parts.every(
    ({ file: { streams }, plan }) =>
      plan.mode === "direct" && !streams?.excerpt && !(plan.video && streams?.subtitles.some(isTextSubtitle)),
  );
}

async function prepareAudioPart(
  task: PreparationTask,
  { file, ...part }: PlannedFile,
  reportTime: (timeMs: number) => void,
): Promise<PreparedFile> {
  const { context, item, abortSignal } = task;
  const contentType = getContentType(part.plan.mode === "direct" ? file.container : "m4a");
  if (part.plan.mode === "direct" && !file.streams?.excerpt)
    return describeOriginal(item.id, file, contentType);
  const source = await resolveExcerpt(context.cache, file);
  const output =
    part.plan.mode === "direct"
      ? await writeOutputFile(task, file.container ?? "", (path) => copyFile(getAbsolutePath(source), path))
      : await writeOutputFile(task, "m4a", (path) =>
          convertFile({ ...part, file: source }, path, abortSignal, reportTime),
        );
  return { ...output, role: "media", itemId: item.id, contentType };
}

async function prepareAudio(task: PreparationTask, parts: PlannedParts): Promise<PreparedFile[]> {
  const files: PreparedFile[] = [];
  for (const part of parts) {
    const { startMs } = part.file;
    const reportTime = (timeMs: number): void =>
      task.reportFraction((startMs + timeMs) / (task.item.durationMs ?? Infinity));
    files.push({ ...(await prepareAudioPart(task, part, reportTime)), partId: part.file.id, startMs });
  }
  return files;
}

async function prepareVideo(task: PreparationTask, parts: PlannedParts): Promise<PreparedFile> {
  const [{ file, plan }] = parts;
  if (plan.mode === "direct") return describeOriginal(task.item.id, file, getContentType(file.container));
  const output = await writeOutputFile(task, "mp4", (path) => convertVideo(task, parts, path));
  return { ...output, role: "media", itemId: task.item.id, contentType: getContentType("mp4") };
}

/** Leaves out a track that can't be read, which doesn't play with the server either. */
async function prepareSubtitles(
  task: PreparationTask,
  versionFiles: VersionFiles,
  tracks: TimelineSubtitle[],
): Promise<PreparedFile[]> {
  const readSubtitle = createSubtitleReader(task.context, task.abortSignal);
  const files: PreparedFile[] = [];
  for (const track of tracks.filter(isTextSubtitle)) {
    try {
      const webVtt = await readTimelineSubtitle(readSubtitle, versionFiles, track, task.abortSignal);
      const output = await writeOutputBytes(task, Buffer.from(webVtt), "vtt");
      const contentType = "text/vtt; charset=utf-8";
      files.push({ ...output, role: "subtitle", itemId: task.item.id, trackIndex: track.index, contentType });
    } catch (error) {
      if (!(error instanceof HttpError) || !["unreadable_file", "subtitle_not_found"].includes(error.code))
        throw error;
    }
  }
  return files;
}

/** A video as one file with its text subtitles, or each part of a song or an audiobook. */
export async function preparePlayable(task: PreparationTask, parts: PlannedParts): Promise<PreparedContent> {
  const [{ file, plan }, ...laterParts] = parts;
  const versionFiles: VersionFiles = [file, ...laterParts.map((part) => part.file)];
  const subtitles = plan.video ? listTimelineSubtitles(versionFiles) : [];
  const files = plan.video
    ? [await prepareVideo(task, parts), ...(await prepareSubtitles(task, versionFiles, subtitles))]
    : await prepareAudio(task, parts);

  const burnedIndex = plan.subtitle && !isTextSubtitle(plan.subtitle) ? plan.subtitle.index : undefined;
  const subtitleTracks = subtitles
    .filter(({ index }) => index === burnedIndex || files.some(({ trackIndex }) => trackIndex === index))
    .map((subtitle) => ({ ...subtitle, languageName: getLanguageName(subtitle.language) }));
  const audio = plan.audio?.source;
  const playback = {
    itemId: task.item.id,
    versionId: file.id,
    mode: plan.mode,
    reason: plan.reason,
    ...describeOutput(plan),
    audioTrack: audio?.index ?? null,
    subtitleTrack: subtitleTracks.find(({ index }) => index === plan.subtitle?.index)?.index ?? null,
    audioTracks: audio ? [{ ...audio, languageName: getLanguageName(audio.language) }] : [],
    subtitleTracks,
  };
  return { files, playback, reading: null };
}
