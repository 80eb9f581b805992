import { WHOLE_PAGE } from "@mantel/contract/pages";
import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatform } from "../../../platform/context";
import { useLayout } from "../../../ui/layout";
import type { PageSet } from "./page-view";
import { divideStrips, groupPages, type Spread } from "./spreads";

/** The size in points of one screen of a strip in the paged layout, which centres it. */
export function useStripWindow(): { width: number; height: number } {
  const { width, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const margin = usePlatform().isTelevision ? 0 : Math.max(top, bottom);
  // At the full width of a wide screen, not one panel would fit.
  return { width: Math.min(width, height), height: height - 2 * margin };
}

/** The screens of the paged layout. They keep their identity without a strip, since new ones reset the pager's zoom. */
export function useSpreads(pages: PageSet | null, hasSpreads: boolean): Spread[] {
  const { width, height } = useStripWindow();
  const pageCount = pages?.count ?? 0;
  const wholeSpreads = useMemo(
    () => groupPages(pageCount, hasSpreads).map((pageIndexes) => ({ pageIndexes, ...WHOLE_PAGE })),
    [pageCount, hasSpreads],
  );
  return useMemo(
    () =>
      divideStrips(wholeSpreads, (index) =>
        pages?.isStrip(index) ? Math.min(1, (height * pages.getAspectRatio(index)) / width) : 1,
      ),
    [wholeSpreads, pages, width, height],
  );
}
