import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { useLayout } from "./layout";

/** Maps between a list's rows and its entries, which a resize regroups. */
export interface RowMapping {
  getEntryIndex: (rowIndex: number) => number;
  getRowIndex: (entryIndex: number) => number;
}

export function createUniformRowMapping(columnCount: number): RowMapping {
  return {
    getEntryIndex: (rowIndex) => rowIndex * columnCount,
    getRowIndex: (entryIndex) => Math.floor(entryIndex / columnCount),
  };
}

/** Keeps the first visible entry at the top of `list` when the width changes. Returns the list's `onScroll`. */
export function useScrollAnchor<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  { getEntryIndex, getRowIndex }: RowMapping,
): NonNullable<FlashListProps<Row>["onScroll"]> {
  const { width } = useLayout();
  /** `entryIndex` is null while the header is visible. `width` lags until the position has been restored. */
  const anchor = useRef<{ entryIndex: number | null; width: number }>({ entryIndex: null, width });

  const restorePosition = useEffectEvent(async (): Promise<void> => {
    const { entryIndex } = anchor.current;
    if (entryIndex !== null) await list.current?.scrollToIndex({ index: getRowIndex(entryIndex) });
  });
  useEffect(() => {
    let isCurrent = true;
    // The list measures its new width after this commit.
    const frameId = requestAnimationFrame(() => {
      void restorePosition().then(() => {
        if (isCurrent) anchor.current.width = width;
      });
    });
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [width]);

  return ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    const isResizing = anchor.current.width !== width || Math.abs(layoutMeasurement.width - width) > 1;
    if (!list.current || isResizing) return;
    const isPastHeader = contentOffset.y > list.current.getFirstItemOffset();
    anchor.current.entryIndex = isPastHeader ? getEntryIndex(list.current.getFirstVisibleIndex()) : null;
  };
}
