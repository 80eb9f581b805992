import type { Item } from "@mantel/contract/items";
import type { HistoryEntry, Position } from "@mantel/contract/progress";
import type { ReactNode } from "react";
import { getHistory } from "../../api/progress";
import { useAccount } from "../../data/account-provider";
import { isNoticeableJump } from "../../data/progress/positions";
import { useItem } from "../../data/use-items";
import { useQuery } from "../../data/use-query";
import { formatPosition } from "../../items/format-position";
import { KINDS } from "../../items/kinds";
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
  refused: "Not applied: another device had moved on",
  merged: "From another copy or edition",
  jump: "Before a jump",
  restart: "Before starting over",
  restore: "Before going to an earlier position",
  lookup: "A page you looked up",
  saved: "An earlier position",
};

function describeEntry({ reason, createdAt }: HistoryEntry): string {
  const format = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" } as const;
  return `${REASON_LABELS[reason]}\n${new Date(createdAt).toLocaleString(undefined, format)}`;
}

function HistoryList({ item, entries }: { item: Item; entries: HistoryEntry[] }): ReactNode {
  const store = useAccount().progress;
  const showToast = useToast();
  const { progress } = item;
  const describePosition = (position: Position): string =>
    formatPosition(position, KINDS[item.kind].activity === "read");
  const earlierEntries = entries.filter((entry) => !progress || isNoticeableJump(entry, progress));

  async function restoreEntry(entry: HistoryEntry): Promise<void> {
    goBack();
    // The user wants the position, and not its done mark, with which the item would start over.
    await store.restorePosition(item, { ...entry, completed: false, markedDone: false });
    showToast({ message: `Moved to ${describePosition(entry)}` });
  }

  return (
    <>
      {progress && (
        <ListGroup isTranslucent>
          <ListRow title={describePosition(progress)} subtitle="Where you are now" />
        </ListGroup>
      )}
      {earlierEntries.length === 0 ? (
        <Text color="textSecondary">
          No earlier positions yet. When you jump, or another device moves your place, the old one is kept
          here.
        </Text>
      ) : (
        <ListGroup title="Earlier" isTranslucent>
          {earlierEntries.map((entry) => (
            <ListRow
              key={entry.id}
              title={describePosition(entry)}
              subtitle={describeEntry(entry)}
              label={`Restore ${describePosition(entry)}, ${describeEntry(entry)}`}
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
