import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { joinMetadataFields } from "../../../items/item-text";
import { usePlatform } from "../../../platform/context";
import { Icon } from "../../../ui/icon";
import { Pressable } from "../../../ui/pressable";
import { Caption, Overline, Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { usePanelSection } from "./panel-navigation";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return <Overline style={styles.label}>{children}</Overline>;
}

interface OptionProps {
  title: string;
  details?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface OptionListProps {
  label: string;
  options: OptionProps[];
  /** Follows the options. */
  note?: string | false;
  /** Shares a row with another list. */
  isColumn?: boolean;
}

export function OptionList({ label, options, note, isColumn }: OptionListProps): ReactNode {
  const isOnlySection = usePanelSection() !== undefined;
  return (
    <View role="radiogroup" aria-label={label} style={isColumn ? styles.column : styles.list}>
      {isOnlySection ? <View style={styles.label} /> : <SectionLabel>{label}</SectionLabel>}
      <ScrollView>
        {options.map((option, index) => (
          <Option key={index} {...option} />
        ))}
        {note && (
          <Text variant="footnote" color="textTertiary" style={styles.note}>
            {note}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

function Option({ title, details, isSelected, onSelect }: OptionProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  return (
    <Pressable
      role="radio"
      label={joinMetadataFields(title, details)}
      aria-checked={isSelected}
      focusEffect="highlight"
      focusRadius={radii.still}
      onPress={() => {
        haptics.signalSelection();
        onSelect();
      }}
      style={[styles.option, isSelected && { backgroundColor: colors.fill }]}
    >
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        {details ? <Caption numberOfLines={2}>{details}</Caption> : null}
      </View>
      {isSelected && <Icon icon={Check} size={18} color="accent" strokeWidth={2.2} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  list: { flexShrink: 1 },
  label: { paddingLeft: spacing.md, paddingTop: spacing.sm, paddingBottom: 6 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.still,
  },
  note: { padding: spacing.md },
  texts: { flex: 1 },
});
