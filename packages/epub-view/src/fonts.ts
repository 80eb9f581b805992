import inter from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import interExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2";
import interItalic from "@fontsource-variable/inter/files/inter-latin-wght-italic.woff2";
import interItalicExtended from "@fontsource-variable/inter/files/inter-latin-ext-wght-italic.woff2";
import literata from "@fontsource-variable/literata/files/literata-latin-wght-normal.woff2";
import literataExtended from "@fontsource-variable/literata/files/literata-latin-ext-wght-normal.woff2";
import literataItalic from "@fontsource-variable/literata/files/literata-latin-wght-italic.woff2";
import literataItalicExtended from "@fontsource-variable/literata/files/literata-latin-ext-wght-italic.woff2";
import atkinson from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-400-normal.woff2";
import atkinsonExtended from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-ext-400-normal.woff2";
import atkinsonItalic from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-400-italic.woff2";
import atkinsonItalicExtended from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-ext-400-italic.woff2";
import atkinsonBold from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-700-normal.woff2";
import atkinsonBoldExtended from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-ext-700-normal.woff2";
import atkinsonBoldItalic from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-700-italic.woff2";
import atkinsonBoldItalicExtended from "@fontsource/atkinson-hyperlegible/files/atkinson-hyperlegible-latin-ext-700-italic.woff2";
import instrumentSerif from "@fontsource/instrument-serif/files/instrument-serif-latin-400-normal.woff2";
import instrumentSerifExtended from "@fontsource/instrument-serif/files/instrument-serif-latin-ext-400-normal.woff2";

type FontBytes = Uint8Array<ArrayBuffer>;

const FACES: [family: string, weight: string, style: string, latin: FontBytes, latinExtended: FontBytes][] = [
  ["Inter", "200 900", "normal", inter, interExtended],
  ["Inter", "200 900", "italic", interItalic, interItalicExtended],
  ["Literata", "200 900", "normal", literata, literataExtended],
  ["Literata", "200 900", "italic", literataItalic, literataItalicExtended],
  ["Atkinson Hyperlegible", "400", "normal", atkinson, atkinsonExtended],
  ["Atkinson Hyperlegible", "400", "italic", atkinsonItalic, atkinsonItalicExtended],
  ["Atkinson Hyperlegible", "700", "normal", atkinsonBold, atkinsonBoldExtended],
  ["Atkinson Hyperlegible", "700", "italic", atkinsonBoldItalic, atkinsonBoldItalicExtended],
  ["Instrument Serif", "400", "normal", instrumentSerif, instrumentSerifExtended],
];

export const FONT_FACE_RULES = FACES.map(([family, weight, style, latin, latinExtended]) => {
  const formatRule = (bytes: FontBytes, unicodeRange: string): string =>
    `@font-face { font-family: "${family}"; font-weight: ${weight}; font-style: ${style};
      src: url(${URL.createObjectURL(new Blob([bytes]))}); unicode-range: ${unicodeRange} }`;
  return (
    formatRule(latinExtended, "U+100-2FF, U+1E00-1EFF") +
    formatRule(latin, "U+0-FF, U+131, U+152-153, U+2000-2215")
  );
}).join("");
