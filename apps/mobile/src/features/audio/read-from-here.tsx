import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import { useStore } from "jotai";
import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactNode } from "react";
import { useItem } from "../../data/use-items";
import { useApproximateNotice } from "../../items/approximate-notice";
import { positionMsAtom } from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { usePlatform } from "../../platform/context";
import { Button } from "../../ui/button";

/** Replaces the player with the reader, at the text being narrated. Draws nothing without an ebook that opens here. */
export function ReadFromHere({ audiobook }: { audiobook: Item }): ReactNode {
  const engine = useAudioEngine();
  const store = useStore();
  const { WebView } = usePlatform();
  const { data: ebook } = useItem(audiobook.linkedEditionId);
  const showApproximateNotice = useApproximateNotice(ebook);
  const { linkedEditionId: id } = audiobook;
  if (id === null || (!WebView && ebook?.format !== "pdf")) return null;

  const startReading = (): void => {
    engine.pause();
    const audioPositionMs = Math.round(store.get(positionMsAtom));
    router.replace({ pathname: "/read/[id]", params: { id, audioPositionMs } });
    showApproximateNotice();
  };

  return <Button label="Read from here" icon={BookOpen} variant="secondary" onPress={startReading} />;
}
