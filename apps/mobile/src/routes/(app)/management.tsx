import { MANAGEMENT_PAGES } from "@mantel/contract/management";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ManagementScreen } from "../../features/management/management-screen";

export default function ManagementRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return <ManagementScreen page={MANAGEMENT_PAGES.find((name) => name === page)} />;
}
