import { libraryKindSchema } from "@mantel/contract/libraries";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LibraryFiltersSheet } from "../../../features/library/library-filters-sheet";

export default function LibraryFiltersRoute(): ReactNode {
  const { kind } = useLocalSearchParams();
  return <LibraryFiltersSheet kind={libraryKindSchema.catch("movies").parse(kind)} />;
}
