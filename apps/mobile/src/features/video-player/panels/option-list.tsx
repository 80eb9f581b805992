import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { joinMetadataFields } from "../../../items/item-text";
import { usePlatform } from "../../../platform/context";
import { Icon } from "../../../ui/icon";
import { Pressable } from "../../../ui/pressable";
import { Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { usePanelSection } from "./active-player";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

export function OptionList({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const isOnlySection = usePanelSection() !== undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {isOnlySection ? <View style={styles.label} /> : <SectionLabel>{label}</SectionLabel>}
      <ScrollView>{children}</ScrollView>
    </View>
  );
}

interface OptionProps {
  title: string;
  details?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function Option({ title, details, isSelected, onSelect }: OptionProps): ReactNode {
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
        {details ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} size={18} color="accent" strokeWidth={2.2} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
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
  texts: { flex: 1 },
});
