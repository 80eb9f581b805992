import type { Item, SearchResults } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import { ASPECT_RATIOS, KINDS } from "../../items/kinds";
import type { CardShape } from "../../ui/layout";

const MAXIMUM_ROW_COUNT = 5;

export interface SearchSection {
  libraryKind: LibraryKind;
  /** Covers, drawn as a row of cards. */
  cardItems: Item[];
  cardShape: CardShape;
  /** Everything else, drawn as a list. */
  rowItems: Item[];
}

/** One section per kind of library, in order of relevance. */
export function groupSearchResults(results: SearchResults): SearchSection[] {
  const sections = new Map<LibraryKind, SearchSection>();
  for (const { kind, items } of results) {
    const { libraryKind, shape } = KINDS[kind];
    const section = sections.get(libraryKind) ?? {
      libraryKind,
      cardItems: [],
      cardShape: "poster",
      rowItems: [],
    };
    sections.set(
      libraryKind,
      ASPECT_RATIOS[shape] < 1
        ? { ...section, cardShape: shape, cardItems: [...section.cardItems, ...items] }
        : { ...section, rowItems: [...section.rowItems, ...items].slice(0, MAXIMUM_ROW_COUNT) },
    );
  }
  return [...sections.values()];
}
