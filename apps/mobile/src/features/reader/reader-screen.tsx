import type { ReactNode } from "react";
import { hasStatus } from "../../api/errors";
import { getReadingManifest } from "../../api/playback";
import { useItem } from "../../data/use-items";
import { useQuery } from "../../data/use-query";
import { NotFoundScreen } from "../../items/states/not-found-screen";
import { QueryError } from "../../items/states/query-error";
import { PageSkeleton, StateScreen, UnreadableScreen } from "../../items/viewer/reader-states";
import { EpubReader } from "./epub/epub-reader";
import { PageReader } from "./pages/page-reader";
import type { ReaderProps } from "./use-reading-progress";

export function ReaderScreen({
  itemId,
  ...props
}: Omit<ReaderProps, "item"> & { itemId: string }): ReactNode {
  const itemQuery = useItem(itemId);
  const manifestQuery = useQuery(getReadingManifest(itemId));
  const { data: item } = itemQuery;
  const { data: manifest } = manifestQuery;
  const error = itemQuery.error ?? manifestQuery.error;

  if (item?.unreadable || hasStatus(manifestQuery.error, 422)) return <UnreadableScreen />;
  if (hasStatus(error, 404)) return <NotFoundScreen />;
  if (!item || !manifest) {
    const refreshQueries = (): unknown => Promise.all([itemQuery.refresh(), manifestQuery.refresh()]);
    return (
      <StateScreen>
        {error ? <QueryError error={error} subject="this book" onRetry={refreshQueries} /> : <PageSkeleton />}
      </StateScreen>
    );
  }
  const key = `${item.id}/${manifest.revision}`;
  return manifest.pages ? (
    <PageReader key={key} {...props} item={item} manifest={manifest} pages={manifest.pages} />
  ) : (
    <EpubReader key={key} {...props} item={item} manifest={manifest} />
  );
}
