import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../ui/layout";
import { OptionalText, Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { FactLine } from "./fact-line";
import { estimateTitleWidth } from "./title-size";

const LONG_TITLE_LENGTH = 16;

interface HeroTextProps {
  overline?: string;
  title: string;
  titleLineCount: number;
  /** A line between the title and the facts. */
  byline?: ReactNode;
  facts: string;
  badges?: string[];
  /** The overview. */
  children?: ReactNode;
}

/** The left-aligned text of a hero on a tablet or a television. */
export function HeroText({
  overline,
  title,
  titleLineCount,
  byline,
  facts,
  badges,
  children,
}: HeroTextProps): ReactNode {
  const longTitleVariant = useLayout().isWide ? "displayLarge" : "display";
  return (
    <View>
      <OptionalText variant="overline" color="textSecondary" numberOfLines={1} text={overline} />
      <Text
        role="heading"
        variant={estimateTitleWidth(title) > LONG_TITLE_LENGTH ? longTitleVariant : "hero"}
        numberOfLines={titleLineCount}
      >
        {title}
      </Text>
      {byline}
      <FactLine facts={facts} badges={badges} />
      {children ? <View style={styles.overview}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { marginTop: spacing.sm } });
