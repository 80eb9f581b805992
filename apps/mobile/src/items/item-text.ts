import type { Item, ItemKind } from "@mantel/contract/items";
import { KINDS, type Noun } from "./kinds";

const PAGE_NOUN: Noun = ["page", "pages"];
const countFormat = new Intl.NumberFormat("en");

export function formatCount(count: number, [singular, plural]: Noun): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatKindCount(count: number, kind: ItemKind): string {
  return formatCount(count, KINDS[kind].noun);
}

/** Joins the facts that are known: "2024 · Drama · 1 h 58 min". */
export function joinMetadataFields(...facts: (string | number | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(" ");
}

export function getKindLabel(kind: ItemKind): string {
  return KINDS[kind].noun[0].replace(/^./, (letter) => letter.toUpperCase());
}

/** "S2 E3", or "S2 E3–4" for a file of two episodes. Empty for any other kind. */
export function formatEpisodeCode({ seasonNumber, episodeNumber, lastEpisodeNumber }: Item): string {
  if (episodeNumber === null) return "";
  const range = (lastEpisodeNumber ?? 0) > episodeNumber ? `–${lastEpisodeNumber}` : "";
  const season = seasonNumber === null ? "" : `S${seasonNumber} `;
  return `${season}E${episodeNumber}${range}`;
}

export function isCompleted(item: Item): boolean {
  if (item.unwatchedCount !== null) return item.unwatchedCount === 0 && item.childCount > 0;
  return item.progress?.completed ?? false;
}

/** From 0 to 1 while the item is started and not completed; otherwise null. */
export function getProgressFraction({ progress }: Item): number | null {
  return progress && !progress.completed && progress.percent > 0 ? progress.percent / 100 : null;
}

/** "48 min left", "9 pages left" or "27% read"; null unless the item is in progress. */
export function formatRemaining(item: Item): string | null {
  const fraction = getProgressFraction(item);
  if (fraction === null) return null;
  const isRead = KINDS[item.kind].activity === "read";
  if (!isRead && item.durationMs) {
    const positionMs = item.progress?.positionMs ?? item.durationMs * fraction;
    return `${formatDuration(item.durationMs - positionMs)} left`;
  }
  if (item.pageCount && item.format !== "epub") {
    return `${formatCount(Math.max(1, Math.round(item.pageCount * (1 - fraction))), PAGE_NOUN)} left`;
  }
  return `${Math.max(1, Math.round(fraction * 100))}% ${isRead ? "read" : "played"}`;
}

/** The item's children, duration or pages. */
export function formatLength({ kind, childCount, durationMs, pageCount }: Item): string | null {
  const { childKind } = KINDS[kind];
  if (childKind) return childCount > 0 ? formatKindCount(childCount, childKind) : null;
  if (pageCount) return formatCount(pageCount, PAGE_NOUN);
  return durationMs ? formatDuration(durationMs) : null;
}

/** The one fact that tells an item from its neighbours. */
export function formatByline(item: Item): string {
  if (item.kind === "episode") return joinMetadataFields(item.seriesTitle, formatEpisodeCode(item));
  return joinMetadataFields(
    KINDS[item.kind].hasLengthAsByline ? formatLength(item) : (item.author ?? item.artist ?? item.year),
  );
}

export function formatCardSubtitle(item: Item): string {
  if (KINDS[item.kind].isBook && isCompleted(item)) return "Finished";
  return formatRemaining(item) ?? (formatByline(item) || formatLength(item) || "");
}

/** The line under a detail's title. */
export function formatFacts(item: Item): string {
  const { kind, author, year, format, genres, durationMs } = item;
  const { isBook, activity } = KINDS[kind];
  const length = formatLength(item);
  if (kind === "episode") return joinMetadataFields(formatEpisodeCode(item), year, length);
  if (kind === "album") return joinMetadataFields(year, length, durationMs && formatDuration(durationMs));
  if (isBook) return joinMetadataFields(author, year, activity === "read" && format?.toUpperCase(), length);
  return joinMetadataFields(year, genres[0], length);
}

/** "#12" for a comic's issue, "Vol. 2" for a volume. */
export function formatSeriesPosition({ issueNumber, volumeNumber }: Item): string | null {
  if (issueNumber !== null) return `#${issueNumber}`;
  return volumeNumber === null ? null : `Vol. ${volumeNumber}`;
}
