import type { Item } from "@mantel/contract/items";
import { NO_RECORD_TIMESTAMP, type Position } from "@mantel/contract/progress";
import { useMemo, useSyncExternalStore } from "react";
import { usePendingWrites } from "../../api/use-pending-writes";
import { getHiddenFlagPath } from "./progress-session";
import { useProgressStore } from "./use-progress-store";

const UNSENT_RECORD = {
  sessionId: "",
  updatedAt: NO_RECORD_TIMESTAMP,
  clientSessionStartedAt: NO_RECORD_TIMESTAMP,
};

function applyPosition<Entry extends Item>(item: Entry, position: Position | null): Entry {
  if (!position) return item;
  return { ...item, progress: { ...UNSENT_RECORD, itemId: item.id, ...item.progress, ...position } };
}

/** `item` with this device's position where that is ahead of the response, as it is while offline. */
export function useItemWithCurrentProgress<Entry extends Item>(item: Entry): Entry {
  const store = useProgressStore();
  const position = useSyncExternalStore(store.subscribe, () => store.getLocalPosition(item));
  return useMemo(() => applyPosition(item, position), [item, position]);
}

/** The Continue row without the cards that this device has since hidden or completed. */
export function useContinueItems(items: Item[]): Item[] {
  const store = useProgressStore();
  const { writes } = usePendingWrites();
  const hiddenPaths = writes
    .filter(({ payload }) => payload.method === "PUT")
    .map(({ payload }) => payload.path);
  return items
    .map((item) => applyPosition(item, store.getLocalPosition(item)))
    .filter((item) => !item.progress?.completed && !hiddenPaths.includes(getHiddenFlagPath(item)));
}
