import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../platform/context";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Caption, Text } from "../ui/text";
import { useTheme } from "../ui/theme";
import { radii, spacing } from "../ui/tokens";
import type { BannerContent } from "./use-banner";

export function Banner({ icon, iconColor, title, message, action }: BannerContent): ReactNode {
  const { colors } = useTheme();
  const { isTelevision } = usePlatform();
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
  withinOverscan: { marginHorizontal: spacing.huge, marginTop: 0 },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
