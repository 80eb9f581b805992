import type { PageSource } from "../../../media/reading/resolve-reading-source";
import type { ReaderProps } from "../reader-sheet-frame";

export interface PageSet extends PageSource {
  getAspectRatio: (pageIndex: number) => number;
  reportAspectRatio: (pageIndex: number, aspectRatio: number) => void;
  renewImages: () => Promise<void>;
  /** Set for a PDF, whose pages have text for screen readers. */
  textItemId: string | null;
}

/** What the paged view, the scrolling view and the footer draw. */
export interface PageViewProps extends ReaderProps {
  pages: PageSet;
  /** The one or two page indexes of each screen. The scrolling view has one page in each. */
  spreads: number[][];
  spreadIndex: number;
  isRightToLeft: boolean;
  onTurn: (step: number) => void;
  onCenterTap: () => void;
}
