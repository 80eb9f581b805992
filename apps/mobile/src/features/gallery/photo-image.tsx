import type { ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { ViewerImage } from "../../items/viewer/viewer-image";
import { useArtworkReference, useArtworkSource } from "../../media/use-artwork-source";
import type { Photo } from "../../media/use-photos";
import { Image } from "../../ui/image";
import { useLayout } from "../../ui/layout";
import { durationsMs } from "../../ui/tokens";

/** The resolution of a zoomed photo, as a multiple of its fitted size. */
const ZOOMED_SCALE = 4;

function useLoadingProps({ thumbhash }: Photo): Pick<ImageProps, "placeholder" | "transition"> {
  const transition = durationsMs.imageFade;
  return useMemo(
    () => ({ placeholder: thumbhash ? { thumbhash } : null, transition }),
    [thumbhash, transition],
  );
}

interface PhotoImageProps extends Pick<ImageProps, "style"> {
  photo: Photo;
  /** The width to request, in points. */
  displayWidth: number;
}

/** A tile of the grid or the filmstrip. */
export function PhotoImage({ photo, displayWidth, style }: PhotoImageProps): ReactNode {
  return (
    <Image
      {...useLoadingProps(photo)}
      source={useArtworkSource(photo, "artwork", displayWidth)}
      placeholderContentFit="cover"
      recyclingKey={photo.id}
      style={style}
    />
  );
}

interface PhotoSlideProps {
  photo: Photo;
  isCurrent: boolean;
  isZoomed: boolean;
}

/** One photo of the viewer, fitted to the screen. */
export function PhotoSlide({ photo, isCurrent, isZoomed }: PhotoSlideProps): ReactNode {
  const { width, height } = useLayout();
  const photoWidth = Math.min(width, height * photo.aspectRatio);
  const zoomedSource = useArtworkReference(photo, "artwork", photoWidth * ZOOMED_SCALE);
  return (
    <ViewerImage
      {...useLoadingProps(photo)}
      noun="photo"
      label={photo.title}
      width={photoWidth}
      aspectRatio={photo.aspectRatio}
      isCurrent={isCurrent}
      sources={[useArtworkReference(photo, "artwork", photoWidth)]}
      zoomedSources={isZoomed ? [zoomedSource] : []}
    />
  );
}
