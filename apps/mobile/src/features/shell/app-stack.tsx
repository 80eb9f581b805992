import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { usePlatform } from "../../platform/context";
import { getSheetOptions } from "../../ui/sheet";
import { useTheme } from "../../ui/theme";
import { ToastHost } from "../../ui/toast";

const FULL_SCREEN_OPTIONS = {
  animation: "fade",
  gestureEnabled: false,
} satisfies NativeStackNavigationOptions;

/**
 * The stack of every route that needs an account. A route's directory decides how it is presented:
 * `(sheets)` holds sheets, `(full-screen)` holds players and readers, and any other route is pushed.
 */
export function AppStack(): ReactNode {
  const { hasNativeSheets } = usePlatform();
  const { colors } = useTheme();

  function getOptions(routeName: string): NativeStackNavigationOptions {
    if (routeName.startsWith("(sheets)/")) {
      return { contentStyle: { backgroundColor: colors.surface }, ...getSheetOptions(hasNativeSheets) };
    }
    return routeName.startsWith("(full-screen)/") ? FULL_SCREEN_OPTIONS : {};
  }

  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, ...getOptions(route.name) })}
      screenLayout={({ route, children }) => (
        <>
          {children}
          {route.name !== "(tabs)" && <ToastHost />}
        </>
      )}
    />
  );
}
