import type { PhotoList } from "@mantel/contract/reading";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hasStatus } from "../../api/errors";
import { useItem, usePhotoList } from "../../data/use-items";
import { NotFoundScreen } from "../../items/states/not-found-screen";
import { QueryError } from "../../items/states/query-error";
import {
  ReaderFooter,
  ReaderHeader,
  ReaderSurface,
  VIEWER_BACKGROUND,
} from "../../items/viewer/reader-chrome";
import { StateScreen } from "../../items/viewer/reader-states";
import { ZoomPager } from "../../items/viewer/zoom-pager";
import { usePlatform } from "../../platform/context";
import { useBackAction } from "../../ui/back-action";
import { Button, IconButton } from "../../ui/button";
import { RemoteSurface } from "../../ui/focus/remote-surface";
import { useRemoteKeys } from "../../ui/focus/use-remote-keys";
import { goBack } from "../../ui/navigation";
import { Spinner } from "../../ui/spinner";
import { ThemeProvider } from "../../ui/theme";
import { Filmstrip } from "./filmstrip";
import type { Photo } from "./photo-image";
import { PhotoSlide } from "./photo-slide";
import { useSlideshow } from "./use-slideshow";

export function PhotoViewerScreen({
  galleryId,
  imageId,
}: {
  galleryId: string;
  imageId?: string;
}): ReactNode {
  const { data: gallery } = useItem(galleryId);
  const { data: photoList, error, refresh } = usePhotoList(galleryId, gallery?.childCount);
  if (hasStatus(error, 404) || photoList?.photos.length === 0) return <NotFoundScreen />;
  return (
    <ThemeProvider name="dark">
      {photoList ? (
        <PhotoViewer title={gallery?.title ?? ""} photoList={photoList} initialPhotoId={imageId} />
      ) : (
        <StateScreen>
          {error ? (
            <QueryError error={error} subject="these photos" onRetry={refresh} />
          ) : (
            <Spinner label="Loading photos" size="large" style={StyleSheet.absoluteFill} />
          )}
        </StateScreen>
      )}
    </ThemeProvider>
  );
}

interface PhotoViewerProps {
  title: string;
  photoList: PhotoList;
  initialPhotoId: string | undefined;
}

function PhotoViewer({ title, photoList, initialPhotoId }: PhotoViewerProps): ReactNode {
  const { photos, urlTemplate } = photoList;
  // The ID, not the index, so that a refreshed list keeps showing the same photo.
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const { isTelevision } = usePlatform();
  const [areControlsVisible, setAreControlsVisible] = useState(!isTelevision);
  const [isSlideshowRunning, setIsSlideshowRunning] = useState(false);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );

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
  useBackAction(isTelevision && areControlsVisible ? toggleControls : null);

  function renderPhoto(photo: Photo, isZoomed: boolean): ReactElement {
    return (
      <PhotoSlide
        photo={photo}
        urlTemplate={urlTemplate}
        isCurrent={photo === photos[index]}
        isZoomed={isZoomed}
      />
    );
  }

  return (
    <ReaderSurface backgroundColor={VIEWER_BACKGROUND}>
      <ZoomPager
        slides={photos}
        index={index}
        renderSlide={renderPhoto}
        onIndexChange={showPhoto}
        onTap={toggleControls}
        onPullDown={goBack}
      />
      {isTelevision && !areControlsVisible && (
        <RemoteSurface
          label="Show controls"
          caption={
            isSlideshowRunning ? "Slideshow" : `${index + 1} of ${photos.length} · Select for the slideshow`
          }
          onStep={(step) => showPhoto(index + step)}
          onShowControls={toggleControls}
        />
      )}
      {areControlsVisible && (
        <>
          <ReaderHeader
            isOverImage
            title={title}
            subtitle={`${index + 1} of ${photos.length}`}
            actionCount={2}
          >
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
          <ReaderFooter isOverImage>
            <Filmstrip photoList={photoList} index={index} onSelect={showPhoto} />
          </ReaderFooter>
        </>
      )}
    </ReaderSurface>
  );
}
