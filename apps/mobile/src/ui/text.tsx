import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "./palettes";
import { useTheme } from "./theme";
import { MAXIMUM_FONT_SCALE } from "./tokens";
import { fontFamilies, textVariants, type TextVariant } from "./typography";

const SERIF_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: "regular" | "medium" | "semibold";
  align?: "center" | "right";
  /** Tabular figures, for times and counters that change in place. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        variantStyle.fontFamily === fontFamilies.serif ? SERIF_FONT_SCALE : MAXIMUM_FONT_SCALE
      }
      {...props}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}

/** Draws nothing without `text`, so that it leaves no empty line or gap. */
export function OptionalText({
  text,
  ...props
}: TextProps & { text: string | null | undefined | false }): ReactNode {
  return text ? <Text {...props}>{text}</Text> : null;
}
