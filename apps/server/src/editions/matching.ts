import { normalizeSearchText } from "@mantel/contract/text";
import type { EditionPair } from "../catalog/edition-link-schema";
import { groupBy } from "../utilities/group-by";

export interface Book {
  id: string;
  kind: string;
  title: string;
  author: string | null;
}

/** Ignores case, accents, punctuation, a leading article, an edition note, and the order of the author's names. */
function createWorkKey({ title, author }: Book): string {
  const titleKey = normalizeSearchText(
    title.replace(/\s*([([](un)?abridged[)\]]|:\s*a novel)\s*$/i, "").replaceAll("&", " and "),
  );
  const authorKey = normalizeSearchText(author ?? "")
    .split(" ")
    .sort()
    .join(" ");
  return `${titleKey.replace(/^(the|an|a) /, "")}\n${authorKey}`;
}

/** The works that the library has as exactly one ebook and exactly one audiobook. */
export function findUniqueMatches(books: Book[]): EditionPair[] {
  const identifiableBooks = books.filter(
    ({ title, author }) => normalizeSearchText(title) && normalizeSearchText(author ?? ""),
  );
  return [...groupBy(identifiableBooks, createWorkKey).values()].flatMap((editions) => {
    const ebook = editions.find(({ kind }) => kind === "ebook");
    const audiobook = editions.find(({ kind }) => kind === "audiobook");
    return editions.length === 2 && ebook && audiobook
      ? [{ ebookId: ebook.id, audiobookId: audiobook.id }]
      : [];
  });
}
