import type { NativeStackNavigationOptions } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { AccountProvider } from "../data/account-provider";
import { isScreenLockedAtom } from "../features/accounts/screen-lock";
import { usePlatform } from "../platform/context";
import { getSheetOptions } from "../ui/sheet";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";
import { BannerFrame } from "./banner-frame";
import { LockableRoute } from "./lockable-route";
import { RouteStack } from "./route-stack";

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
  const { hasNativeSheets } = usePlatform();
  const isLocked = useAtomValue(isScreenLockedAtom);
  const { colors } = useTheme();

  function getOptions(routeName: string): NativeStackNavigationOptions {
    // Only a modal covers an open sheet.
    if (routeName === LOCK_ROUTE_NAME) return { ...FULL_SCREEN_OPTIONS, presentation: "fullScreenModal" };
    if (isPanel(routeName)) return getSheetOptions(false);
    if (isSheet(routeName)) {
      return { contentStyle: { backgroundColor: colors.surface }, ...getSheetOptions(hasNativeSheets) };
    }
    return isFullScreen(routeName) ? FULL_SCREEN_OPTIONS : {};
  }

  function renderLayout(routeName: string, children: ReactElement): ReactElement {
    if (routeName === LOCK_ROUTE_NAME) return children;
    return (
      <LockableRoute
        isVisibleInBackground={routeName === VIDEO_ROUTE_NAME}
        fitsContent={hasNativeSheets && isSheet(routeName)}
      >
        {isSheet(routeName) || isFullScreen(routeName) ? children : <BannerFrame>{children}</BannerFrame>}
        {routeName !== "(tabs)" && <ToastHost />}
      </LockableRoute>
    );
  }

  return (
    <AccountProvider>
      <RouteStack
        guards={{ "(tabs)": true, [LOCK_ROUTE_NAME]: isLocked }}
        getOptions={getOptions}
        renderLayout={renderLayout}
      />
    </AccountProvider>
  );
}
