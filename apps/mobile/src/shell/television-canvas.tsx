import { router, usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import { useStore } from "jotai";
import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { isScreenLockedAtom } from "../features/accounts/screen-lock";
import { useRemote } from "../platform/context";
import { TELEVISION_CANVAS_WIDTH } from "../ui/canvas-scale";
import { FocusManager, FocusManagerContext } from "../ui/focus/focus-manager";
import { usePlayPauseKey } from "./use-play-pause-key";

/** Five percent of the height. Screens apply the horizontal margin as their gutter. */
const OVERSCAN_INSETS = { top: 27, right: 0, bottom: 27, left: 0 };

/**
 * A listener enables Apple TV's Menu key, which then reaches the router.
 * At the root and on the lock screen, Menu leaves the app.
 */
function useRouterBackKey(): void {
  const remote = useRemote();
  const pathname = usePathname();
  const isLocked = useAtomValue(isScreenLockedAtom);
  useEffect(
    () => (!isLocked && router.canGoBack() ? remote.addBackListener(() => false) : undefined),
    [remote, pathname, isLocked],
  );
}

/** Lays the app out 960 points wide on every television, within the overscan margins. */
export function TelevisionCanvas({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = width / TELEVISION_CANVAS_WIDTH;
  const frame = useMemo(
    () => ({ x: 0, y: 0, width: TELEVISION_CANVAS_WIDTH, height: height / scale }),
    [height, scale],
  );
  const remote = useRemote();
  const store = useStore();
  const [focusManager] = useState(() => new FocusManager(store));
  useLayoutEffect(
    () => remote.addKeyListener((key) => key !== "playPause" && focusManager.confirmFocus()),
    [remote, focusManager],
  );
  useRouterBackKey();
  usePlayPauseKey();
  return (
    <View style={styles.display}>
      <View style={{ width: frame.width, height: frame.height, transform: [{ scale }] }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={OVERSCAN_INSETS}>
            <FocusManagerContext value={focusManager}>{children}</FocusManagerContext>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ display: { flex: 1, alignItems: "center", justifyContent: "center" } });
