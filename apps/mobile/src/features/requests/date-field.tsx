import CalendarIcon from "lucide-react-native/icons/calendar";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { Calendar } from "./calendar";
import { formatDate } from "./calendar-dates";

interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (date: string | null) => void;
}

/** Shows an optional date, and unfolds a calendar to change it. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueText = value ? formatDate(value) : "Not set";

  function chooseDate(date: string | null): void {
    onChange(date);
    setIsExpanded(false);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Pressable
        role="button"
        label={`${label}, ${valueText}`}
        aria-expanded={isExpanded}
        focusEffect="highlight"
        focusRadius={radii.input}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.frame, { borderColor: isExpanded ? colors.accent : colors.inputBorder }]}
      >
        <Text color={value ? "text" : "textTertiary"} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={CalendarIcon} color="textSecondary" />
      </Pressable>
      {isExpanded && <Calendar value={value} onChange={chooseDate} />}
      {isExpanded && value && <Button label="Remove date" variant="text" onPress={() => chooseDate(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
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
