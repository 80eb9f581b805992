import type { VideoViewProps } from "expo-video";
import { useRef, useState, type Ref } from "react";
import { useVideo } from "../../media/video/use-video";
import { usePlatform } from "../../platform/context";
import type { VideoViewHandle } from "../../platform/types";
import { useToast } from "../../ui/toast";

interface PictureInPicture {
  isActive: boolean;
  /** Undefined where the device has none. */
  startPictureInPicture: (() => void) | undefined;
  viewProps: VideoViewProps & { ref: Ref<VideoViewHandle> };
}

/** Leaving the app during playback also starts picture in picture. */
export function usePictureInPicture(): PictureInPicture {
  const { video, isTelevision } = usePlatform();
  const { playback, state } = useVideo();
  const showToast = useToast();
  const viewRef = useRef<VideoViewHandle>(null);
  const [isSupported] = useState(() => !isTelevision && video.isPictureInPictureSupported());
  const [isActive, setIsActive] = useState(false);

  function updateIsActive(isNowActive: boolean): void {
    setIsActive(isNowActive);
    playback.backgroundGuard.setPictureInPicture(isNowActive);
  }

  function startPictureInPicture(): void {
    viewRef.current
      ?.startPictureInPicture()
      .catch(() => showToast({ message: "Picture in picture isn’t available right now" }));
  }

  return {
    isActive,
    startPictureInPicture: isSupported ? startPictureInPicture : undefined,
    viewProps: {
      ref: viewRef,
      allowsPictureInPicture: isSupported,
      startsPictureInPictureAutomatically: isSupported && state === "playing",
      onPictureInPictureStart: () => updateIsActive(true),
      onPictureInPictureStop: () => updateIsActive(false),
    },
  };
}
