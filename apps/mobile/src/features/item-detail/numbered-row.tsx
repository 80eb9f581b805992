import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Footnote, OptionalText, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";

interface NumberedRowProps {
  number: number | null;
  title: string;
  subtitle?: string | null;
  duration: string | null;
  isCurrent?: boolean;
  /** It can't be played without the server. */
  isUnavailable?: boolean;
  /** Replaces the number. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A track of an album or a chapter of an audiobook. */
export function NumberedRow({
  number,
  title,
  subtitle,
  duration,
  isCurrent,
  isUnavailable,
  leading,
  trailing,
  onPress,
  onLongPress,
}: NumberedRowProps): ReactNode {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const titleColor = isUnavailable ? "textTertiary" : "text";
  return (
    <View style={[styles.row, { marginHorizontal: gutter, borderBottomColor: colors.hairline }]}>
      <Pressable
        role="button"
        label={[title, subtitle, duration].filter(Boolean).join(", ")}
        aria-selected={isCurrent}
        focusEffect="highlight"
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.main}
      >
        {leading || (
          <Text
            variant="footnote"
            color={isCurrent ? "accent" : "textSecondary"}
            align="center"
            tabular
            style={styles.number}
          >
            {number}
          </Text>
        )}
        <View style={styles.texts}>
          <Text variant="bodyMedium" color={isCurrent ? "accent" : titleColor} numberOfLines={2}>
            {title}
          </Text>
          <OptionalText variant="footnote" color="textSecondary" numberOfLines={1} text={subtitle} />
        </View>
        <Footnote tabular>{duration}</Footnote>
      </Pressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: 20 },
  texts: { flex: 1 },
});
