import { LIBRARY_KINDS, type Library, type LibraryKind } from "@mantel/contract/libraries";
import { router } from "expo-router";
import { atom } from "jotai";
import { useMemo } from "react";
import { usePreference } from "../data/use-preference";
import { LIBRARY_KIND_LABELS } from "./kinds";
import { DEFAULT_LIBRARY_VIEW, libraryViewSchema, type LibraryView } from "./library-view";

/** The kind that the Library tab shows, for the sidebar and the rail to mark. */
export const displayedKindAtom = atom<LibraryKind | null>(null);

/** The stored view of one kind of library, and the function that changes part of it. */
export function useLibraryView(kind: LibraryKind): [LibraryView, (changes: Partial<LibraryView>) => void] {
  const preference = useMemo(
    () => ({ key: `library.view.${kind}`, schema: libraryViewSchema, defaultValue: DEFAULT_LIBRARY_VIEW }),
    [kind],
  );
  const [view, setView] = usePreference(preference);
  return [view, (changes) => setView({ ...view, ...changes })];
}

/** One tab for each kind that has a library. */
export function getKindTabs(libraries: Library[]): { value: LibraryKind; label: string }[] {
  return LIBRARY_KINDS.filter((kind) => libraries.some((library) => library.kind === kind)).map((kind) => ({
    value: kind,
    label: LIBRARY_KIND_LABELS[kind],
  }));
}

export function openLibraryKind(kind: LibraryKind): void {
  router.navigate({ pathname: "/(app)/(tabs)/(browse)/library", params: { kind } });
}

/** Returns the function that opens `library` unfiltered, newest first. */
export function useOpenRecentlyAdded(library: Library): () => void {
  const [, updateView] = useLibraryView(library.kind);
  return () => {
    updateView({ ...DEFAULT_LIBRARY_VIEW, libraryId: library.id });
    openLibraryKind(library.kind);
  };
}
