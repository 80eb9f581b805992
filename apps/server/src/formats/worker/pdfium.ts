import type { PDFiumModule } from "@hyzyla/pdfium";
import { closeSync, openSync, readSync, statSync } from "node:fs";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";

/** The package's classes omit outlines and metadata, so this uses the C API of its exported module. */
export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & {
  _FPDF_InitLibrary(): void;
  _FPDF_GetMetaText(document: number, tag: number, buffer: number, byteCount: number): number;
  _FPDFBookmark_GetFirstChild(document: number, bookmark: number): number;
  _FPDFBookmark_GetNextSibling(document: number, bookmark: number): number;
  _FPDFBookmark_GetTitle(bookmark: number, buffer: number, byteCount: number): number;
  _FPDFBookmark_GetDest(document: number, bookmark: number): number;
  _FPDFDest_GetDestPageIndex(document: number, destination: number): number;
  _FPDFText_GetUnicode(textPage: number, index: number): number;
  _FPDFText_GetTextObject(textPage: number, index: number): number;
  _FPDFText_GetLooseCharBox(textPage: number, index: number, rectangle: number): number;
  _FPDFText_GetFillColor(textPage: number, index: number, ...channels: number[]): number;
  _FPDFTextObj_GetFont(textObject: number): number;
  _FPDFTextObj_GetTextRenderMode(textObject: number): number;
  _FPDFFont_GetIsEmbedded(font: number): number;
  _FPDF_PageToDevice(page: number, ...viewportPointAndResults: number[]): number;
};

export interface PdfDocument {
  pdfium: Pdfium;
  handle: number;
}

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

let loadedPdfium: Pdfium | undefined;
/** Stays open, as a reader asks for one page after another. */
let lastDocument: { key: string; handle: number; pointer: number } | undefined;

async function loadPdfium(): Promise<Pdfium> {
  if (!loadedPdfium) {
    const { PDFiumModule } = await import("@hyzyla/pdfium");
    loadedPdfium = (await PDFiumModule({})) as Pdfium;
    loadedPdfium._FPDF_InitLibrary();
  }
  return loadedPdfium;
}

function allocateMemory(pdfium: Pdfium, byteCount: number): number {
  const pointer = pdfium.wasmExports.malloc(Math.max(byteCount, 1));
  if (pointer === 0) throw new UnreadableFileError(`PDFium can't allocate ${byteCount} bytes`);
  return pointer;
}

export function withMemory<Result>(
  pdfium: Pdfium,
  byteCount: number,
  use: (pointer: number) => Result,
): Result {
  const pointer = allocateMemory(pdfium, byteCount);
  try {
    return use(pointer);
  } finally {
    pdfium.wasmExports.free(pointer);
  }
}

export function withTextPage<Result>(
  pdfium: Pdfium,
  page: number,
  use: (textPage: number) => Result,
): Result {
  const textPage = pdfium._FPDFText_LoadPage(page);
  try {
    return use(textPage);
  } finally {
    pdfium._FPDFText_ClosePage(textPage);
  }
}

/** Calls a function that writes NUL-terminated UTF-16LE and returns the byte count that it needs. */
export function readString(pdfium: Pdfium, write: (pointer: number, byteCount: number) => number): string {
  const byteCount = write(0, 0);
  return withMemory(pdfium, byteCount, (pointer) => {
    write(pointer, byteCount);
    return Buffer.from(pdfium.HEAPU8.buffer, pointer, byteCount).toString("utf16le").replaceAll("\0", "");
  });
}

function loadDocument(pdfium: Pdfium, path: string, pointer: number, sizeBytes: number): number {
  const descriptor = openSync(path, "r");
  try {
    readSync(descriptor, pdfium.HEAPU8, pointer, sizeBytes, 0);
  } finally {
    closeSync(descriptor);
  }
  const handle = pdfium._FPDF_LoadMemDocument(pointer, sizeBytes, 0);
  if (handle !== 0) return handle;
  const errorCode = pdfium._FPDF_GetLastError();
  if (errorCode === FPDF_ERR_PASSWORD) throw new UnreadableFileError("The PDF requires a password");
  if (errorCode === FPDF_ERR_SECURITY) throw new UnreadableFileError("The PDF is protected by DRM");
  throw new UnreadableFileError("The file is damaged or isn't a PDF");
}

export async function openPdf(path: string): Promise<PdfDocument> {
  const pdfium = await loadPdfium();
  const { size, mtimeMs } = statSync(path);
  const key = `${path}:${size}:${mtimeMs}`;
  if (lastDocument?.key === key) return { pdfium, handle: lastDocument.handle };

  enforceLimit("The PDF's size in bytes", size, LIMITS.pdfBytes);
  if (lastDocument) {
    pdfium._FPDF_CloseDocument(lastDocument.handle);
    pdfium.wasmExports.free(lastDocument.pointer);
    lastDocument = undefined;
  }
  const pointer = allocateMemory(pdfium, size);
  try {
    lastDocument = { key, pointer, handle: loadDocument(pdfium, path, pointer, size) };
  } catch (error) {
    pdfium.wasmExports.free(pointer);
    throw error;
  }
  return { pdfium, handle: lastDocument.handle };
}
