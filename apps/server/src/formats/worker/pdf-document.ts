import { closeSync, openSync, readSync, statSync } from "node:fs";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";
import { allocateMemory, type Pdfium } from "./pdfium";
import { loadPdfium } from "./pdfium-loader";

export interface PdfDocument {
  pdfium: Pdfium;
  handle: number;
}

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

let pdfiumPromise: Promise<Pdfium> | undefined;
/** Stays open, as a reader asks for one page after another. */
let lastDocument: { key: string; handle: number; pointer: number } | undefined;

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
  const pdfium = await (pdfiumPromise ??= loadPdfium());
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
