import { PRIMARY_ITEM_KINDS, type Item, type ItemGroupQuery } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useItemPages } from "../../api/items";
import { useLibraries } from "../../api/libraries";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";
import { CardGrid } from "../cards/card-grid";
import { ItemCard } from "../cards/item-card";
import {
  formatCount,
  formatRemaining,
  formatSeriesPosition,
  joinFacts,
  KIND_NOUNS,
} from "../cards/item-text";
import { KIND_APPEARANCES } from "../cards/kinds";
import { useLibraryView } from "./library-navigation";
import { getLibraryFilter } from "./library-view";

/** Leaves out a position that the title already ends with. */
function formatPositionAndYear(item: Item): string {
  const position = formatSeriesPosition(item);
  return joinFacts(position !== null && !item.title.endsWith(position) && position, item.year);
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
  const { icon, shape } = KIND_APPEARANCES[itemKind];
  const count = items.totalCount !== undefined && formatCount(items.totalCount, KIND_NOUNS[itemKind]);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={name}
        subtitle={joinFacts(by === "author" ? "Author" : "Series", count)}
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
