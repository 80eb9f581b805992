import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CompactText } from "./text";
import { useTheme } from "./theme";

/** An outlined fact, such as "4K" or "Lossless". */
export function Badge({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors.track }]}>
      <CompactText variant="micro" weight="semibold" color="textSecondary">
        {label}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderRadius: 5 },
});
