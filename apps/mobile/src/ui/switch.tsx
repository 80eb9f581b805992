import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { usePlatform } from "../platform/context";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useTheme } from "./theme";
import { durationsMs, radii, spacing } from "./tokens";

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled row that toggles as a whole. React Native's own Switch doesn't exist on tvOS. */
export function Switch({ label, value, onChange, style }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.focus }) }],
  }));
  return (
    <Pressable
      role="switch"
      label={label}
      aria-checked={value}
      focusEffect="highlight"
      onPress={() => {
        haptics.signalSelection();
        onChange(!value);
      }}
      style={[styles.row, style]}
    >
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
  track: { width: 51, height: 31, padding: 2, borderRadius: radii.round },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.round,
    backgroundColor: "#FFFFFF",
    boxShadow: "0 1px 3px rgba(0,0,0,0.3)",
  },
});
