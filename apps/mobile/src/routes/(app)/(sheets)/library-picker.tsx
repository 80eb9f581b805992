import { libraryKindSchema } from "@mantel/contract/libraries";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LibraryPickerSheet } from "../../../features/library/library-picker-sheet";

export default function LibraryPickerRoute(): ReactNode {
  const { kind } = useLocalSearchParams();
  return <LibraryPickerSheet kind={libraryKindSchema.catch("movies").parse(kind)} />;
}
