import { PageSettingsSheet } from "../../../features/reader/pages/page-settings-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";
import { createRoute } from "../../../shell/create-route";

export default createRoute(() => <ReaderSheetFrame content={PageSettingsSheet} />);
