import { randomUUID } from "node:crypto";
import type {
  PlaybackRequest,
  PlaybackSession,
  SeekPreviews,
  SubtitleTrack,
} from "@mantel/contract/playback";
import type { Login } from "../accounts/logins";
import { createSignedUrl } from "../accounts/signed-urls";
import { getFileRevision } from "../catalog/file-revision";
import { sumDurationsMs, type VersionFiles } from "../catalog/media-files";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { HttpError } from "../http/errors";
import { chooseParts } from "./choose-parts";
import { getLanguageName } from "./decision/languages";
import { isTextSubtitle } from "./decision/tracks";
import { prepareExcerpt } from "./excerpts";
import { startStreamEarly } from "./hls/session-stream";
import type { StreamRegistry } from "./hls/stream-registry";
import { listTimelineSubtitles } from "./parts/tracks";
import type { PlannedFile, PlaybackPlan } from "./plan";
import { playbackSessions } from "./schema";
import { prepareSeekPreviews } from "./seek-previews/seek-previews";

export function describeOutput({ video, audio }: PlaybackPlan): Pick<PlaybackSession, "video" | "audio"> {
  return {
    video:
      video &&
      (video.encoding
        ? { ...video.encoding, codec: "h264", hdr: false, reencoded: true }
        : { ...video.source, hdr: video.source.hdrFormat !== null, reencoded: false }),
    audio:
      audio &&
      (audio.encoding
        ? { ...audio.encoding, lossless: audio.encoding.codec === "flac", reencoded: true }
        : { ...audio.source, reencoded: false }),
  };
}

function listSubtitleTracks(login: Login, files: VersionFiles): SubtitleTrack[] {
  const resourcePath = `/api/files/${files[0].id}/${files.length > 1 ? "timeline-subtitles" : "subtitles"}`;
  return listTimelineSubtitles(files).map((subtitle) => ({
    ...subtitle,
    languageName: getLanguageName(subtitle.language),
    url: isTextSubtitle(subtitle)
      ? createSignedUrl(login, `${resourcePath}/${subtitle.index}.vtt`)
      : undefined,
  }));
}

async function prepareVersionPreviews(
  context: ServerContext,
  login: Login,
  files: VersionFiles,
): Promise<SeekPreviews | null> {
  const previews = await Promise.all(files.map((file) => prepareSeekPreviews(context, login, file)));
  const [firstPreviews] = previews;
  if (!firstPreviews || previews.includes(null)) return null;
  if (files.length === 1) return firstPreviews;
  return {
    ...firstPreviews,
    url: createSignedUrl(login, `/api/files/${files[0].id}/timeline-seek-previews`),
  };
}

function createStreamUrl(
  login: Login,
  sessionId: string,
  { file, plan }: PlannedFile,
  partIndex: number,
): string {
  const path =
    plan.mode === "direct"
      ? `/api/files/${file.id}/original`
      : `/api/playback-sessions/${sessionId}/hls/${partIndex}/master.m3u8`;
  return createSignedUrl(login, path);
}

export async function createPlaybackSession(
  context: ServerContext,
  registry: StreamRegistry,
  login: Login,
  itemId: string,
  request: PlaybackRequest,
): Promise<PlaybackSession> {
  const item = await getVisibleItemRow(context.database, login.account, itemId);
  if (item.format !== "video" && item.format !== "audio") {
    throw new HttpError(400, "not_playable", `An item of kind ${item.kind} has no audio or video`);
  }
  const parts = await chooseParts(context, item, request);
  const [{ file, plan }, ...laterParts] = parts;
  // The parts of a video are one stream, whereas an audiobook's player gets each part.
  const versionFiles: VersionFiles = [file, ...(plan.video ? laterParts.map((part) => part.file) : [])];
  // A native player shows no response body, so the limit is reported here, where the app can explain it.
  if (plan.mode !== "direct") registry.findDisplacedStream(plan, login.id);

  const id = randomUUID();
  const durationMs = Math.max(item.durationMs ?? 0, sumDurationsMs(versionFiles));
  const startPositionMs = Math.round(Math.min(request.startPositionMs ?? 0, durationMs));
  // ffmpeg takes longer to start than everything else that precedes the first segment, so it starts first.
  if (plan.video && plan.mode !== "direct" && request.startPositionMs !== undefined) {
    const startPart = parts.findLast((part) => part.file.startMs <= startPositionMs) ?? parts[0];
    const key = { login, sessionId: id, partIndex: parts.indexOf(startPart) };
    startStreamEarly(registry, key, startPart, startPositionMs).catch(
      // The failure recurs at the player's own request.
      (error: unknown) => context.logger.debug({ err: error }, "The stream didn't start early"),
    );
  }
  await context.database.insert(playbackSessions).values({
    id,
    loginId: login.id,
    itemId: item.id,
    parts: parts.map((part) => ({
      fileId: part.file.id,
      fileRevision: getFileRevision(part.file),
      plan: part.plan,
      timelineOffsetMs: versionFiles.length > 1 ? part.file.startMs : undefined,
    })),
    startPositionMs,
  });

  if (parts.length === 1) prepareExcerpt(context, file);
  const streams = parts.map((part, partIndex) => ({
    id: part.file.id,
    mode: part.plan.mode,
    streamUrl: createStreamUrl(login, id, part, partIndex),
    startMs: part.file.startMs,
  }));
  return {
    id,
    itemId: item.id,
    versionId: file.id,
    mode: plan.mode,
    reason: plan.reason,
    streamUrl: createStreamUrl(login, id, parts[0], 0),
    ...describeOutput(plan),
    audioTrack: plan.audio?.source.index ?? null,
    subtitleTrack: plan.subtitle?.index ?? null,
    audioTracks: (file.streams?.audio ?? []).map((audio) => ({
      ...audio,
      languageName: getLanguageName(audio.language),
    })),
    subtitleTracks: listSubtitleTracks(login, versionFiles),
    seekPreviews: await prepareVersionPreviews(context, login, versionFiles),
    parts: streams.length > 1 && !plan.video ? streams : undefined,
  };
}
