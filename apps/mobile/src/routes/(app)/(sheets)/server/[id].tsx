import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ServerSheet } from "../../../../features/accounts/server-sheet";

export default function ServerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServerSheet serverId={id} />;
}
