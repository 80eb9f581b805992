import { useCallback, useSyncExternalStore } from "react";
import type { Preference } from "./preference-store";
import { useConnection } from "./session";

/** Like `useState`, but stored on this device for the active account. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { preferences } = useConnection();
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get(preference));
  const setValue = useCallback(
    (nextValue: Value) => preferences.set(preference, nextValue),
    [preferences, preference],
  );
  return [value, setValue];
}
