import type { ReactNode } from "react";
import { PageSettingsSheet } from "../../../features/reader/pages/page-settings-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";

export default function ReaderPageSettingsRoute(): ReactNode {
  return <ReaderSheetFrame content={PageSettingsSheet} />;
}
