import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReaderScreen } from "../../../../features/reader/reader-screen";

function parseInteger(parameter = ""): number | undefined {
  return /^\d+$/.test(parameter) ? Number(parameter) : undefined;
}

export default function ReadRoute(): ReactNode {
  const { id, fromStart, chapterIndex, audioPositionMs } = useLocalSearchParams<{
    id: string;
    fromStart?: string;
    chapterIndex?: string;
    audioPositionMs?: string;
  }>();
  return (
    <ReaderScreen
      itemId={id}
      fromStart={fromStart === "true"}
      chapterIndex={parseInteger(chapterIndex)}
      audioPositionMs={parseInteger(audioPositionMs)}
    />
  );
}
