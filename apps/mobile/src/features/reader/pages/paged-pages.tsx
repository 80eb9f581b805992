import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ZoomPager } from "../../../items/viewer/zoom-pager";
import { useLayout } from "../../../ui/layout";
import { PageImage, type PageSet } from "./page-image";

const TAP_ZONE_FRACTION = 0.28;

interface PagedPagesProps {
  pages: PageSet;
  spreads: number[][];
  spreadIndex: number;
  isRightToLeft: boolean;
  onTurn: (step: number) => void;
  onCenterTap: () => void;
}

export function PagedPages({
  pages,
  spreads,
  spreadIndex,
  isRightToLeft,
  onTurn,
  onCenterTap,
}: PagedPagesProps): ReactNode {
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
