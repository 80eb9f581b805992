import { and, eq, sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { items } from "../catalog/schema";
import { bindViewer, isItemVisible, VIEWER_PLACEHOLDERS } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { isProgressOfItem } from "../progress/item-selection";
import { progressRecords } from "../progress/schema";
import type { EpisodeState } from "./next-episode";

export interface SeriesEpisode extends EpisodeState {
  seriesId: string | null;
  seasonId: string | null;
}

const getEpisodesStatement = prepareOnce((database) =>
  database
    .select({
      id: items.id,
      seriesId: items.seriesId,
      seasonId: items.parentId,
      seasonNumber: items.seasonNumber,
      progress: {
        percent: progressRecords.percent,
        completed: progressRecords.completed,
        updatedAt: progressRecords.updatedAt,
      },
    })
    .from(items)
    .leftJoin(progressRecords, isProgressOfItem(VIEWER_PLACEHOLDERS))
    .where(
      and(
        eq(items.seriesId, sql`any(${sql.placeholder("seriesIds")}::uuid[])`),
        eq(items.kind, "episode"),
        isItemVisible(VIEWER_PLACEHOLDERS),
      ),
    )
    .orderBy(items.orderKey, items.sortTitle, items.id)
    .prepare("episodes_of_series"),
);

/** In broadcast order, with the account's progress. */
export function listEpisodes(
  database: Database,
  account: Account,
  seriesIds: string[],
): Promise<SeriesEpisode[]> {
  return getEpisodesStatement(database).execute({ ...bindViewer(account), seriesIds });
}
