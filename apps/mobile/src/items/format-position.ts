import { parsePageLocator } from "@mantel/contract/pages";
import type { Position } from "@mantel/contract/progress";

/** `42:18` or `1:15:42`. */
export function formatTimecode(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** A time, a page, or a percentage in a reflowable book or a strip. `isRead` prefers a shared pair's text to its time. */
export function formatPosition({ positionMs, locator, percent }: Position, isRead = false): string {
  if (positionMs !== null && !isRead) return formatTimecode(positionMs);
  const location = parsePageLocator(locator);
  if (location?.offset === 0) return `Page ${location.pageIndex + 1}`;
  return percent > 0 ? formatPercent(percent) : "Beginning";
}

/** Only the start of a book reads 0%, and only its end 100%. */
export function formatPercent(percent: number): string {
  return `${percent > 0 ? Math.max(1, Math.floor(percent)) : 0}%`;
}
