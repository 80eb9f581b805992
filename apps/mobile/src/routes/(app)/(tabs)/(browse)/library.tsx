import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LibraryScreen } from "../../../../features/library/library-screen";

export default function LibraryRoute(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return <LibraryScreen requestedKind={kind} />;
}
