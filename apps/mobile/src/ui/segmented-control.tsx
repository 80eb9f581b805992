import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../platform/context";
import { Icon } from "./icon";
import { useIsCompactLayout } from "./layout";
import { Pressable } from "./pressable";
import { CompactText } from "./text";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

interface Segment<Value> {
  value: Value;
  label: string;
  /** A second line. */
  description?: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  /** Also called when the selected segment is pressed again. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textInverse" : "text";
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? [option.label, option.description].filter(Boolean).join(", ")}
            aria-checked={isSelected}
            compactSize={36}
            focusRadius={radii.still}
            onPress={() => {
              haptics.signalSelection();
              onChange(option.value);
            }}
            style={[
              styles.segment,
              !isCompactLayout && styles.equalWidth,
              isSelected && { backgroundColor: colors.text },
            ]}
          >
            {option.icon && <Icon icon={option.icon} size={15} color={color} />}
            <View style={[styles.texts, option.description !== undefined && styles.twoLines]}>
              <CompactText
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                color={color}
                align="center"
                style={styles.label}
              >
                {option.label}
              </CompactText>
              {option.description !== undefined && (
                <CompactText
                  variant="caption"
                  color={isSelected ? "textInverse" : "textSecondary"}
                  align="center"
                >
                  {option.description}
                </CompactText>
              )}
            </View>
            {option.trailingIcon && (
              <Icon icon={option.trailingIcon} size={14} color={color} strokeWidth={2.2} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: spacing.xs, borderRadius: radii.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.still,
  },
  equalWidth: { flexBasis: 0 },
  texts: { flexShrink: 1 },
  twoLines: { paddingVertical: 7 },
  label: { fontSize: 14 },
});
