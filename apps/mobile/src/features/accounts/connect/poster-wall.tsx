import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../../ui/layout";
import { useTheme } from "../../../ui/theme";
import { applyAlpha } from "../../../ui/tint";
import posterWall from "./poster-wall.webp";

/** The image is as high as the wall can be, so that it keeps its scale when the form grows. */
const MINIMUM_FORM_HEIGHT = 380;

/** Takes the height that the form leaves, so the keyboard shrinks it rather than covering the form. */
export function PosterWall(): ReactNode {
  const { background } = useTheme().colors;
  const { gutter, height } = useLayout();
  const fade = (alpha: number): string => applyAlpha(background, alpha);
  return (
    <View aria-hidden style={[styles.wall, { marginHorizontal: -gutter }]}>
      <View style={styles.clip}>
        <Image
          source={posterWall}
          contentFit="cover"
          contentPosition="top"
          style={[styles.image, { height: height - MINIMUM_FORM_HEIGHT }]}
        />
      </View>
      <LinearGradient
        colors={[fade(0.72), fade(0.18), fade(0.32), fade(0.85), background]}
        locations={[0, 0.26, 0.55, 0.84, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flexGrow: 1, minHeight: 72 },
  /** Ends above the gradient's edge, where rounding would leave a line of the image uncovered. */
  clip: { position: "absolute", top: 0, right: 0, bottom: 2, left: 0, overflow: "hidden" },
  image: { width: "100%", minHeight: 390 },
});
