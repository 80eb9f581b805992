import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Icon } from "./icon";
import { useLayout } from "./layout";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  role = "button",
  isSelected = false,
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? "textInverse" : "text";
  return (
    <Pressable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      compactSize={36}
      focusRadius={radii.round}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.fill }]}
    >
      {icon && <Icon icon={icon} size={15} color={color} strokeWidth={2.1} />}
      <Text
        variant="label"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} strokeWidth={2.1} />}
    </Pressable>
  );
}

interface RadioChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One chip for each option. The parent lays them out. */
export function RadioChips<Value extends string | null>({
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return options.map((option) => (
    <Chip
      key={option.value ?? option.label}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: 280,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
});
