import { deriveAudioPosition } from "@mantel/contract/position-mapping";
import { createPosition } from "@mantel/contract/progress";
import { router, usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import Headphones from "lucide-react-native/icons/headphones";
import type { ReactNode } from "react";
import { useItem } from "../../data/use-items";
import { useApproximateNotice } from "../../items/approximate-notice";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { Button } from "../../ui/button";
import type { ReaderProps } from "./reader-sheet-frame";

/** Replaces the reader with the player, at the narration of the visible page. Needs a linked audiobook. */
export function ListenFromHere({ reader, item }: ReaderProps): ReactNode {
  const { position } = useAtomValue(reader.locationAtom);
  const engine = useAudioEngine();
  const { data: audiobook } = useItem(item.alignment && item.linkedEditionId);
  const showApproximateNotice = useApproximateNotice(item);
  const isInSheet = usePathname() === "/reader-contents";

  function startListening(): void {
    if (!audiobook || !item.alignment || !position) return;
    const { positionMs } = deriveAudioPosition(item.alignment, createPosition(position));
    engine.playAudiobook(audiobook, { positionMs: positionMs ?? 0 });
    if (isInSheet) router.back();
    router.replace("/player");
    showApproximateNotice();
  }

  if (!item.alignment) return null;
  return (
    <Button
      label="Listen from here"
      icon={Headphones}
      variant={isInSheet ? "secondary" : "primary"}
      size="medium"
      disabled={!audiobook}
      onPress={startListening}
    />
  );
}
