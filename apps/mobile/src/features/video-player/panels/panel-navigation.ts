import { router, useLocalSearchParams } from "expo-router";

type PanelSection = "audio" | "subtitles" | "quality" | "speed";

/** With `section`, the panel is a menu of that section alone, as suits a remote. */
export function openPanel(panel: "tracks" | "quality", section?: PanelSection): void {
  router.push({ pathname: `/video-${panel}`, params: section ? { section } : {} });
}

export function usePanelSection(): PanelSection | undefined {
  return useLocalSearchParams<{ section?: PanelSection }>().section;
}
