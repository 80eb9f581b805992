import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RequestSheet } from "../../../../features/requests/request-sheet";

export default function RequestRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestSheet requestId={id} />;
}
