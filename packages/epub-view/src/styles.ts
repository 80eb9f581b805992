import type { Appearance, FontFamily } from "./messages";

const TWO_COLUMN_MINIMUM_WIDTH = 900;
const MAXIMUM_LINE_WIDTH_EM = 36;
/** Keeps two columns apart at a margin of 0. */
const COLUMN_CLEARANCE = 20;
const VERTICAL_TEXT_PADDING = 12;

const FONT_STACKS: Record<FontFamily, string | null> = {
  literata: "Literata, serif",
  inter: "Inter, sans-serif",
  atkinson: '"Atkinson Hyperlegible", sans-serif',
  publisher: null,
};

export interface Viewport {
  width: number;
  height: number;
}

function formatImportantRule(selector: string, declarations: Record<string, string | number>): string {
  const lines = Object.entries(declarations).map(([name, value]) => `${name}: ${value} !important;`);
  return `${selector} { ${lines.join(" ")} }`;
}

export function formatTypographyRules({ fontFamily, fontSize, lineSpacing, colors }: Appearance): string {
  const fontStack = FONT_STACKS[fontFamily];
  const rules = [
    formatImportantRule("html", {
      "font-size": `${fontSize}px`,
      "-webkit-text-size-adjust": "none",
      "-webkit-tap-highlight-color": "transparent",
      "overflow-wrap": "break-word",
    }),
    formatImportantRule("html, body", { color: colors.text, background: "none" }),
    formatImportantRule("body", { "font-size": "1rem" }),
    formatImportantRule("body *", { color: "inherit", "background-color": "transparent" }),
    formatImportantRule("a[href]", { color: colors.accent }),
    formatImportantRule("body, p, li, dd, div, blockquote", { "line-height": lineSpacing }),
    formatImportantRule("pre", { "white-space": "pre-wrap" }),
    ":where(h1, h2, h3) { line-height: 1.2 }",
    ":where(p) { -webkit-hyphens: auto; hyphens: auto; hyphenate-limit-chars: 8 4 3 }",
  ];
  if (fontStack) {
    const selector = "body, body :not(pre, code, kbd, samp, pre *, code *, svg *, math, math *)";
    rules.push(formatImportantRule(`:where(${selector})`, { "font-family": fontStack }));
  }
  if (fontFamily === "literata") {
    rules.push(
      formatImportantRule("h1, h1 *", { "font-family": '"Instrument Serif", serif', "font-weight": 400 }),
    );
  }
  return rules.join("\n");
}

/** Horizontal text flows into columns when paged. Vertical text always does, and its columns stack downwards. */
export function formatLayoutRules(
  appearance: Appearance,
  { width, height }: Viewport,
  isVertical: boolean,
): string {
  const isPaged = appearance.mode === "paged";
  const columnCount = isPaged && !isVertical && width >= TWO_COLUMN_MINIMUM_WIDTH ? 2 : 1;
  const lineWidth = Math.min(width / columnCount, MAXIMUM_LINE_WIDTH_EM * appearance.fontSize + 96);
  const sidePadding =
    appearance.margin +
    (isVertical ? 0 : (width / columnCount - lineWidth) / 2) +
    (columnCount - 1) * COLUMN_CLEARANCE;
  const topPadding = isVertical ? VERTICAL_TEXT_PADDING : 0;
  const columnGap = 2 * (isVertical ? topPadding : sidePadding);
  const columnWidth = Math.floor((isVertical ? height : width / columnCount) - columnGap);
  const hasColumns = isPaged || isVertical;
  const unconstrainedSize = { "min-width": 0, "min-height": 0, "max-width": "none", "max-height": "none" };
  return [
    formatImportantRule("html", {
      ...unconstrainedSize,
      "box-sizing": "border-box",
      position: "static",
      overflow: "hidden",
      margin: 0,
      border: 0,
      width: `${width}px`,
      height: hasColumns ? `${height}px` : "auto",
      padding: hasColumns ? `${topPadding}px ${sidePadding}px` : `1rem ${sidePadding}px 3rem`,
      "column-width": hasColumns ? `${columnWidth}px` : "auto",
      "column-gap": `${columnGap}px`,
      "column-fill": "auto",
    }),
    formatImportantRule("body", {
      ...unconstrainedSize,
      margin: 0,
      padding: 0,
      width: "auto",
      height: "auto",
    }),
    formatImportantRule("img, svg, video", {
      "max-width": isVertical ? `${width - 2 * sidePadding}px` : "100%",
      "max-height": `${height - 2 * topPadding - appearance.fontSize}px`,
      "object-fit": "contain",
      "break-inside": "avoid",
    }),
  ].join("\n");
}
