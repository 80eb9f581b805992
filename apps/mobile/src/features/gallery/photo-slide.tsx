import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ImageFailure } from "../../items/viewer/image-failure";
import { useImageFailures } from "../../items/viewer/use-image-failures";
import { useLayout } from "../../ui/layout";
import { PhotoImage, type Photo } from "./photo-image";

/** The resolution of a zoomed photo, as a multiple of its fitted size. */
const ZOOMED_SCALE = 4;

interface PhotoSlideProps {
  photo: Photo;
  urlTemplate: string;
  isCurrent: boolean;
  isZoomed: boolean;
}

/** One photo of the viewer, fitted to the screen. */
export function PhotoSlide({ photo, urlTemplate, isCurrent, isZoomed }: PhotoSlideProps): ReactNode {
  const { width, height } = useLayout();
  const { failedKeys, addFailure } = useImageFailures(isCurrent);
  const photoWidth = Math.min(width, height * photo.aspectRatio);
  const imageProps = { photo, urlTemplate, style: StyleSheet.absoluteFill };
  return (
    <View
      accessible
      role="img"
      aria-label={photo.title}
      aria-hidden={!isCurrent}
      style={{ width: photoWidth, height: photoWidth / photo.aspectRatio }}
    >
      {failedKeys.includes(photo.id) ? (
        <ImageFailure noun="photo" />
      ) : (
        <PhotoImage {...imageProps} displayWidth={photoWidth} onError={() => addFailure(photo.id)} />
      )}
      {isZoomed && (
        <PhotoImage
          {...imageProps}
          displayWidth={photoWidth * ZOOMED_SCALE}
          hasPlaceholder={false}
          allowDownscaling={false}
        />
      )}
    </View>
  );
}
