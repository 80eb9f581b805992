import type { Home } from "@mantel/contract/home";
import type { Item } from "@mantel/contract/items";
import { CONTINUE_MINIMUM_PERCENT, historyEntrySchema } from "@mantel/contract/progress";
import { getPage } from "../../api/endpoint";
import { getHome, getItem, getItems } from "../../api/items";
import { getHistory, parseProgressItemId } from "../../api/progress";
import type { PendingWrite } from "../pending-writes";
import { createEffect, type EffectSource, type WriteEffect } from "../write-effects";
import { getProgressRecordKey } from "./positions";

export function isStarted({ progress }: Item): boolean {
  return progress !== null && (progress.completed || progress.percent >= CONTINUE_MINIMUM_PERCENT);
}

/** Both editions of a shared pair are one card. */
function removeFromContinue(home: Home, item: Item): Home {
  const recordKey = getProgressRecordKey(item);
  return {
    ...home,
    continueItems: home.continueItems.filter((other) => getProgressRecordKey(other) !== recordKey),
  };
}

function moveToStartOfContinue(home: Home, item: Item): Home {
  return { ...home, continueItems: [item, ...removeFromContinue(home, item).continueItems] };
}

function listStoredChildren(parentId: string | null, { getResponse }: EffectSource): Item[] {
  const list = getItems({ parentId: parentId ?? "" });
  const children: Item[] = [];
  for (let page = getResponse(getPage(list, 1)); page; page = getResponse(getPage(list, page.page + 1))) {
    children.push(...page.items);
  }
  return children;
}

/** From the episode's detail, which a player has loaded, or else from the lists of its season and the next. */
function findFollowingEpisode(episode: Item, source: EffectSource): Item | null {
  const detail = source.getResponse(getItem(episode.id));
  if (detail) return detail.nextItem;
  const episodes = listStoredChildren(episode.parentId, source);
  const seasons = listStoredChildren(episode.seriesId, source).filter((season) => season.seasonNumber !== 0);
  const seasonIndex = seasons.findIndex(({ id }) => id === episode.parentId);
  const nextSeason = seasons[seasonIndex]?.childCount === episodes.length && seasons[seasonIndex + 1];
  if (nextSeason) episodes.push(...listStoredChildren(nextSeason.id, source));
  const index = episodes.findIndex(({ id }) => id === episode.id);
  return index === -1 ? null : (episodes[index + 1] ?? null);
}

/** `episode` itself while it is unfinished, otherwise the first such one after it that this device knows. */
function findNextEpisode(episode: Item, source: EffectSource): Item | null {
  const visitedIds = new Set<string>();
  let candidate: Item | null = episode;
  // Details that were stored before and after a renumbering can form a cycle.
  while (candidate?.progress?.completed && !visitedIds.has(candidate.id)) {
    visitedIds.add(candidate.id);
    candidate = findFollowingEpisode(candidate, source);
  }
  return candidate?.progress?.completed ? null : candidate;
}

/** An episode that was marked not done becomes the next one, if the one that follows it was. */
function listResetEffects(episode: Item, seriesId: string, source: EffectSource): WriteEffect[] {
  const followingId = findFollowingEpisode(episode, source)?.id;
  const replaceFollowing = (other: Item): Item => (other.id === followingId ? episode : other);
  return [
    createEffect(getItem(seriesId), (series) => ({
      ...series,
      nextItem: series.nextItem && replaceFollowing(series.nextItem),
    })),
    createEffect(getHome(), (home) => ({ ...home, nextEpisodes: home.nextEpisodes.map(replaceFollowing) })),
  ];
}

function listEpisodeEffects(episode: Item, source: EffectSource): WriteEffect[] {
  const { seriesId, seasonNumber } = episode;
  if (seriesId === null || seasonNumber === 0) return [];
  if (!isStarted(episode)) return listResetEffects(episode, seriesId, source);
  const nextItem = findNextEpisode(episode, source);
  return [
    createEffect(getItem(seriesId), (series) => ({ ...series, nextItem })),
    createEffect(getHome(), (home) => {
      const otherEpisodes = home.nextEpisodes.filter((other) => other.seriesId !== seriesId);
      return { ...home, nextEpisodes: nextItem ? [nextItem, ...otherEpisodes] : otherEpisodes };
    }),
  ];
}

/** So that a jump can be undone offline. */
function listHistoryEffects({ payload: { path, body }, createdAt }: PendingWrite): WriteEffect[] {
  const entry = historyEntrySchema.safeParse({
    ...(body as object),
    id: path.split("/").at(-1),
    createdAt,
  }).data;
  if (!entry) return [];
  const history = getHistory(parseProgressItemId(path));
  return [createEffect(history, (entries) => [entry, ...entries.filter(({ id }) => id !== entry.id)], [])];
}

/** How a position, a history entry or a hidden flag changes Continue, Next up, a series' next episode and the history. */
export function listProgressEffects(write: PendingWrite, source: EffectSource): WriteEffect[] {
  const { type, payload } = write;
  if (type === "progress-history") return listHistoryEffects(write);
  if (type !== "progress" && type !== "continue-visibility") return [];
  const item = source.getItem(parseProgressItemId(payload.path));
  if (!item) return [];
  if (type === "continue-visibility") {
    const updateHome = payload.method === "PUT" ? removeFromContinue : moveToStartOfContinue;
    return [createEffect(getHome(), (home) => updateHome(home, item))];
  }
  return [
    createEffect(getHome(), (home) => moveToStartOfContinue(home, item)),
    ...listEpisodeEffects(item, source),
  ];
}
