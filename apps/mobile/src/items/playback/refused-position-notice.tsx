import type { Item } from "@mantel/contract/items";
import type { Position } from "@mantel/contract/progress";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { isFinished } from "../../data/progress/completion";
import { useItem } from "../../data/use-items";
import { Button } from "../../ui/button";
import { useIsCompactLayout, useLayout } from "../../ui/layout";
import { Caption, Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useStartItem } from "../actions/start-item";
import { RefusalBadge } from "./refusal-badge";
import { describeRefusal, useRefusedPosition } from "./refused-position";

const DEVICE_NOUNS = { phone: "phone", tablet: "tablet", television: "TV" };
const MAXIMUM_CALLOUT_WIDTH = 520;
const POINTER_SIZE = 12;

/** The notice's texts and its action, which continues from this device's position. Null without a refusal. */
function useRefusalNotice(item: Item): (ReturnType<typeof describeRefusal> & { onPress: () => void }) | null {
  const { progress } = useAccount();
  const { formFactor } = useLayout();
  const startItem = useStartItem();
  const refusedPosition = useRefusedPosition(item);
  const describedItem = useItem(refusedPosition && item.id, { isRevalidated: false }).data ?? item;

  async function continueFrom(position: Position): Promise<void> {
    await progress.restorePosition(item, position);
    if (!isFinished(describedItem, position)) startItem(item);
  }

  return (
    refusedPosition && {
      ...describeRefusal(describedItem, refusedPosition, DEVICE_NOUNS[formFactor]),
      onPress: () => void continueFrom(refusedPosition),
    }
  );
}

/** On a detail screen. */
export function RefusedPositionCard({ item }: { item: Item }): ReactNode {
  const { colors } = useTheme();
  const notice = useRefusalNotice(item);
  if (!notice) return null;
  return (
    <View role="status" style={[styles.card, { backgroundColor: colors.surfaceTranslucent }]}>
      <RefusalBadge size={28} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" weight="semibold">
          {notice.title}
        </Text>
        <Footnote>{notice.message}, so that place was kept.</Footnote>
        <Button
          label={notice.actionLabel}
          variant="secondary"
          size="medium"
          onPress={notice.onPress}
          style={styles.cardAction}
        />
      </View>
    </View>
  );
}

/** Under the Continue row. It points at the row's first card, and names any other. */
export function RefusedPositionCallout({
  item,
  isFirstCard,
}: {
  item: Item;
  isFirstCard: boolean;
}): ReactNode {
  const backgroundColor = useTheme().colors.surfaceRaised;
  const { gutter } = useLayout();
  const isStacked = useIsCompactLayout();
  const notice = useRefusalNotice(item);
  if (!notice) return null;
  return (
    <View role="status" style={[styles.callout, { backgroundColor, marginHorizontal: gutter }]}>
      {isFirstCard && <View style={[styles.pointer, { backgroundColor }]} />}
      {!isFirstCard && <Caption numberOfLines={1}>{item.title}</Caption>}
      <Text variant="label" weight="semibold">
        {notice.title}
      </Text>
      <View style={isStacked ? styles.stack : styles.row}>
        <Caption style={!isStacked && styles.fill}>{notice.message}.</Caption>
        <Button
          label={notice.actionLabel}
          variant="text"
          onPress={notice.onPress}
          style={isStacked && styles.stackedAction}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  texts: { flex: 1, gap: 2, paddingTop: spacing.xs },
  cardAction: { alignSelf: "flex-start", marginTop: spacing.md },
  callout: {
    maxWidth: MAXIMUM_CALLOUT_WIDTH,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.input,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  stack: { alignItems: "flex-start", paddingTop: 2 },
  stackedAction: { marginLeft: -spacing.sm },
  fill: { flex: 1 },
  pointer: {
    position: "absolute",
    top: -POINTER_SIZE / 2,
    left: spacing.xxxl,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    transform: [{ rotate: "45deg" }],
  },
});
