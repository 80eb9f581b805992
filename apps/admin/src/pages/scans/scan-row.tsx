import type { LibrarySummary } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { useLibrarySummary } from "../../api/libraries";
import { formatCount, joinFacts } from "../../ui/format";
import { LibraryRow, type LibraryRowProps } from "../libraries/library-row";

function describeProblems({
  unreadableFileCount,
  missingFileCount,
  skippedFileCount,
}: LibrarySummary): string {
  const problems = joinFacts([
    unreadableFileCount && formatCount(unreadableFileCount, "unreadable file"),
    missingFileCount && formatCount(missingFileCount, "missing file"),
    skippedFileCount && formatCount(skippedFileCount, "skipped file"),
  ]);
  return problems || "No problem files";
}

/** Counts a library's problem files, and leads to them. */
export function ScanRow(props: Omit<LibraryRowProps, "href" | "subtitle">): ReactNode {
  const { data: summary } = useLibrarySummary(props.library);
  const subtitle = summary ? describeProblems(summary) : "Counting files";
  return <LibraryRow {...props} href={`/scans/${props.library.id}`} subtitle={subtitle} />;
}
