import type { Book, BookSection } from "./book";
import type { Anchor } from "./positions";
import type { SectionFrame } from "./section-frame";

export interface ViewHost {
  book: Book;
  /** Resolves with a frame that is laid out and still hidden. */
  loadFrame: (section: BookSection, insert: (element: HTMLElement) => void) => Promise<SectionFrame>;
  /** Runs `task` after every earlier one. */
  enqueueTask: (task: () => Promise<void> | void) => void;
  /** The user has moved the view. */
  reportMove: () => void;
}

/** Presents a book's sections, paged or scrolling. */
export interface View {
  readonly frames: SectionFrame[];
  /** Where the viewport starts. */
  getStart: () => { frame: SectionFrame; distance: number } | undefined;
  isAtEnd: () => boolean;
  goTo: (anchor: Anchor) => Promise<void>;
  turnPage: (step: 1 | -1) => Promise<void>;
  /** Follows a horizontal swipe of `offset` pixels; 0 settles back. */
  drag?: (offset: number) => void;
  dispose: () => void;
}

export function isMotionReduced(): boolean {
  return matchMedia("(prefers-reduced-motion: reduce)").matches;
}
