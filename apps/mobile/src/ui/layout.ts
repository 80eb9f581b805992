import { createContext, use, useMemo } from "react";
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
  /** The size of the nearest SafeAreaProvider, so a provider beside a sidebar narrows its screens. */
  width: number;
  height: number;
  gutter: number;
  /** Card widths in a horizontal row. */
  cardWidths: Record<CardShape, number>;
  getGrid: (shape: CardShape) => Grid;
}

const TABLET_MINIMUM_SIDE = 600;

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

function calculateLayout(width: number, height: number, isTelevision: boolean): Layout {
  const handheldFormFactor = Math.min(width, height) >= TABLET_MINIMUM_SIDE ? "tablet" : "phone";
  const formFactor = isTelevision ? "television" : handheldFormFactor;
  const { gutter, cardWidths, gap: defaultGap } = METRICS[formFactor];

  function getGrid(shape: CardShape): Grid {
    const gap = shape === "book" ? BOOK_GAP : defaultGap;
    const availableWidth = width - 2 * gutter + gap;
    const columnCount = Math.max(2, Math.floor(availableWidth / (cardWidths[shape] + gap) + 0.4));
    return { columnCount, gap, cardWidth: availableWidth / columnCount - gap };
  }

  return { formFactor, width, height, gutter, cardWidths, getGrid };
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const { isTelevision } = usePlatform();
  return useMemo(() => calculateLayout(width, height, isTelevision), [width, height, isTelevision]);
}

/** The height of the bars that float over the bottom of a screen, safe area included. */
export const BottomBarHeightContext = createContext(0);

/** The padding that keeps the end of a list clear of the home bar, the tab bar and the mini player. */
export function useBottomInset(): number {
  return Math.max(use(BottomBarHeightContext), useSafeAreaInsets().bottom);
}
