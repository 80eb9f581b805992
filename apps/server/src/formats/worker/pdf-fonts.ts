import { readFileSync } from "node:fs";
import { findCjkFont, type CjkLanguage } from "../cjk-fonts";
import { allocateMemory, getBytes, type PdfLibrary } from "./pdfium";

// PDFium has no Chinese, Japanese or Korean font. When a PDF embeds none, PDFium asks its host for one through
// the callbacks of FPDF_SYSFONTINFO, which fpdf_sysfontinfo.h documents.

const LANGUAGES_BY_CHARSET = new Map<number, CjkLanguage>([
  [128, "ja"],
  [129, "ko"],
  [134, "zh-cn"],
  [136, "zh-tw"],
]);
const FONT_INFO_VERSION = 1;
const NULL_POINTER = 0;
/** The table tags "ttcf", which starts a font collection, and 0, which stands for one whole face. */
const COLLECTION_TAG = 0x74746366;
const FACE_TAG = 0;
const COLLECTION_HEADER_BYTES = 12;

interface SystemFont {
  name: string;
  bytes: Buffer;
  faceIndex: number;
}

/** Gives PDFium the system's CJK fonts. A font's handle is its charset. */
export class PdfFontProvider {
  /** Counts the requests for a CJK font that isn't installed. */
  missCount = 0;
  private readonly fontsByCharset = new Map<number, SystemFont>();

  constructor(private readonly library: PdfLibrary) {}

  register(): void {
    const { pdfium } = this.library;
    // The members of FPDF_SYSFONTINFO in order. A signature has one "i" for the result and for each parameter.
    const members = Object.values({
      version: FONT_INFO_VERSION,
      Release: NULL_POINTER,
      EnumFonts: NULL_POINTER,
      MapFont: pdfium.addFunction(
        (_self: number, _weight: number, _isItalic: number, charset: number) => this.mapFont(charset),
        "iiiiiiii",
      ),
      GetFont: NULL_POINTER,
      GetFontData: pdfium.addFunction(
        (_self: number, handle: number, tag: number, pointer: number, byteCount: number) =>
          this.writeResult(this.getFontData(handle, tag), pointer, byteCount),
        "iiiiii",
      ),
      GetFaceName: pdfium.addFunction(
        (_self: number, handle: number, pointer: number, byteCount: number) =>
          this.writeResult(Buffer.from(this.fontsByCharset.get(handle)?.name ?? ""), pointer, byteCount),
        "iiiii",
      ),
      GetFontCharset: NULL_POINTER,
      DeleteFont: NULL_POINTER,
    });
    const fontInfo = new Uint8Array(Uint32Array.from(members).buffer);
    // PDFium keeps this pointer, so it is never freed.
    const pointer = allocateMemory(this.library, fontInfo.length);
    getBytes(this.library, pointer, fontInfo.length).set(fontInfo);
    this.library.FPDF_SetSystemFontInfo(pointer);
  }

  private mapFont(charset: number): number {
    const language = LANGUAGES_BY_CHARSET.get(charset);
    if (!language) return NULL_POINTER;
    if (this.fontsByCharset.has(charset)) return charset;
    const file = findCjkFont(language);
    if (!file) {
      this.missCount += 1;
      return NULL_POINTER;
    }
    const { path, faceIndex } = file;
    this.fontsByCharset.set(charset, { name: language, bytes: readFileSync(path), faceIndex });
    return charset;
  }

  /** PDFium identifies a face in a collection by the byte count from that face's offset to the file's end. */
  private getFontData(handle: number, tag: number): Buffer | undefined {
    const font = this.fontsByCharset.get(handle);
    if (!font) return undefined;
    const { bytes, faceIndex } = font;
    const isCollection = bytes.readUInt32BE(0) === COLLECTION_TAG;
    if (tag === COLLECTION_TAG) return isCollection ? bytes : undefined;
    if (tag !== FACE_TAG) return undefined;
    return isCollection ? bytes.subarray(bytes.readUInt32BE(COLLECTION_HEADER_BYTES + faceIndex * 4)) : bytes;
  }

  /** Copies at most `byteCount` bytes of `result` to `pointer`, and returns the size of the whole `result`. */
  private writeResult(result: Buffer | undefined, pointer: number, byteCount: number): number {
    result?.copy(getBytes(this.library, pointer, byteCount));
    return result?.length ?? 0;
  }
}
