import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../api/reachability";
import { useLayout } from "../../ui/layout";
import { ImageFailure } from "../reader/image-failure";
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
  // A failure counts only until reachability changes, so the photo loads again once the server is back.
  const attemptKey = `${photo.id}/${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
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
      {failedAttemptKey === attemptKey ? (
        <ImageFailure noun="photo" />
      ) : (
        <PhotoImage
          {...imageProps}
          displayWidth={photoWidth}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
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
