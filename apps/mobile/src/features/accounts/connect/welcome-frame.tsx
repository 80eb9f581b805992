import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../../ui/layout";
import { useTheme } from "../../../ui/theme";
import { applyAlpha, LEFT_TO_RIGHT } from "../../../ui/tint";
import posterWall from "./poster-wall.webp";

const FORM_WIDTH = 520;

/** In a large landscape window, puts the poster wall beside the form of Server Connect. */
export function WelcomeFrame({ children }: { children: ReactNode }): ReactNode {
  const { isWideLandscape } = useLayout();
  const { background } = useTheme().colors;
  return (
    <View style={styles.frame}>
      <View style={isWideLandscape ? styles.form : styles.fill}>{children}</View>
      {isWideLandscape && (
        <View aria-hidden style={styles.fill}>
          <Image source={posterWall} contentFit="cover" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[background, applyAlpha(background, 0.55), applyAlpha(background, 0.1)]}
            locations={[0, 0.22, 0.7]}
            {...LEFT_TO_RIGHT}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  form: { width: FORM_WIDTH },
});
