import CalendarIcon from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useBackAction } from "../../ui/back-action";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Pressable } from "../../ui/pressable";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { LabeledField } from "../../ui/text-field";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { Calendar } from "./calendar";
import { formatDate } from "./calendar-dates";

interface DateProps {
  label: string;
  value: string | null;
}

export function DateField({ label, value, onPress }: DateProps & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const valueText = value ? formatDate(value) : "Not set";
  return (
    <LabeledField label={label}>
      <Pressable
        role="button"
        label={`${label}, ${valueText}`}
        focusEffect="highlight"
        focusRadius={radii.input}
        onPress={onPress}
        style={[styles.frame, { borderColor: colors.inputBorder }]}
      >
        <Text color={value ? "text" : "textTertiary"} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={CalendarIcon} color="textSecondary" />
      </Pressable>
    </LabeledField>
  );
}

interface DatePickerProps extends DateProps {
  /** Null removes the date. */
  onChange: (date: string | null) => void;
  onCancel: () => void;
}

/** Takes the place of a sheet's form, so that a whole month fits on a small phone. */
export function DatePicker({ label, value, onChange, onCancel }: DatePickerProps): ReactNode {
  useBackAction(onCancel);
  return (
    <Sheet
      title={label}
      action={{ label: "Cancel", onPress: onCancel }}
      footer={value && <Button label="Remove date" variant="secondary" onPress={() => onChange(null)} />}
    >
      <Calendar value={value} onChange={onChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.25,
    borderRadius: radii.input,
  },
  value: { flex: 1, fontSize: 16 },
});
