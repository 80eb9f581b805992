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

/** `pageIndex` starts at 0. The result is `width` pixels wide, on white, and ready to encode. */
export async function renderPdfPage(path: string, pageIndex: number, width: number): Promise<Sharp> {
  return openBitmap(await runDecodeTask("renderPdfPage", { path, pageIndex, width }));
}

export function readPdfPageText(path: string, pageIndex: number): Promise<string> {
  return runDecodeTask("readPdfPageText", { path, pageIndex });
}
