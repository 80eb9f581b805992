import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import PdfDocument from "pdfkit";
import type { Book } from "./catalog/books";
import { loadArtworkAsJpeg } from "./files";
import type { ProseChapter } from "./prose";

const PAGE_WIDTH = 400;
const PAGE_HEIGHT = 600;
const MARGIN = 44;
const PLATE_NAMES = ["photo/photo-11", "photo/photo-7", "photo/photo-14"];

/** A cover, then a full-page plate and the text of each chapter, with one outline entry per chapter. */
export async function writePdf(outputPath: string, book: Book, chapters: ProseChapter[]): Promise<void> {
  const pdf = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: MARGIN,
    info: { Title: book.title, Author: book.author, Subject: book.overview },
  });

  async function drawFullPageImage(artworkName: string): Promise<void> {
    const image = await loadArtworkAsJpeg(artworkName)
      .resize(PAGE_WIDTH * 2, PAGE_HEIGHT * 2)
      .toBuffer();
    pdf.image(image, 0, 0, { width: PAGE_WIDTH, height: PAGE_HEIGHT });
  }

  await drawFullPageImage(`book/${book.artworkId}`);
  for (const [index, { title, paragraphs }] of chapters.entries()) {
    pdf.addPage().outline.addItem(title);
    pdf.font("Times-Roman").fillColor("#1F4D36").fontSize(28).text(title).moveDown(0.6);
    pdf.fillColor("#1B1816").fontSize(14).text(paragraphs.join("\n"), { lineGap: 5, paragraphGap: 10 });
    const plateName = PLATE_NAMES[index];
    if (!plateName) continue;
    pdf.addPage();
    await drawFullPageImage(plateName);
  }
  pdf.end();
  await pipeline(pdf, createWriteStream(outputPath));
}
