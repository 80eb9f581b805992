import type { ReactNode } from "react";
import { SearchSheet } from "../../../features/reader/epub/search-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";

export default function ReaderSearchRoute(): ReactNode {
  return <ReaderSheetFrame content={SearchSheet} />;
}
