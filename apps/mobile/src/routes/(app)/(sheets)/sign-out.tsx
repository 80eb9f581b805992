import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SignOutSheet } from "../../../features/accounts/sign-out-sheet";

export default function SignOutRoute(): ReactNode {
  const { serverId, accountId } = useLocalSearchParams<{ serverId: string; accountId: string }>();
  return <SignOutSheet serverId={serverId} accountId={accountId} />;
}
