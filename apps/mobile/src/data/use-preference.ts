import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useAccount } from "./account-provider";
import type { Preference } from "./preference-store";

/** Like `useState`, but stored on this device for the active account. */
export function usePreference<Value>(preference: Preference<Value>): [Value, (value: Value) => void] {
  const { preferences } = useAccount();
  const value = useAtomValue(preferences.getAtom(preference));
  const setValue = useCallback(
    (nextValue: Value) => preferences.set(preference, nextValue),
    [preferences, preference],
  );
  return [value, setValue];
}
