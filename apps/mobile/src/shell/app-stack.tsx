import { Stack, type NativeStackNavigationOptions } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { AccountProvider } from "../data/account-provider";
import { isScreenLockedAtom } from "../features/accounts/screen-lock";
import { usePlatform } from "../platform/context";
import { getSheetOptions } from "../ui/sheet";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";
import { BannerFrame } from "./banner-frame";
import { LockableRoute } from "./lockable-route";

const LOCK_ROUTE_NAME = "(full-screen)/locked";
const VIDEO_ROUTE_NAME = "(full-screen)/watch/[id]";

const isSheet = (routeName: string): boolean => routeName.startsWith("(sheets)/");
const isPanel = (routeName: string): boolean => routeName.startsWith("(full-screen)/(panels)/");
const isFullScreen = (routeName: string): boolean => routeName.startsWith("(full-screen)/");

const FULL_SCREEN_OPTIONS = {
  animation: "fade",
  gestureEnabled: false,
} satisfies NativeStackNavigationOptions;

/**
 * The stack of every route that needs an account. A route's directory decides how it is presented:
 * `(sheets)` holds sheets, `(full-screen)` holds players and readers, its `(panels)` lie over them, and
 * any other route is pushed.
 */
export function AppStack(): ReactNode {
  const { hasNativeSheets, isTelevision } = usePlatform();
  const isLocked = useAtomValue(isScreenLockedAtom);
  const { colors } = useTheme();

  function getOptions(routeName: string): NativeStackNavigationOptions {
    if (isPanel(routeName)) return getSheetOptions(false);
    if (isSheet(routeName)) {
      return { contentStyle: { backgroundColor: colors.surface }, ...getSheetOptions(hasNativeSheets) };
    }
    return isFullScreen(routeName) ? FULL_SCREEN_OPTIONS : {};
  }

  return (
    <AccountProvider>
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...getOptions(route.name) })}
        screenLayout={({ route, children }) =>
          route.name === LOCK_ROUTE_NAME ? (
            children
          ) : (
            <LockableRoute
              isVisibleInBackground={route.name === VIDEO_ROUTE_NAME}
              fitsContent={hasNativeSheets && isSheet(route.name)}
            >
              {isSheet(route.name) || isFullScreen(route.name) ? (
                children
              ) : (
                <BannerFrame>{children}</BannerFrame>
              )}
              {route.name !== "(tabs)" && <ToastHost />}
            </LockableRoute>
          )
        }
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isLocked}>
          <Stack.Screen
            name={LOCK_ROUTE_NAME}
            // Only a modal covers an open sheet. tvOS focuses a view on request only inside the root view.
            options={{ presentation: isTelevision ? "containedModal" : "fullScreenModal" }}
          />
        </Stack.Protected>
      </Stack>
    </AccountProvider>
  );
}
