import type { Item, ItemKind } from "@mantel/contract/items";

type Noun = readonly [singular: string, plural: string];

export const KIND_NOUNS: Record<ItemKind, Noun> = {
  movie: ["movie", "movies"],
  series: ["series", "series"],
  season: ["season", "seasons"],
  episode: ["episode", "episodes"],
  album: ["album", "albums"],
  track: ["song", "songs"],
  artist: ["artist", "artists"],
  audiobook: ["audiobook", "audiobooks"],
  ebook: ["book", "books"],
  comic: ["comic", "comics"],
  image: ["photo", "photos"],
  gallery: ["gallery", "galleries"],
};

const CHILD_KINDS: Partial<Record<ItemKind, ItemKind>> = {
  series: "season",
  season: "episode",
  artist: "album",
  album: "track",
  gallery: "image",
};

const PAGE_NOUN: Noun = ["page", "pages"];
const countFormat = new Intl.NumberFormat("en");

export function formatCount(count: number, [singular, plural]: Noun): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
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
  return KIND_NOUNS[kind][0].replace(/^./, (letter) => letter.toUpperCase());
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
  if (item.kind !== "ebook" && item.durationMs) {
    const positionMs = item.progress?.positionMs ?? item.durationMs * fraction;
    return `${formatDuration(item.durationMs - positionMs)} left`;
  }
  if (item.pageCount && item.format !== "epub") {
    return `${formatCount(Math.max(1, Math.round(item.pageCount * (1 - fraction))), PAGE_NOUN)} left`;
  }
  const verb = item.kind === "ebook" || item.kind === "comic" ? "read" : "played";
  return `${Math.max(1, Math.round(fraction * 100))}% ${verb}`;
}

/** The item's children, duration or pages. */
export function formatLength({ kind, childCount, durationMs, pageCount }: Item): string | null {
  const childKind = CHILD_KINDS[kind];
  if (childKind) return childCount > 0 ? formatCount(childCount, KIND_NOUNS[childKind]) : null;
  if (pageCount) return formatCount(pageCount, PAGE_NOUN);
  return durationMs ? formatDuration(durationMs) : null;
}

/** The one fact that tells an item from its neighbours. */
export function formatByline(item: Item): string {
  switch (item.kind) {
    case "episode":
      return joinMetadataFields(item.seriesTitle, formatEpisodeCode(item));
    case "series":
    case "season":
    case "artist":
    case "gallery":
      return formatLength(item) ?? "";
    default:
      return joinMetadataFields(item.author ?? item.artist ?? item.year);
  }
}

export function formatCardSubtitle(item: Item): string {
  const isBook = item.kind === "ebook" || item.kind === "audiobook" || item.kind === "comic";
  if (isBook && isCompleted(item)) return "Finished";
  return formatRemaining(item) ?? (formatByline(item) || formatLength(item) || "");
}

export function formatFacts(item: Item): string {
  switch (item.kind) {
    case "episode":
      return joinMetadataFields(formatEpisodeCode(item), item.year, formatLength(item));
    case "album":
      return joinMetadataFields(
        item.year,
        formatLength(item),
        item.durationMs && formatDuration(item.durationMs),
      );
    case "audiobook":
      return joinMetadataFields(item.author, item.year, formatLength(item));
    case "ebook":
    case "comic":
      return joinMetadataFields(item.author, item.year, item.format?.toUpperCase(), formatLength(item));
    default:
      return joinMetadataFields(item.year, item.genres[0], formatLength(item));
  }
}

/** "#12" for a comic's issue, "Vol. 2" for a volume. */
export function formatSeriesPosition({ issueNumber, volumeNumber }: Item): string | null {
  if (issueNumber !== null) return `#${issueNumber}`;
  return volumeNumber === null ? null : `Vol. ${volumeNumber}`;
}
