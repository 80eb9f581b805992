import { TextSettingsSheet } from "../../../features/reader/epub/text-settings-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";
import { createRoute } from "../../../shell/create-route";

export default createRoute(() => <ReaderSheetFrame content={TextSettingsSheet} />);
