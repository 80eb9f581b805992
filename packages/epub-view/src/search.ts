import type { Book } from "./book";
import type { SearchMatch } from "./messages";
import type { Positions } from "./positions";
import { countCharacters } from "./text-offsets";

const MAXIMUM_MATCH_COUNT = 200;
const LEADING_CONTEXT_LENGTH = 36;
const TRAILING_CONTEXT_LENGTH = 90;

/** Folds case, Latin accents and curly quotes, and keeps every character at its index. */
function foldText(text: string): string {
  return text
    .replace(/[\u00C0-\u024F\u1E00-\u1EFF]/g, (character) => character.normalize("NFD").charAt(0))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

export function searchBook(
  book: Book,
  positions: Positions,
  query: string,
): { matches: SearchMatch[]; hasMore: boolean } {
  const foldedQuery = foldText(query.normalize().trim().replace(/\s+/g, " "));
  const matches: SearchMatch[] = [];
  for (const section of foldedQuery ? book.sections : []) {
    const { text } = section;
    const foldedText = foldText(text);
    let start = foldedText.indexOf(foldedQuery);
    while (start >= 0) {
      if (matches.length === MAXIMUM_MATCH_COUNT) return { matches, hasMore: true };
      const end = start + foldedQuery.length;
      const offset = countCharacters(text.slice(0, start));
      matches.push({
        percent: positions.calculatePercent(section, offset),
        chapterIndex: positions.findChapterIndex(section, offset),
        textBefore:
          start > LEADING_CONTEXT_LENGTH
            ? `…${text.slice(start - LEADING_CONTEXT_LENGTH, start).replace(/^\S* /, "")}`
            : text.slice(0, start).trimStart(),
        text: text.slice(start, end),
        textAfter: text.slice(end, end + TRAILING_CONTEXT_LENGTH),
      });
      start = foldedText.indexOf(foldedQuery, end);
    }
  }
  return { matches, hasMore: false };
}
