import type { MoveCause } from "@mantel/epub-view/messages";
import { useAtomValue } from "jotai";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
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
import { PagedPages } from "./paged-pages";
import { ScrollingPages } from "./scrolling-pages";
import { findSpreadIndex, type Spread } from "./spreads";
import { usePageSet } from "./use-page-set";
import { useSpreads } from "./use-spreads";

/** Reads a comic or a PDF. */
export function PageReader(props: ReaderProps<PageController>): ReactNode {
  const { reader, item } = props;
  const pages = usePageSet(props);
  const pageIndex = useAtomValue(reader.pageIndexAtom);
  const location = { pageIndex, offset: useAtomValue(reader.pageOffsetAtom) };
  const { isTelevision } = usePlatform();
  const [areControlsVisible, setAreControlsVisible] = useState(!isTelevision);
  const [settings] = useSettings(PAGE_SETTINGS);
  const { direction, canShowSpreads } = usePageLayout(item);
  const { count = 0, aspectRatio = 1 } = pages ?? {};
  const hasSpreads = canShowSpreads && settings.hasSpreads && aspectRatio < 1;
  const spreads = useSpreads(pages, hasSpreads);
  const spreadIndex = findSpreadIndex(spreads, location);
  const isPaged = settings.mode === "paged";
  const isRightToLeft = isPaged && direction === "rtl";
  const isAtEnd = spreadIndex === spreads.length - 1;
  const actionCount = areControlsVisible
    ? Number(Boolean(item.alignment)) + Number(isAtEnd && item.nextItem !== null)
    : 0;
  const toggleControls = (): void => setAreControlsVisible((isVisible) => !isVisible);

  function goToSpread(spread: Spread | undefined, cause: MoveCause): void {
    if (spread) reader.goToPage(spread.pageIndexes[0] ?? 0, spread.pageIndexes.at(-1), cause, spread);
  }

  /** The controls return at the end, where they offer the next issue. */
  function readOn(spread: Spread | undefined): void {
    goToSpread(spread, "turn");
    setAreControlsVisible(spread?.pageIndexes.at(-1) === count - 1 && spread.bottom === 1);
  }

  const turnPage = (step: number): void => readOn(spreads[Math.min(spreadIndex + step, spreads.length - 1)]);
  const callbacks = { onTurn: turnPage, onMove: readOn, onCenterTap: toggleControls };
  const viewProps = pages && { ...props, ...callbacks, pages, location, spreads, spreadIndex, isRightToLeft };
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
        {viewProps && <PageFooter {...viewProps} onSeek={(spread) => goToSpread(spread, "seek")} />}
      </ViewerControls>
      {/* Without the controls, a remote's keys turn pages, so nothing else may take the focus. */}
      {pages && (areControlsVisible || !isTelevision) && (
        <ReturnButtons reader={reader} actionCount={actionCount} />
      )}
      <ReaderNotice {...props} />
    </ReaderSurface>
  );
}
