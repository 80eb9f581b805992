import type { Item } from "@mantel/contract/items";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AddToCollectionButton } from "../../items/actions/add-to-collection-button";
import { getStartButton, useStartItem } from "../../items/actions/start-item";
import { ItemArtwork } from "../../items/cards/item-card";
import { DownloadedMark, useIsAvailableOffline } from "../../items/downloads/offline-marks";
import { BackdropHero, HeroFrame } from "../../items/heroes/backdrop-hero";
import { chooseTitleVariant } from "../../items/heroes/title-size";
import { openItem } from "../../items/item-navigation";
import { formatFacts, joinMetadataFields } from "../../items/item-text";
import { ASPECT_RATIOS, KINDS, LIBRARY_KIND_LABELS } from "../../items/kinds";
import { Button, IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { Footnote, Text } from "../../ui/text";
import { radii, spacing } from "../../ui/tokens";
import { ItemSpotlight } from "./item-spotlight";

/** Below the safe area. */
export const HERO_HEIGHT = 384;
const KIND_TABS_HEIGHT = 36;
const COVER_HEIGHT = 150;
export const PORTRAIT_TABLET_HERO_HEIGHT = 480;

/** Pages through `items` by swiping; it never advances by itself. */
export function HomeHero({ items }: { items: Item[] }): ReactNode {
  const { formFactor, width, gutter } = useLayout();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const activeIndex = Math.min(scrolledIndex, items.length - 1);
  const activeItem = items[activeIndex];
  if (!activeItem) return null;
  return (
    <HeroFrame item={activeItem}>
      <View role="group" aria-label="Featured">
        <FlatList
          // A new width remounts the pager on its current page.
          key={width}
          initialScrollIndex={activeIndex}
          horizontal
          pagingEnabled
          bounces={false}
          data={items}
          renderItem={({ item }) =>
            formFactor === "phone" ? <PhoneHeroPage item={item} /> : <TabletHeroPage item={item} />
          }
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
          }
        />
        {items.length > 1 && (
          <View style={[styles.dots, { right: gutter }]}>
            {items.map(({ id }, index) => (
              <View key={id} style={[styles.dot, index === activeIndex && styles.activeDot]} />
            ))}
          </View>
        )}
      </View>
    </HeroFrame>
  );
}

function StartButton({ item, size }: { item: Item; size: "medium" | "large" }): ReactNode {
  const startItem = useStartItem();
  const startButton = getStartButton(item);
  return (
    <Button
      {...startButton}
      accessibilityLabel={`${startButton.label} ${item.title}`}
      size={size}
      onPress={() => startItem(item)}
      style={styles.start}
    />
  );
}

function PhoneHeroPage({ item }: { item: Item }): ReactNode {
  const isAvailableOffline = useIsAvailableOffline(item.id);
  const { top } = useSafeAreaInsets();
  return (
    <BackdropHero
      item={item}
      image={item.backdropUrl ? "backdrop" : null}
      height={top + HERO_HEIGHT}
      topTextHeight={KIND_TABS_HEIGHT}
    >
      {!item.backdropUrl && (
        <View style={styles.cover}>
          <ItemArtwork item={item} width={COVER_HEIGHT * ASPECT_RATIOS[KINDS[item.kind].shape]} />
        </View>
      )}
      <Text
        role="heading"
        variant={chooseTitleVariant(item.title) === "title" ? "title" : "display"}
        numberOfLines={2}
      >
        {item.title}
      </Text>
      <View style={styles.facts}>
        {isAvailableOffline && <DownloadedMark size={15} />}
        <Footnote numberOfLines={1} style={styles.factsText}>
          {joinMetadataFields(isAvailableOffline && "Downloaded", formatFacts(item))}
        </Footnote>
      </View>
      <View style={styles.actions}>
        <StartButton item={item} size="medium" />
        <AddToCollectionButton item={item} label={`Add ${item.title} to a collection`} />
        <IconButton label={`Details of ${item.title}`} icon={Info} onPress={() => openItem(item)} />
      </View>
    </BackdropHero>
  );
}

function TabletHeroPage({ item }: { item: Item }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { isWideLandscape } = useLayout();
  const kindLabel = LIBRARY_KIND_LABELS[KINDS[item.kind].libraryKind];
  const overline = useIsAvailableOffline(item.id) ? "Downloaded" : `New in ${kindLabel}`;
  return (
    <BackdropHero
      item={item}
      image={item.backdropUrl ? "backdrop" : "cover"}
      height={isWideLandscape ? HERO_HEIGHT : top + PORTRAIT_TABLET_HERO_HEIGHT}
    >
      <ItemSpotlight item={item} overline={overline} titleLineCount={2} />
      <View style={[styles.actions, styles.tabletActions]}>
        <StartButton item={item} size="large" />
        <Button
          label="Details"
          accessibilityLabel={`Details of ${item.title}`}
          icon={Info}
          variant="secondary"
          onPress={() => openItem(item)}
        />
        <AddToCollectionButton item={item} label={`Add ${item.title} to a collection`} size={50} />
      </View>
    </BackdropHero>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", paddingVertical: spacing.md },
  facts: { flexDirection: "row", alignItems: "center", gap: 6 },
  factsText: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 10,
    marginTop: spacing.md,
    marginBottom: 2,
  },
  tabletActions: { marginTop: spacing.lg },
  start: { paddingHorizontal: spacing.xxl },
  dots: { position: "absolute", bottom: 33, flexDirection: "row", gap: 5, pointerEvents: "none" },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: "rgba(255,255,255,0.36)" },
  activeDot: { width: 16, backgroundColor: themes.dark.colors.text },
});
