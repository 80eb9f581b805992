import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ZoomPager } from "../../../items/viewer/zoom-pager";
import { useLayout } from "../../../ui/layout";
import { PageImage } from "./page-image";
import type { PageViewProps } from "./page-view";

const TAP_ZONE_FRACTION = 0.28;

export function PagedPages(props: PageViewProps): ReactNode {
  const { pages, spreads, spreadIndex, isRightToLeft, onTurn, onCenterTap } = props;
  const { width, height } = useLayout();

  function renderSpread(pageIndexes: number[], isZoomed: boolean): ReactElement {
    const aspectRatio = pageIndexes.reduce((sum, pageIndex) => sum + pages.getAspectRatio(pageIndex), 0);
    const pageHeight = Math.min(height, width / aspectRatio);
    return (
      <View style={{ flexDirection: isRightToLeft ? "row-reverse" : "row" }}>
        {pageIndexes.map((pageIndex) => (
          <PageImage
            key={pageIndex}
            pages={pages}
            pageIndex={pageIndex}
            width={Math.round(pageHeight * pages.getAspectRatio(pageIndex))}
            isCurrent={pageIndexes === spreads[spreadIndex]}
            isZoomed={isZoomed}
          />
        ))}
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
