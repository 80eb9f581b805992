import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Makes the system's Back run `action` while the route has focus. With null, Back leaves the route as usual. */
export function useBackAction(action: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!action) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        action();
        return true;
      });
      return () => subscription.remove();
    }, [action]),
  );
}
