import type { ItemDetail } from "@mantel/contract/items";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useItem } from "../../data/use-items";
import { usePlatform } from "../../platform/context";
import { ThemeProvider } from "../../ui/theme";
import { UpNext } from "./next-episode";
import { usePublishedPlayer } from "./panels/active-player";
import { PlaybackError } from "./playback-error";
import { PlayerControls } from "./player-controls";
import { PlayerFrame } from "./player-frame";
import { PlayerHeader } from "./player-header";
import { TelevisionControls } from "./television-controls";
import { BufferingIndicator } from "./transport-controls";
import { usePictureInPicture } from "./use-picture-in-picture";
import { usePlaybackSession } from "./use-playback-session";
import { useRecovery } from "./use-recovery";
import { useVideoPlayback } from "./use-video-playback";

const IMMERSIVE_OPTIONS = { autoHideHomeIndicator: true, navigationBarHidden: true };

interface PlaybackOptions {
  versionId: string | undefined;
  fromStart: boolean;
}

function ItemPlayer({ item, versionId, fromStart }: PlaybackOptions & { item: ItemDetail }): ReactNode {
  const { video, isTelevision } = usePlatform();
  const playback = useVideoPlayback(item, fromStart);
  const stream = usePlaybackSession(item, versionId, playback);
  const { hasFailed, retryPlayback } = useRecovery(playback, stream);
  const pictureInPicture = usePictureInPicture(playback.state === "playing");
  usePublishedPlayer({ item, playback, stream });

  function renderOverlay(): ReactNode {
    if (hasFailed) return <PlaybackError error={stream.error} onRetry={retryPlayback} />;
    // Android shrinks the whole screen into the picture-in-picture window.
    if (pictureInPicture.isActive && Platform.OS === "android") return null;
    if (playback.state === "ended" && item.nextItem)
      return <UpNext nextItem={item.nextItem} playback={playback} />;
    if (isTelevision) return <TelevisionControls item={item} playback={playback} stream={stream} />;
    return (
      <PlayerControls
        item={item}
        playback={playback}
        stream={stream}
        onPictureInPicture={pictureInPicture.startPictureInPicture}
      />
    );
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

export function VideoPlayerScreen({ itemId, ...options }: PlaybackOptions & { itemId: string }): ReactNode {
  const { orientation } = usePlatform();
  const { data: item, error, refresh } = useItem(itemId);

  useEffect(() => {
    void orientation.lockLandscape();
    return () => void orientation.restoreDefault();
  }, [orientation]);

  function renderContent(): ReactNode {
    if (item) return <ItemPlayer key={item.id} item={item} {...options} />;
    if (error) return <PlaybackError error={error} onRetry={() => void refresh()} />;
    return (
      <>
        <BufferingIndicator />
        <PlayerFrame>
          <PlayerHeader />
        </PlayerFrame>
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
