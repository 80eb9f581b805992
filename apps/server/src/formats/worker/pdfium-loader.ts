import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { withBytes, withText, type Pdfium } from "./pdfium";

// PDFium has no Chinese, Japanese or Korean font, and leaves such text blank unless the file embeds one. It
// finds other fonts only in Emscripten's in-memory file system, which the package doesn't export. The system's
// font therefore gets there through the system calls that the WebAssembly module imports.

const FONT_DIRECTORY = "/tmp";
const FONT_PATH = `${FONT_DIRECTORY}/cjk.ttc`;
const AT_FDCWD = -100;
const O_WRONLY_CREAT = 0o101;
const FILE_MODE = 0o644;
const LIBRARY_CONFIG_VERSION = 2;

interface SystemCalls {
  __syscall_openat(directoryDescriptor: number, path: number, flags: number, mode: number): number;
  fd_write(descriptor: number, vectors: number, vectorCount: number, writtenCount: number): number;
  fd_close(descriptor: number): number;
}

interface WasmImports {
  env: SystemCalls;
}

/** TypeScript declares this global only together with a browser's. */
declare const WebAssembly: {
  compile(bytes: Uint8Array): Promise<object>;
  Instance: new (wasmModule: object, imports: object) => { exports: Record<string, never> };
};

/** Undefined on a system without fontconfig. */
async function readSystemCjkFont(): Promise<Buffer | undefined> {
  return promisify(execFile)("fc-match", ["--format=%{file}", "sans-serif:lang=ja,zh-cn,ko"])
    .then(({ stdout }) => readFile(stdout))
    .catch(() => undefined);
}

/** For a C structure or array whose members have 32 bits each. */
function withWords<Result>(pdfium: Pdfium, words: number[], use: (pointer: number) => Result): Result {
  return withBytes(pdfium, new Uint8Array(Uint32Array.from(words).buffer), use);
}

function writeFont(pdfium: Pdfium, systemCalls: SystemCalls, font: Buffer): void {
  const descriptor = withText(pdfium, FONT_PATH, (path) =>
    withWords(pdfium, [FILE_MODE], (mode) =>
      systemCalls.__syscall_openat(AT_FDCWD, path, O_WRONLY_CREAT, mode),
    ),
  );
  withBytes(pdfium, font, (bytes) =>
    withWords(pdfium, [bytes, font.length], (vector) =>
      withWords(pdfium, [0], (writtenCount) => systemCalls.fd_write(descriptor, vector, 1, writtenCount)),
    ),
  );
  systemCalls.fd_close(descriptor);
}

function initializeLibrary(pdfium: Pdfium): void {
  withText(pdfium, FONT_DIRECTORY, (directory) =>
    withWords(pdfium, [directory, 0], (fontDirectories) =>
      // FPDF_LIBRARY_CONFIG, whose last two members are for JavaScript.
      withWords(pdfium, [LIBRARY_CONFIG_VERSION, fontDirectories, 0, 0], (config) =>
        pdfium._FPDF_InitLibraryWithConfig(config),
      ),
    ),
  );
}

export async function loadPdfium(): Promise<Pdfium> {
  const wasmPath = createRequire(import.meta.url).resolve("@hyzyla/pdfium/pdfium.wasm");
  const [{ PDFiumModule }, wasmModule, font] = await Promise.all([
    import("@hyzyla/pdfium"),
    readFile(wasmPath).then((bytes) => WebAssembly.compile(bytes)),
    readSystemCjkFont(),
  ]);
  let systemCalls: SystemCalls | undefined;
  const pdfium = (await PDFiumModule({
    instantiateWasm(imports: object, receiveInstance: (instance: object) => void) {
      systemCalls = (imports as WasmImports).env;
      const instance = new WebAssembly.Instance(wasmModule, imports);
      receiveInstance(instance);
      return instance.exports;
    },
  })) as Pdfium;
  if (font && systemCalls) writeFont(pdfium, systemCalls, font);
  initializeLibrary(pdfium);
  return pdfium;
}
