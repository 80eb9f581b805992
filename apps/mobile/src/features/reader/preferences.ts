import { z } from "zod";
import type { Preference } from "../../data/preference-store";
import type { ThemeName } from "../../ui/palettes";

export const FONT_SIZE_RANGE = { minimum: 12, maximum: 32, step: 1 };
export const LINE_SPACING_RANGE = { minimum: 1, maximum: 2, step: 0.1 };
export const MARGIN_RANGE = { minimum: 0, maximum: 48, step: 2 };

function createRangeSchema({ minimum, maximum }: { minimum: number; maximum: number }): z.ZodNumber {
  return z.number().min(minimum).max(maximum);
}

const readingModeSchema = z.enum(["paged", "scroll"]);

const textSettingsSchema = z.object({
  fontFamily: z.enum(["literata", "inter", "atkinson", "publisher"]),
  fontSize: createRangeSchema(FONT_SIZE_RANGE),
  /** Null follows the app's theme. */
  theme: z.enum(["light", "sepia", "dark"]).nullable(),
  margin: createRangeSchema(MARGIN_RANGE),
  lineSpacing: createRangeSchema(LINE_SPACING_RANGE),
  mode: readingModeSchema,
});
export type TextSettings = z.infer<typeof textSettingsSchema>;
type ReaderTheme = NonNullable<TextSettings["theme"]>;

export const READER_THEME_NAMES = {
  light: "readerLight",
  sepia: "readerSepia",
  dark: "readerDark",
} as const satisfies Record<ReaderTheme, ThemeName>;

export const TEXT_SETTINGS: Preference<TextSettings> = {
  key: "reader.text",
  schema: textSettingsSchema,
  defaultValue: {
    fontFamily: "literata",
    fontSize: 18,
    theme: null,
    margin: 28,
    lineSpacing: 1.6,
    mode: "paged",
  },
};

const pageSettingsSchema = z.object({
  mode: readingModeSchema,
  hasSpreads: z.boolean(),
  /** The user's choices, by series title or item ID. */
  directions: z.record(z.string(), z.enum(["ltr", "rtl"])),
});
export type PageSettings = z.infer<typeof pageSettingsSchema>;

export const PAGE_SETTINGS: Preference<PageSettings> = {
  key: "reader.pages",
  schema: pageSettingsSchema,
  defaultValue: { mode: "paged", hasSpreads: true, directions: {} },
};
