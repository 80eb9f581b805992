import type { Home } from "@mantel/contract/home";
import { PRIMARY_ITEM_KINDS, type Item } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { COMPLETED_PERCENT, CONTINUE_MINIMUM_PERCENT } from "@mantel/contract/progress";
import { and, desc, eq, gte, inArray, isNotNull, lt, not, sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import {
  bindViewer,
  isItemVisible,
  listVisibleLibraries,
  VIEWER_PLACEHOLDERS,
} from "../catalog/viewer-policy";
import { listCollections } from "../collections/collections";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { isProgressOfItem, preloadItems } from "../progress/item-selection";
import { progressRecords } from "../progress/schema";
import { listEpisodes } from "./episodes";
import { chooseNextEpisode } from "./next-episode";

const CONTINUE_ITEM_COUNT = 30;
const WATCHED_SERIES_COUNT = 20;
const RECENT_RECORD_COUNT = 1000;
const RECENT_ITEM_COUNT = 12;

const getContinueStatement = prepareOnce((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .innerJoin(progressRecords, isProgressOfItem(VIEWER_PLACEHOLDERS))
    .where(
      and(
        isItemVisible(VIEWER_PLACEHOLDERS),
        inArray(items.kind, ["movie", "episode", "audiobook", "ebook", "comic"]),
        gte(progressRecords.percent, CONTINUE_MINIMUM_PERCENT),
        lt(progressRecords.percent, COMPLETED_PERCENT),
        not(progressRecords.completed),
        not(progressRecords.hiddenFromContinue),
      ),
    )
    .orderBy(desc(progressRecords.updatedAt))
    .limit(CONTINUE_ITEM_COUNT)
    .prepare("continue_items"),
);

const getWatchedSeriesStatement = prepareOnce((database) => {
  const records = database
    .select({ itemId: progressRecords.itemId, updatedAt: progressRecords.updatedAt })
    .from(progressRecords)
    .where(and(eq(progressRecords.accountId, sql.placeholder("accountId")), progressRecords.completed))
    .orderBy(desc(progressRecords.updatedAt))
    .limit(sql.placeholder("recordLimit"))
    .as("records");
  return database
    .select({ id: sql<string>`${items.seriesId}` })
    .from(records)
    .innerJoin(items, eq(items.id, records.itemId))
    .where(and(isItemVisible(VIEWER_PLACEHOLDERS), isNotNull(items.seriesId)))
    .groupBy(items.seriesId)
    .orderBy(sql`max(${records.updatedAt}) desc`)
    .limit(WATCHED_SERIES_COUNT)
    .prepare("watched_series");
});

const getRecentStatement = prepareOnce((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        isItemVisible(VIEWER_PLACEHOLDERS),
        eq(items.libraryId, sql.placeholder("libraryId")),
        eq(items.kind, sql.placeholder("kind")),
      ),
    )
    .orderBy(desc(items.addedAt), desc(items.id))
    .limit(RECENT_ITEM_COUNT)
    .prepare("recent_items"),
);

async function listContinueIds(database: Database, account: Account): Promise<string[]> {
  const rows = await getContinueStatement(database).execute(bindViewer(account));
  return rows.map(({ id }) => id);
}

/** Most recently watched first. The whole history is read only if the newest `RECENT_RECORD_COUNT` name too few series. */
async function listWatchedSeriesIds(database: Database, account: Account): Promise<string[]> {
  const selectSeries = (recordLimit: number | null): Promise<{ id: string }[]> =>
    getWatchedSeriesStatement(database).execute({ ...bindViewer(account), recordLimit });
  const recentSeries = await selectSeries(RECENT_RECORD_COUNT);
  const series = recentSeries.length === WATCHED_SERIES_COUNT ? recentSeries : await selectSeries(null);
  return series.map(({ id }) => id);
}

async function listNextEpisodeIds(database: Database, account: Account): Promise<string[]> {
  const seriesIds = await listWatchedSeriesIds(database, account);
  const episodes = await listEpisodes(database, account, seriesIds);
  return seriesIds.flatMap(
    (seriesId) => chooseNextEpisode(episodes.filter((episode) => episode.seriesId === seriesId))?.id ?? [],
  );
}

async function listRecentIds(
  database: Database,
  account: Account,
): Promise<{ library: Library; itemIds: string[] }[]> {
  const visibleLibraries = await listVisibleLibraries(database, account);
  return Promise.all(
    visibleLibraries.map(async (library) => {
      const parameters = {
        ...bindViewer(account),
        libraryId: library.id,
        kind: PRIMARY_ITEM_KINDS[library.kind],
      };
      const rows = await getRecentStatement(database).execute(parameters);
      return { library, itemIds: rows.map(({ id }) => id) };
    }),
  );
}

/** A pair whose `linkMode` is `shared` gets one card: that of the edition that wrote the record last. */
function isLastUsedEdition({ linkMode, linkedEditionId, progress }: Item): boolean {
  return linkMode !== "shared" || progress?.lastItemId !== linkedEditionId;
}

function isUnstarted({ progress }: Item): boolean {
  return progress === null || progress.percent < CONTINUE_MINIMUM_PERCENT;
}

export async function getHome(database: Database, login: Login): Promise<Home> {
  const [continueIds, nextEpisodeIds, recentRows, collections] = await Promise.all([
    listContinueIds(database, login.account),
    listNextEpisodeIds(database, login.account),
    listRecentIds(database, login.account),
    listCollections(database, login),
  ]);
  const recentIds = recentRows.flatMap(({ itemIds }) => itemIds);
  const resolveItems = await preloadItems(database, login, [...continueIds, ...nextEpisodeIds, ...recentIds]);
  return {
    continueItems: resolveItems(continueIds).filter(isLastUsedEdition),
    nextEpisodes: resolveItems(nextEpisodeIds).filter(isUnstarted),
    recentlyAdded: recentRows.map(({ library, itemIds }) => ({ library, items: resolveItems(itemIds) })),
    collections,
  };
}
