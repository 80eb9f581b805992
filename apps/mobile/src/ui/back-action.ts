import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";
import { usePlatform } from "../platform/context";

/** Makes the system's Back run `action` while the route has focus. With null, Back leaves the route as usual. */
export function useBackAction(action: (() => void) | null): void {
  const { remote } = usePlatform();
  useFocusEffect(
    useCallback(() => {
      if (!action) return undefined;
      const listener = (): boolean => {
        action();
        return true;
      };
      if (remote) return remote.addBackListener(listener);
      const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
      return () => subscription.remove();
    }, [action, remote]),
  );
}
