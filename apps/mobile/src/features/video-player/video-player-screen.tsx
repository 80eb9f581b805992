import type { ItemDetail } from "@mantel/contract/items";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useItem } from "../../api/items";
import { usePlatform } from "../../platform/context";
import { themes } from "../../ui/palettes";
import { ThemeProvider } from "../../ui/theme";
import { PlaybackError } from "./playback-error";
import { PlayerControls } from "./player-controls";
import { PlayerFrame } from "./player-frame";
import { PlayerHeader } from "./player-header";
import { usePlaybackSession } from "./use-playback-session";
import { useVideoPlayback } from "./use-video-playback";

interface PlaybackOptions {
  versionId: string | undefined;
  fromStart: boolean;
}

function ItemPlayer({ item, versionId, fromStart }: PlaybackOptions & { item: ItemDetail }): ReactNode {
  const { VideoView } = usePlatform().video;
  const { session, error, retry } = usePlaybackSession(item.id, versionId);
  const playback = useVideoPlayback(item, session, fromStart);
  const hasFailed = session ? playback.state === "failed" : error !== undefined;
  return (
    <>
      <VideoView player={playback.player} nativeControls={false} playsInline style={styles.video} />
      {hasFailed ? (
        <PlaybackError error={error} onRetry={retry} />
      ) : (
        <PlayerControls item={item} session={session} playback={playback} />
      )}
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

  return (
    <ThemeProvider name="artwork">
      <View style={styles.screen}>
        <StatusBar hidden />
        {item ? (
          <ItemPlayer key={item.id} item={item} {...options} />
        ) : error ? (
          <PlaybackError error={error} onRetry={() => void refresh()} />
        ) : (
          <>
            <ActivityIndicator size="large" color={themes.artwork.colors.text} style={styles.video} />
            <PlayerFrame>
              <PlayerHeader />
            </PlayerFrame>
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: "black" },
  video: { width: "100%", height: "100%" },
});
