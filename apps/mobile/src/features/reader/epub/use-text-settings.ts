import { useColorScheme } from "react-native";
import { usePreference } from "../../../data/use-preference";
import { TEXT_SETTINGS, type ReaderTheme, type TextSettings } from "../preferences";

interface TextSettingsState {
  settings: TextSettings;
  theme: ReaderTheme;
  updateSettings: (changes: Partial<TextSettings>) => void;
}

export function useTextSettings(): TextSettingsState {
  const [settings, setSettings] = usePreference(TEXT_SETTINGS);
  const systemTheme = useColorScheme() === "light" ? "light" : "dark";
  return {
    settings,
    theme: settings.theme ?? systemTheme,
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
  };
}
