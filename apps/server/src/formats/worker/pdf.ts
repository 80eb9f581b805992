import { LIMITS, UnreadableFileError } from "../limits";
import { collapseWhitespace, type ChapterEntry } from "../metadata";
import type { Bitmap } from "./bitmap";
import { openPdf, type PdfDocument } from "./pdf-document";
import { readString, withMemory, withText, type Pdfium } from "./pdfium";

const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
const OPAQUE_WHITE = 0xffffffff;
const MAXIMUM_PAGE_PIXELS = 32_000_000;
const MAXIMUM_OUTLINE_DEPTH = 16;

export interface PdfDescription {
  title: string;
  author: string;
  pageCount: number;
  chapters: ChapterEntry[];
}

interface PageRequest {
  path: string;
  pageIndex: number;
}

function readMetaText({ pdfium, handle }: PdfDocument, tag: string): string {
  return withText(pdfium, tag, (tagPointer) =>
    readString(pdfium, (pointer, size) => pdfium._FPDF_GetMetaText(handle, tagPointer, pointer, size)),
  );
}

function readOutline({ pdfium, handle }: PdfDocument): ChapterEntry[] {
  const chapters: ChapterEntry[] = [];
  // A damaged outline can be circular.
  const visited = new Set<number>();

  function visitChildren(parent: number, depth: number): void {
    let bookmark = pdfium._FPDFBookmark_GetFirstChild(handle, parent);
    while (bookmark !== 0 && !visited.has(bookmark) && visited.size < LIMITS.chapterCount) {
      visited.add(bookmark);
      const title = readString(pdfium, (pointer, size) =>
        pdfium._FPDFBookmark_GetTitle(bookmark, pointer, size),
      );
      const pageIndex = pdfium._FPDFDest_GetDestPageIndex(
        handle,
        pdfium._FPDFBookmark_GetDest(handle, bookmark),
      );
      if (pageIndex >= 0)
        chapters.push({ title: collapseWhitespace(title), depth, textLocator: String(pageIndex) });
      if (depth < MAXIMUM_OUTLINE_DEPTH) visitChildren(bookmark, depth + 1);
      bookmark = pdfium._FPDFBookmark_GetNextSibling(handle, bookmark);
    }
  }

  visitChildren(0, 0);
  return chapters;
}

export async function readPdf({ path }: { path: string }): Promise<PdfDescription> {
  const document = await openPdf(path);
  const pageCount = document.pdfium._FPDF_GetPageCount(document.handle);
  if (pageCount === 0) throw new UnreadableFileError("The PDF has no pages");
  return {
    title: readMetaText(document, "Title"),
    author: readMetaText(document, "Author"),
    pageCount,
    chapters: readOutline(document),
  };
}

async function withPage<Result>(
  { path, pageIndex }: PageRequest,
  use: (pdfium: Pdfium, page: number) => Result,
): Promise<Result> {
  const { pdfium, handle } = await openPdf(path);
  const page = pdfium._FPDF_LoadPage(handle, pageIndex);
  if (page === 0) throw new UnreadableFileError(`The PDF has no readable page at index ${pageIndex}`);
  try {
    return use(pdfium, page);
  } finally {
    pdfium._FPDF_ClosePage(page);
  }
}

export function renderPdfPage(request: PageRequest & { width: number }): Promise<Bitmap> {
  return withPage(request, (pdfium, page) => {
    const aspectRatio = pdfium._FPDF_GetPageWidth(page) / pdfium._FPDF_GetPageHeight(page);
    const width = Math.ceil(Math.min(request.width, Math.sqrt(MAXIMUM_PAGE_PIXELS * aspectRatio)));
    const height = Math.min(Math.ceil(width / aspectRatio), Math.ceil(MAXIMUM_PAGE_PIXELS / width));
    const byteCount = width * height * 4;
    return withMemory(pdfium, byteCount, (pointer) => {
      const bitmap = pdfium._FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pointer, width * 4);
      pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
      pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, RENDER_FLAGS);
      pdfium._FPDFBitmap_Destroy(bitmap);
      return { width, height, data: pdfium.HEAPU8.slice(pointer, pointer + byteCount) };
    });
  });
}

export function readPdfPageText(request: PageRequest): Promise<string> {
  return withPage(request, (pdfium, page) => {
    const textPage = pdfium._FPDFText_LoadPage(page);
    const characterCount = Math.max(pdfium._FPDFText_CountChars(textPage), 0);
    const text = withMemory(pdfium, (characterCount + 1) * 2, (pointer) => {
      const writtenCount = pdfium._FPDFText_GetText(textPage, 0, characterCount, pointer);
      return Buffer.from(pdfium.HEAPU8.buffer, pointer, Math.max(writtenCount - 1, 0) * 2).toString(
        "utf16le",
      );
    });
    pdfium._FPDFText_ClosePage(textPage);
    return text;
  });
}
