import { DownloadActionsSheet } from "../../../../features/downloads/download-actions-sheet";
import { DownloadsGuard } from "../../../../features/downloads/downloads-guard";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(({ id }) => (
  <DownloadsGuard>
    <DownloadActionsSheet itemId={id} />
  </DownloadsGuard>
));
