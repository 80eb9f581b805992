import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DeleteCollectionSheet } from "../../../features/collections/action-sheets";

export default function DeleteCollectionRoute(): ReactNode {
  const { id, name } = useLocalSearchParams<{ id: string; name: string }>();
  return <DeleteCollectionSheet id={id} name={name} />;
}
