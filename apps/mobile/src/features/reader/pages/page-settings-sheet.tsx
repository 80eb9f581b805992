import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { usePlatform } from "../../../platform/context";
import { Sheet } from "../../../ui/sheet";
import type { ReaderSheetProps } from "../reader-sheet-frame";
import { ChoiceSetting, DONE_ACTION, MODE_OPTIONS } from "../setting-controls";
import { usePageSettings } from "./use-page-settings";

const DIRECTION_OPTIONS = [
  { value: "ltr", label: "Left to right", icon: ArrowRight },
  { value: "rtl", label: "Right to left", icon: ArrowLeft },
] as const;

const SPREAD_OPTIONS = [
  { value: "single", label: "One page" },
  { value: "spread", label: "Two pages" },
] as const;

export function PageSettingsSheet({ reader }: ReaderSheetProps): ReactNode {
  const { settings, direction, canShowSpreads, updateSettings, setDirection } = usePageSettings(reader.item);
  const { isTelevision } = usePlatform();
  return (
    <Sheet title="Reading" action={DONE_ACTION}>
      {!isTelevision && (
        <ChoiceSetting
          label="Layout"
          options={MODE_OPTIONS}
          value={settings.mode}
          onChange={(mode) => updateSettings({ mode })}
        />
      )}
      {settings.mode === "paged" && (
        <ChoiceSetting
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={setDirection}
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
