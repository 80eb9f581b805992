export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radii = { album: 6, poster: 8, still: 10, input: 14, card: 16, sheet: 28, round: 999 } as const;

export const durationsMs = {
  press: 120,
  skeletonDelay: 150,
  focus: 160,
  imageFade: 200,
  sheet: 320,
  crossfade: 400,
} as const;

export const MINIMUM_TARGET_SIZE = 44;

/** The space that a focused card on a television needs around it for its scale and its ring. */
export const FOCUS_CLEARANCE = 16;

/** The 200% of WCAG, which is also Android's largest setting. iOS goes past 350%. */
export const MAXIMUM_FONT_SCALE = 2;

/** The font scale limit for text inside a bar or an artwork frame, which can't grow. */
export const COMPACT_FONT_SCALE = 1.3;
