import type { ReactNode } from "react";
import { ExternalLinkSheet } from "../../../features/reader/epub/external-link-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";

export default function ReaderLinkRoute(): ReactNode {
  return <ReaderSheetFrame content={ExternalLinkSheet} />;
}
