import type { DownloadTarget } from "@mantel/contract/downloads";
import type { Item } from "@mantel/contract/items";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useCollections } from "../../data/collections/use-collections";
import { useDownloadStore } from "../../data/downloads/use-downloads";
import { useAccount } from "../../data/account-provider";
import { useStoredItem } from "../../data/use-items";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { formatByline, joinMetadataFields } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { InlineError } from "../../items/states/inline-error";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { DownloadForm } from "./download-form";
import { fetchScopes, type DownloadScope } from "./download-scopes";

interface DownloadSheetProps extends DownloadTarget {
  versionId?: string;
}

/** The title stays on one line, so the item's own is the subtitle. */
function describeItem(item: Item): { title: string; subtitle?: string } {
  if (item.kind === "season")
    return { title: `Download ${item.title}`, subtitle: item.seriesTitle ?? undefined };
  return {
    title: `Download ${KINDS[item.kind].noun[0]}`,
    subtitle: joinMetadataFields(item.title, item.seriesId ? item.seriesTitle : formatByline(item)),
  };
}

/** Asks the server what the target holds, then shows the sizes and the choices. */
export function DownloadSheet({ type, id, versionId }: DownloadSheetProps): ReactNode {
  const { items } = useAccount();
  const downloads = useDownloadStore();
  const item = useStoredItem(type === "collection" ? undefined : id);
  const collection = useCollections({ isRevalidated: false }).data?.find((other) => other.id === id);
  const [result, setResult] = useState<{ scopes?: DownloadScope[]; error?: Error }>({});
  const loadScopes = useCallback(() => {
    fetchScopes(downloads, { type, id }, items.get(id), versionId).then(
      (scopes) => setResult({ scopes: scopes.filter(({ estimates }) => estimates.length > 0) }),
      (error: Error) => setResult({ error }),
    );
  }, [downloads, items, type, id, versionId]);
  useEffect(loadScopes, [loadScopes]);

  const heading = item ? describeItem(item) : { title: "Download collection", subtitle: collection?.name };
  const { scopes: [firstScope, ...otherScopes] = [], error } = result;
  if (firstScope)
    return <DownloadForm {...heading} scopes={[firstScope, ...otherScopes]} versionId={versionId} />;
  return (
    <Sheet {...heading}>
      {error && <InlineError error={error} onRetry={loadScopes} />}
      {result.scopes && <Text color="textSecondary">There’s nothing here to download.</Text>}
      {!error && !result.scopes && <RowsSkeleton width={22} height={22} rowCount={4} isFlush />}
    </Sheet>
  );
}
