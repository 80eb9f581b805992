import type { Position } from "@mantel/contract/progress";

/** `42:18` or `1:15:42`. */
export function formatTimecode(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}

/** A time, a page, or a percentage for a reflowable book. */
export function formatPosition({ positionMs, locator, percent }: Position): string {
  if (positionMs !== null) return formatTimecode(positionMs);
  if (locator !== null && /^\d+$/.test(locator)) return `Page ${Number(locator) + 1}`;
  return percent > 0 ? `${Math.round(percent)}%` : "Beginning";
}

/** Rounds down, so that only the end of a book reads 100%. */
export function formatPercent(percent: number): string {
  return `${Math.floor(percent)}%`;
}
