import type { ItemDetail } from "@mantel/contract/items";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { useItem } from "../../data/use-items";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { useVideo, VideoContext } from "../../media/video/use-video";
import { VideoController } from "../../media/video/video-controller";
import type { VideoStart } from "../../media/video/video-start";
import { usePlatform } from "../../platform/context";
import { ThemeProvider } from "../../ui/theme";
import { UpNext } from "./next-episode";
import { PlaybackError } from "./playback-error";
import { PlayerControls } from "./player-controls";
import { CloseButtonLayer } from "./player-frame";
import { TelevisionControls } from "./television-controls";
import { BufferingIndicator } from "./transport-controls";
import { usePictureInPicture } from "./use-picture-in-picture";

const IMMERSIVE_OPTIONS = { autoHideHomeIndicator: true, navigationBarHidden: true };

function Player(): ReactNode {
  const { video, isTelevision } = usePlatform();
  const { controller, playback, item, state, failure } = useVideo();
  const pictureInPicture = usePictureInPicture();

  function renderOverlay(): ReactNode {
    if (failure) return <PlaybackError error={failure.error} onRetry={() => controller.reloadSource()} />;
    // Android shrinks the whole screen into the picture-in-picture window.
    if (pictureInPicture.isActive && Platform.OS === "android") return null;
    if (state === "ended" && item.nextItem) return <UpNext nextItem={item.nextItem} />;
    if (isTelevision) return <TelevisionControls />;
    return <PlayerControls onPictureInPicture={pictureInPicture.startPictureInPicture} />;
  }

  return (
    <>
      <video.VideoView
        {...pictureInPicture.viewProps}
        player={playback.player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        style={styles.video}
      />
      {renderOverlay()}
    </>
  );
}

/** Keeps a controller open while it is mounted. */
function Viewing({ item, start }: { item: ItemDetail; start: VideoStart }): ReactNode {
  const stores = useAccount();
  const [controller, setController] = useState<VideoController | null>(null);
  const openController = useEffectEvent(() => new VideoController(stores, item, start));
  useEffect(() => {
    const openedController = openController();
    setController(openedController);
    return () => openedController.close();
  }, []);
  return <VideoContext value={controller}>{controller && <Player />}</VideoContext>;
}

interface VideoPlayerScreenProps extends VideoStart {
  itemId: string;
  /** While the lock screen covers the player. Its keypad doesn't fit a phone in landscape. */
  isLocked: boolean;
}

export function VideoPlayerScreen({ itemId, isLocked, ...start }: VideoPlayerScreenProps): ReactNode {
  const audioEngine = useAudioEngine();
  const { orientation } = usePlatform();
  const { data: item, error, refresh } = useItem(itemId);

  useEffect(() => audioEngine.pause(), [audioEngine]);
  useEffect(() => {
    if (isLocked) return;
    void orientation.lockLandscape();
    return () => void orientation.restoreDefault();
  }, [orientation, isLocked]);

  function renderContent(): ReactNode {
    if (item) return <Viewing key={item.id} item={item} start={start} />;
    if (error) return <PlaybackError error={error} onRetry={() => void refresh()} />;
    return (
      <>
        <BufferingIndicator />
        <CloseButtonLayer />
      </>
    );
  }

  return (
    <ThemeProvider name="artwork">
      <View style={styles.screen}>
        <StatusBar hidden />
        <Stack.Screen options={IMMERSIVE_OPTIONS} />
        {renderContent()}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "black" },
  video: { width: "100%", height: "100%" },
});
