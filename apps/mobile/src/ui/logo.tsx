import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";
import { themes } from "./palettes";
import { Text } from "./text";
import { useTheme } from "./theme";
import { createSerifStyle } from "./typography";

export function Logo({ size = 28, hasName = true }: { size?: number; hasName?: boolean }): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View accessible role="img" aria-label="Mantel" style={[styles.logo, { gap: size * 0.3 }]}>
      <Svg width={size * 0.96} height={size * 0.96} viewBox="0 0 26 26" fill={colors.text}>
        <Rect x={3} y={4} width={6.4} height={12.4} rx={1.2} />
        <Rect x={10.8} y={7} width={2.8} height={9.4} rx={1} />
        <Circle cx={19.2} cy={12.2} r={4.2} fill={isDark ? themes.dark.colors.accent : "#DE8A3C"} />
        <Rect x={0} y={17.8} width={26} height={2.4} rx={1.2} />
        <Rect x={3.6} y={19} width={2.4} height={5} rx={1} />
        <Rect x={20} y={19} width={2.4} height={5} rx={1} />
      </Svg>
      {hasName && (
        <Text allowFontScaling={false} style={createSerifStyle(size, size * 1.2)}>
          Mantel
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ logo: { flexDirection: "row", alignItems: "center" } });
