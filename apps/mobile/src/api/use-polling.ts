import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

export const POLL_INTERVAL_MS = 3000;

/** Calls a query's `refresh` at intervals while `isEnabled` and the screen has focus. */
export function usePolling(refresh: () => Promise<unknown>, isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const timer = setInterval(() => void refresh(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isEnabled, refresh]),
  );
}
