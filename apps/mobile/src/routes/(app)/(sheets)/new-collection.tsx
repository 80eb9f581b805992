import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewCollectionSheet } from "../../../features/collections/name-sheets";

export default function NewCollectionRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return <NewCollectionSheet itemId={itemId} />;
}
