import type { MoveCause } from "@mantel/epub-view/messages";
import { useAtomValue } from "jotai";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ReaderHeader, ReaderSurface, ViewerControls } from "../../../items/viewer/reader-chrome";
import type { PageController } from "../../../media/reading/page-controller";
import { usePlatform } from "../../../platform/context";
import { Spinner } from "../../../ui/spinner";
import { PAGE_SETTINGS } from "../preferences";
import { ContentsButton, ReaderNotice, SheetButton } from "../reader-controls";
import type { ReaderProps } from "../reader-sheet-frame";
import { ReturnButtons } from "../return-buttons";
import { usePageLayout, useSettings } from "../use-settings";
import { PageFooter } from "./page-footer";
import type { PageSet } from "./page-view";
import { PagedPages } from "./paged-pages";
import { ScrollingPages } from "./scrolling-pages";
import { groupPages } from "./spreads";

/** Smaller differences come from rounding, and aren't worth a new layout. */
const ASPECT_RATIO_TOLERANCE = 0.01;

/** The reader's pages, with the aspect ratios that their images have shown. Null until the book is open. */
function usePageSet({ reader, item }: ReaderProps<PageController>): PageSet | null {
  const source = useAtomValue(reader.pagesAtom);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const textItemId = item.format === "pdf" ? item.id : null;
  return useMemo(() => {
    if (!source) return null;
    const getAspectRatio = (index: number): number => aspectRatios[index] ?? source.aspectRatio;
    function reportAspectRatio(index: number, measuredRatio: number): void {
      // Only an image that has loaded has a measured ratio.
      reader.reportPageLoad(index);
      const isDifferent = Math.abs(measuredRatio / getAspectRatio(index) - 1) > ASPECT_RATIO_TOLERANCE;
      if (isDifferent) setAspectRatios((ratios) => ({ ...ratios, [index]: measuredRatio }));
    }
    return {
      ...source,
      getAspectRatio,
      reportAspectRatio,
      renewImages: () => reader.renewPages(),
      textItemId,
    };
  }, [reader, source, aspectRatios, textItemId]);
}

/** Reads a comic or a PDF. */
export function PageReader(props: ReaderProps<PageController>): ReactNode {
  const { reader, item } = props;
  const pages = usePageSet(props);
  const pageIndex = useAtomValue(reader.pageIndexAtom);
  const { isTelevision } = usePlatform();
  const [areControlsVisible, setAreControlsVisible] = useState(!isTelevision);
  const [settings] = useSettings(PAGE_SETTINGS);
  const { direction, canShowSpreads } = usePageLayout(item);
  const { count = 0, aspectRatio = 1 } = pages ?? {};
  const hasSpreads = canShowSpreads && settings.hasSpreads && aspectRatio < 1;
  const spreads = useMemo(() => groupPages(count, hasSpreads), [count, hasSpreads]);
  const spreadIndex = spreads.findIndex((pageIndexes) => pageIndexes.includes(pageIndex));
  const isPaged = settings.mode === "paged";
  const isRightToLeft = isPaged && direction === "rtl";
  const isAtEnd = spreadIndex === spreads.length - 1;
  const actionCount = areControlsVisible
    ? Number(Boolean(item.alignment)) + Number(isAtEnd && item.nextItem !== null)
    : 0;
  const toggleControls = (): void => setAreControlsVisible((isVisible) => !isVisible);

  function goToPage(index: number, cause: MoveCause): void {
    reader.goToPage(index, spreads.find((pageIndexes) => pageIndexes.includes(index))?.at(-1), cause);
  }

  /** The controls return at the end, where they offer the next issue. */
  function turnPage(step: number): void {
    const [nextPageIndex] = spreads[spreadIndex + step] ?? (step > 0 ? spreads.slice(-1).flat() : []);
    if (nextPageIndex !== undefined) goToPage(nextPageIndex, "turn");
    setAreControlsVisible(spreadIndex + step >= spreads.length - 1);
  }

  const callbacks = { onTurn: turnPage, onCenterTap: toggleControls };
  const viewProps = pages && { ...props, ...callbacks, pages, spreads, spreadIndex, isRightToLeft };
  return (
    <ReaderSurface>
      {!pages && <Spinner label="Loading pages" size="large" style={StyleSheet.absoluteFill} />}
      {viewProps && (isPaged ? <PagedPages {...viewProps} /> : <ScrollingPages {...viewProps} />)}
      <ViewerControls
        isVisible={areControlsVisible}
        caption={pages ? `Page ${pageIndex + 1} of ${count}` : undefined}
        onStep={(step) => pages && turnPage(isRightToLeft ? -step : step)}
        onToggle={toggleControls}
      >
        <ReaderHeader title={item.title} subtitle={item.format?.toUpperCase()} actionCount={2}>
          <ContentsButton item={item} />
          <SheetButton label="Reading settings" icon={SlidersHorizontal} href="/reader-page-settings" />
        </ReaderHeader>
        {viewProps && <PageFooter {...viewProps} onSeek={(index) => goToPage(index, "seek")} />}
      </ViewerControls>
      {/* Without the controls, a remote's keys turn pages, so nothing else may take the focus. */}
      {pages && (areControlsVisible || !isTelevision) && (
        <ReturnButtons reader={reader} actionCount={actionCount} />
      )}
      <ReaderNotice {...props} />
    </ReaderSurface>
  );
}
