import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HistorySheet } from "../../../../features/item-detail/history-sheet";

export default function HistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HistorySheet itemId={id} />;
}
