import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CollectionScreen } from "../../../../../features/collections/collection-screen";

export default function CollectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionScreen collectionId={id} />;
}
