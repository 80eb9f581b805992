import { withTextPage, type PdfPage } from "./pdf-document";
import { withMemory, type PdfLibrary } from "./pdfium";

const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

const NOTICE_LINES = [
  "Text is missing from this page.",
  "The server has no font for its Chinese, Japanese or Korean text.",
  "Ask your administrator to install one, such as Noto Sans CJK.",
];
/** In points. */
const NOTICE = { width: 600, height: 110, margin: 24, fontSize: 19, lineHeight: 26 };
export const NOTICE_ASPECT_RATIO = NOTICE.width / NOTICE.height;
/** Grey, like the black text, is the same in either byte order. */
const NOTICE_BACKGROUND = 0xffe6e6e6;

/** False for a scan, whose recognized text is invisible, and for a CJK font that draws only Latin letters. */
export function hasUndrawableText(page: PdfPage): boolean {
  if (!page.hasUnresolvedFont) return false;
  const { library } = page;
  return withTextPage(page, (textPage) => {
    const characterCount = library.FPDFText_CountChars(textPage);
    for (let index = 0; index < characterCount; index += 1) {
      if (!CJK_PATTERN.test(String.fromCharCode(library.FPDFText_GetUnicode(textPage, index)))) continue;
      const textObject = library.FPDFText_GetTextObject(textPage, index);
      const isVisible = library.FPDFTextObj_GetTextRenderMode(textObject) !== FPDF_TEXTRENDERMODE_INVISIBLE;
      if (isVisible && library.FPDFFont_GetIsEmbedded(library.FPDFTextObj_GetFont(textObject)) === 0)
        return true;
    }
    return false;
  });
}

/** Draws over the top `height` rows of `bitmap`, in PDFium's built-in Helvetica, which needs no system font. */
export function drawFontNotice(library: PdfLibrary, bitmap: number, width: number, height: number): void {
  const document = library.FPDF_CreateNewDocument();
  const page = library.FPDFPage_New(document, 0, NOTICE.width, NOTICE.height);
  for (const [lineIndex, line] of NOTICE_LINES.entries()) {
    const fontName = lineIndex === 0 ? "Helvetica-Bold" : "Helvetica";
    const textObject = library.FPDFPageObj_NewTextObj(document, fontName, NOTICE.fontSize);
    const byteCount = (line.length + 1) * 2;
    withMemory(library, byteCount, (pointer) => {
      library.pdfium.stringToUTF16(line, pointer, byteCount);
      library.FPDFText_SetText(textObject, pointer);
    });
    const baseline = NOTICE.margin + (NOTICE_LINES.length - 1 - lineIndex) * NOTICE.lineHeight;
    library.FPDFPageObj_Transform(textObject, 1, 0, 0, 1, NOTICE.margin, baseline);
    library.FPDFPage_InsertObject(page, textObject);
  }
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, NOTICE_BACKGROUND);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
  library.FPDF_ClosePage(page);
  library.FPDF_CloseDocument(document);
}
