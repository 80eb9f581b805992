import { type NativeStackNavigationOptions } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { AccountProvider } from "../data/account-provider";
import { usePlatform } from "../platform/context";
import { getSheetOptions } from "../ui/sheet";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";
import { BannerFrame } from "./banner-frame";
import { RouteStack } from "./route-stack";

const isSheet = (routeName: string): boolean => routeName.startsWith("(sheets)/");
const isPanel = (routeName: string): boolean => routeName.startsWith("(full-screen)/(panels)/");
const isFullScreen = (routeName: string): boolean => routeName.startsWith("(full-screen)/");

const FULL_SCREEN_OPTIONS = {
  animation: "fade",
  gestureEnabled: false,
} satisfies NativeStackNavigationOptions;

function renderLayout(routeName: string, children: ReactElement): ReactElement {
  return (
    <>
      {isSheet(routeName) || isFullScreen(routeName) ? children : <BannerFrame>{children}</BannerFrame>}
      {routeName !== "(tabs)" && <ToastHost />}
    </>
  );
}

/**
 * The stack of every route that needs an account. A route's directory decides how it is presented:
 * `(sheets)` holds sheets, `(full-screen)` holds players and readers, its `(panels)` lie over them, and
 * any other route is pushed.
 */
export function AppStack(): ReactNode {
  const { hasNativeSheets } = usePlatform();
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
      <RouteStack getOptions={getOptions} renderLayout={renderLayout} />
    </AccountProvider>
  );
}
