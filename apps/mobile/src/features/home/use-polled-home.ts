import type { Home } from "@mantel/contract/home";
import { useState } from "react";
import { useHome } from "../../data/use-items";
import { POLL_INTERVAL_MS, type Query } from "../../data/use-query";
import { useDebouncedValue } from "../../ui/debounced-value";

const SETTLE_DELAY_MS = 3 * POLL_INTERVAL_MS;

/** Refetches a Home whose libraries are all empty, and goes on until its responses stop changing. */
export function usePolledHome(): Query<Home> {
  const [isPolling, setIsPolling] = useState(false);
  const query = useHome({ shouldPoll: () => isPolling });
  const sections = query.data?.recentlyAdded ?? [];
  const isEmpty = sections.length > 0 && sections.every(({ items }) => items.length === 0);
  const polledHome = isPolling ? query.data : undefined;
  const isChanging = useDebouncedValue(polledHome, SETTLE_DELAY_MS) !== polledHome;
  const shouldPoll = isEmpty || (isPolling && isChanging);
  if (shouldPoll !== isPolling) setIsPolling(shouldPoll);
  return query;
}
