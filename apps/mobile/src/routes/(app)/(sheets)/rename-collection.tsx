import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RenameCollectionSheet } from "../../../features/collections/name-sheets";

export default function RenameCollectionRoute(): ReactNode {
  const { id, name = "" } = useLocalSearchParams<{ id: string; name?: string }>();
  return <RenameCollectionSheet id={id} name={name} />;
}
