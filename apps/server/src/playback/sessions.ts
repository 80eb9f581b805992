import { and, eq, lt, sql } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { getFileRevision } from "../catalog/file-revision";
import type { MediaFileRow } from "../catalog/schema";
import { getVisibleFileRow } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError, HttpError } from "../http/errors";
import type { Job } from "../jobs/job";
import type { PlaybackPlan } from "./plan";
import { playbackSessions, type SessionPart } from "./schema";

export interface HlsPart {
  file: MediaFileRow;
  plan: PlaybackPlan;
  /** As in `SessionPart`. */
  timelineOffsetMs: number | undefined;
  /** The number of parts in the session. */
  partCount: number;
  startPositionMs: number;
  sessionCreatedAt: Date;
}

/** Checks library access on every request, so that a stream ends when its viewer loses the library. */
export async function getSessionPart(
  database: Database,
  login: Login,
  sessionId: string,
  partIndex: number,
): Promise<HlsPart> {
  const [session] = await database
    .select({
      part: sql<SessionPart | null>`${playbackSessions.parts} -> ${partIndex}::int`,
      partCount: sql<number>`jsonb_array_length(${playbackSessions.parts})`,
      startPositionMs: playbackSessions.startPositionMs,
      createdAt: playbackSessions.createdAt,
    })
    .from(playbackSessions)
    .where(and(eq(playbackSessions.id, parseId(sessionId)), eq(playbackSessions.loginId, login.id)));
  if (!session?.part || session.part.plan.mode === "direct") throw createNotFoundError("playback session");

  const file = await getVisibleFileRow(database, login.account, session.part.fileId);
  if (getFileRevision(file) !== session.part.fileRevision) {
    throw new HttpError(410, "file_changed", "The file was replaced; request playback again");
  }
  return {
    file,
    plan: session.part.plan,
    timelineOffsetMs: session.part.timelineOffsetMs,
    partCount: session.partCount,
    startPositionMs: session.startPositionMs,
    sessionCreatedAt: session.createdAt,
  };
}

/** Returns the session's ID as stored. */
export async function endSession(database: Database, login: Login, sessionId: string): Promise<string> {
  const [session] = await database
    .update(playbackSessions)
    .set({ endedAt: new Date() })
    .where(and(eq(playbackSessions.id, parseId(sessionId)), eq(playbackSessions.loginId, login.id)))
    .returning({ id: playbackSessions.id });
  if (!session) throw createNotFoundError("playback session");
  return session.id;
}

export const deleteOldSessionsJob: Job<undefined> = {
  name: "delete_old_playback_sessions",
  schedule: "20 4 * * *",
  async run({ database }) {
    await database
      .delete(playbackSessions)
      .where(lt(playbackSessions.createdAt, sql`now() - interval '30 days'`));
  },
};
