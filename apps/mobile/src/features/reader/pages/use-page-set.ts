import { countSlices, isStrip, type PageSpan } from "@mantel/contract/pages";
import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import type { PageController } from "../../../media/reading/page-controller";
import type { ReaderProps } from "../reader-sheet-frame";
import type { PageSet } from "./page-view";

/** Smaller differences come from rounding, and aren't worth a new layout. */
const ASPECT_RATIO_TOLERANCE = 0.01;
/** A narrower page of a strip's shape is the scan of a spine or a flap, and is shown whole. */
const MINIMUM_STRIP_PIXEL_WIDTH = 400;

/** The reader's pages, with the manifest's sizes or else those that their images have shown. Null until the book is open. */
export function usePageSet({ reader, item }: ReaderProps<PageController>): PageSet | null {
  const source = useAtomValue(reader.pagesAtom);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const textItemId = item.format === "pdf" ? item.id : null;
  return useMemo(() => {
    if (!source) return null;
    const { sizes = [] } = source;
    function getAspectRatio(index: number): number {
      const size = sizes[index];
      return size ? size.width / size.height : (aspectRatios[index] ?? source?.aspectRatio ?? 1);
    }
    function isStripPage(index: number, aspectRatio: number): boolean {
      return isStrip(aspectRatio) && (sizes[index]?.width ?? Infinity) >= MINIMUM_STRIP_PIXEL_WIDTH;
    }
    function reportImageLoad(index: number, span: PageSpan, measuredRatio: number): void {
      reader.reportPageLoad(index, isStripPage(index, measuredRatio), span);
      const isDifferent = Math.abs(measuredRatio / getAspectRatio(index) - 1) > ASPECT_RATIO_TOLERANCE;
      if (isDifferent && !sizes[index]) setAspectRatios((ratios) => ({ ...ratios, [index]: measuredRatio }));
    }
    return {
      ...source,
      getAspectRatio,
      reportImageLoad,
      isStrip: (index) => isStripPage(index, getAspectRatio(index)),
      getSliceCount: (index) => source.getCachedSliceCount(index) ?? countSlices(getAspectRatio(index)),
      renewImages: () => reader.renewPages(),
      textItemId,
    };
  }, [reader, source, aspectRatios, textItemId]);
}
