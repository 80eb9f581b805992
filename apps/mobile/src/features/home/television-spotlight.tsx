import type { Collection } from "@mantel/contract/collections";
import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStoredItem } from "../../data/use-items";
import { formatItemCount } from "../../items/cards/collection-card";
import { getLandscapeImage } from "../../items/cards/continue-card";
import { HeroText } from "../../items/heroes/hero-text";
import { HERO_TEXT_WIDTH, SideBackdrop } from "../../items/heroes/side-backdrop";
import { getKindLabel, joinMetadataFields } from "../../items/item-text";
import { useDebouncedValue } from "../../ui/debounced-value";
import { useLayout } from "../../ui/layout";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { applyAlpha, calculateBackdropTint, LEFT_TO_RIGHT } from "../../ui/tint";
import { spacing } from "../../ui/tokens";
import { ItemSpotlight } from "./item-spotlight";

export const SPOTLIGHT_HEIGHT = 230;
const BACKDROP_HEIGHT = 400;
/** A held arrow key passes over cards without requesting the backdrop and the versions of each. */
const SETTLE_DELAY_MS = 150;

/** The backdrop and the text of the focused card. */
export function Spotlight({ entry }: { entry: Item | Collection }): ReactNode {
  const { gutter } = useLayout();
  const { background } = useTheme().colors;
  const item = useStoredItem("itemIds" in entry ? entry.itemIds[0] : entry.id);
  const settledItem = useDebouncedValue(item, SETTLE_DELAY_MS);

  return (
    <ThemeProvider name="artwork">
      {settledItem && (
        <View style={StyleSheet.absoluteFill}>
          <View style={styles.backdrop}>
            <SideBackdrop item={settledItem} image={getLandscapeImage(settledItem) ?? "cover"} />
          </View>
          <LinearGradient
            colors={[calculateBackdropTint(settledItem.tint), background]}
            style={styles.fill}
          />
          <LinearGradient
            colors={[background, applyAlpha(background, 0.45), applyAlpha(background, 0)]}
            {...LEFT_TO_RIGHT}
            style={styles.leftFade}
          />
        </View>
      )}
      <View testID="spotlight" style={[styles.text, { left: gutter }]}>
        {"coverItems" in entry ? (
          <HeroText
            overline="Collection"
            title={entry.name}
            titleLineCount={1}
            facts={formatItemCount(entry)}
          />
        ) : (
          <ItemSpotlight
            item={entry}
            overline={joinMetadataFields(getKindLabel(entry.kind), entry.seriesTitle ?? entry.artist)}
            titleLineCount={1}
            hasBadges={entry.id === settledItem?.id}
          />
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leftFade: { position: "absolute", top: 0, bottom: 0, left: 0, width: HERO_TEXT_WIDTH },
  backdrop: { height: BACKDROP_HEIGHT },
  text: { position: "absolute", top: spacing.huge, width: HERO_TEXT_WIDTH },
});
