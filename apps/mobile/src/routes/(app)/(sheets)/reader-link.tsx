import { ExternalLinkSheet } from "../../../features/reader/epub/external-link-sheet";
import { ReaderSheetFrame } from "../../../features/reader/reader-sheet-frame";
import { createRoute } from "../../../shell/create-route";

export default createRoute(() => <ReaderSheetFrame content={ExternalLinkSheet} />);
