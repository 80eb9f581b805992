import type { ReactNode } from "react";
import { ContentsSheet } from "../../../features/reader/contents-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";

export default function ReaderContentsRoute(): ReactNode {
  return <ReaderSheetFrame content={ContentsSheet} />;
}
