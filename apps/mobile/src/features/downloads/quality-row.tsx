import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSize } from "../../items/downloads/download-text";
import { Icon } from "../../ui/icon";
import { useHasLargeText } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { OptionalText, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import type { QualityOption } from "./quality-options";

interface QualityRowProps {
  option: QualityOption;
  /** The space that the device lacks for it. Above 0, the row is disabled. */
  missingBytes: number;
  isSelected: boolean;
  onPress: () => void;
}

function describeSize({ isApproximate, sizeBytes }: QualityOption): string {
  return `${isApproximate ? "about " : ""}${formatSize(sizeBytes)}`;
}

function describeMissingSpace(missingBytes: number): string | undefined {
  return missingBytes > 0 ? `Needs ${formatSize(missingBytes)} more space` : undefined;
}

/** For the only option, which is no choice. */
export function SizeRow({
  option,
  missingBytes,
}: Pick<QualityRowProps, "option" | "missingBytes">): ReactNode {
  return (
    <View accessible style={styles.sizeRow}>
      <View style={styles.texts}>
        <Text variant="bodyMedium">Size</Text>
        <OptionalText variant="caption" color="danger" text={describeMissingSpace(missingBytes)} />
      </View>
      <Text color="textSecondary" tabular>
        {describeSize(option)}
      </Text>
    </View>
  );
}

export function QualityRow({ option, missingBytes, isSelected, onPress }: QualityRowProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const fits = missingBytes === 0;
  const sizeText = describeSize(option);
  const description = describeMissingSpace(missingBytes) ?? option.description;
  const markStyle = isSelected
    ? { backgroundColor: colors.accent }
    : [styles.ring, { borderColor: fits ? colors.inputBorder : colors.track }];
  const size = (
    <Text color={isSelected ? "text" : "textSecondary"} tabular>
      {sizeText}
    </Text>
  );
  return (
    <Pressable
      role="radio"
      label={[option.title, description, sizeText].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      aria-disabled={!fits}
      onPress={fits ? onPress : undefined}
      style={[styles.row, isSelected && { backgroundColor: colors.fill }]}
    >
      <View style={[styles.mark, markStyle]}>
        {isSelected && <Icon icon={Check} size={14} color="textInverse" strokeWidth={3} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={fits ? "text" : "textTertiary"}>
          {option.title}
        </Text>
        {hasLargeText && size}
        <OptionalText variant="caption" color={fits ? "textSecondary" : "danger"} text={description} />
      </View>
      {!hasLargeText && size}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
  sizeRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 44 },
  mark: { width: 22, height: 22, alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  ring: { borderWidth: 1.5 },
  texts: { flex: 1 },
});
