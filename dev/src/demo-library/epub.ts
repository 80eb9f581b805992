import type { Book } from "./catalog/books";
import { formatXml, loadArtworkAsJpeg, writeZip } from "./files";
import type { ProseChapter } from "./prose";

const XHTML_TYPE = "application/xhtml+xml";
const NUMBER_WORDS = ["One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine"];

const STYLESHEET = `header { margin: 1em 0 1.4em; text-align: center; }
header p { font-size: 0.7em; letter-spacing: 0.16em; text-transform: uppercase; }
h1 { margin: 0.3em 0; font-size: 1.8em; font-weight: normal; line-height: 1.15; }
p { margin: 0; }
p + p { text-indent: 1.3em; }
`;

const CONTAINER = formatXml({
  container: {
    "@version": "1.0",
    "@xmlns": "urn:oasis:names:tc:opendocument:xmlns:container",
    rootfiles: {
      rootfile: { "@full-path": "OEBPS/content.opf", "@media-type": "application/oebps-package+xml" },
    },
  },
});

function formatDocument(title: string, body: Record<string, unknown>): string {
  return formatXml({
    html: {
      "@xmlns": "http://www.w3.org/1999/xhtml",
      "@xmlns:epub": "http://www.idpf.org/2007/ops",
      "@lang": "en",
      head: { title, link: { "@rel": "stylesheet", "@href": "style.css" } },
      body,
    },
  });
}

function formatPackage(book: Book, documentIds: string[]): string {
  return formatXml({
    package: {
      "@xmlns": "http://www.idpf.org/2007/opf",
      "@version": "3.0",
      "@unique-identifier": "book-id",
      metadata: {
        "@xmlns:dc": "http://purl.org/dc/elements/1.1/",
        "dc:identifier": { "@id": "book-id", "#text": `urn:mantel-demo:${book.artworkId}` },
        "dc:title": book.title,
        "dc:creator": book.author,
        "dc:language": "en",
        "dc:date": `${book.year}-01-01`,
        "dc:subject": book.genre,
        "dc:description": book.overview,
        meta: { "@property": "dcterms:modified", "#text": `${book.year}-01-01T00:00:00Z` },
      },
      manifest: {
        item: [
          { "@id": "cover", "@href": "cover.jpg", "@media-type": "image/jpeg", "@properties": "cover-image" },
          { "@id": "nav", "@href": "nav.xhtml", "@media-type": XHTML_TYPE, "@properties": "nav" },
          { "@id": "style", "@href": "style.css", "@media-type": "text/css" },
          ...documentIds.map((id) => ({ "@id": id, "@href": `${id}.xhtml`, "@media-type": XHTML_TYPE })),
        ],
      },
      spine: { itemref: documentIds.map((id) => ({ "@idref": id })) },
    },
  });
}

export async function writeEpub(outputPath: string, book: Book, chapters: ProseChapter[]): Promise<void> {
  const documents = chapters.map(({ title, paragraphs }, index) => ({
    id: `chapter-${index + 1}`,
    title,
    content: formatDocument(title, {
      header: { p: `Chapter ${NUMBER_WORDS[index]}`, h1: title },
      p: paragraphs,
    }),
  }));
  const links = documents.map(({ id, title }) => ({ a: { "@href": `${id}.xhtml`, "#text": title } }));

  await writeZip(outputPath, {
    mimetype: "application/epub+zip",
    "META-INF/container.xml": CONTAINER,
    "OEBPS/content.opf": formatPackage(book, ["title-page", ...documents.map(({ id }) => id)]),
    "OEBPS/nav.xhtml": formatDocument("Contents", { nav: { "@epub:type": "toc", ol: { li: links } } }),
    "OEBPS/style.css": STYLESHEET,
    "OEBPS/cover.jpg": await loadArtworkAsJpeg(`book/${book.artworkId}`).toBuffer(),
    "OEBPS/title-page.xhtml": formatDocument(book.title, { header: { h1: book.title, p: book.author } }),
    ...Object.fromEntries(documents.map(({ id, content }) => [`OEBPS/${id}.xhtml`, content])),
  });
}
