import type { PageLocation, PageSpan } from "@mantel/contract/pages";
import type { PageSource } from "../../../media/reading/resolve-reading-source";
import type { ReaderProps } from "../reader-sheet-frame";
import type { Spread } from "./spreads";

export interface PageSet extends PageSource {
  getAspectRatio: (pageIndex: number) => number;
  /** The image of `span` has loaded. `aspectRatio` is that of the whole page. */
  reportImageLoad: (pageIndex: number, span: PageSpan, aspectRatio: number) => void;
  /** True for a page that is read from its top to its bottom, over several screens. */
  isStrip: (pageIndex: number) => boolean;
  getSliceCount: (pageIndex: number) => number;
  renewImages: () => Promise<void>;
  /** Set for a PDF, whose pages have text for screen readers. */
  textItemId: string | null;
}

/** What the paged view, the scrolling view and the footer draw. */
export interface PageViewProps extends ReaderProps {
  pages: PageSet;
  location: PageLocation;
  /** The screens of the paged view. For the scrolling view, none has two pages. */
  spreads: Spread[];
  spreadIndex: number;
  isRightToLeft: boolean;
  onTurn: (step: number) => void;
  /** The user scrolled to `spread`, which needn't be one of `spreads`. */
  onMove: (spread: Spread) => void;
  onCenterTap: () => void;
}
