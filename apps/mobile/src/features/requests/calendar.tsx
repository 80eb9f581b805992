import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button";
import { Pressable } from "../../ui/pressable";
import { CompactText } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii } from "../../ui/tokens";
import { addMonths, formatDate, formatMonth, getToday, listWeeks } from "./calendar-dates";

const WEEKDAY_LABELS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const DAY_SIZE = 40;

interface CalendarProps {
  value: string | null;
  onChange: (date: string) => void;
}

function Day({ date, value, onChange }: CalendarProps & { date: string }): ReactNode {
  const { colors } = useTheme();
  const isSelected = date === value;
  const isToday = date === getToday();
  const unselectedColor = isToday ? "accent" : "text";
  return (
    <Pressable
      role="radio"
      label={formatDate(date)}
      aria-checked={isSelected}
      compactSize={DAY_SIZE}
      focusRadius={radii.round}
      onPress={() => onChange(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.accent }]}
    >
      <CompactText
        tabular
        weight={isSelected || isToday ? "semibold" : "regular"}
        color={isSelected ? "textInverse" : unselectedColor}
      >
        {Number(date.slice(-2))}
      </CompactText>
    </Pressable>
  );
}

/** A month of days. It is made of buttons alone, so that a remote can operate it. */
export function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const [month, setMonth] = useState(value ?? getToday());
  const renderStep = (label: string, icon: LucideIcon, monthCount: number): ReactNode => (
    <IconButton
      label={label}
      icon={icon}
      variant="plain"
      size={DAY_SIZE}
      onPress={() => setMonth(addMonths(month, monthCount))}
    />
  );
  return (
    <View>
      <View style={styles.row}>
        {renderStep("Previous year", ChevronsLeft, -12)}
        {renderStep("Previous month", ChevronLeft, -1)}
        <CompactText
          role="heading"
          aria-live="polite"
          weight="semibold"
          align="center"

          style={styles.fill}
        >
          {formatMonth(month)}
        </CompactText>
        {renderStep("Next month", ChevronRight, 1)}
        {renderStep("Next year", ChevronsRight, 12)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_LABELS.map((label) => (
          <CompactText
            key={label}
            variant="micro"
            color="textTertiary"
            align="center"

            style={styles.fill}
          >
            {label}
          </CompactText>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMonth(month)}>
        {listWeeks(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((date, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {date && <Day date={date} value={value} onChange={onChange} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  weekdays: { paddingVertical: 6 },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", height: 44 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
