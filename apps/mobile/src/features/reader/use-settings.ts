import type { Item } from "@mantel/contract/items";
import { useColorScheme } from "react-native";
import type { Preference } from "../../data/preference-store";
import { usePreference } from "../../data/use-preference";
import { useLayout } from "../../ui/layout";
import type { ThemeName } from "../../ui/palettes";
import { PAGE_SETTINGS, READER_THEME_NAMES, TEXT_SETTINGS, type PageSettings } from "./preferences";

interface PageLayout {
  /** The item's key in `PageSettings.directions`, which its whole series shares. */
  directionKey: string;
  direction: PageSettings["directions"][string];
  canShowSpreads: boolean;
}

export function useSettings<Value>(
  preference: Preference<Value>,
): [Value, (changes: Partial<Value>) => void] {
  const [settings, setSettings] = usePreference(preference);
  return [settings, (changes) => setSettings({ ...settings, ...changes })];
}

export function useTextThemeName(): ThemeName {
  const systemTheme = useColorScheme() === "light" ? "light" : "dark";
  return READER_THEME_NAMES[useSettings(TEXT_SETTINGS)[0].theme ?? systemTheme];
}

export function usePageLayout(item: Item): PageLayout {
  const [{ directions, mode }] = useSettings(PAGE_SETTINGS);
  const { width, height } = useLayout();
  const directionKey = item.seriesTitle === null ? `item/${item.id}` : `series/${item.seriesTitle}`;
  // A choice for "Moth" also holds for its runs, such as "Moth (2016)".
  const direction =
    directions[directionKey] ??
    directions[directionKey.replace(/ \(\d{4}\)$/, "")] ??
    item.readingDirection ??
    "ltr";
  return { directionKey, direction, canShowSpreads: width > height && mode === "paged" };
}
