import { LinearGradient } from "expo-linear-gradient";
import { Stack } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { goBack } from "../../ui/navigation";
import { themes } from "../../ui/palettes";
import { Screen } from "../../ui/screen";
import { ThemeProvider } from "../../ui/theme";
import { applyAlpha, calculateTint } from "../../ui/tint";
import { spacing } from "../../ui/tokens";

const SCREEN_OPTIONS = {
  gestureEnabled: true,
  gestureDirection: "vertical",
  fullScreenGestureEnabled: false,
} as const;

interface PlayerFrameProps {
  /** The artwork's dominant colour. */
  artworkColor: string | null | undefined;
  /** The distance below the status bar at which the tint has faded out. Without it, it covers the screen. */
  tintHeight?: number;
  closeLabel: string;
  title?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** The dark, tinted screen and the header that the player and the queue share. */
export function PlayerFrame({
  artworkColor,
  tintHeight,
  closeLabel,
  title,
  action,
  children,
}: PlayerFrameProps): ReactNode {
  const { formFactor, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  const animation = useReducedMotion() ? "fade" : "slide_from_bottom";
  const tint = calculateTint(artworkColor, themes.dark);
  return (
    <ThemeProvider name="dark">
      {formFactor !== "television" && <Stack.Screen options={{ ...SCREEN_OPTIONS, animation }} />}
      <Screen>
        <LinearGradient
          colors={[tint, applyAlpha(tint, tintHeight ? 0 : 0.2)]}
          style={[styles.tint, { height: tintHeight ? top + tintHeight : "100%" }]}
        />
        <View style={[styles.header, formFactor === "television" && { paddingHorizontal: gutter }]}>
          <View style={styles.side}>
            <IconButton
              label={closeLabel}
              icon={ChevronDown}
              iconSize={24}
              variant="plain"
              focusPriority="low"
              onPress={goBack}
            />
          </View>
          <View style={styles.title}>{title}</View>
          <View style={[styles.side, styles.action]}>{action}</View>
        </View>
        {children}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  tint: { position: "absolute", top: 0, left: 0, right: 0 },
  header: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: spacing.md },
  side: { minWidth: 60 },
  action: { alignItems: "flex-end" },
  title: { flex: 1, alignItems: "center" },
});
