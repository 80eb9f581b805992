import { createContext, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../platform/context";

export type FormFactor = "phone" | "tablet" | "television";
export type CardShape = "poster" | "square" | "book" | "wide" | "episode" | "collection";

export interface Grid {
  columnCount: number;
  cardWidth: number;
  gap: number;
}

export interface Layout {
  formFactor: FormFactor;
  /** The width of the screen's content: the window's, less a sidebar or a rail beside it. */
  width: number;
  height: number;
  /** Whether `width` has room for two columns side by side. Never true on a phone. */
  isWide: boolean;
  /** Whether the layout is wide and wider than it is high, so that artwork stands beside controls. */
  isWideLandscape: boolean;
  /** The width that the sidebar or the rail takes beside a tab's screens. */
  navigationWidth: number;
  gutter: number;
  /** Whether the system's text size is one of the accessibility sizes. */
  hasLargeText: boolean;
  /** Card widths in a horizontal row. */
  cardWidths: Record<CardShape, number>;
  getGrid: (shape: CardShape) => Grid;
}

const NARROW_PHONE_WIDTH = 360;
const TABLET_MINIMUM_SIDE = 600;
const WIDE_MINIMUM_WIDTH = 780;
const SIDEBAR_MINIMUM_WINDOW_WIDTH = 800;

export const SIDEBAR_WIDTH = 232;
/** A closed rail on a television, or a sidebar of icons in a narrow window. */
export const RAIL_WIDTH = 72;

const METRICS: Record<FormFactor, Pick<Layout, "gutter" | "cardWidths"> & { gap: number }> = {
  phone: {
    gutter: 20,
    gap: 10,
    cardWidths: { poster: 110, square: 140, book: 102, wide: 164, episode: 136, collection: 169 },
  },
  tablet: {
    gutter: 32,
    gap: 16,
    cardWidths: { poster: 124, square: 168, book: 124, wide: 208, episode: 208, collection: 208 },
  },
  television: {
    gutter: 48,
    gap: 16,
    cardWidths: { poster: 124, square: 140, book: 112, wide: 180, episode: 180, collection: 180 },
  },
};

const BOOK_GAP = 22;
const LARGE_FONT_SCALE = 1.5;
/** With large text, every card is at least this wide, so that its title has room for a few words. */
const LARGE_TEXT_CARD_WIDTH = 169;
const LARGE_TEXT_WIDE_CARD_WIDTH = 236;

function getNavigationWidth(formFactor: FormFactor, windowWidth: number): number {
  if (formFactor === "phone") return 0;
  return formFactor === "tablet" && windowWidth >= SIDEBAR_MINIMUM_WINDOW_WIDTH ? SIDEBAR_WIDTH : RAIL_WIDTH;
}

function widenCards(cardWidths: Layout["cardWidths"]): Layout["cardWidths"] {
  const widenCard = (width: number): number => Math.max(width, LARGE_TEXT_CARD_WIDTH);
  const { poster, square, book, wide } = cardWidths;
  return {
    ...cardWidths,
    poster: widenCard(poster),
    square: widenCard(square),
    book: widenCard(book),
    wide: Math.max(wide, LARGE_TEXT_WIDE_CARD_WIDTH),
  };
}

interface LayoutInput {
  windowWidth: number;
  height: number;
  isTelevision: boolean;
  isInTabs: boolean;
  hasLargeText: boolean;
}

function calculateLayout({ windowWidth, height, isTelevision, isInTabs, hasLargeText }: LayoutInput): Layout {
  const handheldFormFactor = Math.min(windowWidth, height) >= TABLET_MINIMUM_SIDE ? "tablet" : "phone";
  const formFactor = isTelevision ? "television" : handheldFormFactor;
  const { gutter, cardWidths: defaultCardWidths, gap: defaultGap } = METRICS[formFactor];
  const cardWidths = hasLargeText ? widenCards(defaultCardWidths) : defaultCardWidths;
  const navigationWidth = getNavigationWidth(formFactor, windowWidth);
  const width = isInTabs ? windowWidth - navigationWidth : windowWidth;
  const isWide = formFactor !== "phone" && width >= WIDE_MINIMUM_WIDTH;
  const isWideLandscape = isWide && width > height;

  function getGrid(shape: CardShape): Grid {
    const gap = shape === "book" ? BOOK_GAP : defaultGap;
    const availableWidth = width - 2 * gutter + gap;
    const columnCount = Math.max(2, Math.floor(availableWidth / (cardWidths[shape] + gap) + 0.4));
    return { columnCount, gap, cardWidth: availableWidth / columnCount - gap };
  }

  return {
    formFactor,
    width,
    height,
    isWide,
    isWideLandscape,
    navigationWidth,
    gutter,
    hasLargeText,
    cardWidths,
    getGrid,
  };
}

/** True for the screens of the tabs, which lie beside the sidebar or the rail. */
export const InTabsContext = createContext(false);

/** Replaces the gutter, for a row inside a column. */
export const GutterContext = createContext<number | null>(null);

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const { isTelevision } = usePlatform();
  const isInTabs = use(InTabsContext);
  const gutter = use(GutterContext);
  const hasLargeText = useHasLargeText();
  return useMemo(() => {
    const layout = calculateLayout({ windowWidth: width, height, isTelevision, isInTabs, hasLargeText });
    return { ...layout, gutter: gutter ?? layout.gutter };
  }, [width, height, isTelevision, isInTabs, hasLargeText, gutter]);
}

/** Whether a line holds few words: on a 320-point phone, or with large text. */
export function useIsCompactLayout(): boolean {
  const { width, hasLargeText } = useLayout();
  return hasLargeText || width < NARROW_PHONE_WIDTH;
}

/** The top inset of a screen that lies below a banner instead of the status bar. */
export const INSET_BELOW_BANNER = 10;

/** The height of the bars that float over the bottom of a screen, safe area included. */
export const BottomBarHeightContext = createContext(0);

/** The padding that keeps the end of a list clear of the home bar, the tab bar and the mini player. */
export function useBottomInset(): number {
  return Math.max(use(BottomBarHeightContext), useSafeAreaInsets().bottom);
}
