import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type NativeStackNavigationOptions,
} from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { activeServerAtom, lockedAccountAtom } from "../data/saved-servers";
import { activeStoresAtom } from "../data/session";
import { usePlatform } from "../platform/context";
import { getSheetOptions } from "../ui/sheet";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";
import { RouteStack } from "./route-stack";

/** The router opens the first route whose guard holds, so their order matters. */
export function RootStack(): ReactNode {
  const isSignedIn = useAtomValue(activeStoresAtom) !== null;
  const hasServer = Boolean(useAtomValue(activeServerAtom));
  const isLocked = useAtomValue(lockedAccountAtom) !== null;
  const { hasNativeSheets } = usePlatform();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  function getOptions(routeName: string): NativeStackNavigationOptions {
    if (routeName === "remove-account") {
      return { contentStyle: { backgroundColor: colors.surface }, ...getSheetOptions(hasNativeSheets) };
    }
    return routeName === "(app)" ? { animation: "fade" } : {};
  }

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <RouteStack
        guards={{
          "(app)": isSignedIn,
          "sign-in": !isSignedIn && hasServer,
          connect: !isSignedIn && !isLocked,
          "remove-account": !isSignedIn,
          join: true,
        }}
        getOptions={getOptions}
        renderLayout={(routeName, children) => (
          <>
            {children}
            {routeName !== "(app)" && <ToastHost />}
          </>
        )}
      />
    </NavigationThemeProvider>
  );
}
