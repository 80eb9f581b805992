import { randomUUID } from "node:crypto";
import type { PlaybackRequest, PlaybackSession, SubtitleTrack } from "@mantel/contract/playback";
import type { Login } from "../accounts/logins";
import { createSignedUrl } from "../accounts/signed-urls";
import { getFileRevision } from "../catalog/file-revision";
import type { MediaFileRow } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { HttpError } from "../http/errors";
import { chooseParts, type PlannedFile } from "./choose-parts";
import { getLanguageName } from "./decision/languages";
import { isTextSubtitle, listSupportedSubtitles } from "./decision/tracks";
import { startStreamEarly } from "./hls/session-stream";
import type { StreamRegistry } from "./hls/stream-registry";
import type { PlaybackPlan } from "./plan";
import { playbackSessions } from "./schema";
import { prepareSeekPreviews } from "./seek-previews/seek-previews";

function describeOutput({ video, audio }: PlaybackPlan): Pick<PlaybackSession, "video" | "audio"> {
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

function listSubtitleTracks(login: Login, file: MediaFileRow): SubtitleTrack[] {
  return (file.streams ? listSupportedSubtitles(file.streams) : []).map((subtitle) => ({
    ...subtitle,
    languageName: getLanguageName(subtitle.language),
    url: isTextSubtitle(subtitle)
      ? createSignedUrl(login, `/api/files/${file.id}/subtitles/${subtitle.index}.vtt`)
      : undefined,
  }));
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
  const [{ file, plan }] = parts;
  // A native player shows no response body, so the limit is reported here, where the app can explain it.
  if (plan.mode !== "direct") registry.findDisplacedStream(plan, login.id);

  const id = randomUUID();
  const startPositionMs = Math.round(Math.min(request.startPositionMs ?? 0, item.durationMs ?? 0));
  // ffmpeg takes longer to start than everything else that precedes the first segment, so it starts first.
  if (plan.video && plan.mode !== "direct" && request.startPositionMs !== undefined) {
    startStreamEarly(registry, { login, sessionId: id, partIndex: 0 }, parts[0], startPositionMs).catch(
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
    })),
    startPositionMs,
  });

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
    subtitleTracks: listSubtitleTracks(login, file),
    seekPreviews: await prepareSeekPreviews(context, login, file),
    parts: streams.length > 1 ? streams : undefined,
  };
}
