import type { ItemDetail } from "@mantel/contract/items";
import { router, useLocalSearchParams } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { useEffect } from "react";
import type { VideoStream } from "../use-playback-session";
import type { VideoPlayback } from "../use-video-playback";

export interface ActivePlayer {
  item: ItemDetail;
  playback: VideoPlayback;
  stream: VideoStream;
}

/** Panels are routes above the player, so that Back closes them. This is how they reach it. */
export const activePlayerAtom = atom<ActivePlayer | null>(null);

export function usePublishedPlayer(activePlayer: ActivePlayer): void {
  const setActivePlayer = useSetAtom(activePlayerAtom);
  useEffect(() => setActivePlayer(activePlayer), [setActivePlayer, activePlayer]);
  useEffect(() => () => setActivePlayer(null), [setActivePlayer]);
}

type PanelSection = "audio" | "subtitles" | "quality" | "speed";

/** With `section`, the panel is a menu of that section alone, as suits a remote. */
export function openPanel(panel: "tracks" | "quality", section?: PanelSection): void {
  router.push({ pathname: `/video-${panel}`, params: section ? { section } : {} });
}

export function usePanelSection(): PanelSection | undefined {
  return useLocalSearchParams<{ section?: PanelSection }>().section;
}
