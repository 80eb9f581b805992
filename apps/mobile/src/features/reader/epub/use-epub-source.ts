import type { ReadingManifest } from "@mantel/contract/reading";
import pageAssetId from "@mantel/epub-view/page.html";
import { useEffect, useState } from "react";
import { useAccount } from "../../../data/account-provider";
import { loadEpub } from "../../../data/book-cache";
import { usePlatform } from "../../../platform/context";

export interface EpubSource {
  page: { html: string };
  bookBase64: string;
}

/** Loads the reader's page and the book. A failed load is tried again when a new login changes the URL. */
export function useEpubSource(
  itemId: string,
  { revision, downloadUrl }: ReadingManifest,
): EpubSource | "failed" | null {
  const { files } = usePlatform();
  const connection = useAccount();
  const [source, setSource] = useState<EpubSource | "failed" | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void Promise.all([
      files.readAssetText(pageAssetId),
      loadEpub({ files, connection, itemId, manifest: { revision, downloadUrl }, signal }),
    ])
      .then(
        ([html, bookBase64]) => ({ page: { html }, bookBase64 }),
        () => "failed" as const,
      )
      .then((result) => {
        if (!signal.aborted) setSource(result);
      });
    return () => controller.abort();
  }, [files, connection, itemId, revision, downloadUrl]);

  return source;
}
