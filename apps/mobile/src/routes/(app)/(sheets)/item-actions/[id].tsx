import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ItemActionsSheet } from "../../../../features/item-detail/item-actions-sheet";

export default function ItemActionsRoute(): ReactNode {
  const { id, origin } = useLocalSearchParams<{ id: string; origin?: string }>();
  return <ItemActionsSheet itemId={id} isOverDetail={origin === "detail"} />;
}
