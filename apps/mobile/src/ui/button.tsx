import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "./icon";
import { useHasLargeText } from "./layout";
import type { ColorName, Palette } from "./palettes";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

/** `overlay` is a dark disc for use over artwork; `text` is an accent-coloured action with no shape. */
type ButtonVariant = "primary" | "secondary" | "danger" | "text" | "plain" | "overlay";

interface BaseButtonProps extends Omit<PressableProps, "role" | "style" | "children"> {
  variant?: ButtonVariant;
  iconFilled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getContentColor(variant: ButtonVariant, isFocused: boolean): ColorName {
  if (isFocused || variant === "primary") return "textInverse";
  if (variant === "danger") return "danger";
  return variant === "text" ? "accent" : "text";
}

function getBackgroundColor(variant: ButtonVariant, isFocused: boolean, colors: Palette): string {
  if (isFocused || variant === "primary") return colors.text;
  if (variant === "overlay") return "rgba(12,11,13,0.55)";
  return variant === "text" || variant === "plain" ? "transparent" : colors.fill;
}

interface ButtonProps extends BaseButtonProps {
  icon?: LucideIcon;
  size?: "large" | "medium";
  /** Replaces `label` for screen readers where the visible word is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  /** Takes the free width of its row, and so needs little padding. */
  fillsRow?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  variant = "primary",
  size = "large",
  icon,
  iconFilled,
  isLoading,
  fillsRow,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  // Large text needs the icon's room.
  const hasIconSpace = !useHasLargeText();
  return (
    <Pressable
      focusPriority={variant === "primary" ? "high" : "normal"}
      {...props}
      role="button"
      label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      focusEffect={variant === "primary" ? "ring" : "scale"}
      focusRadius={radii.round}
      style={(isFocused) => [
        styles.base,
        variant === "text" ? styles.text : styles[size],
        fillsRow && styles.fillsRow,
        { backgroundColor: getBackgroundColor(variant, isFocused, colors) },
        style,
      ]}
    >
      {(isFocused) => {
        const color = getContentColor(variant, isFocused);
        const isLarge = size === "large" && variant !== "text";
        return (
          <>
            {isLoading ? (
              <Spinner label="Working" color={color} />
            ) : (
              icon &&
              hasIconSpace && (
                <Icon
                  icon={icon}
                  size={iconFilled ? 16 : 18}
                  color={color}
                  filled={iconFilled}
                  strokeWidth={2}
                />
              )
            )}
            <Text
              variant={isLarge ? "button" : "bodyMedium"}
              weight="semibold"
              color={color}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
          </>
        );
      }}
    </Pressable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: LucideIcon;
  /** The diameter. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = "secondary",
  size = 44,
  iconSize = 20,
  iconFilled,
  color,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      focusPriority={variant === "primary" ? "high" : "normal"}
      {...props}
      role="button"
      compactSize={Math.min(size, 44)}
      focusEffect={variant === "primary" ? "ring" : "scale"}
      focusRadius={radii.round}
      style={(isFocused) => [
        styles.base,
        { width: size, height: size, backgroundColor: getBackgroundColor(variant, isFocused, colors) },
        style,
      ]}
    >
      {(isFocused) => (
        <Icon
          icon={icon}
          size={iconSize}
          filled={iconFilled}
          color={color && !isFocused ? color : getContentColor(variant, isFocused)}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.round,
  },
  large: { minHeight: 50, paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  medium: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  text: { paddingHorizontal: spacing.sm },
  fillsRow: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
