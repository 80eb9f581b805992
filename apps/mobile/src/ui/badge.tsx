import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import { useTheme } from "./theme";
import { COMPACT_FONT_SCALE } from "./tokens";

/** An outlined fact, such as "4K" or "Lossless". */
export function Badge({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors.track }]}>
      <Text
        variant="micro"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderRadius: 5 },
});
