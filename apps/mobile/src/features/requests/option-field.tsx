import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../ui/chip";
import { useLayout } from "../../ui/layout";
import { SegmentedControl } from "../../ui/segmented-control";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";

const MAXIMUM_SEGMENT_COUNT = 4;
const MINIMUM_SEGMENTED_WIDTH = 360;

interface OptionFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options: segments where they fit on a line, otherwise chips that wrap. */
export function OptionField<Value extends string>(props: OptionFieldProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const fitsOneLine = useLayout().width >= MINIMUM_SEGMENTED_WIDTH && options.length <= MAXIMUM_SEGMENT_COUNT;
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {fitsOneLine ? (
        <SegmentedControl {...props} />
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
