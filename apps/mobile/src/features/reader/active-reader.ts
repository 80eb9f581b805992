import type { ItemDetail } from "@mantel/contract/items";
import type { SearchMatch } from "@mantel/epub-view/messages";
import { atom, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import type { ThemeName } from "../../ui/palettes";

export interface SearchResult {
  query: string;
  matches: SearchMatch[];
  hasMore: boolean;
}

/** What the reader's sheets, which are routes of their own, know of the reader below them. */
export interface ActiveReader {
  item: ItemDetail;
  themeName: ThemeName;
  chapterIndex: number | null;
  /** Where each chapter starts, as Contents shows it. */
  chapterLabels: string[];
  goToChapter: (chapterIndex: number) => void;
  /** A button that the footer and Contents both show, such as "Listen from here". */
  action?: ReactNode;
  search?: {
    result: SearchResult | null;
    start: (query: string) => void;
    goToMatch: (match: SearchMatch) => void;
  };
}

export const activeReaderAtom = atom<ActiveReader | null>(null);

/** `reader` must be memoized. */
export function usePublishReader(reader: ActiveReader): void {
  const setActiveReader = useSetAtom(activeReaderAtom);
  useEffect(() => {
    setActiveReader(reader);
    return () => setActiveReader((activeReader) => (activeReader === reader ? null : activeReader));
  }, [reader, setActiveReader]);
}
