import type { Sharp } from "sharp";
import { runDecodeTask } from "./decode-pool";
import { openBitmap } from "./image";
import { collapseWhitespace, type ChapterEntry, type Metadata } from "./metadata";

/** What authoring tools write when nobody set a title or an author. */
const PLACEHOLDER_PATTERN =
  /^(untitled|unknown|user|admin|administrator|owner|document\d*$|microsoft \w+ - |powerpoint presentation)\b|\.(docx?|pdf|dvi|tex|indd|qx[dp]|odt|rtf|txt|e?ps|tiff?|jpe?g|png)$/i;

export interface PdfDetails {
  metadata: Metadata;
  pageCount: number;
  chapters: ChapterEntry[];
}

export interface RenderedPdfPage {
  image: Sharp;
  /** The page has CJK text that no font can draw, and `image` has a notice above the page. Don't cache it. */
  isFontMissing: boolean;
}

function discardPlaceholder(text: string): string | undefined {
  const value = collapseWhitespace(text);
  return PLACEHOLDER_PATTERN.test(value) ? undefined : value;
}

export async function readPdf(path: string): Promise<PdfDetails> {
  const { title, author, pageCount, chapters } = await runDecodeTask("readPdf", { path });
  return {
    metadata: { title: discardPlaceholder(title), author: discardPlaceholder(author) },
    pageCount,
    chapters,
  };
}

/** `pageIndex` starts at 0. The image is `width` pixels wide, on white, and ready to encode. */
export async function renderPdfPage(
  path: string,
  pageIndex: number,
  width: number,
  abortSignal?: AbortSignal,
): Promise<RenderedPdfPage> {
  const { isFontMissing, ...bitmap } = await runDecodeTask(
    "renderPdfPage",
    { path, pageIndex, width },
    abortSignal,
  );
  return { image: await openBitmap(bitmap), isFontMissing };
}

/** Throws if the first page needs a font that isn't installed, because a cover is cached without expiry. */
export async function renderPdfCover(path: string, width: number, abortSignal?: AbortSignal): Promise<Sharp> {
  const { image, isFontMissing } = await renderPdfPage(path, 0, width, abortSignal);
  if (isFontMissing) throw new Error("The PDF's first page needs a CJK font, and none is installed");
  return image;
}

/** Width divided by height. */
export function readPdfPageAspectRatio(path: string, pageIndex: number): Promise<number> {
  return runDecodeTask("readPdfPageAspectRatio", { path, pageIndex });
}

export function readPdfPageText(path: string, pageIndex: number): Promise<string> {
  return runDecodeTask("readPdfPageText", { path, pageIndex });
}
