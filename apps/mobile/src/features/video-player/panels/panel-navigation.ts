import { router, useLocalSearchParams } from "expo-router";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Captions from "lucide-react-native/icons/captions";
import Gauge from "lucide-react-native/icons/gauge";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

export const PANEL_SECTIONS = {
  audio: { label: "Audio", icon: AudioLines, pathname: "/video-tracks" },
  subtitles: { label: "Subtitles", icon: Captions, pathname: "/video-tracks" },
  quality: { label: "Quality", icon: SlidersHorizontal, pathname: "/video-quality" },
  speed: { label: "Speed", icon: Gauge, pathname: "/video-quality" },
} as const;
export type PanelSection = keyof typeof PANEL_SECTIONS;

/** With `isMenu`, the panel shows `section` alone, as suits a remote. */
export function openPanel(section: PanelSection, isMenu = false): void {
  router.push({ pathname: PANEL_SECTIONS[section].pathname, params: isMenu ? { section } : {} });
}

export function usePanelSection(): PanelSection | undefined {
  return useLocalSearchParams<{ section?: PanelSection }>().section;
}
