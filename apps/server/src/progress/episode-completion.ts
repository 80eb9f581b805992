import { randomUUID } from "node:crypto";
import { COMPLETED_PERCENT, type EpisodeCompletionRequest } from "@mantel/contract/progress";
import { and, eq, or, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { items } from "../catalog/schema";
import { getAllowedItemRow, isItemAllowed, isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";
import { isProgressOfItem } from "./item-selection";
import { CURRENT_TIME, NEXT_UPDATED_AT } from "./records";
import { progressHistory, progressRecords } from "./schema";

/** drizzle requires an alias, which an insert doesn't use. */
function selectValue(value: unknown): SQL.Aliased {
  return sql`${value}`.as("value");
}

/** Adds the positions of the episodes that `isChanged` selects, and that go back to their start, to the history. */
async function keepResetPositions(
  database: Database,
  account: Account,
  isChanged: SQL | undefined,
  entryId: string,
): Promise<void> {
  const { accountId, itemId, positionMs, versionId, percent } = progressRecords;
  await database.execute(sql`
    insert into ${progressHistory} (account_id, item_id, position_ms, version_id, percent, completed, id, reason)
    select ${accountId}, ${itemId}, ${positionMs}, ${versionId}, ${percent}, true, ${entryId}, 'restart'
    from ${items} join ${progressRecords} on ${isProgressOfItem(account)}
    where ${isChanged} and ${percent} >= ${COMPLETED_PERCENT}`);
}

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
  const parent = await getAllowedItemRow(database, account, parentId);
  if (parent.kind !== "series" && parent.kind !== "season") {
    throw new HttpError(400, "no_episodes", `An item of kind ${parent.kind} has no episodes`);
  }
  const session = { sessionId: randomUUID(), sequenceNumber: null, clientSessionStartedAt: new Date() };
  const isChanged = and(
    // Missing episodes count if the request names them, or if the whole parent is missing.
    episodeIds || parent.missing ? isItemAllowed(account) : isItemVisible(account),
    eq(items.kind, "episode"),
    or(eq(items.seriesId, parent.id), eq(items.parentId, parent.id)),
    episodeIds && eq(items.id, sql`any(${sql.param(episodeIds)}::uuid[])`),
    sql`coalesce(${progressRecords.completed}, false) <> ${completed}`,
  );
  if (!completed) await keepResetPositions(database, account, isChanged, session.sessionId);

  // A statement holds at most 65,535 parameters, so the new records are selected instead of listed.
  const newRecords = database
    .select({
      accountId: selectValue(account.id),
      itemId: items.id,
      positionMs: selectValue(null),
      locator: selectValue(null),
      chapterIndex: selectValue(null),
      chapterFraction: selectValue(null),
      versionId: selectValue(null),
      partId: selectValue(null),
      partOffsetMs: selectValue(null),
      percent: selectValue(0),
      completed: selectValue(completed),
      markedDone: selectValue(completed),
      lastItemId: selectValue(null),
      deviceName: selectValue(null),
      hiddenFromContinue: selectValue(false),
      updatedAt: selectValue(CURRENT_TIME),
      clientSessionStartedAt: selectValue(session.clientSessionStartedAt),
      sessionId: selectValue(session.sessionId),
      sequenceNumber: selectValue(null),
    })
    .from(items)
    .leftJoin(progressRecords, isProgressOfItem(account))
    .where(isChanged)
    .orderBy(items.id);

  const keepsPosition = sql`${progressRecords.percent} < ${COMPLETED_PERCENT}`;
  const changedRecords = await database
    .insert(progressRecords)
    .select(newRecords)
    .onConflictDoUpdate({
      target: [progressRecords.accountId, progressRecords.itemId],
      set: {
        ...session,
        completed,
        markedDone: completed,
        deviceName: null,
        updatedAt: NEXT_UPDATED_AT,
        percent: sql`case when ${keepsPosition} then ${progressRecords.percent} else 0 end`,
        positionMs: sql`case when ${keepsPosition} then ${progressRecords.positionMs} end`,
      },
      setWhere: sql`${progressRecords.completed} <> ${completed}`,
    })
    .returning({ itemId: progressRecords.itemId });
  return changedRecords.map(({ itemId }) => itemId);
}
