import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HistorySheet } from "../../../../features/progress/history-sheet";

export default function HistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HistorySheet itemId={id} />;
}
