import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../platform/context";
import { Icon } from "./icon";
import { useHasLargeText } from "./layout";
import { Pressable, type PressableProps } from "./pressable";
import { OptionalText, Text } from "./text";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  /** For a group on a tint or inside a sheet, where `surface` wouldn't stand out. */
  isTranslucent?: boolean;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footer, isTranslucent, children }: ListGroupProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A light sheet is as white as the card.
  const outline = isTranslucent && !isDark && { borderWidth: 1, borderColor: colors.hairline };
  return (
    <View style={styles.group}>
      <OptionalText role="heading" variant="overline" color="textSecondary" text={title} />
      <View
        style={[
          styles.card,
          outline,
          { backgroundColor: isTranslucent ? colors.surfaceTranslucent : colors.surface },
        ]}
      >
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
      <OptionalText variant="caption" color="textSecondary" style={styles.footer} text={footer} />
    </View>
  );
}

interface ListRowProps extends Partial<Omit<PressableProps, "children" | "style">> {
  title: string;
  subtitle?: string;
  /** The current setting or a count, at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** An avatar or artwork in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron; null draws nothing. */
  trailing?: ReactNode;
  tone?: "text" | "accent" | "danger";
  /** Removes the side padding, for a row outside a `ListGroup`. */
  isFlush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  tone = "text",
  isFlush,
  ...props
}: ListRowProps): ReactNode {
  const { isTelevision } = usePlatform();
  const style = [styles.row, isFlush ? isTelevision && styles.outset : styles.padded];
  // With large text, a value has no room beside the title.
  const isValueBelow = useHasLargeText();
  const chevron = props.onPress && <Icon icon={ChevronRight} size={17} color="textTertiary" />;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={tone === "text" ? "textSecondary" : tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={tone}>
          {title}
        </Text>
        <OptionalText variant="footnote" color="textSecondary" text={subtitle} />
        <OptionalText color="textSecondary" numberOfLines={2} text={isValueBelow && value} />
      </View>
      <OptionalText
        color="textSecondary"
        numberOfLines={1}
        style={styles.value}
        text={!isValueBelow && value}
      />
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      focusEffect="highlight"
      focusRadius={radii.card}
      {...props}
      style={style}
    >
      {content}
    </Pressable>
  );
}

/** One option of a list in which the chosen one has a check mark. */
export function RadioRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }): ReactNode {
  const checkMark = isSelected ? <Icon icon={Check} color="accent" /> : null;
  return <ListRow {...props} role="radio" aria-checked={isSelected} trailing={checkMark} />;
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  card: { borderRadius: radii.card, overflow: "hidden" },
  footer: { paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 52, paddingVertical: 10 },
  padded: { paddingHorizontal: spacing.lg },
  /** Leaves room for the focus highlight around a flush row. */
  outset: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
  texts: { flex: 1 },
  value: { maxWidth: "55%" },
});
