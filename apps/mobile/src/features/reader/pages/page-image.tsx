import type { ReactNode } from "react";
import { getPageText } from "../../../api/playback";
import { useQuery } from "../../../data/use-query";
import { ViewerImage } from "../../../items/viewer/viewer-image";
import type { ImageReference } from "../../../media/use-image-source";
import type { PageSet } from "./page-view";
import type { Slice } from "./slices";

/** The resolution of a zoomed page, as a multiple of its fitted size. */
const ZOOMED_SCALE = 3;

interface PageImageProps {
  pages: PageSet;
  pageIndex: number;
  slice: Slice;
  width: number;
  isCurrent: boolean;
  isZoomed: boolean;
}

/** A page, or one slice of a strip. */
export function PageImage({
  pages,
  pageIndex,
  slice,
  width,
  isCurrent,
  isZoomed,
}: PageImageProps): ReactNode {
  const { sliceIndex } = slice;
  const sliceCount = pages.getSliceCount(pageIndex);
  const span = { top: sliceIndex / sliceCount, bottom: (sliceIndex + 1) / sliceCount };
  const hasText = isCurrent && sliceIndex === 0;
  const textEndpoint = hasText && pages.textItemId ? getPageText(pages.textItemId, pageIndex) : null;
  const pageText = useQuery(textEndpoint, { isPersisted: false }).data?.text;
  const name = `Page ${pageIndex + 1}${sliceCount > 1 ? `, part ${sliceIndex + 1} of ${sliceCount}` : ""}`;
  const listImages = (displayWidth: number): ImageReference[] =>
    pages.listImages(pageIndex, displayWidth, { sliceIndex, sliceCount });
  return (
    <ViewerImage
      noun="page"
      label={pageText ? `${name}. ${pageText}` : name}
      width={width}
      aspectRatio={width / slice.height}
      // A slice differs from its frame by a fraction of a point, which would show as a seam.
      contentFit={sliceCount > 1 ? "fill" : "contain"}
      isCurrent={isCurrent}
      sources={listImages(width)}
      zoomedSources={isZoomed ? listImages(width * ZOOMED_SCALE) : []}
      renewSources={pages.renewImages}
      loadingText={String(pageIndex + 1)}
      onLoad={({ source: size }) =>
        pages.reportImageLoad(pageIndex, span, size.width / (size.height * sliceCount))
      }
    />
  );
}
