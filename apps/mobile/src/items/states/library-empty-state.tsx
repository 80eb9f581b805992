import type { LibraryKind } from "@mantel/contract/libraries";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { EmptyState } from "../../ui/state-view";
import { KINDS } from "../kinds";
import { useLibraryView } from "../library-navigation";
import { getListedKind } from "../library-view";

export function NoSearchResults({ searchText }: { searchText: string }): ReactNode {
  return (
    <EmptyState
      icon={Search}
      title="No results"
      message={`Nothing matches “${searchText}”. Try fewer words or another spelling.`}
    />
  );
}

export function LibraryEmptyState({ kind }: { kind: LibraryKind }): ReactNode {
  const [view, updateView] = useLibraryView(kind);
  const itemKind = getListedKind(kind, view);
  const { icon } = KINDS[itemKind];
  const [, plural] = KINDS[itemKind].noun;

  if (view.browseBy === "author" || view.browseBy === "seriesTitle") {
    return (
      <EmptyState
        icon={icon}
        title={view.browseBy === "author" ? "No authors yet" : "No series yet"}
        message={`None of these ${plural} names ${view.browseBy === "author" ? "its author" : "a series"}.`}
        action={{ label: "Show titles", onPress: () => updateView({ browseBy: "item" }) }}
      />
    );
  }
  if (view.browseBy === "item" && (view.genres.length > 0 || view.unwatched)) {
    return (
      <EmptyState
        icon={icon}
        title="Nothing matches"
        message={`No ${plural} fit these filters.`}
        action={{ label: "Clear filters", onPress: () => updateView({ genres: [], unwatched: false }) }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={`No ${plural} yet`}
      message="They appear here as your server scans this library."
    />
  );
}
