import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useStoredItem } from "../../../../data/use-items";
import { AddToCollectionSheet } from "../../../../features/collections/add-to-collection-sheet";

export default function AddToCollectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useStoredItem(id);
  return item ? <AddToCollectionSheet item={item} /> : <Redirect href={`/item/${id}`} />;
}
