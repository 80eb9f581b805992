import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "./theme";
import { applyAlpha } from "./tint";

/** Fills a bar that content scrolls under: blurred on iOS, opaque elsewhere. */
export function BarBackground(): ReactNode {
  const { colors, isDark } = useTheme();
  if (Platform.OS !== "ios") {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />;
  }
  return (
    <BlurView intensity={60} tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: applyAlpha(colors.background, 0.8) }]} />
    </BlurView>
  );
}
