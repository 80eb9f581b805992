import type { ReactNode } from "react";
import { getPageText } from "../../../api/playback";
import { useQuery } from "../../../data/use-query";
import { ViewerImage } from "../../../items/viewer/viewer-image";
import type { PageSet } from "./page-view";

/** The resolution of a zoomed page, as a multiple of its fitted size. */
const ZOOMED_SCALE = 3;

interface PageImageProps {
  pages: PageSet;
  pageIndex: number;
  width: number;
  isCurrent: boolean;
  isZoomed: boolean;
}

export function PageImage({ pages, pageIndex, width, isCurrent, isZoomed }: PageImageProps): ReactNode {
  const textEndpoint = isCurrent && pages.textItemId ? getPageText(pages.textItemId, pageIndex) : null;
  const pageText = useQuery(textEndpoint, { isPersisted: false }).data?.text;
  return (
    <ViewerImage
      noun="page"
      label={pageText ? `Page ${pageIndex + 1}. ${pageText}` : `Page ${pageIndex + 1}`}
      width={width}
      aspectRatio={pages.getAspectRatio(pageIndex)}
      isCurrent={isCurrent}
      sources={pages.listImages(pageIndex, width)}
      zoomedSources={isZoomed ? pages.listImages(pageIndex, width * ZOOMED_SCALE) : []}
      renewSources={pages.renewImages}
      loadingText={String(pageIndex + 1)}
      onLoad={({ source: size }) => pages.reportAspectRatio(pageIndex, size.width / size.height)}
    />
  );
}
