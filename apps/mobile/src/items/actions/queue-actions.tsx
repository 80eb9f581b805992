import type { Item } from "@mantel/contract/items";
import type { LucideIcon } from "lucide-react-native";
import ListPlus from "lucide-react-native/icons/list-plus";
import ListStart from "lucide-react-native/icons/list-start";
import Shuffle from "lucide-react-native/icons/shuffle";
import type { ReactNode } from "react";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { IconButton } from "../../ui/button";

/** The rows that the item actions sheet shows for an artist, an album or a track. */
export function useQueueActions(): (
  item: Item,
) => { label: string; icon: LucideIcon; onPress: () => void }[] {
  const engine = useAudioEngine();
  return (item) => [
    { label: "Play next", icon: ListStart, onPress: () => void engine.enqueue(item, "next") },
    { label: "Add to queue", icon: ListPlus, onPress: () => void engine.enqueue(item, "last") },
  ];
}

export function AddToQueueButton({ item }: { item: Item }): ReactNode {
  const engine = useAudioEngine();
  return (
    <IconButton
      label="Add to queue"
      icon={ListPlus}
      size={50}
      onPress={() => void engine.enqueue(item, "last")}
    />
  );
}

export function ShuffleLibraryButton({ filter }: { filter: { libraryId?: string } }): ReactNode {
  const engine = useAudioEngine();
  return (
    <IconButton
      label="Shuffle all music"
      icon={Shuffle}
      size={36}
      iconSize={16}
      onPress={() => void engine.shuffleLibrary(filter.libraryId)}
    />
  );
}
