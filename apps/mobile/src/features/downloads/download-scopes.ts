import type { DownloadEstimates, DownloadTarget } from "@mantel/contract/downloads";
import type { Item } from "@mantel/contract/items";
import type { DownloadStore } from "../../data/downloads/download-store";
import { NEXT_EPISODE_COUNT, selectNextEpisodes, type EpisodeRule } from "../../data/downloads/episode-rules";
import { QUALITIES } from "../../data/playback-preferences";
import { formatKindCount, formatLength, getKindLabel } from "../../items/item-text";
import { KINDS } from "../../items/kinds";

/** One choice of what to download for the sheet's item. */
export interface DownloadScope {
  label: string;
  estimates: DownloadEstimates;
  /** Set for the scope that refills as episodes are watched. */
  rule?: Omit<EpisodeRule, "quality">;
}

/** "Episodes 3 to 5", "8 episodes" or "Ebook and audiobook". */
export function describeScope({ estimates, rule }: DownloadScope): string {
  const items = estimates.map(({ item }) => item);
  const [firstItem] = items;
  const lastItem = items.at(-1);
  if (!firstItem || !lastItem) return "";
  if (items.length === 1) return formatLength(firstItem) || firstItem.title;
  if (items.length === 2 && firstItem.kind !== lastItem.kind)
    return `${getKindLabel(firstItem.kind)} and ${getKindLabel(lastItem.kind).toLowerCase()}`;
  const isEpisodeRange =
    rule !== undefined &&
    firstItem.parentId === lastItem.parentId &&
    (lastItem.episodeNumber ?? 0) - (firstItem.episodeNumber ?? 0) === items.length - 1;
  return isEpisodeRange
    ? `Episodes ${firstItem.episodeNumber} to ${lastItem.episodeNumber}`
    : formatKindCount(items.length, firstItem.kind);
}

function listEpisodeScopes(item: Item, episodes: DownloadEstimates): DownloadScope[] {
  const seriesId = item.seriesId ?? item.id;
  const firstSeasonNumber = item.seasonNumber ?? 1;
  const ownEpisodes = episodes.filter((episode) => item.id === seriesId || episode.item.parentId === item.id);
  const scopes = [
    {
      label: `Next ${NEXT_EPISODE_COUNT} unwatched`,
      estimates: selectNextEpisodes(episodes, firstSeasonNumber),
      rule: { seriesId, firstSeasonNumber },
    },
    { label: `Whole ${KINDS[item.kind].noun[0]}`, estimates: ownEpisodes },
  ];
  return scopes.filter(({ estimates }) => estimates.length > 0);
}

/** `item` is undefined for a collection. The first scope is the default. */
export async function fetchScopes(
  downloads: DownloadStore,
  target: DownloadTarget,
  item: Item | undefined,
  versionId: string | undefined,
): Promise<DownloadScope[]> {
  const fetchEstimates = (otherTarget: DownloadTarget): Promise<DownloadEstimates> =>
    downloads.fetchEstimates(otherTarget, QUALITIES, versionId);
  if (item && KINDS[item.kind].activity === "episodes")
    return listEpisodeScopes(item, await fetchEstimates({ type: "item", id: item.seriesId ?? item.id }));

  const { linkedEditionId, seriesTitle } = item ?? {};
  const [estimates, linkedEstimates, seriesEstimates] = await Promise.all([
    fetchEstimates(target),
    linkedEditionId ? fetchEstimates({ type: "item", id: linkedEditionId }) : [],
    item && seriesTitle && KINDS[item.kind].isBook ? fetchEstimates({ type: "bookSeries", id: item.id }) : [],
  ]);
  return [
    { label: item ? `This ${getKindLabel(item.kind).toLowerCase()}` : "Everything", estimates },
    ...(linkedEstimates.length > 0
      ? [{ label: "Both editions", estimates: [...estimates, ...linkedEstimates] }]
      : []),
    ...(seriesEstimates.length > 1 ? [{ label: "Whole series", estimates: seriesEstimates }] : []),
  ];
}
