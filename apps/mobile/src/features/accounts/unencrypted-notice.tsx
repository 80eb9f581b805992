import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { isPublicHttpUrl } from "./connect/server-address";

/** Draws nothing for HTTPS or a local address. */
export function UnencryptedNotice({ baseUrl }: { baseUrl: string }): ReactNode {
  const { colors } = useTheme();
  if (!isPublicHttpUrl(baseUrl)) return null;
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors.surface }]}>
      <Icon icon={LockOpen} color="danger" />
      <View style={styles.texts}>
        <Text variant="bodyMedium">This connection is unencrypted</Text>
        <Footnote>Others on the way could read your password and use your account.</Footnote>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
  },
  texts: { flexShrink: 1 },
});
