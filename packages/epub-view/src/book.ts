import "core-js/actual/map/group-by";
import "core-js/actual/object/group-by";
import { EPUB, type Section } from "foliate-js/epub.js";
import { createPathKey, openArchive, type Archive } from "./archive";
import { countCharacters, isText, walkContent } from "./text-offsets";
import { parseDocument, transformResource } from "./transform";

/** About a page of text. */
const FIXED_PAGE_WEIGHT = 1000;
const BLOCK_ELEMENT_PATTERN = /^(p|div|li|h[1-6]|td|dd|br)$/i;

export interface BookSection {
  index: number;
  source: Section;
  isFixedLayout: boolean;
  text: string;
  /** The book's text offset at the section's start. */
  textStart: number;
  textLength: number;
  /** The section's text offset of each element ID, by `createPathKey(id)`. */
  offsetsById: Map<string, number>;
  /** The section's share of `percent`: its text length, except that pictures count too. */
  weight: number;
  weightStart: number;
}

export interface Book {
  epub: EPUB;
  sections: BookSection[];
  textLength: number;
  totalWeight: number;
}

export function getElementKey(element: Element): string | undefined {
  const id = element.getAttribute("id") ?? element.getAttribute("name");
  return id === null ? undefined : createPathKey(id);
}

function readText(
  archive: Archive,
  path: string,
  mediaType: string,
): Pick<BookSection, "text" | "offsetsById"> {
  const offsetsById = new Map<string, number>();
  let text = "";
  const source = mediaType.startsWith("image/") ? "" : (archive.loadText(path) ?? "");
  for (const [node, offset] of walkContent(parseDocument(source, mediaType))) {
    if (isText(node)) {
      text += node.data;
      continue;
    }
    const key = getElementKey(node);
    if (key) offsetsById.set(key, offset);
    if (BLOCK_ELEMENT_PATTERN.test(node.localName)) text += " ";
  }
  return { text: text.replace(/\s+/g, " "), offsetsById };
}

export async function openBook(bytes: Uint8Array): Promise<Book> {
  const archive = openArchive(bytes);
  const epub = await new EPUB(archive).init();
  const isFixedByDefault = epub.rendition.layout === "pre-paginated";
  epub.transformTarget.addEventListener("data", (event) =>
    transformResource((event as CustomEvent<{ data: unknown; type: string }>).detail, !isFixedByDefault),
  );

  const book: Book = { epub, sections: [], textLength: 0, totalWeight: 0 };
  for (const source of epub.sections.filter(({ id }) => archive.getSize(id) > 0)) {
    const { id, mediaType = "" } = epub.resources.manifest.find(({ href }) => href === source.id) ?? {};
    const properties = epub.resources.spine.find(({ idref }) => idref === id)?.properties ?? [];
    const isFixedLayout =
      mediaType.startsWith("image/") ||
      properties.includes("rendition:layout-pre-paginated") ||
      (isFixedByDefault && !properties.includes("rendition:layout-reflowable"));
    const content = readText(archive, source.id, mediaType);
    const textLength = countCharacters(content.text);
    const weight = Math.max(textLength, isFixedLayout ? FIXED_PAGE_WEIGHT : 1);
    book.sections.push({
      ...content,
      index: book.sections.length,
      source,
      isFixedLayout,
      textStart: book.textLength,
      textLength,
      weightStart: book.totalWeight,
      weight,
    });
    book.textLength += textLength;
    book.totalWeight += weight;
  }
  if (book.sections.length === 0) throw new Error("The spine has no document that exists in the archive");
  return book;
}

/** The next or previous section in reading order, which leaves out those marked `linear="no"`. */
export function findAdjacentSection(
  book: Book,
  { index }: BookSection,
  step: 1 | -1,
): BookSection | undefined {
  const candidates = step === 1 ? book.sections.slice(index + 1) : book.sections.slice(0, index).reverse();
  return candidates.find(({ source }) => source.linear !== "no");
}
