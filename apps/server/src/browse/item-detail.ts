import type { Chapter, Item, ItemDetail, MediaVersion } from "@mantel/contract/items";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { findLink } from "../catalog/edition-links";
import { listPresentFiles, serializeVersion } from "../catalog/media-files";
import { chapters, items, type MediaFileRow } from "../catalog/schema";
import { isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { parseId, prepareOnce } from "../database/queries";
import { addStartTimes, addTextLocators } from "../editions/linked-chapters";
import { createNotFoundError } from "../http/errors";
import { loadItems } from "../progress/item-selection";
import { listEpisodes } from "./episodes";
import { chooseNextEpisode } from "./next-episode";

const getChaptersStatement = prepareOnce((database) =>
  database
    .select()
    .from(chapters)
    .where(eq(chapters.itemId, sql.placeholder("itemId")))
    .orderBy(chapters.index)
    .prepare("chapters_of_item"),
);

function listChapters(database: Database, itemId: string): Promise<Chapter[]> {
  return getChaptersStatement(database).execute({ itemId });
}

async function describeChapters(
  database: Database,
  item: Item,
  ownChapters: Chapter[],
): Promise<Pick<ItemDetail, "chapters" | "alignment">> {
  const link = item.linkedEditionId === null ? undefined : await findLink(database, item.id);
  if (!link) return { chapters: ownChapters, alignment: null };
  const { alignment, ebookId } = link;
  return {
    alignment,
    chapters:
      item.id === ebookId
        ? addStartTimes(ownChapters, alignment)
        : addTextLocators(ownChapters, await listChapters(database, ebookId), alignment),
  };
}

async function findNextIssueId(
  database: Database,
  account: Account,
  comic: Item,
): Promise<string | undefined> {
  if (comic.seriesTitle === null) return undefined;
  const [nextIssue] = await database
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        isItemVisible(account),
        eq(items.libraryId, comic.libraryId),
        eq(items.seriesTitle, comic.seriesTitle),
        gt(items.orderKey, sql`(select issue.order_key from ${items} as issue where issue.id = ${comic.id})`),
      ),
    )
    .orderBy(items.orderKey)
    .limit(1);
  return nextIssue?.id;
}

async function findNextItemId(database: Database, account: Account, item: Item): Promise<string | undefined> {
  if (item.kind === "comic") return findNextIssueId(database, account, item);
  const seriesId = item.kind === "series" ? item.id : item.seriesId;
  if (seriesId === null) return undefined;

  const episodes = await listEpisodes(database, account, [seriesId]);
  if (item.kind === "episode") return episodes[episodes.findIndex(({ id }) => id === item.id) + 1]?.id;
  const candidates =
    item.kind === "season" ? episodes.filter(({ seasonId }) => seasonId === item.id) : episodes;
  const skippedEpisodes = candidates.filter(({ progress }) => !progress?.completed);
  const fromStart = candidates.map((episode) => ({ ...episode, progress: null }));
  // If no episode follows the last watched one, choose an uncompleted earlier one, or else the first.
  return (chooseNextEpisode(candidates) ?? chooseNextEpisode(skippedEpisodes) ?? chooseNextEpisode(fromStart))
    ?.id;
}

function listVersions(item: Item, indexedFiles: MediaFileRow[]): MediaVersion[] {
  const versions = indexedFiles.map((file) => serializeVersion(item.id, file));
  const [firstPart] = versions;
  if (item.kind !== "audiobook" || !firstPart) return versions;
  const sizeBytes = versions.reduce((total, version) => total + version.sizeBytes, 0);
  return [{ ...firstPart, sizeBytes, durationMs: item.durationMs }];
}

export async function getItemDetail(
  database: Database,
  login: Login,
  requestedId: string,
): Promise<ItemDetail> {
  const itemId = parseId(requestedId);
  const [[item], files, itemChapters] = await Promise.all([
    loadItems(database, login, [itemId]),
    listPresentFiles(database, itemId),
    listChapters(database, itemId),
  ]);
  if (!item) throw createNotFoundError("item");

  const nextItemId = await findNextItemId(database, login.account, item);
  const [nextItem = null] = await loadItems(database, login, nextItemId ? [nextItemId] : []);
  const indexedFiles = files.filter(({ status }) => status === "indexed");
  return {
    ...item,
    versions: listVersions(item, indexedFiles),
    ...(await describeChapters(database, item, itemChapters)),
    nextItem,
    unreadable: files.length > 0 && indexedFiles.length === 0,
  };
}
