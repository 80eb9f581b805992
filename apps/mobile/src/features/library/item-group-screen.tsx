import { PRIMARY_ITEM_KINDS, type Item, type ItemGroupQuery } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useItemPages, useLibraries } from "../../data/use-items";
import { CardGrid } from "../../items/cards/card-grid";
import { ItemCard } from "../../items/cards/item-card";
import {
  formatKindCount,
  formatRemaining,
  formatSeriesPosition,
  joinMetadataFields,
} from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { useLibraryView } from "../../items/library-navigation";
import { getLibraryFilter } from "../../items/library-view";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";

/** Leaves out a position that the title already ends with. */
function formatPositionAndYear(item: Item): string {
  const position = formatSeriesPosition(item);
  return joinMetadataFields(position !== null && !item.title.endsWith(position) && position, item.year);
}

interface ItemGroupScreenProps {
  kind: LibraryKind;
  by: ItemGroupQuery["by"];
  name: string;
}

/** The books, audiobooks or comics of one author or one series. */
export function ItemGroupScreen({ kind, by, name }: ItemGroupScreenProps): ReactNode {
  const [view] = useLibraryView(kind);
  const libraries = useLibraries().data ?? [];
  const items = useItemPages({ ...getLibraryFilter(kind, view, libraries), [by]: name });
  const itemKind = PRIMARY_ITEM_KINDS[kind];
  const { icon, shape } = KINDS[itemKind];
  const count = items.totalCount !== undefined && formatKindCount(items.totalCount, itemKind);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={name}
        subtitle={joinMetadataFields(by === "author" ? "Author" : "Series", count)}
      />
      <View style={styles.grid}>
        <CardGrid
          query={items}
          subject="this shelf"
          shape={shape}
          getKey={({ id }) => id}
          renderCard={(item, width) => (
            <ItemCard
              item={item}
              width={width}
              subtitle={formatRemaining(item) ?? formatPositionAndYear(item)}
            />
          )}
          emptyState={
            <EmptyState
              icon={icon}
              title="Nothing here now"
              message="These titles are no longer in your library."
            />
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, paddingTop: spacing.lg } });
