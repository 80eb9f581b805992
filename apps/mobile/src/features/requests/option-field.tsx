import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RadioChips } from "../../ui/chip";
import { useIsCompactLayout } from "../../ui/layout";
import { SegmentedControl } from "../../ui/segmented-control";
import { LabeledField } from "../../ui/text-field";
import { spacing } from "../../ui/tokens";

const MAXIMUM_SEGMENT_COUNT = 4;

interface OptionFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few options: segments where they fit on a line, otherwise chips that wrap. */
export function OptionField<Value extends string>(props: OptionFieldProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const fitsOneLine = !useIsCompactLayout() && options.length <= MAXIMUM_SEGMENT_COUNT;
  return (
    <LabeledField label={label}>
      {fitsOneLine ? (
        <SegmentedControl {...props} />
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          <RadioChips options={options} value={value} onChange={onChange} />
        </View>
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
