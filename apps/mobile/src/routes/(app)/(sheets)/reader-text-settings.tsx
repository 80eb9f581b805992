import type { ReactNode } from "react";
import { TextSettingsSheet } from "../../../features/reader/epub/text-settings-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";

export default function ReaderTextSettingsRoute(): ReactNode {
  return <ReaderSheetFrame content={TextSettingsSheet} />;
}
