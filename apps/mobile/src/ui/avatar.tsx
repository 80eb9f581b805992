import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { themes } from "./palettes";
import { Text } from "./text";
import { createSerifStyle } from "./typography";

const GRADIENTS = [
  ["#F7BC74", "#DE7B3C"],
  ["#8FD3C4", "#469A9B"],
  ["#CDB4F6", "#9273D8"],
  ["#F8A9A0", "#DB6379"],
  ["#A5C8F7", "#5C8BD6"],
  ["#CBDD8E", "#7FA755"],
] as const;

/** The initial of `name` on a colour that the name determines. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const characters = [...name.toUpperCase()];
  const hash = characters.reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 4);
  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENTS[hash % GRADIENTS.length] ?? GRADIENTS[0]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text
        allowFontScaling={false}
        style={[createSerifStyle(size * 0.54, size * 0.7), { color: themes.dark.colors.textInverse }]}
      >
        {characters[0]}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: "center", justifyContent: "center" } });
