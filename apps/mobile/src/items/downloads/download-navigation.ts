import type { DownloadTarget } from "@mantel/contract/downloads";
import { router } from "expo-router";

export function openDownloads(): void {
  router.navigate("/(app)/(tabs)/(more)/downloads", { withAnchor: true });
}

/** `versionId` is the version of a video that the user chose. */
export function openDownloadSheet({ type, id }: DownloadTarget, versionId?: string): void {
  router.push({ pathname: "/download/[id]", params: { id, type, versionId } });
}

/** For the downloads of the item and of its descendants. */
export function openDownloadActions(itemId: string): void {
  router.push(`/download-actions/${itemId}`);
}
