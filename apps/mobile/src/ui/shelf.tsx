import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useTheme } from "./theme";

export const SHELF_HEIGHT = 7;

/** The board that books and illustrations stand on. */
export function Shelf({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.shelfTop, colors.shelfBottom]}
      style={[{ height: SHELF_HEIGHT, boxShadow: `0 6px 10px ${colors.shadow}` }, style]}
    />
  );
}
