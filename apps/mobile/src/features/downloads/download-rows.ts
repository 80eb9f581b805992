import type { ItemKind } from "@mantel/contract/items";
import type { DownloadEntry } from "../../data/downloads/download-index";
import type { ColorName } from "../../ui/palettes";

interface Category {
  title: string;
  /** For the legend, where `title` would wrap. */
  shortTitle?: string;
  kinds: ItemKind[];
  /** A token, or the values for the dark and the light theme. */
  color: ColorName | { dark: string; light: string };
}

export const CATEGORIES: Category[] = [
  { title: "Movies", kinds: ["movie"], color: "accent" },
  { title: "Series", kinds: ["episode"], color: "info" },
  { title: "Music", kinds: ["track"], color: "success" },
  { title: "Audiobooks", kinds: ["audiobook"], color: { dark: "#C7A6F2", light: "#6B3FA8" } },
  {
    title: "Books and comics",
    shortTitle: "Books",
    kinds: ["ebook", "comic"],
    color: { dark: "#F29CB6", light: "#A82D5A" },
  },
  { title: "Photos", kinds: ["gallery"], color: { dark: "#E8DFC8", light: "#6B645D" } },
];

export type DownloadRow =
  | { type: "progressHeading"; key: string; entries: DownloadEntry[] }
  | { type: "heading"; key: string; entries: DownloadEntry[] }
  | { type: "unfinished" | "complete"; key: string; itemId: string; entries: DownloadEntry[] };

export function listCategoryEntries(entries: DownloadEntry[], { kinds }: Category): DownloadEntry[] {
  return entries.filter(({ state, kind }) => state === "complete" && kinds.includes(kind));
}

function groupRows(
  type: "unfinished" | "complete",
  entries: DownloadEntry[],
  getItemId: (entry: DownloadEntry) => string,
): DownloadRow[] {
  const groups = new Map<string, DownloadEntry[]>();
  for (const entry of entries) groups.set(getItemId(entry), [...(groups.get(getItemId(entry)) ?? []), entry]);
  return [...groups].map(([itemId, groupEntries]) => ({
    type,
    key: `${type}/${itemId}`,
    itemId,
    entries: groupEntries,
  }));
}

/** What is unfinished in the queue's order, then each category, latest first. An album is one row, and so is a series. */
export function listDownloadRows(entries: DownloadEntry[]): DownloadRow[] {
  const unfinishedEntries = entries.filter(({ state }) => state !== "complete");
  const sections: [DownloadRow, DownloadRow[]][] = [
    [
      { type: "progressHeading", key: "In progress", entries: unfinishedEntries },
      groupRows("unfinished", unfinishedEntries, ({ kind, itemId, groupId }) =>
        kind === "track" ? groupId : itemId,
      ),
    ],
    ...CATEGORIES.map((category): [DownloadRow, DownloadRow[]] => {
      const categoryEntries = listCategoryEntries(entries, category).reverse();
      const getItemId = ({ kind, groupId, rootId }: DownloadEntry): string =>
        (kind === "episode" && rootId) || groupId;
      return [
        { type: "heading", key: category.title, entries: categoryEntries },
        groupRows("complete", categoryEntries, getItemId),
      ];
    }),
  ];
  return sections.flatMap(([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []));
}
