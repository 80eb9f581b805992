import type { Item } from "@mantel/contract/items";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { Icon } from "../../ui/icon";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Footnote, Text } from "../../ui/text";
import { radii, spacing } from "../../ui/tokens";
import { Artwork, hasJacket } from "../artwork/artwork";
import { UNAVAILABLE_STYLE } from "../downloads/unavailable-style";
import { openItem, useItemNavigation } from "../item-navigation";
import { formatByline, formatRemaining, getKindLabel, joinMetadataFields } from "../item-text";
import { ASPECT_RATIOS, hasPortrait, KINDS } from "../kinds";

const THUMBNAIL_WIDTH = 52;

/** A small portrait or square artwork for a row or a sheet's header. */
export function ItemThumbnail({ item }: { item: Item }): ReactNode {
  const shape = hasJacket(item) ? "book" : KINDS[item.kind].shape;
  const aspectRatio = Math.min(1, ASPECT_RATIOS[shape]);
  return (
    <Artwork
      item={item}
      width={THUMBNAIL_WIDTH}
      height={THUMBNAIL_WIDTH / aspectRatio}
      radius={hasPortrait(item) ? radii.round : radii.album}
    />
  );
}

function HighlightedTitle({ title, highlight }: { title: string; highlight: string }): ReactNode {
  const start = highlight ? title.toLowerCase().indexOf(highlight.toLowerCase()) : -1;
  if (start === -1) return title;
  const end = start + highlight.length;
  return (
    <>
      {title.slice(0, start)}
      <Text variant="bodyMedium" color="accent">
        {title.slice(start, end)}
      </Text>
      {title.slice(end)}
    </>
  );
}

interface ItemRowProps {
  item: Item;
  highlight?: string;
  hasChevron?: boolean;
}

/** An item of any kind in a mixed list. `highlight` colours its first occurrence in the title. */
export function ItemRow({ item, highlight = "", hasChevron = true }: ItemRowProps): ReactNode {
  const { openItemActions } = useItemNavigation();
  const { gutter, hasLargeText } = useLayout();
  const isUnavailable = useIsUnavailable(item.id);
  const subtitle = joinMetadataFields(getKindLabel(item.kind), formatRemaining(item) ?? formatByline(item));
  return (
    <Pressable
      role="button"
      label={`${item.title}, ${subtitle}`}
      focusEffect="highlight"
      onPress={() => openItem(item)}
      onLongPress={() => openItemActions(item)}
      style={[styles.row, { paddingHorizontal: gutter }]}
    >
      <View style={isUnavailable && UNAVAILABLE_STYLE}>
        <ItemThumbnail item={item} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={isUnavailable ? "textTertiary" : "text"} numberOfLines={2}>
          <HighlightedTitle title={item.title} highlight={highlight} />
        </Text>
        <Footnote numberOfLines={hasLargeText ? 2 : 1}>{subtitle}</Footnote>
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={17} color="textTertiary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});
