import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { usePressedItem } from "../../../../features/cards/item-navigation";
import { ItemActionsSheet } from "../../../../features/item-detail/item-actions-sheet";

export default function ItemActionsRoute(): ReactNode {
  const { id, origin } = useLocalSearchParams<{ id: string; origin?: string }>();
  const item = usePressedItem(id);
  return item ? (
    <ItemActionsSheet item={item} isOverDetail={origin === "detail"} />
  ) : (
    <Redirect href={`/item/${id}`} />
  );
}
