import type { ItemDetail } from "@mantel/contract/items";
import { deriveAudioPosition } from "@mantel/contract/position-mapping";
import { createPosition, type PositionInput } from "@mantel/contract/progress";
import { router, usePathname } from "expo-router";
import Headphones from "lucide-react-native/icons/headphones";
import type { ReactNode } from "react";
import { useItem } from "../../data/use-items";
import { useApproximateNotice } from "../../items/approximate-notice";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { Button } from "../../ui/button";

interface ListenFromHereProps {
  /** An ebook with a linked audiobook. */
  item: ItemDetail;
  /** What the reader shows. */
  position: PositionInput;
}

/** Replaces the reader with the player, at the narration of the visible page. */
export function ListenFromHere({ item, position }: ListenFromHereProps): ReactNode {
  const engine = useAudioEngine();
  const { data: audiobook } = useItem(item.linkedEditionId);
  const showApproximateNotice = useApproximateNotice(item);
  const isInSheet = usePathname() === "/reader-contents";

  function startListening(): void {
    if (!audiobook || !item.alignment) return;
    const { positionMs } = deriveAudioPosition(item.alignment, createPosition(position));
    engine.playAudiobook(audiobook, { positionMs: positionMs ?? 0 });
    if (isInSheet) router.back();
    router.replace("/player");
    showApproximateNotice();
  }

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
