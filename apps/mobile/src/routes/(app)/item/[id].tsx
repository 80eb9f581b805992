import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ItemScreen } from "../../../features/item-detail/item-screen";

export default function ItemRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemScreen key={id} itemId={id} />;
}
