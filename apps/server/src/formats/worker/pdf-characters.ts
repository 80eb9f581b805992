import { withMemory, withTextPage, type Pdfium } from "./pdfium";

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const MAXIMUM_CHARACTER_COUNT = 20_000;
/** Chinese, Japanese and Korean scripts, with their punctuation and full-width forms. */
const CJK_PATTERN = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\u3001-\u303f\uff01-\uffee]/u;

/** A character that PDFium left blank, with its centre and size in pixels. */
export interface UndrawnCharacter {
  text: string;
  x: number;
  y: number;
  size: number;
  rgb: number[];
}

interface RenderedPage {
  page: number;
  width: number;
  height: number;
}

/** Calls a function that writes `count` 32-bit integers, each through its own pointer. */
function readIntegers(pdfium: Pdfium, count: number, write: (pointers: number[]) => unknown): number[] {
  return withMemory(pdfium, count * 4, (pointer) => {
    write(Array.from({ length: count }, (_, index) => pointer + index * 4));
    return [...new Int32Array(pdfium.HEAPU8.buffer, pointer, count)];
  });
}

function locateCharacter(
  pdfium: Pdfium,
  { page, width, height }: RenderedPage,
  textPage: number,
  index: number,
): Pick<UndrawnCharacter, "x" | "y" | "size"> {
  const [left = 0, top = 0, right = 0, bottom = 0] = withMemory(pdfium, 16, (pointer) => {
    pdfium._FPDFText_GetLooseCharBox(textPage, index, pointer);
    return [...new Float32Array(pdfium.HEAPU8.buffer, pointer, 4)];
  });
  const [x = 0, y = 0] = readIntegers(pdfium, 2, (pointers) =>
    pdfium._FPDF_PageToDevice(
      page,
      0,
      0,
      width,
      height,
      0,
      (left + right) / 2,
      (top + bottom) / 2,
      ...pointers,
    ),
  );
  const pixelsPerPoint = width / pdfium._FPDF_GetPageWidth(page);
  return { x, y, size: Math.min(Math.abs(right - left), Math.abs(top - bottom)) * pixelsPerPoint };
}

/** The text that a scan carries for searching is invisible, and stays so. */
function isVisibleWithoutFont(pdfium: Pdfium, textObject: number): boolean {
  return (
    pdfium._FPDFFont_GetIsEmbedded(pdfium._FPDFTextObj_GetFont(textObject)) === 0 &&
    pdfium._FPDFTextObj_GetTextRenderMode(textObject) !== FPDF_TEXTRENDERMODE_INVISIBLE
  );
}

/** PDFium's WebAssembly build has no CJK font and can't read the system's, so it skips such text unless the file embeds one. */
export function listUndrawnCharacters(pdfium: Pdfium, renderedPage: RenderedPage): UndrawnCharacter[] {
  return withTextPage(pdfium, renderedPage.page, (textPage) => {
    const characters: UndrawnCharacter[] = [];
    const characterCount = Math.min(pdfium._FPDFText_CountChars(textPage), MAXIMUM_CHARACTER_COUNT);
    for (let index = 0; index < characterCount; index++) {
      const text = String.fromCharCode(pdfium._FPDFText_GetUnicode(textPage, index));
      if (!CJK_PATTERN.test(text)) continue;
      if (!isVisibleWithoutFont(pdfium, pdfium._FPDFText_GetTextObject(textPage, index))) continue;
      const rgba = readIntegers(pdfium, 4, (pointers) =>
        pdfium._FPDFText_GetFillColor(textPage, index, ...pointers),
      );
      characters.push({
        text,
        rgb: rgba.slice(0, 3),
        ...locateCharacter(pdfium, renderedPage, textPage, index),
      });
    }
    return characters;
  });
}
