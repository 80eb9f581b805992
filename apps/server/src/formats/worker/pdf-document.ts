import { closeSync, openSync, readSync, statSync } from "node:fs";
import { init } from "@embedpdf/pdfium";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";
import { PdfFontProvider } from "./pdf-fonts";
import { allocateMemory, getBytes, type PdfLibrary } from "./pdfium";

export interface PdfDocument {
  library: PdfLibrary;
  handle: number;
}

export interface PdfPage {
  library: PdfLibrary;
  handle: number;
  /** True if the page names a CJK font that is neither embedded nor replaceable by an installed one. */
  hasUnresolvedFont: boolean;
}

export interface PageRequest {
  path: string;
  pageIndex: number;
}

interface PdfRuntime {
  library: PdfLibrary;
  fonts: PdfFontProvider;
}

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

let runtimePromise: Promise<PdfRuntime> | undefined;
/** Stays open, as a reader asks for one page after another. */
let lastDocument: { key: string; handle: number; pointer: number } | undefined;

async function createRuntime(): Promise<PdfRuntime> {
  const library = await init({});
  library.PDFiumExt_Init();
  const fonts = new PdfFontProvider(library);
  fonts.register();
  return { library, fonts };
}

function getRuntime(): Promise<PdfRuntime> {
  return (runtimePromise ??= createRuntime());
}

function loadDocument(library: PdfLibrary, path: string, pointer: number, sizeBytes: number): number {
  const descriptor = openSync(path, "r");
  try {
    readSync(descriptor, getBytes(library, pointer, sizeBytes), 0, sizeBytes, 0);
  } finally {
    closeSync(descriptor);
  }
  const handle = library.FPDF_LoadMemDocument(pointer, sizeBytes, "");
  if (handle !== 0) return handle;
  const errorCode = library.FPDF_GetLastError();
  if (errorCode === FPDF_ERR_PASSWORD) throw new UnreadableFileError("The PDF requires a password");
  if (errorCode === FPDF_ERR_SECURITY) throw new UnreadableFileError("The PDF is protected by DRM");
  throw new UnreadableFileError("The file is damaged or isn't a PDF");
}

function closeLastDocument(library: PdfLibrary): void {
  if (!lastDocument) return;
  library.FPDF_CloseDocument(lastDocument.handle);
  library.pdfium.wasmExports.free(lastDocument.pointer);
  lastDocument = undefined;
}

export async function openPdf(path: string): Promise<PdfDocument> {
  const { library } = await getRuntime();
  const { size, mtimeMs } = statSync(path);
  const key = `${path}:${size}:${mtimeMs}`;
  if (lastDocument?.key === key) return { library, handle: lastDocument.handle };

  enforceLimit("The PDF's size in bytes", size, LIMITS.pdfBytes);
  closeLastDocument(library);
  const pointer = allocateMemory(library, size);
  try {
    lastDocument = { key, pointer, handle: loadDocument(library, path, pointer, size) };
  } catch (error) {
    library.pdfium.wasmExports.free(pointer);
    throw error;
  }
  return { library, handle: lastDocument.handle };
}

export async function withPage<Result>(
  { path, pageIndex }: PageRequest,
  use: (page: PdfPage) => Result,
): Promise<Result> {
  const { library, fonts } = await getRuntime();
  const document = await openPdf(path);
  const previousMissCount = fonts.missCount;
  const handle = library.FPDF_LoadPage(document.handle, pageIndex);
  if (handle === 0) throw new UnreadableFileError(`The PDF has no readable page at index ${pageIndex}`);
  try {
    return use({ library, handle, hasUnresolvedFont: fonts.missCount > previousMissCount });
  } finally {
    library.FPDF_ClosePage(handle);
    // An open document may keep its substitute for the font, and would then not request the font again.
    if (fonts.missCount > previousMissCount) closeLastDocument(library);
  }
}

export function withTextPage<Result>(
  { library, handle }: PdfPage,
  use: (textPage: number) => Result,
): Result {
  const textPage = library.FPDFText_LoadPage(handle);
  try {
    return use(textPage);
  } finally {
    library.FPDFText_ClosePage(textPage);
  }
}
