import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { useHasLargeText } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { CompactText, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

const MAXIMUM_INDENT_DEPTH = 4;
const TITLE_COLORS = { finished: "textSecondary", current: "accent", upcoming: "text" } as const;

function getChapterStatus(index: number, currentIndex: number): keyof typeof TITLE_COLORS {
  if (index === currentIndex) return "current";
  return index < currentIndex ? "finished" : "upcoming";
}

interface ChapterRowProps {
  chapter: { index: number; title: string; depth?: number };
  /** -1 before the first chapter. */
  currentIndex: number;
  /** What a screen reader announces. */
  label: string;
  /** Precedes the title until a check mark replaces it. */
  marker: ReactNode;
  /** The text at the end of the row. */
  detail: ReactNode;
  onPress: () => void;
}

/** A row of an audiobook's chapters or of a book's contents. */
export function ChapterRow({
  chapter: { index, title, depth = 0 },
  currentIndex,
  label,
  marker,
  detail,
  onPress,
}: ChapterRowProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const status = getChapterStatus(index, currentIndex);
  return (
    <Pressable
      role="button"
      label={label}
      aria-selected={status === "current"}
      focusEffect="highlight"
      focusRadius={radii.input}
      onPress={onPress}
      style={[styles.row, status === "current" && { backgroundColor: colors.fill }]}
    >
      <View style={[styles.marker, { marginLeft: Math.min(depth, MAXIMUM_INDENT_DEPTH) * spacing.xl }]}>
        {status === "finished" ? <Icon icon={Check} size={16} color="textSecondary" /> : marker}
      </View>
      <View style={styles.title}>
        <Text
          variant={depth === 0 ? "bodyMedium" : "body"}
          color={TITLE_COLORS[status]}
          numberOfLines={hasLargeText ? 3 : 2}
        >
          {title}
        </Text>
      </View>
      <CompactText variant="footnote" color="textSecondary" tabular>
        {detail}
      </CompactText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    marginHorizontal: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
  marker: { minWidth: 22, alignItems: "center" },
  title: { flex: 1 },
});
