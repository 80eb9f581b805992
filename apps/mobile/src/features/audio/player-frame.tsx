import { LinearGradient } from "expo-linear-gradient";
import { Stack } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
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
  /** The fraction of the height at which the tint has faded. */
  tintExtent?: number;
  closeLabel: string;
  title?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** The dark, tinted screen and the header that the player and the queue share. */
export function PlayerFrame({
  artworkColor,
  tintExtent = 1,
  closeLabel,
  title,
  action,
  children,
}: PlayerFrameProps): ReactNode {
  const { formFactor, gutter } = useLayout();
  const animation = useReducedMotion() ? "fade" : "slide_from_bottom";
  const tint = calculateTint(artworkColor, themes.dark);
  return (
    <ThemeProvider name="dark">
      <Stack.Screen options={{ ...SCREEN_OPTIONS, animation }} />
      <Screen>
        <LinearGradient
          colors={[tint, applyAlpha(tint, tintExtent < 1 ? 0 : 0.2)]}
          locations={[0, tintExtent]}
          style={StyleSheet.absoluteFill}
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
  header: { flexDirection: "row", alignItems: "center", minHeight: 52, paddingHorizontal: spacing.md },
  side: { minWidth: 60 },
  action: { alignItems: "flex-end" },
  title: { flex: 1, alignItems: "center" },
});
