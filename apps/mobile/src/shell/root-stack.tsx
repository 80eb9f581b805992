import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { activeServerAtom, lockedAccountAtom } from "../data/saved-servers";
import { activeStoresAtom } from "../data/session";
import { usePlatform } from "../platform/context";
import { getSheetOptions } from "../ui/sheet";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";

/** The router opens the first route whose guard holds, so their order matters. */
export function RootStack(): ReactNode {
  const isSignedIn = useAtomValue(activeStoresAtom) !== null;
  const hasServer = Boolean(useAtomValue(activeServerAtom));
  const isLocked = useAtomValue(lockedAccountAtom) !== null;
  const { hasNativeSheets } = usePlatform();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <>
            {children}
            {route.name !== "(app)" && <ToastHost />}
          </>
        )}
      >
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && hasServer}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn && !isLocked}>
          <Stack.Screen name="connect" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen
            name="remove-account"
            options={{
              contentStyle: { backgroundColor: colors.surface },
              ...getSheetOptions(hasNativeSheets),
            }}
          />
        </Stack.Protected>
        <Stack.Screen name="join" />
      </Stack>
    </NavigationThemeProvider>
  );
}
