import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../ui/layout";
import { spacing } from "../../ui/tokens";

/** A layer over the video that keeps its children clear of the camera housing and the home bar. */
export function PlayerFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { gutter } = useLayout();
  const padding = {
    paddingTop: top + spacing.lg,
    paddingBottom: bottom + spacing.lg,
    paddingHorizontal: Math.max(left, right, gutter),
  };
  return <View style={[styles.frame, padding]}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { position: "absolute", inset: 0, pointerEvents: "box-none" } });
