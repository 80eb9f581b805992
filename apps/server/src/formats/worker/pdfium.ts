import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { UnreadableFileError } from "../limits";

/** PDFium's public C API. Its `pdfium` property is the Emscripten module, which holds the memory. */
export type PdfLibrary = WrappedPdfiumModule;

export function allocateMemory({ pdfium }: PdfLibrary, byteCount: number): number {
  const pointer = pdfium.wasmExports.malloc(Math.max(byteCount, 1));
  if (pointer === 0) throw new UnreadableFileError(`PDFium can't allocate ${byteCount} bytes`);
  return pointer;
}

export function withMemory<Result>(
  library: PdfLibrary,
  byteCount: number,
  use: (pointer: number) => Result,
): Result {
  const pointer = allocateMemory(library, byteCount);
  try {
    return use(pointer);
  } finally {
    library.pdfium.wasmExports.free(pointer);
  }
}

/** A view, which is valid until PDFium next allocates memory. */
export function getBytes({ pdfium }: PdfLibrary, pointer: number, byteCount: number): Buffer {
  return Buffer.from(pdfium.HEAPU8.buffer, pointer, byteCount);
}

/** Calls a function that writes NUL-terminated UTF-16LE and returns the byte count that it needs. */
export function readString(
  library: PdfLibrary,
  write: (pointer: number, byteCount: number) => number,
): string {
  const byteCount = write(0, 0);
  return withMemory(library, byteCount, (pointer) => {
    write(pointer, byteCount);
    return getBytes(library, pointer, byteCount).toString("utf16le").replaceAll("\0", "");
  });
}
