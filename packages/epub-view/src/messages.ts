import { z } from "zod";

export type FontFamily = "literata" | "inter" | "atkinson" | "publisher";

export interface Appearance {
  fontFamily: FontFamily;
  fontSize: number;
  margin: number;
  lineSpacing: number;
  mode: "paged" | "scroll";
  colors: { background: string; text: string; accent: string };
}

/** The first that resolves applies: `locator`, then `chapterIndex` with `chapterFraction`, then `percent`. */
export interface Target {
  locator?: string | null;
  chapterIndex?: number | null;
  chapterFraction?: number | null;
  percent: number;
}

/** `turn` includes scrolling. `seek` is the position slider. `lookup` is a link, the contents or a search hit. */
const moveCauseSchema = z.enum(["turn", "seek", "lookup"]);
export type MoveCause = z.infer<typeof moveCauseSchema>;

interface Navigation {
  target: Target;
  /** Briefly marks the paragraph at the target. */
  shouldHighlight: boolean;
  /** Is echoed in the `located` event. */
  cause: MoveCause | null;
}

/** From the app to the page. */
export type Command =
  | { type: "appendChunk"; base64: string }
  /** `chapterLocators` holds the `textLocator` of each of the item's chapters, by chapter index. */
  | ({ type: "open"; appearance: Appearance; chapterLocators: string[] } & Navigation)
  | ({ type: "goTo" } & Navigation)
  | { type: "turnPage"; step: 1 | -1 }
  | { type: "setAppearance"; appearance: Appearance }
  | { type: "search"; query: string };

const bookPositionSchema = z.object({
  locator: z.string(),
  percent: z.number(),
  /** Null before the first chapter. */
  chapterIndex: z.number().nullable(),
  chapterFraction: z.number().nullable(),
});
export type BookPosition = z.infer<typeof bookPositionSchema>;

const searchMatchSchema = z.object({
  percent: z.number(),
  chapterIndex: z.number().nullable(),
  textBefore: z.string(),
  text: z.string(),
  textAfter: z.string(),
});
export type SearchMatch = z.infer<typeof searchMatchSchema>;

/** From the page to the app, which validates it because the page handles untrusted documents. */
export const pageEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("failed"), message: z.string() }),
  z.object({ type: z.literal("opened"), chapterPercents: z.array(z.number()), isRightToLeft: z.boolean() }),
  z.object({
    type: z.literal("located"),
    position: bookPositionSchema,
    remainingPageCount: z.number(),
    /** Null unless the user moved. */
    cause: moveCauseSchema.nullable(),
  }),
  z.object({ type: z.literal("centerTapped") }),
  z.object({ type: z.literal("pageTurned") }),
  z.object({ type: z.literal("externalLinkTapped"), url: z.string() }),
  z.object({
    type: z.literal("searched"),
    query: z.string(),
    matches: z.array(searchMatchSchema),
    hasMore: z.boolean(),
  }),
]);
export type PageEvent = z.infer<typeof pageEventSchema>;
