import { colord } from "colord";
import { themes } from "./palettes";
import { calculateBackdropTint, calculateTint } from "./tint";

const SATURATED_COLORS = Array.from({ length: 36 }, (_, index) =>
  colord({ h: index * 10, s: 100, l: 50 }).toHex(),
);

function calculateLowestContrast(textColor, backgrounds) {
  return Math.min(...backgrounds.map((background) => colord(textColor).contrast(background)));
}

test.each(["dark", "light"])("secondary text is legible on every tint of the %s theme", (name) => {
  const tints = SATURATED_COLORS.map((color) => calculateTint(color, themes[name]));

  expect(calculateLowestContrast(themes[name].colors.textSecondary, tints)).toBeGreaterThanOrEqual(4.5);
});

test("the accent is legible on every backdrop tint", () => {
  const tints = SATURATED_COLORS.map(calculateBackdropTint);

  expect(calculateLowestContrast(themes.artwork.colors.accent, tints)).toBeGreaterThanOrEqual(4.5);
});

test("artwork without a colour falls back to the surface", () => {
  expect(calculateTint(null, themes.light)).toBe(themes.light.colors.surface);
});
