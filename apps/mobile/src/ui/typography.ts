import { InstrumentSerif_400Regular } from "@expo-google-fonts/instrument-serif/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_500Medium_Italic } from "@expo-google-fonts/inter/500Medium_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const fontAssets = {
  InstrumentSerif_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_500Medium_Italic,
  Inter_600SemiBold,
};

/** One family per face: `fontWeight` and `fontStyle` don't select among fonts that are loaded at run time. */
export const fontFamilies = {
  serif: "InstrumentSerif_400Regular",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  mediumItalic: "Inter_500Medium_Italic",
  semibold: "Inter_600SemiBold",
} satisfies Record<string, keyof typeof fontAssets>;

export function createSerifStyle(fontSize: number, lineHeight: number): TextStyle {
  // Android clips the ascenders and descenders of a tight line.
  const clearance = Platform.OS === "android" ? 4 : 0;
  return {
    fontFamily: fontFamilies.serif,
    fontSize,
    lineHeight: lineHeight + clearance,
    letterSpacing: fontSize * -0.01,
  };
}

export const textVariants = {
  hero: createSerifStyle(60, 66),
  displayLarge: createSerifStyle(48, 52),
  display: createSerifStyle(42, 46),
  title: createSerifStyle(32, 36),
  sheetTitle: createSerifStyle(28, 32),
  cardTitle: createSerifStyle(19, 21),
  section: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
