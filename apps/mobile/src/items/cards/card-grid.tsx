import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout, type CardShape } from "../../ui/layout";
import { spacing } from "../../ui/tokens";
import { BookShelf } from "./card-row";
import { GridSkeleton } from "./card-skeletons";
import { PagedList, type ListQuery, type PagedListProps } from "./paged-list";

interface CardGridProps<Entry> extends Omit<PagedListProps<Entry[]>, "query" | "skeleton" | "renderItem"> {
  query: ListQuery<Entry>;
  shape: CardShape;
  getKey: (entry: Entry) => string;
  renderCard: (entry: Entry, width: number) => ReactNode;
}

function splitIntoRows<Entry>(entries: Entry[], columnCount: number): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / columnCount) }, (_, rowIndex) =>
    entries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** The list's cells are whole rows, so that one shelf runs under a row of books. */
export function CardGrid<Entry>({
  query,
  shape,
  getKey,
  renderCard,
  ...props
}: CardGridProps<Entry>): ReactNode {
  const { gutter, getGrid } = useLayout();
  const { columnCount, cardWidth, gap } = getGrid(shape);
  const rows = useMemo(() => query.data && splitIntoRows(query.data, columnCount), [query.data, columnCount]);
  return (
    <PagedList
      {...props}
      query={{ ...query, data: rows }}
      entriesPerRow={columnCount}
      skeleton={<GridSkeleton shape={shape} />}
      keyExtractor={(row) => row.map(getKey).join()}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { paddingHorizontal: gutter, gap }]}>
          {shape === "book" && <BookShelf cardWidth={cardWidth} />}
          {row.map((entry, columnIndex) => (
            // Keyed by column, so that a recycled row reuses its cards.
            <View key={columnIndex}>{renderCard(entry, cardWidth)}</View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", paddingBottom: spacing.lg } });
