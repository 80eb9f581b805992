/** Scripts that the title font lacks are drawn in a system font, whose letters are over twice as wide. */
const FALLBACK_LETTER_PATTERN = /[\u0370-\u1DFF\u2E80-\uD7FF]/g;

/** Roughly the width of `title`, in Latin letters. */
export function estimateTitleWidth(title: string): number {
  return title.length + 1.5 * (title.match(FALLBACK_LETTER_PATTERN)?.length ?? 0);
}

/** The heading size at which `title` takes about two lines on a phone. */
export function chooseTitleVariant(title: string): "displayLarge" | "display" | "title" {
  const width = estimateTitleWidth(title);
  if (width <= 22) return "displayLarge";
  return width <= 36 ? "display" : "title";
}
