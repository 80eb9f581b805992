import type { LibraryKind } from "@mantel/contract/libraries";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLibraries } from "../../data/use-items";
import { useLibraryView } from "../../items/library-navigation";
import { getLibraryFilter } from "../../items/library-view";
import { RadioRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";

export function LibraryPickerSheet({ kind }: { kind: LibraryKind }): ReactNode {
  const [view, updateView] = useLibraryView(kind);
  const libraries = useLibraries().data?.filter((library) => library.kind === kind) ?? [];
  const selectedId = getLibraryFilter(kind, view, libraries).libraryId ?? null;
  return (
    <Sheet title="Choose a library">
      <View role="radiogroup">
        {[{ id: null, name: "All libraries" }, ...libraries].map(({ id, name }) => (
          <RadioRow
            key={id ?? "all"}
            isFlush
            isSelected={id === selectedId}
            title={name}
            onPress={() => {
              updateView({ libraryId: id, genres: [] });
              goBack();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
