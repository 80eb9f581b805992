import type { Item, ItemKind } from "@mantel/contract/items";
import { NO_RECORD_TIMESTAMP, type PositionInput } from "@mantel/contract/progress";
import type { SeedClient } from "./api-client";

/** Oldest first, so the last entry leads the Continue row. */
const PROGRESS_ENTRIES: [kind: ItemKind, title: string, percent: number][] = [
  ["movie", "Rain on Calder St.", 100],
  ["movie", "The Ninth Landing", 100],
  ["ebook", "A Winter Herbal", 100],
  ["episode", "Last Flight In", 100],
  ["episode", "Core Sample", 100],
  ["episode", "Sundown", 100],
  ["episode", "The Relief Ship", 100],
  ["movie", "Far Tethys", 44],
  ["comic", "Inspector Moth #3", 67],
  ["episode", "Midwinter", 40],
  ["audiobook", "A Year of Tides", 27],
  ["movie", "Salt Meridian", 40],
];

function calculatePosition({ durationMs, pageCount, format }: Item, percent: number): PositionInput {
  if (durationMs) return { percent, positionMs: Math.round((durationMs * percent) / 100) };
  if (pageCount && format !== "epub")
    return { percent, locator: String(Math.round((pageCount * percent) / 100) - 1) };
  return { percent };
}

/** Writes the administrator's progress. Items that already have a record keep it. */
export async function seedProgress(administrator: SeedClient): Promise<void> {
  for (const [kind, title, percent] of PROGRESS_ENTRIES) {
    const item = await administrator.findItem(kind, title);
    if (!item || item.progress) continue;
    await administrator.sendRequest("PUT", `/api/progress/${item.id}`, {
      ...calculatePosition(item, percent),
      clientSessionStartedAt: NO_RECORD_TIMESTAMP,
    });
  }
}
