import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getStartButton, useItemWithCredits, useStartItem } from "../../items/actions/start-item";
import { Artwork } from "../../items/artwork/artwork";
import { ItemArtwork } from "../../items/cards/item-card";
import { openItem, useItemNavigation } from "../../items/item-navigation";
import { formatByline, getKindLabel, joinMetadataFields } from "../../items/item-text";
import { ASPECT_RATIOS, KINDS } from "../../items/kinds";
import { Button } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Footnote, Overline, Text } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { calculateCardGradient } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";

const PORTRAIT_WIDTH = 80;
const SQUARE_WIDTH = 104;

export function TopResult({ item }: { item: Item }): ReactNode {
  const { formFactor, gutter, isWide } = useLayout();
  const { openItemActions } = useItemNavigation();
  const startItem = useStartItem();
  const startButton = getStartButton(useItemWithCredits(item));
  const subtitle = joinMetadataFields(getKindLabel(item.kind), formatByline(item));
  const aspectRatio = ASPECT_RATIOS[KINDS[item.kind].shape];
  const artwork =
    aspectRatio > 1 ? (
      <Artwork item={item} width={SQUARE_WIDTH} height={SQUARE_WIDTH} />
    ) : (
      <ItemArtwork item={item} width={aspectRatio < 1 ? PORTRAIT_WIDTH : SQUARE_WIDTH} />
    );
  const openProps = {
    role: "button",
    label: `Top result: ${item.title}, ${subtitle}`,
    onPress: () => openItem(item),
    onLongPress: () => openItemActions(item),
  } as const;
  return (
    <ThemeProvider name="artwork">
      <LinearGradient
        colors={calculateCardGradient(item.tint)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, { marginHorizontal: gutter }]}
      >
        {formFactor === "television" ? (
          // A remote can't reach a control that lies under other views, nor one inside the focused control.
          <Pressable {...openProps}>{artwork}</Pressable>
        ) : (
          <>
            {/* A sibling of the start button, because a screen reader can't reach a button inside another. */}
            <Pressable {...openProps} style={StyleSheet.absoluteFill} />
            <View style={styles.inert}>{artwork}</View>
          </>
        )}
        <View style={styles.details}>
          <View aria-hidden style={styles.inert}>
            <Overline>Top result</Overline>
            <Text variant="sheetTitle" numberOfLines={2} style={styles.title}>
              {item.title}
            </Text>
            <Footnote numberOfLines={2}>{subtitle}</Footnote>
          </View>
          <Button {...startButton} size="medium" onPress={() => startItem(item)} style={styles.start} />
        </View>
        {isWide && item.overview ? (
          <Text color="textSecondary" numberOfLines={4} style={[styles.inert, styles.overview]}>
            {item.overview}
          </Text>
        ) : null}
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    marginVertical: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
  },
  inert: { pointerEvents: "none" },
  details: { flex: 1, gap: 10, pointerEvents: "box-none" },
  overview: { flex: 1, marginRight: spacing.md },
  title: { marginVertical: 2 },
  start: { alignSelf: "flex-start" },
});
