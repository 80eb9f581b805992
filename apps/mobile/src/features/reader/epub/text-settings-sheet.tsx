import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText } from "../../../ui/layout";
import { themes } from "../../../ui/palettes";
import { Pressable } from "../../../ui/pressable";
import { Sheet } from "../../../ui/sheet";
import { Slider } from "../../../ui/slider";
import { Footnote, Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import {
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  MARGIN_RANGE,
  READER_THEME_NAMES,
  TEXT_SETTINGS,
} from "../preferences";
import { ChoiceSetting, DONE_ACTION, LayoutSetting } from "../setting-controls";
import { useSettings, useTextThemeName } from "../use-settings";

const THEME_OPTIONS = [
  { value: "light", label: "Light" },
  { value: "sepia", label: "Sepia" },
  { value: "dark", label: "Dark" },
] as const;

const FONT_OPTIONS = [
  { value: "literata", label: "Literata" },
  { value: "inter", label: "Inter" },
  { value: "atkinson", label: "Atkinson" },
  { value: "publisher", label: "Original" },
] as const;

const VALUE_WIDTH = 42;

const formatPoints = (value: number): string => `${value} pt`;

const SLIDERS = [
  { name: "fontSize", label: "Size", range: FONT_SIZE_RANGE, formatValue: formatPoints },
  {
    name: "lineSpacing",
    label: "Line spacing",
    range: LINE_SPACING_RANGE,
    formatValue: (value: number) => value.toFixed(1),
  },
  { name: "margin", label: "Margins", range: MARGIN_RANGE, formatValue: formatPoints },
] as const;

export function TextSettingsSheet(): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const [settings, updateSettings] = useSettings(TEXT_SETTINGS);
  const themeName = useTextThemeName();
  return (
    <Sheet title="Reading" action={DONE_ACTION}>
      <View role="radiogroup" aria-label="Theme" style={styles.themes}>
        {THEME_OPTIONS.map(({ value, label }) => {
          const { background, text } = themes[READER_THEME_NAMES[value]].colors;
          const isSelected = READER_THEME_NAMES[value] === themeName;
          const borderColor = isSelected ? colors.accent : colors.hairline;
          return (
            <Pressable
              key={value}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => updateSettings({ theme: value })}
              style={[styles.theme, { backgroundColor: background, borderColor }]}
            >
              <Text variant="sheetTitle" style={{ color: text }}>
                Aa
              </Text>
              <Text variant="caption" weight="medium" style={{ color: text }}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <ChoiceSetting
        label="Font"
        options={FONT_OPTIONS}
        value={settings.fontFamily}
        onChange={(fontFamily) => updateSettings({ fontFamily })}
      />
      <View style={styles.sliders}>
        {SLIDERS.map(({ name, label, range, formatValue }) => (
          <View key={name} style={[styles.sliderRow, hasLargeText && styles.wrapped]}>
            <Text aria-hidden variant="bodyMedium" style={hasLargeText ? styles.ownLine : styles.sliderLabel}>
              {label}
            </Text>
            <Slider
              {...range}
              label={label}
              value={settings[name]}
              valueText={formatValue(settings[name])}
              onChange={(value) => updateSettings({ [name]: value })}
              onCommit={(value) => updateSettings({ [name]: value })}
              style={styles.slider}
            />
            <Footnote
              aria-hidden

              align="right"
              tabular
              style={{ minWidth: hasLargeText ? 2 * VALUE_WIDTH : VALUE_WIDTH }}
            >
              {formatValue(settings[name])}
            </Footnote>
          </View>
        ))}
      </View>
      <LayoutSetting value={settings.mode} onChange={updateSettings} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: "row", gap: 10 },
  theme: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.input,
  },
  sliders: { marginVertical: -spacing.sm },
  sliderRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  sliderLabel: { minWidth: 96 },
  slider: { flex: 1 },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  ownLine: { width: "100%" },
});
