import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ZoomPager } from "../../../items/viewer/zoom-pager";
import { useLayout } from "../../../ui/layout";
import { PageImage } from "./page-image";
import type { PageViewProps } from "./page-view";
import { layOutSlices } from "./slices";
import type { Spread } from "./spreads";
import { useStripWindow } from "./use-spreads";

const TAP_ZONE_FRACTION = 0.28;

export function PagedPages(props: PageViewProps): ReactNode {
  const { pages, spreads, spreadIndex, isRightToLeft, onTurn, onCenterTap } = props;
  const { width, height } = useLayout();
  const stripWindow = useStripWindow();

  /** Mounts only the slices that `spread` shows. */
  function renderPage(spread: Spread, pageIndex: number, pageWidth: number, isZoomed: boolean): ReactElement {
    const pageHeight = pageWidth / pages.getAspectRatio(pageIndex);
    const [top, bottom] = [Math.round(spread.top * pageHeight), spread.bottom * pageHeight];
    const slices = layOutSlices(pageHeight, pages.getSliceCount(pageIndex)).filter(
      (slice) => slice.top < bottom && slice.top + slice.height > top,
    );
    return (
      <View key={pageIndex} style={[styles.page, { width: pageWidth, height: bottom - top }]}>
        {slices.map((slice) => (
          <View key={slice.sliceIndex} style={[styles.slice, { top: slice.top - top }]}>
            <PageImage
              pages={pages}
              pageIndex={pageIndex}
              slice={slice}
              width={pageWidth}
              isCurrent={spread === spreads[spreadIndex]}
              isZoomed={isZoomed}
            />
          </View>
        ))}
      </View>
    );
  }

  function renderSpread(spread: Spread, isZoomed: boolean): ReactElement {
    const aspectRatio = spread.pageIndexes.reduce(
      (sum, pageIndex) => sum + pages.getAspectRatio(pageIndex),
      0,
    );
    const pageHeight = Math.min(height, width / aspectRatio);
    const getWidth = (pageIndex: number): number =>
      pages.isStrip(pageIndex) ? stripWindow.width : Math.round(pageHeight * pages.getAspectRatio(pageIndex));
    return (
      <View style={{ flexDirection: isRightToLeft ? "row-reverse" : "row" }}>
        {spread.pageIndexes.map((pageIndex) => renderPage(spread, pageIndex, getWidth(pageIndex), isZoomed))}
      </View>
    );
  }

  function handleTap(fraction: number | null): void {
    if (fraction === null || Math.min(fraction, 1 - fraction) > TAP_ZONE_FRACTION) return onCenterTap();
    const isForward = isRightToLeft ? fraction < 0.5 : fraction > 0.5;
    onTurn(isForward ? 1 : -1);
  }

  return (
    <ZoomPager
      key={`${spreads.length}/${isRightToLeft}`}
      slides={spreads}
      index={spreadIndex}
      isRightToLeft={isRightToLeft}
      renderSlide={renderSpread}
      onIndexChange={(index) => onTurn(index - spreadIndex)}
      onTap={handleTap}
    />
  );
}

const styles = StyleSheet.create({ page: { overflow: "hidden" }, slice: { position: "absolute" } });
