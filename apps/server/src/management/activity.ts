import { opendir, stat, statfs } from "node:fs/promises";
import path from "node:path";
import type { ActivePlayback, StorageUse } from "@mantel/contract/management";
import type { PlaybackMode } from "@mantel/contract/playback";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { accounts, logins } from "../accounts/schema";
import { preloadItems } from "../catalog/item-selection";
import { items } from "../catalog/schema";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { playbackSessions } from "../playback/schema";
import { progressRecords } from "../progress/schema";

const DATA_DIRECTORIES = [
  { name: "Caches", relativePath: "cache" },
  { name: "Backups", relativePath: "backups" },
  { name: "Uploaded artwork", relativePath: "artwork" },
];

/** A player reports progress every 10 s. A song reports none, so it counts as playing for its duration. */
const IS_RECENTLY_ACTIVE = sql`greatest(
  ${playbackSessions.createdAt} + case when ${items.kind} = 'track' then ${items.durationMs} else 0 end * interval '1 ms',
  ${progressRecords.updatedAt}
) > now() - interval '45 seconds'`;

export async function listPlaybacks(database: Database, login: Login): Promise<ActivePlayback[]> {
  const sessions = await database
    .selectDistinctOn([playbackSessions.loginId], {
      id: playbackSessions.id,
      itemId: items.id,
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
  const resolveItems = await preloadItems(
    database,
    login,
    sessions.map(({ itemId }) => itemId),
  );
  return sessions.flatMap((session) => resolveItems([session.itemId]).map((item) => ({ ...session, item })));
}

/** A cache file can vanish while this runs, and an unused directory doesn't exist. */
async function measureSize(entryPath: string): Promise<number> {
  const stats = await stat(entryPath).catch(() => undefined);
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  let sizeBytes = 0;
  for await (const { name } of await opendir(entryPath).catch(() => []))
    sizeBytes += await measureSize(path.join(entryPath, name));
  return sizeBytes;
}

export async function measureStorage({ database, settings }: ServerContext): Promise<StorageUse> {
  const { rows } = await database.execute<{ size: string }>(
    sql`select pg_database_size(current_database()) as size`,
  );
  const directories = await Promise.all(
    DATA_DIRECTORIES.map(async ({ name, relativePath }) => ({
      name,
      sizeBytes: await measureSize(path.join(settings.dataDirectory, relativePath)),
    })),
  );
  const { bavail, blocks, bsize } = await statfs(settings.dataDirectory);
  return {
    storage: [...directories, { name: "Database", sizeBytes: Number(rows[0]?.size) }],
    disk: { freeBytes: bavail * bsize, totalBytes: blocks * bsize },
  };
}
