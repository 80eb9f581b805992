import type { Item } from "@mantel/contract/items";
import type { HistoryEntry } from "@mantel/contract/progress";
import type { ReactNode } from "react";
import { getHistory } from "../../api/progress";
import { useAccount } from "../../data/account-provider";
import { isNoticeableJump } from "../../data/progress/positions";
import { useItem } from "../../data/use-items";
import { useQuery } from "../../data/use-query";
import { formatPosition } from "../../items/format-position";
import { InlineError } from "../../items/states/inline-error";
import { ListGroup, ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { Text } from "../../ui/text";
import { useToast } from "../../ui/toast";
import { radii } from "../../ui/tokens";

const REASON_LABELS: Record<HistoryEntry["reason"], string> = {
  replaced: "Before another device took over",
  refused: "From a device that was out of date",
  saved: "Before a jump",
};

function describeEntry({ reason, createdAt }: HistoryEntry): string {
  const format = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" } as const;
  return `${REASON_LABELS[reason]}\n${new Date(createdAt).toLocaleString(undefined, format)}`;
}

function HistoryList({ item, entries }: { item: Item; entries: HistoryEntry[] }): ReactNode {
  const store = useAccount().progress;
  const showToast = useToast();
  const { progress } = item;
  const earlierEntries = entries.filter((entry) => !progress || isNoticeableJump(entry, progress));

  async function restoreEntry(entry: HistoryEntry): Promise<void> {
    goBack();
    await store.restorePosition(item, entry);
    showToast({ message: `Moved to ${formatPosition(entry)}` });
  }

  return (
    <>
      {progress && (
        <ListGroup isTranslucent>
          <ListRow title={formatPosition(progress)} subtitle="Where you are now" />
        </ListGroup>
      )}
      {earlierEntries.length === 0 ? (
        <Text color="textSecondary">
          No earlier positions yet. When another device moves your place, the old one is kept here.
        </Text>
      ) : (
        <ListGroup title="Earlier" isTranslucent>
          {earlierEntries.map((entry) => (
            <ListRow
              key={entry.id}
              title={formatPosition(entry)}
              subtitle={describeEntry(entry)}
              label={`Restore ${formatPosition(entry)}, ${describeEntry(entry)}`}
              trailing={
                <Text variant="bodyMedium" weight="semibold" color="accent">
                  Restore
                </Text>
              }
              onPress={() => void restoreEntry(entry)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function HistorySheet({ itemId }: { itemId: string }): ReactNode {
  const item = useItem(itemId);
  const history = useQuery(getHistory(itemId));
  const error = item.error ?? history.error;

  function renderContent(): ReactNode {
    if (item.data && history.data) return <HistoryList item={item.data} entries={history.data} />;
    if (error)
      return <InlineError error={error} onRetry={() => Promise.all([item.refresh(), history.refresh()])} />;
    return (
      <SkeletonGroup>
        <Skeleton height={120} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Sheet title="Position history" subtitle={item.data?.title}>
      {renderContent()}
    </Sheet>
  );
}
