import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../data/account-provider";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";

/** Fills the frame of an image that didn't load. */
export function ImageFailure({ noun }: { noun: "page" | "photo" }): ReactNode {
  const isOffline = useIsOffline();
  const { colors } = useTheme();
  return (
    <View style={[styles.failure, { backgroundColor: colors.surface }]}>
      <Icon icon={ImageOff} size={28} color="textTertiary" />
      <Text color="textSecondary" align="center">
        {isOffline ? `This ${noun} will load when you’re back online` : `This ${noun} didn’t load`}
      </Text>
      {!isOffline && (
        <Text variant="footnote" color="textSecondary" align="center">
          Move to another {noun} and back to try again.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
