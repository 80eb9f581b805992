import type { PDFiumModule } from "@hyzyla/pdfium";
import { UnreadableFileError } from "../limits";

/** The package's classes omit outlines and metadata, so this uses the C API of its exported module. */
export type Pdfium = Awaited<ReturnType<typeof PDFiumModule>> & {
  _FPDF_InitLibraryWithConfig(config: number): void;
  _FPDF_GetMetaText(document: number, tag: number, buffer: number, byteCount: number): number;
  _FPDFBookmark_GetFirstChild(document: number, bookmark: number): number;
  _FPDFBookmark_GetNextSibling(document: number, bookmark: number): number;
  _FPDFBookmark_GetTitle(bookmark: number, buffer: number, byteCount: number): number;
  _FPDFBookmark_GetDest(document: number, bookmark: number): number;
  _FPDFDest_GetDestPageIndex(document: number, destination: number): number;
};

export function allocateMemory(pdfium: Pdfium, byteCount: number): number {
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

/** Copies `bytes` into PDFium's memory for the duration of `use`. */
export function withBytes<Result>(
  pdfium: Pdfium,
  bytes: Uint8Array,
  use: (pointer: number) => Result,
): Result {
  return withMemory(pdfium, bytes.length, (pointer) => {
    pdfium.HEAPU8.set(bytes, pointer);
    return use(pointer);
  });
}

/** For a NUL-terminated C string. */
export function withText<Result>(pdfium: Pdfium, text: string, use: (pointer: number) => Result): Result {
  return withBytes(pdfium, Buffer.from(`${text}\0`), use);
}

/** Calls a function that writes NUL-terminated UTF-16LE and returns the byte count that it needs. */
export function readString(pdfium: Pdfium, write: (pointer: number, byteCount: number) => number): string {
  const byteCount = write(0, 0);
  return withMemory(pdfium, byteCount, (pointer) => {
    write(pointer, byteCount);
    return Buffer.from(pdfium.HEAPU8.buffer, pointer, byteCount).toString("utf16le").replaceAll("\0", "");
  });
}
