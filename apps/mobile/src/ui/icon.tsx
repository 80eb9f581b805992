import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "./palettes";
import { useTheme } from "./theme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Fills the outline, as on Play and Pause. */
  filled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = "text",
  filled,
  strokeWidth = 1.9,
}: IconProps): ReactNode {
  const value = useTheme().colors[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={value}
      fill={filled ? value : "none"}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
