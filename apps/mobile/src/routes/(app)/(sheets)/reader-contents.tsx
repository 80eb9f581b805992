import { ContentsSheet } from "../../../features/reader/contents-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";
import { createRoute } from "../../../shell/create-route";

export default createRoute(() => <ReaderSheetFrame content={ContentsSheet} />);
