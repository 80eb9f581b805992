import { colord, extend } from "colord";
import accessibilityPlugin from "colord/plugins/a11y";
import { themes, type Theme } from "./palettes";

extend([accessibilityPlugin]);

const MAXIMUM_SATURATION = 48;
/** `luminance()` rounds to two decimals, so these keep the exact value below 0.05 and above 0.62. */
const MAXIMUM_DARK_LUMINANCE = 0.04;
const MINIMUM_LIGHT_LUMINANCE = 0.68;

/** Darkened orange and yellow read as brown and olive, so a dark tint moves those hues toward red. */
function shiftDarkHue(hue: number): number {
  return hue >= 15 && hue <= 60 ? hue - 20 : hue;
}

/** Adjusts an artwork's dominant colour until `text` and `textSecondary` of `theme` are legible on it. */
export function calculateTint(artworkColor: string | null | undefined, theme: Theme): string {
  if (!artworkColor) return theme.colors.surface;
  const { h, s } = colord(artworkColor).toHsl();
  const saturation = Math.min(s, MAXIMUM_SATURATION);
  let tint = colord({ h: theme.isDark ? shiftDarkHue(h) : h, s: saturation, l: theme.isDark ? 20 : 85 });
  if (theme.isDark) {
    while (tint.luminance() > MAXIMUM_DARK_LUMINANCE) tint = tint.darken(0.01);
  } else {
    while (tint.luminance() < MINIMUM_LIGHT_LUMINANCE) tint = tint.lighten(0.01);
  }
  return tint.toHex();
}

/** Gradients fade to this instead of `transparent`, which is black and greys the midpoint on iOS. */
export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** The deeper tint that a backdrop fades into. It is dark in every theme. */
export function calculateBackdropTint(artworkColor: string | null | undefined): string {
  const tint = calculateTint(artworkColor, themes.dark);
  return artworkColor ? colord(tint).darken(0.07).toHex() : tint;
}

/** The gradient of a card that holds a cover. It is dark in every theme. */
export function calculateCardGradient(artworkColor: string | null | undefined): [string, string] {
  if (!artworkColor) return [themes.dark.colors.surfaceRaised, themes.dark.colors.surface];
  return [calculateTint(artworkColor, themes.dark), calculateBackdropTint(artworkColor)];
}

/** The props of a horizontal `LinearGradient`. */
export const LEFT_TO_RIGHT = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
