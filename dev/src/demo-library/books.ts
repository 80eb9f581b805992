import { writeFile } from "node:fs/promises";
import path from "node:path";
import { BOOKS, type Book } from "./catalog/books";
import { writeEpub } from "./epub";
import { formatXml, loadArtworkAsJpeg } from "./files";
import { writePdf } from "./pdf";
import { readChapters } from "./prose";
import type { DemoTitle } from "./types";

/** Writes the `cover.jpg` and `metadata.opf` that Calibre and Audiobookshelf keep beside a book. */
export async function writeBookSidecars(directory: string, book: Book, narrator?: string): Promise<void> {
  await loadArtworkAsJpeg(`book/${book.artworkId}`).toFile(path.join(directory, "cover.jpg"));
  const metadata = {
    "@xmlns:dc": "http://purl.org/dc/elements/1.1/",
    "@xmlns:opf": "http://www.idpf.org/2007/opf",
    "dc:title": book.title,
    "dc:creator": [
      { "@opf:role": "aut", "#text": book.author },
      ...(narrator ? [{ "@opf:role": "nrt", "#text": narrator }] : []),
    ],
    "dc:date": `${book.year}-01-01`,
    "dc:subject": book.genre,
    "dc:description": book.overview,
  };
  await writeFile(
    path.join(directory, "metadata.opf"),
    formatXml({ package: { "@xmlns": "http://www.idpf.org/2007/opf", "@version": "2.0", metadata } }),
  );
}

async function writeBook(book: Book, directory: string): Promise<void> {
  const outputPath = path.join(directory, `${book.title} - ${book.author}.${book.format}`);
  const writeDocument = book.format === "pdf" ? writePdf : writeEpub;
  await writeDocument(outputPath, book, await readChapters(book));
  await writeBookSidecars(directory, book);
}

export const bookTitles: DemoTitle[] = BOOKS.filter(({ format }) => format).map((book) => ({
  directoryName: path.join(book.author, book.title),
  write: (directory) => writeBook(book, directory),
}));
