import { LIMITS, UnreadableFileError } from "../limits";
import { collapseWhitespace, type ChapterEntry } from "../metadata";
import type { Bitmap } from "./bitmap";
import {
  openPdf,
  withPage,
  withTextPage,
  type PageRequest,
  type PdfDocument,
  type PdfPage,
} from "./pdf-document";
import { drawFontNotice, hasUndrawableText, NOTICE_ASPECT_RATIO } from "./pdf-font-notice";
import { getBytes, readString, withMemory } from "./pdfium";

const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_ANNOT_LINK = 2;
const FPDF_ANNOT_FLAG_HIDDEN = 0x02;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
/** A width and a height, as 32-bit floats. */
const FS_SIZEF_BYTES = 8;
const OPAQUE_WHITE = 0xffffffff;
const MAXIMUM_PAGE_PIXELS = 32_000_000;
const MAXIMUM_OUTLINE_DEPTH = 16;

export interface PdfDescription {
  title: string;
  author: string;
  pageCount: number;
  chapters: ChapterEntry[];
}

interface PageBitmap extends Bitmap {
  isFontMissing: boolean;
}

function readMetaText({ library, handle }: PdfDocument, tag: string): string {
  return readString(library, (pointer, size) => library.FPDF_GetMetaText(handle, tag, pointer, size));
}

function readOutline({ library, handle }: PdfDocument): ChapterEntry[] {
  const chapters: ChapterEntry[] = [];
  // A damaged outline can be circular.
  const visited = new Set<number>();

  function visitChildren(parent: number, depth: number): void {
    let bookmark = library.FPDFBookmark_GetFirstChild(handle, parent);
    while (bookmark !== 0 && !visited.has(bookmark) && visited.size < LIMITS.chapterCount) {
      visited.add(bookmark);
      const title = readString(library, (pointer, size) =>
        library.FPDFBookmark_GetTitle(bookmark, pointer, size),
      );
      const pageIndex = library.FPDFDest_GetDestPageIndex(
        handle,
        library.FPDFBookmark_GetDest(handle, bookmark),
      );
      if (pageIndex >= 0)
        chapters.push({ title: collapseWhitespace(title), depth, textLocator: String(pageIndex) });
      if (depth < MAXIMUM_OUTLINE_DEPTH) visitChildren(bookmark, depth + 1);
      bookmark = library.FPDFBookmark_GetNextSibling(handle, bookmark);
    }
  }

  visitChildren(0, 0);
  return chapters;
}

export async function readPdf({ path }: { path: string }): Promise<PdfDescription> {
  const document = await openPdf(path);
  const pageCount = document.library.FPDF_GetPageCount(document.handle);
  if (pageCount === 0) throw new UnreadableFileError("The PDF has no pages");
  return {
    title: readMetaText(document, "Title"),
    author: readMetaText(document, "Author"),
    pageCount,
    chapters: readOutline(document),
  };
}

/** Reads the page's size without loading its content. */
export async function readPdfPageAspectRatio({ path, pageIndex }: PageRequest): Promise<number> {
  const { library, handle } = await openPdf(path);
  return withMemory(library, FS_SIZEF_BYTES, (pointer) => {
    if (!library.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer)) {
      throw new UnreadableFileError(`The PDF has no readable page at index ${pageIndex}`);
    }
    const size = getBytes(library, pointer, FS_SIZEF_BYTES);
    return size.readFloatLE(0) / size.readFloatLE(4);
  });
}

/** This build of PDFium draws a border around each link, and a link in a page image can't be followed. */
function hideLinks({ library, handle }: PdfPage): void {
  const annotationCount = library.FPDFPage_GetAnnotCount(handle);
  for (let index = 0; index < annotationCount; index += 1) {
    const annotation = library.FPDFPage_GetAnnot(handle, index);
    if (library.FPDFAnnot_GetSubtype(annotation) === FPDF_ANNOT_LINK) {
      library.FPDFAnnot_SetFlags(annotation, FPDF_ANNOT_FLAG_HIDDEN);
    }
    library.FPDFPage_CloseAnnot(annotation);
  }
}

export function renderPdfPage(request: PageRequest & { width: number }): Promise<PageBitmap> {
  return withPage(request, (page) => {
    const { library, handle } = page;
    const aspectRatio = library.FPDF_GetPageWidthF(handle) / library.FPDF_GetPageHeightF(handle);
    const width = Math.ceil(Math.min(request.width, Math.sqrt(MAXIMUM_PAGE_PIXELS * aspectRatio)));
    const pageHeight = Math.min(Math.ceil(width / aspectRatio), Math.ceil(MAXIMUM_PAGE_PIXELS / width));
    hideLinks(page);
    const isFontMissing = hasUndrawableText(page);
    // The notice goes above the page, so that it hides nothing that could be drawn.
    const noticeHeight = isFontMissing ? Math.ceil(width / NOTICE_ASPECT_RATIO) : 0;
    const height = noticeHeight + pageHeight;
    const byteCount = width * height * 4;
    return withMemory(library, byteCount, (pointer) => {
      const bitmap = library.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pointer, width * 4);
      library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
      library.FPDF_RenderPageBitmap(bitmap, handle, 0, noticeHeight, width, pageHeight, 0, RENDER_FLAGS);
      if (isFontMissing) drawFontNotice(library, bitmap, width, noticeHeight);
      library.FPDFBitmap_Destroy(bitmap);
      return { width, height, data: new Uint8Array(getBytes(library, pointer, byteCount)), isFontMissing };
    });
  });
}

export function readPdfPageText(request: PageRequest): Promise<string> {
  return withPage(request, (page) =>
    withTextPage(page, (textPage) => {
      const { library } = page;
      const characterCount = Math.max(library.FPDFText_CountChars(textPage), 0);
      return withMemory(library, (characterCount + 1) * 2, (pointer) => {
        const writtenCount = library.FPDFText_GetText(textPage, 0, characterCount, pointer);
        return getBytes(library, pointer, Math.max(writtenCount - 1, 0) * 2).toString("utf16le");
      });
    }),
  );
}
