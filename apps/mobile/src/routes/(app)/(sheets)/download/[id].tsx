import type { DownloadTarget } from "@mantel/contract/downloads";
import { DownloadSheet } from "../../../../features/downloads/download-sheet";
import { DownloadsGuard } from "../../../../features/downloads/downloads-guard";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<DownloadTarget & { versionId?: string }>(({ id, type = "item", versionId }) => (
  <DownloadsGuard>
    <DownloadSheet id={id} type={type} versionId={versionId} />
  </DownloadsGuard>
));
