import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../ui/layout";
import { useTheme } from "../../ui/theme";
import { calculateTint } from "../../ui/tint";
import { spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT } from "../../ui/top-bar";

const MAXIMUM_TEXT_WIDTH = 620;

/** The width of a square cover in a `CoverHeader`. */
export function useHeaderCoverWidth(): number {
  const { formFactor, isWide } = useLayout();
  return formFactor === "tablet" && isWide ? 248 : 184;
}

/** The artwork's tint behind the top of a page, fading into the background. */
export function PageTint({ artworkColor }: Pick<CoverHeaderProps, "artworkColor">): ReactNode {
  const theme = useTheme();
  return (
    <LinearGradient
      colors={[calculateTint(artworkColor, theme), theme.colors.background]}
      locations={[0.1, 1]}
      style={styles.tint}
    />
  );
}

interface CoverHeaderProps {
  /** The artwork's dominant colour. */
  artworkColor: string | null | undefined;
  cover: ReactNode;
  children: ReactNode;
}

/** A cover beside its text on the cover's tint: the top of a page on a tablet or a television. */
export function CoverHeader({ artworkColor, cover, children }: CoverHeaderProps): ReactNode {
  const { gutter, isWide } = useLayout();
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT + spacing.sm;
  return (
    <View style={[styles.header, { paddingTop, paddingHorizontal: gutter, gap: isWide ? 36 : spacing.xxl }]}>
      <PageTint artworkColor={artworkColor} />
      <View style={styles.cover}>{cover}</View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", paddingBottom: spacing.xl },
  tint: { position: "absolute", top: 0, left: 0, right: 0, height: 620, pointerEvents: "none" },
  cover: { alignSelf: "flex-start" },
  text: { flex: 1, justifyContent: "flex-end", maxWidth: MAXIMUM_TEXT_WIDTH },
});
