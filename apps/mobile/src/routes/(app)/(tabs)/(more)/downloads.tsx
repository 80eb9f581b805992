import { DownloadsScreen } from "../../../../features/downloads/downloads-screen";
import { DownloadsGuard } from "../../../../features/downloads/downloads-guard";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(() => (
  <DownloadsGuard>
    <DownloadsScreen />
  </DownloadsGuard>
));
