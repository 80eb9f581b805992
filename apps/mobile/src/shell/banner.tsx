import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../platform/context";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { useLayout } from "../ui/layout";
import { Pressable } from "../ui/pressable";
import { Caption, CompactText, Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { radii, spacing } from "../ui/tokens";
import type { BannerContent } from "./use-banner";

const STATUS_LINE_HEIGHT = 24;

function StatusLine({ icon, title, message, action }: BannerContent): ReactNode {
  return (
    <View role="status" aria-live="polite" style={[styles.line, { paddingHorizontal: useLayout().gutter }]}>
      <Icon icon={icon} size={15} color="textSecondary" />
      <CompactText variant="label" weight="semibold">
        {title}
      </CompactText>
      <CompactText aria-hidden variant="footnote" color="textSecondary">
        ·
      </CompactText>
      <CompactText variant="footnote" color="textSecondary" numberOfLines={2} style={styles.lineMessage}>
        {message}
      </CompactText>
      <Pressable role="button" {...action} compactSize={STATUS_LINE_HEIGHT}>
        <CompactText variant="label" weight="semibold" color="accent" style={styles.lineAction}>
          {action.label}
        </CompactText>
      </Pressable>
    </View>
  );
}

export function Banner(content: BannerContent): ReactNode {
  const { icon, iconColor, title, message, action, isQuiet } = content;
  const { colors } = useTheme();
  const { isTelevision } = usePlatform();
  if (isQuiet && !isTelevision) return <StatusLine {...content} />;
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors.surfaceRaised },
        isTelevision && styles.withinOverscan,
      ]}
    >
      <Icon icon={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Caption>{message}</Caption>
      </View>
      <Button variant="text" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 5, minHeight: STATUS_LINE_HEIGHT },
  lineMessage: { flexShrink: 1 },
  lineAction: { paddingHorizontal: 6, paddingVertical: 3 },
  withinOverscan: { marginHorizontal: spacing.huge, marginTop: 0 },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
