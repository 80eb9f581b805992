import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "./palettes";
import { useTheme } from "./theme";
import { COMPACT_FONT_SCALE, MAXIMUM_FONT_SCALE } from "./tokens";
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

/** Text inside a control or a row of fixed size, which grows less with the system's font size. */
export function CompactText(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...props} />;
}

/** The secondary line under a title. */
export function Footnote(props: TextProps): ReactNode {
  return <Text variant="footnote" color="textSecondary" {...props} />;
}

/** As `Footnote`, under a card or in a dense row. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** The small label above a title or a group. */
export function Overline(props: TextProps): ReactNode {
  return <Text variant="overline" color="textSecondary" {...props} />;
}
