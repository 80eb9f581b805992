import type { LibraryKind } from "@mantel/contract/libraries";
import type { ReactNode } from "react";
import { useLibraries } from "../../data/use-items";
import { useLibraryView } from "../../items/library-navigation";
import { getLibraryFilter } from "../../items/library-view";
import { OptionSheet } from "../../ui/menu";

export function LibraryPickerSheet({ kind }: { kind: LibraryKind }): ReactNode {
  const [view, updateView] = useLibraryView(kind);
  const libraries = useLibraries().data?.filter((library) => library.kind === kind) ?? [];
  const selectedId = getLibraryFilter(kind, view, libraries).libraryId ?? null;
  const options = [{ id: null, name: "All libraries" }, ...libraries].map(({ id, name }) => ({
    label: name,
    isSelected: id === selectedId,
    select: () => updateView({ libraryId: id, genres: [] }),
  }));
  return <OptionSheet title="Choose a library" options={options} />;
}
