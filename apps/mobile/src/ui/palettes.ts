const dark = {
  background: "#0C0B0D",
  surface: "#19171B",
  surfaceRaised: "#27242A",
  text: "#F6F2EC",
  textSecondary: "#BDB6B0",
  textTertiary: "#98918C",
  /** Content on a shape that is filled with `text` or `accent`. */
  textInverse: "#141215",
  accent: "#F4B266",
  success: "#7FD1A0",
  danger: "#FF948A",
  info: "#8DBCF5",
  inputBorder: "#706A70",
  fill: "rgba(255,255,255,0.11)",
  /** The unfilled part of a progress bar, slider or switch. */
  track: "rgba(255,255,255,0.2)",
  hairline: "rgba(255,255,255,0.09)",
  /** A card on a tinted background. */
  surfaceTranslucent: "rgba(255,255,255,0.06)",
  scrim: "rgba(0,0,0,0.6)",
  shadow: "rgba(0,0,0,0.45)",
  shelfTop: "#4A423C",
  shelfBottom: "#221E1D",
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  background: "#F8F5F0",
  surface: "#FFFFFF",
  surfaceRaised: "#ECE7DF",
  text: "#1B1816",
  textSecondary: "#57504A",
  textTertiary: "#6B645D",
  textInverse: "#FFFFFF",
  accent: "#9A4A05",
  success: "#1B6B40",
  danger: "#B3261E",
  info: "#1C5BA6",
  inputBorder: "#857D75",
  fill: "rgba(27,24,22,0.07)",
  track: "rgba(27,24,22,0.16)",
  hairline: "rgba(27,24,22,0.1)",
  surfaceTranslucent: "#FFFFFF",
  scrim: "rgba(27,24,22,0.4)",
  shadow: "rgba(60,44,28,0.22)",
  shelfTop: "#E9DFD0",
  shelfBottom: "#CDBFAB",
};

/** In the reader's themes, `background` is the page and `surface` is the chrome. */
export const themes = {
  dark: { isDark: true, colors: dark },
  light: { isDark: false, colors: light },
  /** Text and controls over a backdrop or a video frame. */
  artwork: {
    isDark: true,
    colors: { ...dark, textSecondary: "#E2DCD6", fill: "rgba(255,255,255,0.16)" },
  },
  readerLight: { isDark: false, colors: { ...light, background: "#FFFFFF" } },
  readerSepia: {
    isDark: false,
    colors: {
      ...light,
      background: "#F4EAD5",
      surface: "#FBF5E7",
      surfaceRaised: "#EADFC7",
      text: "#3A2C1C",
      textSecondary: "#66543C",
      textTertiary: "#66543C",
      textInverse: "#FBF5E7",
      accent: "#8F4405",
    },
  },
  readerDark: { isDark: true, colors: { ...dark, background: "#131214", text: "#D9D3CB" } },
} satisfies Record<string, Theme>;

export interface Theme {
  isDark: boolean;
  colors: Palette;
}
export type ThemeName = keyof typeof themes;
