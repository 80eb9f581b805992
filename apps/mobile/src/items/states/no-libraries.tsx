import { router } from "expo-router";
import { useAtomValue } from "jotai";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Film from "lucide-react-native/icons/film";
import Music from "lucide-react-native/icons/music";
import type { ReactNode } from "react";
import { activeAccountAtom } from "../../data/saved-servers";
import { EmptyState } from "../../ui/state-view";

export function NoLibraries(): ReactNode {
  const isAdmin = useAtomValue(activeAccountAtom)?.isAdmin;
  const managementAction = {
    label: "Open server management",
    icon: ArrowUpRight,
    onPress: () => router.push("/management"),
  };
  return (
    <EmptyState
      icon={Film}
      secondaryIcon={Music}
      title="No libraries yet"
      message={
        isAdmin
          ? "Add a library on your server and it will appear here after the first scan."
          : "Ask whoever runs your server to add a library or share one with you."
      }
      action={isAdmin ? managementAction : undefined}
    />
  );
}
