import { router, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { isProtectedInBackgroundAtom, isScreenLockedAtom } from "../features/accounts/screen-lock";

interface LockableRouteProps {
  /** For video, which picture in picture shows from the background. */
  isVisibleInBackground: boolean;
  /** For a native sheet, which takes the height of its content. */
  fitsContent: boolean;
  children: ReactNode;
}

/**
 * Hides a route while the screen is locked, and keeps its views. Whenever it has focus then, as after a link,
 * it opens the lock screen above itself. That is a route, because nothing else covers a native sheet.
 */
export function LockableRoute({
  isVisibleInBackground,
  fitsContent,
  children,
}: LockableRouteProps): ReactNode {
  const isLocked = useAtomValue(isScreenLockedAtom);
  const isProtectedInBackground = useAtomValue(isProtectedInBackgroundAtom);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isLocked || !isFocused) return;
    Keyboard.dismiss();
    router.navigate("/locked");
  }, [isLocked, isFocused]);

  const isHidden = isLocked || (isProtectedInBackground && !isVisibleInBackground);
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      style={[!fitsContent && styles.fill, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
