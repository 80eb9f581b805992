import type { ItemDetail } from "@mantel/contract/items";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import Headphones from "lucide-react-native/icons/headphones";
import Link from "lucide-react-native/icons/link-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isMappingApproximate } from "../../items/approximate-notice";
import { calculateChapterProgress } from "../../items/chapter-progress";
import { formatRemaining, getProgressFraction, isCompleted } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { useRefusedPosition } from "../../items/playback/refused-position";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { useHasLargeText } from "../../ui/layout";
import { ProgressBar } from "../../ui/progress-bar";
import { Caption, Footnote, Text } from "../../ui/text";
import { FieldError } from "../../ui/text-field";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { StartActions } from "./detail-actions";

const OTHER_EDITIONS = {
  ebook: { name: "audiobook", icon: Headphones },
  audiobook: { name: "ebook", icon: BookOpen },
};

/** Where the reader is in a book, an audiobook or a comic, and the ways to go on. */
export function BookProgressCard({ item }: { item: ItemDetail }): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const refusedPosition = useRefusedPosition(item);
  const isShared = item.linkMode === "shared";
  const { boundaries, currentChapter } = calculateChapterProgress(item);
  const otherEdition = OTHER_EDITIONS[KINDS[item.kind].activity === "read" ? "ebook" : "audiobook"];
  const fraction = isCompleted(item) ? 1 : getProgressFraction(item);

  if (item.unreadable) {
    return (
      <View style={[styles.card, { backgroundColor: colors.surfaceTranslucent }]}>
        <FieldError message="This file can’t be opened. It may be damaged or protected." />
      </View>
    );
  }
  return (
    <View
      style={
        fraction === null ? styles.buttons : [styles.card, { backgroundColor: colors.surfaceTranslucent }]
      }
    >
      {fraction !== null && (
        <>
          <View style={!hasLargeText && styles.line}>
            <Text
              variant="bodyMedium"
              weight="semibold"
              numberOfLines={1}
              style={!hasLargeText && styles.fill}
            >
              {currentChapter?.title ?? (isCompleted(item) ? "Finished" : "In progress")}
            </Text>
            <Footnote>{formatRemaining(item)}</Footnote>
          </View>
          <View style={styles.bar}>
            <ProgressBar fraction={fraction} boundaries={boundaries} height={5} />
            {refusedPosition && (
              <View
                style={[
                  styles.marker,
                  {
                    left: `${refusedPosition.percent}%`,
                    backgroundColor: colors.info,
                    borderColor: colors.surface,
                  },
                ]}
              />
            )}
          </View>
          {isShared && (
            <View style={styles.line}>
              <Icon icon={Link} size={14} color="textSecondary" />
              <Caption style={styles.fill}>
                {isMappingApproximate(item) ? "Your approximate place" : "Your place"} is shared with the{" "}
                {otherEdition.name}
              </Caption>
            </View>
          )}
        </>
      )}
      <View style={styles.buttons}>
        <StartActions item={item} />
        {item.linkedEditionId && (
          <Button
            label={`Switch to ${otherEdition.name}`}
            icon={otherEdition.icon}
            variant="secondary"
            onPress={() => router.replace(`/item/${item.linkedEditionId}`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
  bar: { justifyContent: "center" },
  marker: {
    position: "absolute",
    width: 13,
    height: 13,
    marginLeft: -6.5,
    borderWidth: 2,
    borderRadius: radii.round,
  },
  buttons: { gap: spacing.sm },
});
