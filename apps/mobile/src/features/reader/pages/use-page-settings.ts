import type { Item } from "@mantel/contract/items";
import { usePreference } from "../../../data/use-preference";
import { useLayout } from "../../../ui/layout";
import { PAGE_SETTINGS, type PageSettings } from "../preferences";

type Direction = PageSettings["directions"][string];

interface PageSettingsState {
  settings: PageSettings;
  direction: Direction;
  canShowSpreads: boolean;
  updateSettings: (changes: Partial<PageSettings>) => void;
  /** Applies to the item's whole series. */
  setDirection: (direction: Direction) => void;
}

export function usePageSettings(item: Item): PageSettingsState {
  const [settings, setSettings] = usePreference(PAGE_SETTINGS);
  const { width, height } = useLayout();
  const directionKey = item.seriesTitle === null ? `item/${item.id}` : `series/${item.seriesTitle}`;
  const updateSettings = (changes: Partial<PageSettings>): void => setSettings({ ...settings, ...changes });
  return {
    settings,
    direction: settings.directions[directionKey] ?? item.readingDirection ?? "ltr",
    canShowSpreads: width > height && settings.mode === "paged",
    updateSettings,
    setDirection: (direction) =>
      updateSettings({ directions: { ...settings.directions, [directionKey]: direction } }),
  };
}
