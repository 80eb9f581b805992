import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../ui/icon";
import { useTheme } from "../../ui/theme";
import { radii } from "../../ui/tokens";

export const REFUSAL_STATUS = "This device’s position wasn’t applied";

/** Marks an item whose position from this device was refused. */
export function RefusalBadge({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors.info }, style]}>
      <Icon icon={History} size={Math.round(size * 0.6)} color="textInverse" strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
