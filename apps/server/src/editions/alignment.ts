import type { Alignment, ChapterPair } from "@mantel/contract/editions";
import { eq } from "drizzle-orm";
import type { EditionPair } from "../catalog/edition-link-schema";
import { getAbsolutePath, listPresentFiles } from "../catalog/media-files";
import { chapters, items } from "../catalog/schema";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/queries";
import { UnreadableFileError } from "../formats/limits";
import { pairChapters } from "./chapter-pairing";
import { createSpans } from "./spans";
import { measureEpubText, type TextLayout } from "./text-layout";
import { createTimeline } from "./timeline";

/** Stands in for a text that can't be measured, so that a percentage still maps to the same percentage. */
const UNKNOWN_LAYOUT: TextLayout = { textUnit: "character", textLength: 100, chapterOffsets: [] };

async function measureText(database: Database, ebookId: string, locators: string[]): Promise<TextLayout> {
  const { pageCount, format } = getOnlyRow(await database.select().from(items).where(eq(items.id, ebookId)));
  if (format !== "epub") {
    return pageCount
      ? { textUnit: "page", textLength: pageCount, chapterOffsets: locators.map(Number) }
      : UNKNOWN_LAYOUT;
  }
  const [file] = await listPresentFiles(database, ebookId);
  if (!file) return UNKNOWN_LAYOUT;
  try {
    const layout = await measureEpubText(getAbsolutePath(file), locators);
    return layout.textLength > 0 ? layout : UNKNOWN_LAYOUT;
  } catch (error) {
    if (error instanceof UnreadableFileError) return UNKNOWN_LAYOUT;
    throw error;
  }
}

export interface AlignmentResult {
  alignment: Alignment;
  /** False when `manualPairs` doesn't fit the chapters, and the automatic pairs were used instead. */
  usesManualPairs: boolean;
}

export async function alignEditions(
  database: Database,
  { ebookId, audiobookId }: EditionPair,
  manualPairs: ChapterPair[] | null,
): Promise<AlignmentResult> {
  const listChapters = (itemId: string): Promise<(typeof chapters.$inferSelect)[]> =>
    database.select().from(chapters).where(eq(chapters.itemId, itemId)).orderBy(chapters.index);
  const textChapters = await listChapters(ebookId);
  const audioChapters = await listChapters(audiobookId);
  const layout = await measureText(
    database,
    ebookId,
    textChapters.map(({ textLocator }) => textLocator ?? ""),
  );
  const durationMs =
    getOnlyRow(await database.select().from(items).where(eq(items.id, audiobookId))).durationMs ?? 0;

  const text = createTimeline({
    marks: textChapters.map((chapter) => ({
      ...chapter,
      start: layout.chapterOffsets[chapter.index] ?? layout.textLength,
    })),
    length: layout.textLength,
  });
  const audio = createTimeline({
    marks: audioChapters.map((chapter) => ({ ...chapter, start: chapter.startMs ?? 0 })),
    length: durationMs,
  });
  const manualSpans = manualPairs ? createSpans(text, audio, manualPairs) : undefined;
  const spans = manualSpans ?? createSpans(text, audio, pairChapters(text, audio)) ?? [];
  return { alignment: { ...layout, durationMs, spans }, usesManualPairs: manualSpans !== undefined };
}
