import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../ui/badge";
import { useLayout } from "../../ui/layout";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { estimateTitleWidth } from "./item-text";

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
  badges = [],
  children,
}: HeroTextProps): ReactNode {
  const longTitleVariant = useLayout().isWide ? "displayLarge" : "display";
  return (
    <View>
      {overline ? (
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={estimateTitleWidth(title) > LONG_TITLE_LENGTH ? longTitleVariant : "hero"}
        numberOfLines={titleLineCount}
      >
        {title}
      </Text>
      {byline}
      <View style={styles.facts}>
        <Text variant="footnote" color="textSecondary" style={styles.factText}>
          {facts}
        </Text>
        {badges.map((badge) => (
          <Badge key={badge} label={badge} />
        ))}
      </View>
      {children ? <View style={styles.overview}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 6,
    minHeight: 20,
    marginTop: 2,
  },
  factText: { marginRight: 2 },
  overview: { marginTop: spacing.sm },
});
