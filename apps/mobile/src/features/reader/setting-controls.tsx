import BookOpen from "lucide-react-native/icons/book-open";
import ScrollText from "lucide-react-native/icons/scroll-text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "../../ui/navigation";
import { SegmentedControl } from "../../ui/segmented-control";
import { Overline } from "../../ui/text";
import { spacing } from "../../ui/tokens";

export const DONE_ACTION = { label: "Done", onPress: goBack };

const MODE_OPTIONS = [
  { value: "paged", label: "Paged", icon: BookOpen },
  { value: "scroll", label: "Scroll", icon: ScrollText },
] as const;

export function ChoiceSetting<Value extends string>(
  props: Parameters<typeof SegmentedControl<Value>>[0],
): ReactNode {
  return (
    <View style={styles.setting}>
      <Overline aria-hidden>{props.label}</Overline>
      <SegmentedControl {...props} />
    </View>
  );
}

type Mode = (typeof MODE_OPTIONS)[number]["value"];

export function LayoutSetting(props: {
  value: Mode;
  onChange: (changes: { mode: Mode }) => void;
}): ReactNode {
  const selectMode = (mode: Mode): void => props.onChange({ mode });
  return <ChoiceSetting label="Layout" options={MODE_OPTIONS} value={props.value} onChange={selectMode} />;
}

const styles = StyleSheet.create({ setting: { gap: spacing.sm } });
