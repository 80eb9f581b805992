import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { activeServerAtom, lockedAccountAtom } from "../data/saved-servers";
import { activeStoresAtom } from "../data/session";
import { useTheme } from "../ui/theme";
import { RouteStack } from "./route-stack";

/** The router opens the first route whose guard holds, so their order matters. */
export function RootStack(): ReactNode {
  const isSignedIn = useAtomValue(activeStoresAtom) !== null;
  const hasServer = Boolean(useAtomValue(activeServerAtom));
  const isLocked = useAtomValue(lockedAccountAtom) !== null;
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <RouteStack
        guards={{
          "(app)": isSignedIn,
          "sign-in": !isSignedIn && hasServer,
          connect: !isSignedIn && !isLocked,
        }}
        getOptions={(routeName) => (routeName === "(app)" ? { animation: "fade" } : {})}
      />
    </NavigationThemeProvider>
  );
}
