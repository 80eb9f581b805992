import { randomUUID } from "node:crypto";
import { COMPLETED_PERCENT, type EpisodeCompletionRequest } from "@mantel/contract/progress";
import { and, eq, or, sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { isProgressOfItem } from "../catalog/item-selection";
import { items } from "../catalog/schema";
import { getVisibleItemRow, isItemVisible } from "../catalog/visibility";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";
import { CURRENT_TIME, NEXT_UPDATED_AT } from "./records";
import { progressRecords } from "./schema";

/**
 * Marks the episodes of a series or a season as a new session, and returns those that changed. Positions
 * are kept, except that an episode past `COMPLETED_PERCENT` can only be undone to its start.
 */
export async function setEpisodesCompleted(
  database: Database,
  account: Account,
  parentId: string,
  { completed, episodeIds }: EpisodeCompletionRequest,
): Promise<string[]> {
  const parent = await getVisibleItemRow(database, account, parentId);
  if (parent.kind !== "series" && parent.kind !== "season") {
    throw new HttpError(400, "no_episodes", `An item of kind ${parent.kind} has no episodes`);
  }
  const episodes = await database
    .select({ id: items.id })
    .from(items)
    .leftJoin(progressRecords, isProgressOfItem(account))
    .where(
      and(
        isItemVisible(account),
        eq(items.kind, "episode"),
        or(eq(items.seriesId, parent.id), eq(items.parentId, parent.id)),
        episodeIds && eq(items.id, sql`any(${sql.param(episodeIds)}::uuid[])`),
        sql`coalesce(${progressRecords.completed}, false) <> ${completed}`,
      ),
    )
    .orderBy(items.id);
  if (episodes.length === 0) return [];

  const session = { sessionId: randomUUID(), sequenceNumber: null, clientSessionStartedAt: new Date() };
  const keepsPosition = sql`${progressRecords.percent} < ${COMPLETED_PERCENT}`;
  await database
    .insert(progressRecords)
    .values(
      episodes.map(({ id }) => ({
        ...session,
        accountId: account.id,
        itemId: id,
        percent: 0,
        completed,
        updatedAt: CURRENT_TIME,
      })),
    )
    .onConflictDoUpdate({
      target: [progressRecords.accountId, progressRecords.itemId],
      set: {
        ...session,
        completed,
        updatedAt: NEXT_UPDATED_AT,
        percent: sql`case when ${keepsPosition} then ${progressRecords.percent} else 0 end`,
        positionMs: sql`case when ${keepsPosition} then ${progressRecords.positionMs} end`,
      },
      setWhere: sql`${progressRecords.completed} <> ${completed}`,
    });
  return episodes.map(({ id }) => id);
}
