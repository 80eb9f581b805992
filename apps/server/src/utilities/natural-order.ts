import { normalizeSearchText } from "@mantel/contract/text";

const NUMBER_WIDTH = 10;
/** Keeps a key below PostgreSQL's limit of about 2,700 bytes per B-tree entry. */
export const MAXIMUM_KEY_LENGTH = 400;

/** Compares runs of digits by value, so that "2" precedes "10". Punctuation precedes digits, as in "!cover". */
export const compareNaturally = new Intl.Collator("en", { numeric: true }).compare;

/**
 * The natural order as a key for an index, since `Intl.Collator` exposes no sort keys. The key ignores
 * punctuation. Items store it, so a change of its format needs a migration.
 */
export function createNaturalSortKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"))
    .slice(0, MAXIMUM_KEY_LENGTH);
}

function splitPath(path: string): string[] {
  return path.replace(/\.[^./]*$/, "").split("/");
}

/** Orders "2.jpg" before "10.jpg" and "10.jpg" before "10-b.jpg", one path segment at a time. */
export function comparePaths(first: string, second: string): number {
  const firstSegments = splitPath(first);
  const secondSegments = splitPath(second);
  for (const [index, segment] of firstSegments.entries()) {
    const order = compareNaturally(segment, secondSegments[index] ?? "");
    if (order !== 0) return order;
  }
  return firstSegments.length - secondSegments.length || compareNaturally(first, second);
}
