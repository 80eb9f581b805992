import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReaderScreen } from "../../../../features/reader/reader-screen";

export default function ReadRoute(): ReactNode {
  const {
    id,
    fromStart,
    chapterIndex = "",
  } = useLocalSearchParams<{ id: string; fromStart?: string; chapterIndex?: string }>();
  return (
    <ReaderScreen
      itemId={id}
      fromStart={fromStart === "true"}
      chapterIndex={/^\d+$/.test(chapterIndex) ? Number(chapterIndex) : undefined}
    />
  );
}
