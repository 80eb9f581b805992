import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CollectionActionsSheet } from "../../../features/collections/action-sheets";

export default function CollectionActionsRoute(): ReactNode {
  const { id, name } = useLocalSearchParams<{ id: string; name: string }>();
  return <CollectionActionsSheet id={id} name={name} />;
}
