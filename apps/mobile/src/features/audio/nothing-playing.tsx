import { router } from "expo-router";
import Headphones from "lucide-react-native/icons/headphones";
import ListMusic from "lucide-react-native/icons/list-music";
import type { ReactNode } from "react";
import { EmptyState } from "../../ui/state-view";

export function NothingPlaying({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      icon={ListMusic}
      secondaryIcon={Headphones}
      title={title}
      message="Play an album or add a few songs, and they appear here."
      action={{ label: "Browse music", onPress: () => router.dismissTo("/library?kind=music") }}
    />
  );
}
