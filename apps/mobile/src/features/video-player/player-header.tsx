import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button";
import { goBack } from "../../ui/navigation";
import { Text } from "../../ui/text";
import { COMPACT_FONT_SCALE, spacing } from "../../ui/tokens";

interface PlayerHeaderProps {
  title?: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function PlayerHeader({ title, subtitle, children }: PlayerHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton label="Close player" icon={X} variant="overlay" focusPriority="low" onPress={goBack} />
      <View style={styles.texts}>
        {title ? (
          <Text
            role="heading"
            variant="sheetTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    pointerEvents: "box-none",
  },
  texts: { flex: 1, pointerEvents: "none" },
});
