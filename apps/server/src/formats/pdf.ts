import type { Sharp } from "sharp";
import { runDecodeTask } from "./decode-pool";
import { openBitmap } from "./image";
import { collapseWhitespace, type ChapterEntry, type Metadata } from "./metadata";
import type { PageBitmap } from "./worker/pdf";

/** What authoring tools write when nobody set a title or an author. */
const PLACEHOLDER_PATTERN =
  /^(untitled|unknown|user|admin|administrator|owner|document\d*$|microsoft \w+ - |powerpoint presentation)\b|\.(docx?|pdf|dvi|tex|indd|qx[dp]|odt|rtf|txt|e?ps|tiff?|jpe?g|png)$/i;

/** Of a CJK character, as a fraction of its size. */
const BASELINE_BELOW_CENTER = 0.38;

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

/** sharp draws an SVG's text in the system's fonts. No character is one that XML reserves. */
function createCharacterLayer({ width, height, undrawnCharacters }: PageBitmap): Buffer {
  const elements = undrawnCharacters.map(({ text, x, y, size, rgb }) => {
    const baseline = y + size * BASELINE_BELOW_CENTER;
    return `<text x="${x}" y="${baseline}" font-size="${size}" fill="rgb(${rgb.join()})">${text}</text>`;
  });
  const attributes = `width="${width}" height="${height}" font-family="serif" text-anchor="middle"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${elements.join("")}</svg>`);
}

/** `pageIndex` starts at 0. The result is `width` pixels wide, on white, and ready to encode. */
export async function renderPdfPage(path: string, pageIndex: number, width: number): Promise<Sharp> {
  const bitmap = await runDecodeTask("renderPdfPage", { path, pageIndex, width });
  const image = await openBitmap(bitmap);
  if (bitmap.undrawnCharacters.length === 0) return image;
  // sharp would composite after a caller's resize, so the layer is merged into the pixels now.
  const data = await image
    .composite([{ input: createCharacterLayer(bitmap) }])
    .raw()
    .toBuffer();
  return openBitmap({ ...bitmap, data });
}

export function readPdfPageText(path: string, pageIndex: number): Promise<string> {
  return runDecodeTask("readPdfPageText", { path, pageIndex });
}
