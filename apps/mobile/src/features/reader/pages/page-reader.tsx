import type { ReadingManifest } from "@mantel/contract/reading";
import { useCallback, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AdoptionNotice } from "../../../items/playback/adoption-notice";
import { NoticeArea, ReaderSurface, VIEWER_BACKGROUND } from "../../../items/viewer/reader-chrome";
import { usePlatform } from "../../../platform/context";
import { useBackAction } from "../../../ui/back-action";
import { RemoteSurface } from "../../../ui/focus/remote-surface";
import { Spinner } from "../../../ui/spinner";
import { ThemeProvider } from "../../../ui/theme";
import { spacing } from "../../../ui/tokens";
import { usePublishReader, type ActiveReader } from "../active-reader";
import { ListenFromHere } from "../listen-from-here";
import { useReadingProgress, type ReaderProps } from "../use-reading-progress";
import { PageControls } from "./page-controls";
import type { PageSet } from "./page-image";
import { PagedPages } from "./paged-pages";
import { ScrollingPages } from "./scrolling-pages";
import { getPageIndex, groupPages } from "./spreads";
import { usePageSettings } from "./use-page-settings";
import { usePageSources } from "./use-page-sources";

/** Smaller differences come from rounding, and aren't worth a new layout. */
const ASPECT_RATIO_TOLERANCE = 0.01;

interface PageReaderProps extends ReaderProps {
  manifest: ReadingManifest;
  pages: NonNullable<ReadingManifest["pages"]>;
}

/** Reads a comic or a PDF. */
export function PageReader({
  manifest,
  pages: { count, aspectRatio, urlTemplate },
  ...props
}: PageReaderProps): ReactNode {
  const { item } = props;
  const [pageIndex, setPageIndex] = useState<number | null>(null);
  const { isTelevision } = usePlatform();
  const [areControlsVisible, setAreControlsVisible] = useState(!isTelevision);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const { settings, direction, canShowSpreads } = usePageSettings(item);
  const getSources = usePageSources(item, manifest, urlTemplate);
  const { handle, isReady, reportPosition } = useReadingProgress(props, (position) =>
    setPageIndex(getPageIndex(position, count)),
  );

  const hasSpreads = canShowSpreads && settings.hasSpreads && aspectRatio < 1;
  const spreads = useMemo(() => groupPages(count, hasSpreads), [count, hasSpreads]);
  const spreadIndex = spreads.findIndex((pageIndexes) => pageIndexes.includes(pageIndex ?? 0));

  const goToPage = useCallback(
    (index: number) => {
      const lastVisibleIndex = spreads.find((pageIndexes) => pageIndexes.includes(index))?.at(-1) ?? index;
      setPageIndex(index);
      reportPosition({ locator: String(index), percent: (100 * (lastVisibleIndex + 1)) / count });
    },
    [spreads, count, reportPosition],
  );

  /** The controls return at the end, where they offer the next issue. */
  function turnPage(step: number): void {
    const [nextPageIndex] = spreads[spreadIndex + step] ?? (step > 0 ? spreads.slice(-1).flat() : []);
    if (nextPageIndex !== undefined) goToPage(nextPageIndex);
    setAreControlsVisible(spreadIndex + step >= spreads.length - 1);
  }

  const reader = useMemo<ActiveReader>(() => {
    const chapterPageIndexes = item.chapters.map(({ textLocator }) => Number(textLocator));
    const chapterIndex = chapterPageIndexes.findLastIndex((index) => index <= (pageIndex ?? 0));
    return {
      item,
      themeName: "dark",
      chapterIndex: chapterIndex < 0 ? null : chapterIndex,
      chapterLabels: chapterPageIndexes.map((index) => String(index + 1)),
      goToChapter: (index) => goToPage(chapterPageIndexes[index] ?? 0),
      action: item.alignment && (
        <ListenFromHere item={item} position={{ locator: String(pageIndex ?? 0), percent: 0 }} />
      ),
    };
  }, [item, pageIndex, goToPage]);
  usePublishReader(reader);

  const openFirstPage = useEffectEvent(() => {
    if (props.chapterIndex !== undefined) reader.goToChapter(props.chapterIndex);
    else if (handle) setPageIndex(getPageIndex(handle.position, count));
  });
  useEffect(() => {
    if (isReady) openFirstPage();
  }, [isReady]);

  const pages = useMemo<PageSet | null>(() => {
    const getAspectRatio = (index: number): number => aspectRatios[index] ?? aspectRatio;
    function reportAspectRatio(index: number, measuredRatio: number): void {
      const isDifferent = Math.abs(measuredRatio / getAspectRatio(index) - 1) > ASPECT_RATIO_TOLERANCE;
      if (isDifferent) setAspectRatios((ratios) => ({ ...ratios, [index]: measuredRatio }));
    }
    const textItemId = item.format === "pdf" ? item.id : null;
    return getSources && { count, getSources, getAspectRatio, reportAspectRatio, textItemId };
  }, [count, getSources, aspectRatios, aspectRatio, item.format, item.id]);

  const isPaged = settings.mode === "paged";
  const isRightToLeft = isPaged && direction === "rtl";
  const toggleControls = (): void => setAreControlsVisible((isVisible) => !isVisible);
  useBackAction(isTelevision && areControlsVisible ? toggleControls : null);
  const isOpen = isReady && pages !== null && pageIndex !== null;
  return (
    <ThemeProvider name="dark">
      <ReaderSurface backgroundColor={VIEWER_BACKGROUND}>
        {!isOpen && <Spinner label="Loading pages" size="large" style={StyleSheet.absoluteFill} />}
        {isOpen && isPaged && (
          <PagedPages
            pages={pages}
            spreads={spreads}
            spreadIndex={spreadIndex}
            isRightToLeft={isRightToLeft}
            onTurn={turnPage}
            onCenterTap={toggleControls}
          />
        )}
        {isOpen && !isPaged && (
          <ScrollingPages
            pages={pages}
            pageIndex={pageIndex}
            gap={item.format === "pdf" ? spacing.sm : 0}
            onPageChange={(index) => turnPage(index - pageIndex)}
            onTap={toggleControls}
          />
        )}
        {isTelevision && !areControlsVisible && (
          <RemoteSurface
            label="Show controls"
            caption={isOpen ? `Page ${pageIndex + 1} of ${count}` : undefined}
            onStep={(step) => isOpen && turnPage(isRightToLeft ? -step : step)}
            onShowControls={toggleControls}
          />
        )}
        {areControlsVisible && (
          <PageControls
            item={item}
            pageCount={count}
            pageIndexes={spreads[spreadIndex] ?? []}
            isRightToLeft={isRightToLeft}
            action={reader.action}
            onSeek={goToPage}
          />
        )}
        <NoticeArea>{handle && <AdoptionNotice item={item} handle={handle} />}</NoticeArea>
      </ReaderSurface>
    </ThemeProvider>
  );
}
