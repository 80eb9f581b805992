import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { calculateBackdropTint, calculateTint } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";
import { ItemArtwork } from "../cards/item-card";
import { useItemNavigation } from "../cards/item-navigation";
import { formatByline, getKindLabel, joinFacts } from "../cards/item-text";
import { ASPECT_RATIOS, KIND_APPEARANCES } from "../cards/kinds";
import { getStartButton, useStartItem } from "../cards/start-item";

export function TopResult({ item }: { item: Item }): ReactNode {
  const { gutter, isWide } = useLayout();
  const { openItem, openItemActions } = useItemNavigation();
  const startItem = useStartItem();
  const subtitle = joinFacts(getKindLabel(item.kind), formatByline(item));
  const isPortrait = ASPECT_RATIOS[KIND_APPEARANCES[item.kind].shape] < 1;
  return (
    <ThemeProvider name="artwork">
      <LinearGradient
        colors={[calculateTint(item.tint, themes.dark), calculateBackdropTint(item.tint)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, { marginHorizontal: gutter }]}
      >
        {/* A sibling of the start button, because a screen reader can't reach a button inside another. */}
        <Pressable
          role="button"
          label={`Top result: ${item.title}, ${subtitle}`}
          focusRadius={radii.card}
          onPress={() => openItem(item)}
          onLongPress={() => openItemActions(item)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.inert}>
          <ItemArtwork item={item} width={isPortrait ? 80 : 108} />
        </View>
        <View style={styles.details}>
          <View aria-hidden style={styles.inert}>
            <Text variant="overline" color="textSecondary">
              Top result
            </Text>
            <Text variant="sheetTitle" numberOfLines={2} style={styles.title}>
              {item.title}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
          <Button
            {...getStartButton(item)}
            size="medium"
            onPress={() => startItem(item)}
            style={styles.start}
          />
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
