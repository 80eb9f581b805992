import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { usePlatform } from "../../../platform/context";
import { Sheet } from "../../../ui/sheet";
import { PAGE_SETTINGS } from "../preferences";
import type { ReaderProps } from "../reader-sheet-frame";
import { ChoiceSetting, DONE_ACTION, LayoutSetting } from "../setting-controls";
import { usePageLayout, useSettings } from "../use-settings";

const DIRECTION_OPTIONS = [
  { value: "ltr", label: "Left to right", icon: ArrowRight },
  { value: "rtl", label: "Right to left", icon: ArrowLeft },
] as const;

const SPREAD_OPTIONS = [
  { value: "single", label: "One page" },
  { value: "spread", label: "Two pages" },
] as const;

export function PageSettingsSheet({ item }: ReaderProps): ReactNode {
  const [settings, updateSettings] = useSettings(PAGE_SETTINGS);
  const { direction, directionKey, canShowSpreads } = usePageLayout(item);
  const { isTelevision } = usePlatform();
  return (
    <Sheet title="Reading" action={DONE_ACTION}>
      {!isTelevision && <LayoutSetting value={settings.mode} onChange={updateSettings} />}
      {settings.mode === "paged" && (
        <ChoiceSetting
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={(value) =>
            updateSettings({ directions: { ...settings.directions, [directionKey]: value } })
          }
        />
      )}
      {canShowSpreads && (
        <ChoiceSetting
          label="Side by side"
          options={SPREAD_OPTIONS}
          value={settings.hasSpreads ? "spread" : "single"}
          onChange={(value) => updateSettings({ hasSpreads: value === "spread" })}
        />
      )}
    </Sheet>
  );
}
