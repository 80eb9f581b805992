import { createSortTitle } from "../../catalog/sort-keys";
import type { Metadata } from "../../formats/metadata";

/** Hundredths keep issue 1.5 between 1 and 2. */
function formatPosition(position: number | undefined): string {
  return String(Math.round((position ?? 0) * 100)).padStart(9, "0");
}

/** Orders the books of a series by volume, issue, year and title. Those without a number come last. */
export function createBookOrderKey({ volumeNumber, issueNumber, year, title = "" }: Metadata): string {
  const isNumbered = volumeNumber !== undefined || issueNumber !== undefined;
  const position = isNumbered
    ? `${formatPosition(volumeNumber)} ${formatPosition(issueNumber)}`
    : `x ${year ?? "x"}`;
  return `${position} ${createSortTitle(title)}`;
}
