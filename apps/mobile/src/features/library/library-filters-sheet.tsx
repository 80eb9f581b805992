import { itemSortSchema } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getGenres, getItems } from "../../api/items";
import { useLibraries } from "../../data/use-items";
import { useQuery } from "../../data/use-query";
import { formatCount } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { useLibraryView } from "../../items/library-navigation";
import {
  buildItemQuery,
  DEFAULT_SORT_AND_FILTERS,
  getLibraryFilter,
  getListedKind,
  selectSort,
  SORT_LABELS,
  UNWATCHED_LABELS,
} from "../../items/library-view";
import { Button } from "../../ui/button";
import { Chip } from "../../ui/chip";
import { goBack } from "../../ui/navigation";
import { SegmentedControl } from "../../ui/segmented-control";
import { Sheet } from "../../ui/sheet";
import { Switch } from "../../ui/switch";
import { Overline } from "../../ui/text";
import { spacing } from "../../ui/tokens";

const ORDERS = { asc: { icon: ArrowUp, label: "ascending" }, desc: { icon: ArrowDown, label: "descending" } };

/** Changes apply to the grid behind the sheet at once. */
export function LibraryFiltersSheet({ kind }: { kind: LibraryKind }): ReactNode {
  const [view, updateView] = useLibraryView(kind);
  const libraries = useLibraries().data ?? [];
  const libraryGenres = useQuery(getGenres(getLibraryFilter(kind, view, libraries))).data ?? [];
  const totalCount = useQuery(getItems(buildItemQuery(kind, view, libraries)), { isPersisted: false }).data
    ?.totalCount;
  // A selected genre that the library no longer has stays listed, so that it can be deselected.
  const genres = [...new Set([...libraryGenres, ...view.genres])];
  const noun = KINDS[getListedKind(kind, view)].noun;
  const unwatchedLabel = UNWATCHED_LABELS[kind];
  const order = ORDERS[view.order];

  return (
    <Sheet
      title="Sort and filter"
      action={{ label: "Reset", onPress: () => updateView(DEFAULT_SORT_AND_FILTERS) }}
      footer={
        <Button
          label={`Show ${totalCount === undefined ? noun[1] : formatCount(totalCount, noun)}`}
          onPress={goBack}
        />
      }
    >
      <View style={styles.section}>
        <Overline>Sort by</Overline>
        <SegmentedControl
          label="Sort by"
          options={itemSortSchema.options.map((sort) => ({
            value: sort,
            label: SORT_LABELS[sort],
            ...(sort === view.sort && {
              trailingIcon: order.icon,
              accessibilityLabel: `${SORT_LABELS[sort]}, ${order.label}`,
            }),
          }))}
          value={view.sort}
          onChange={(sort) => updateView(selectSort(view, sort))}
        />
      </View>
      {genres.length > 0 && (
        <View style={styles.section}>
          <Overline>Genre</Overline>
          <View style={styles.genres}>
            {genres.map((genre) => {
              const isSelected = view.genres.includes(genre);
              const otherGenres = view.genres.filter((selectedGenre) => selectedGenre !== genre);
              return (
                <Chip
                  key={genre}
                  role="checkbox"
                  label={genre}
                  icon={isSelected ? Check : undefined}
                  isSelected={isSelected}
                  onPress={() => updateView({ genres: isSelected ? otherGenres : [...otherGenres, genre] })}
                />
              );
            })}
          </View>
        </View>
      )}
      {unwatchedLabel && (
        <Switch
          label={`${unwatchedLabel} only`}
          value={view.unwatched}
          onChange={(unwatched) => updateView({ unwatched })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginBottom: spacing.xs },
  genres: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
