import type { Home } from "@mantel/contract/home";
import { useState } from "react";
import type { Query } from "../../api/query";
import { POLL_INTERVAL_MS, usePolling } from "../../api/use-polling";
import { useDebouncedValue } from "../../ui/debounced-value";

const SETTLE_DELAY_MS = 3 * POLL_INTERVAL_MS;

/** Refreshes a Home whose libraries are all empty, and goes on until its responses stop changing. */
export function useFirstScanPolling({ data: home, refresh }: Query<Home>): void {
  const sections = home?.recentlyAdded ?? [];
  const isEmpty = sections.length > 0 && sections.every(({ items }) => items.length === 0);
  const [isPolling, setIsPolling] = useState(false);
  const polledHome = isPolling ? home : undefined;
  const isChanging = useDebouncedValue(polledHome, SETTLE_DELAY_MS) !== polledHome;
  const shouldPoll = isEmpty || (isPolling && isChanging);
  if (shouldPoll !== isPolling) setIsPolling(shouldPoll);
  usePolling(refresh, isPolling);
}
