import type { Library, LibraryKind } from "@mantel/contract/libraries";
import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { ShuffleLibraryButton } from "../../items/actions/queue-actions";
import { KINDS, LIBRARY_KIND_LABELS } from "../../items/kinds";
import { useLibraryView } from "../../items/library-navigation";
import {
  BROWSE_OPTIONS,
  getLibraryFilter,
  getListedKind,
  SORT_LABELS,
  UNWATCHED_LABELS,
} from "../../items/library-view";
import { IconButton } from "../../ui/button";
import { Chip, ChipRow, RadioChips } from "../../ui/chip";

interface LibraryToolbarProps {
  kind: LibraryKind;
  /** The libraries of `kind`. */
  libraries: Library[];
  onSearch: () => void;
}

function formatGenres(genres: string[]): string {
  return genres.length > 1 ? `${genres.length} genres` : (genres[0] ?? "Genre");
}

export function LibraryToolbar({ kind, libraries, onSearch }: LibraryToolbarProps): ReactNode {
  const [view, updateView] = useLibraryView(kind);
  const { activity } = KINDS[getListedKind(kind, view)];
  const unwatchedLabel = UNWATCHED_LABELS[kind];
  const libraryName = libraries.find(({ id }) => id === view.libraryId)?.name ?? "All libraries";
  const openFilters = (): void => router.push({ pathname: "/library-filters", params: { kind } });
  return (
    <ChipRow>
      <IconButton
        label={`Search ${LIBRARY_KIND_LABELS[kind].toLowerCase()}`}
        icon={Search}
        size={36}
        iconSize={16}
        onPress={onSearch}
      />
      {activity === "music" && <ShuffleLibraryButton filter={getLibraryFilter(kind, view, libraries)} />}
      {libraries.length > 1 && (
        <Chip
          label={libraryName}
          accessibilityLabel={`Library: ${libraryName}`}
          trailingIcon={ChevronDown}
          onPress={() => router.push({ pathname: "/library-picker", params: { kind } })}
        />
      )}
      <RadioChips
        options={BROWSE_OPTIONS[kind] ?? []}
        value={view.browseBy}
        onChange={(browseBy) => updateView({ browseBy })}
      />
      {view.browseBy === "item" && (
        <>
          <Chip
            label={SORT_LABELS[view.sort]}
            accessibilityLabel={`Sort: ${SORT_LABELS[view.sort]}`}
            icon={ArrowUpDown}
            onPress={openFilters}
          />
          {activity !== "view" && (
            <Chip
              label={formatGenres(view.genres)}
              trailingIcon={ChevronDown}
              isSelected={view.genres.length > 0}
              onPress={openFilters}
            />
          )}
          {unwatchedLabel && (
            <Chip
              role="checkbox"
              label={unwatchedLabel}
              isSelected={view.unwatched}
              onPress={() => updateView({ unwatched: !view.unwatched })}
            />
          )}
        </>
      )}
    </ChipRow>
  );
}
