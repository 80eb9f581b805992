import type { ActivePlayback } from "@mantel/contract/management";
import type { PlaybackMode } from "@mantel/contract/playback";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { accounts, logins } from "../accounts/schema";
import { items } from "../catalog/schema";
import type { Database } from "../database/connection";
import { preloadItems } from "../progress/item-selection";
import { progressRecords } from "../progress/schema";
import { playbackSessions } from "./schema";

/** A player reports progress every 10 s. A song reports none, so it counts as playing for its duration. */
const IS_RECENTLY_ACTIVE = sql`greatest(
  ${playbackSessions.createdAt} + case when ${items.kind} = 'track' then ${items.durationMs} else 0 end * interval '1 ms',
  ${progressRecords.updatedAt}
) > now() - interval '45 seconds'`;

interface ActiveSession extends Omit<ActivePlayback, "item"> {
  itemId: string;
  fileIds: string[];
}

/** The latest session of each device that is playing. */
function listActiveSessions(database: Database): Promise<ActiveSession[]> {
  return database
    .selectDistinctOn([playbackSessions.loginId], {
      id: playbackSessions.id,
      itemId: items.id,
      fileIds: sql<string[]>`jsonb_path_query_array(${playbackSessions.parts}, '$[*].fileId')`,
      username: accounts.username,
      deviceName: logins.deviceName,
      percent: progressRecords.percent,
      mode: sql<PlaybackMode>`${playbackSessions.parts} -> 0 -> 'plan' ->> 'mode'`,
      reason: sql<string | null>`${playbackSessions.parts} -> 0 -> 'plan' ->> 'reason'`,
    })
    .from(playbackSessions)
    .innerJoin(items, eq(items.id, playbackSessions.itemId))
    .innerJoin(logins, eq(logins.id, playbackSessions.loginId))
    .innerJoin(accounts, eq(accounts.id, logins.accountId))
    .leftJoin(
      progressRecords,
      and(eq(progressRecords.accountId, accounts.id), eq(progressRecords.itemId, items.id)),
    )
    .where(and(isNull(playbackSessions.endedAt), IS_RECENTLY_ACTIVE))
    .orderBy(playbackSessions.loginId, desc(playbackSessions.createdAt));
}

export async function isFilePlaying(database: Database, fileId: string): Promise<boolean> {
  return (await listActiveSessions(database)).some((session) => session.fileIds.includes(fileId));
}

export async function listPlaybacks(database: Database, login: Login): Promise<ActivePlayback[]> {
  const sessions = await listActiveSessions(database);
  const resolveItems = await preloadItems(
    database,
    login,
    sessions.map(({ itemId }) => itemId),
  );
  return sessions.flatMap((session) => resolveItems([session.itemId]).map((item) => ({ ...session, item })));
}
