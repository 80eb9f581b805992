const BYTE_UNITS = ["kilobyte", "megabyte", "gigabyte", "terabyte"];
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: "medium", timeStyle: "short" });
const RELATIVE_TIME_FORMAT = new Intl.RelativeTimeFormat("en", { style: "short" });

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatBytes(byteCount: number): string {
  const unitIndex = Math.min(BYTE_UNITS.length - 1, Math.max(0, Math.floor(Math.log10(byteCount) / 3) - 1));
  const value = byteCount / 1000 ** (unitIndex + 1);
  return value.toLocaleString(undefined, {
    style: "unit",
    unit: BYTE_UNITS[unitIndex],
    maximumFractionDigits: value < 10 ? 1 : 0,
  });
}

export function formatDateTime(timestamp: string): string {
  return DATE_TIME_FORMAT.format(new Date(timestamp));
}

/** "5 min. ago" within a day, which stays on one line, and otherwise the date and time. */
export function formatRecency(timestamp: string): string {
  return formatTimeSince(timestamp)?.replaceAll(" ", "\u00a0") ?? formatDateTime(timestamp);
}

function formatTimeSince(timestamp: string): string | undefined {
  const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / 60_000);
  if (minuteCount < 1) return "just now";
  if (minuteCount < 60) return RELATIVE_TIME_FORMAT.format(-minuteCount, "minute");
  if (minuteCount < 24 * 60) return RELATIVE_TIME_FORMAT.format(-Math.floor(minuteCount / 60), "hour");
  return undefined;
}

/** A zero-width space after each slash lets a path wrap between its directories. */
export function formatPaths(paths: string[]): string {
  return paths.join(", ").replaceAll("/", "/\u200b");
}

export function joinFacts(facts: (string | number | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
