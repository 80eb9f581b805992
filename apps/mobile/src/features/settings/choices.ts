import { useAtom } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Captions from "lucide-react-native/icons/captions";
import Signal from "lucide-react-native/icons/signal";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Wifi from "lucide-react-native/icons/wifi";
import { appearanceAtom, type Appearance } from "../../data/appearance";
import {
  AUDIO_LANGUAGE,
  AWAY_QUALITY,
  CELLULAR_QUALITY,
  SUBTITLE_LANGUAGE,
  type Quality,
} from "../../data/playback-preferences";
import { usePreference } from "../../data/use-preference";
import type { MenuOption } from "../../ui/menu";
import { LANGUAGE_OPTIONS } from "./languages";

export type ChoiceName =
  "subtitle-language" | "audio-language" | "cellular-quality" | "away-quality" | "appearance";

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** A setting with a fixed list of options. */
interface Choice {
  title: string;
  icon: LucideIcon;
  options: MenuOption[];
}

const SUBTITLE_OPTIONS: Option<string | null>[] = [
  { value: null, label: "Off", description: "Only for lines in another language" },
  ...LANGUAGE_OPTIONS,
];

const AUDIO_OPTIONS: Option<string | null>[] = [
  { value: null, label: "Default", description: "The track that each title starts with" },
  ...LANGUAGE_OPTIONS,
];

const QUALITY_OPTIONS: Option<Quality>[] = [
  { value: "original", label: "Original", description: "No limit" },
  { value: "1080p", label: "1080p", description: "Up to 3.6 GB an hour" },
  { value: "720p", label: "720p", description: "Up to 1.8 GB an hour" },
  { value: "480p", label: "480p", description: "Up to 0.7 GB an hour" },
];

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: "system", label: "System", description: "Follows this device" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

function bindOptions<Value>(
  options: Option<Value>[],
  [selectedValue, setValue]: [Value, (value: Value) => void],
): Choice["options"] {
  return options.map(({ value, ...texts }) => ({
    ...texts,
    isSelected: value === selectedValue,
    select: () => setValue(value),
  }));
}

export function useChoices(): Record<ChoiceName, Choice> {
  return {
    "subtitle-language": {
      title: "Subtitle language",
      icon: Captions,
      options: bindOptions(SUBTITLE_OPTIONS, usePreference(SUBTITLE_LANGUAGE)),
    },
    "audio-language": {
      title: "Audio language",
      icon: AudioLines,
      options: bindOptions(AUDIO_OPTIONS, usePreference(AUDIO_LANGUAGE)),
    },
    "cellular-quality": {
      title: "Quality on cellular",
      icon: Signal,
      options: bindOptions(QUALITY_OPTIONS, usePreference(CELLULAR_QUALITY)),
    },
    "away-quality": {
      title: "Quality on Wi-Fi away",
      icon: Wifi,
      options: bindOptions(QUALITY_OPTIONS, usePreference(AWAY_QUALITY)),
    },
    appearance: {
      title: "Appearance",
      icon: SunMoon,
      options: bindOptions(APPEARANCE_OPTIONS, useAtom(appearanceAtom)),
    },
  };
}
