import type { ItemDetail } from "@mantel/contract/items";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { isNotFound } from "../../api/errors";
import { useItem } from "../../data/use-items";
import { ABSENT_ATOM } from "../../data/use-query";
import { PageSkeleton, PendingScreen, UnreadableScreen } from "../../items/viewer/reader-states";
import type { ReaderStart } from "../../media/reading/reader-controller";
import { useOpenReader } from "../../media/reading/use-reader";
import { usePlatform } from "../../platform/context";
import { EpubReader } from "./epub/epub-reader";
import { EpubUnavailable } from "./epub/epub-unavailable";
import { PageReader } from "./pages/page-reader";

export function ReaderScreen({ itemId, ...start }: ReaderStart & { itemId: string }): ReactNode {
  const { data: item, error, refresh } = useItem(itemId);
  const { WebView } = usePlatform();
  if (!item || isNotFound(error)) {
    return <PendingScreen error={error} subject="this book" onRetry={refresh} loader={<PageSkeleton />} />;
  }
  if (item.unreadable) return <UnreadableScreen />;
  if (item.format === "epub" && !WebView) return <EpubUnavailable item={item} />;
  return <OpenBook key={`${item.id}/${item.format}`} item={item} start={start} />;
}

function OpenBook({ item, start }: { item: ItemDetail; start: ReaderStart }): ReactNode {
  const reader = useOpenReader(item, start);
  const error = useAtomValue(reader?.errorAtom ?? ABSENT_ATOM);
  if (!reader) return null;
  if (error) return <PendingScreen error={error} subject="this book" onRetry={() => reader.loadSource()} />;
  return reader.type === "epub" ? (
    <EpubReader reader={reader} item={item} />
  ) : (
    <PageReader reader={reader} item={item} />
  );
}
