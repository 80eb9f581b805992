import { DownloadSettingsSheet } from "../../../features/downloads/download-settings-sheet";
import { DownloadsGuard } from "../../../features/downloads/downloads-guard";
import { createRoute } from "../../../shell/create-route";

export default createRoute(() => (
  <DownloadsGuard>
    <DownloadSettingsSheet />
  </DownloadsGuard>
));
