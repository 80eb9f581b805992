import type { Item, ItemKind } from "@mantel/contract/items";
import { parsePageLocator } from "@mantel/contract/pages";
import { parsePageIndex } from "@mantel/contract/progress";
import { getDurationMs, isFinished } from "../data/progress/completion";
import { formatPercent } from "./format-position";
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

/** Whether the item shows as done. A book that the server counts as completed doesn't while it has more to read. */
export function isCompleted(item: Item): boolean {
  if (item.unwatchedCount !== null) return item.unwatchedCount === 0 && item.childCount > 0;
  if (!item.progress) return false;
  return KINDS[item.kind].isBook ? isFinished(item, item.progress) : item.progress.completed;
}

/** From 0 to 1 while the item is started and not completed; otherwise null. */
export function getProgressFraction(item: Item): number | null {
  return isCompleted(item) ? null : getResumeFraction(item);
}

/** From 0 to 1 if starting the item resumes it, which a completed video may too; otherwise null. */
export function getResumeFraction(item: Item): number | null {
  const { progress } = item;
  return progress && progress.percent > 0 && !isFinished(item, progress) ? progress.percent / 100 : null;
}

/** "48 min left", "9 pages left" or "27% read"; null unless the item is in progress. */
export function formatRemaining(item: Item, fraction = getProgressFraction(item)): string | null {
  const { progress, pageCount } = item;
  if (fraction === null || !progress) return null;
  const isRead = KINDS[item.kind].activity === "read";
  const durationMs = isRead ? null : getDurationMs(item, progress);
  if (durationMs)
    return `${formatDuration(durationMs - (progress.positionMs ?? durationMs * fraction))} left`;
  const isInsideStrip = (parsePageLocator(progress.locator)?.offset ?? 0) > 0;
  if (pageCount && item.format !== "epub" && !isInsideStrip) {
    // A shared pair's percentage follows the narration, and not the pages.
    const pageIndex = item.linkMode === "shared" ? parsePageIndex(progress.locator) : null;
    const readCount = pageIndex === null ? Math.round(pageCount * fraction) : pageIndex + 1;
    return `${formatCount(Math.max(1, pageCount - readCount), PAGE_NOUN)} left`;
  }
  return `${formatPercent(progress.percent)} ${isRead ? "read" : "played"}`;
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
