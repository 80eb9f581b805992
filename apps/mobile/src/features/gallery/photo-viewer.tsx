import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isNotFound } from "../../api/errors";
import { useItem } from "../../data/use-items";
import { NotFoundScreen } from "../../items/states/not-found-screen";
import { ReaderFooter, ReaderHeader, ReaderSurface, ViewerControls } from "../../items/viewer/reader-chrome";
import { PendingScreen } from "../../items/viewer/reader-states";
import { ZoomPager } from "../../items/viewer/zoom-pager";
import { usePhotos, type Photo } from "../../media/use-photos";
import { usePlatform } from "../../platform/context";
import { Button, IconButton } from "../../ui/button";
import { useRemoteKeys } from "../../ui/focus/use-remote-keys";
import { goBack } from "../../ui/navigation";
import { Spinner } from "../../ui/spinner";
import { ThemeProvider } from "../../ui/theme";
import { Filmstrip } from "./filmstrip";
import { PhotoSlide } from "./photo-image";
import { useSlideshow } from "./use-slideshow";

interface PhotoViewerScreenProps {
  galleryId: string;
  imageId: string | undefined;
}

export function PhotoViewerScreen({ galleryId, imageId }: PhotoViewerScreenProps): ReactNode {
  const { data: gallery } = useItem(galleryId);
  const { data: photos, error, refresh } = usePhotos(galleryId, gallery?.childCount);
  if (isNotFound(error) || photos?.length === 0) return <NotFoundScreen />;
  if (photos) return <PhotoViewer title={gallery?.title ?? ""} photos={photos} initialPhotoId={imageId} />;
  const spinner = <Spinner label="Loading photos" size="large" style={StyleSheet.absoluteFill} />;
  return (
    <ThemeProvider name="dark">
      <PendingScreen error={error} subject="these photos" onRetry={refresh} loader={spinner} />
    </ThemeProvider>
  );
}

interface PhotoViewerProps {
  title: string;
  photos: Photo[];
  initialPhotoId: string | undefined;
}

function PhotoViewer({ title, photos, initialPhotoId }: PhotoViewerProps): ReactNode {
  // The ID, not the index, so that a refreshed list keeps showing the same photo.
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const { isTelevision } = usePlatform();
  const [areControlsVisible, setAreControlsVisible] = useState(!isTelevision);
  const [isSlideshowRunning, setIsSlideshowRunning] = useState(false);
  const foundIndex = photos.findIndex(({ id }) => id === photoId);
  const index = Math.max(0, foundIndex);
  const positionLabel = `${index + 1} of ${photos.length}`;

  /** Does nothing past either end. */
  function showPhoto(photoIndex: number): void {
    setPhotoId(photos[photoIndex]?.id ?? photoId);
  }

  function toggleControls(): void {
    setAreControlsVisible(!areControlsVisible);
    setIsSlideshowRunning(false);
  }

  function toggleSlideshow(): void {
    setAreControlsVisible(isSlideshowRunning);
    setIsSlideshowRunning(!isSlideshowRunning);
  }

  useSlideshow(isSlideshowRunning, index, () => showPhoto((index + 1) % photos.length));
  useRemoteKeys((key) => key === "playPause" && toggleSlideshow());

  return (
    <ReaderSurface>
      <ZoomPager
        slides={photos}
        index={index}
        renderSlide={(photo, isZoomed) => (
          <PhotoSlide photo={photo} isCurrent={photo === photos[index]} isZoomed={isZoomed} />
        )}
        onIndexChange={showPhoto}
        onTap={toggleControls}
        onPullDown={goBack}
      />
      <ViewerControls
        isVisible={areControlsVisible}
        caption={isSlideshowRunning ? "Slideshow" : `${positionLabel} · Select for the slideshow`}
        onStep={(step) => showPhoto(index + step)}
        onToggle={toggleControls}
      >
        <ReaderHeader title={title} subtitle={positionLabel} actionCount={2}>
          {isTelevision ? (
            <Button
              label="Slideshow"
              icon={Play}
              iconFilled
              size="medium"
              variant="secondary"
              hasTVPreferredFocus
              onPress={toggleSlideshow}
            />
          ) : (
            <IconButton label="Slideshow" icon={Play} variant="plain" onPress={toggleSlideshow} />
          )}
          <IconButton
            label="More actions"
            icon={Ellipsis}
            variant="plain"
            onPress={() => router.push(`/item-actions/${photos[index]?.id}?origin=detail`)}
          />
        </ReaderHeader>
        <ReaderFooter>
          <Filmstrip photos={photos} index={index} onSelect={showPhoto} />
        </ReaderFooter>
      </ViewerControls>
    </ReaderSurface>
  );
}
