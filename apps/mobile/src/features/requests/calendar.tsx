import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { COMPACT_FONT_SCALE, radii } from "../../ui/tokens";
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
      <Text
        tabular
        weight={isSelected || isToday ? "semibold" : "regular"}
        color={isSelected ? "textInverse" : unselectedColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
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
        <Text
          role="heading"
          aria-live="polite"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.fill}
        >
          {formatMonth(month)}
        </Text>
        {renderStep("Next month", ChevronRight, 1)}
        {renderStep("Next year", ChevronsRight, 12)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="micro"
            color="textTertiary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.fill}
          >
            {label}
          </Text>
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
