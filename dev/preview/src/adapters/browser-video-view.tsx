import {
  createVideoPlayer,
  VideoView,
  type VideoPlayer,
  type VideoSource,
  type VideoViewProps,
} from "expo-video";
import { useMemo, type ReactNode } from "react";

/** expo-video's web player emits `playingChange` before it sets `playing`; a native player sets it first. */
export function createBrowserVideoPlayer(source: VideoSource): VideoPlayer {
  const player = createVideoPlayer(source);
  player.addListener("playingChange", ({ isPlaying }) => Object.assign(player, { playing: isPlaying }));
  return player;
}

/** A view of `player` whose `src` keeps its present value. */
function pinSource<Player extends object>(player: Player): Player {
  const initialSource: unknown = Reflect.get(player, "src");
  return new Proxy(player, {
    get(target, property): unknown {
      const value: unknown = property === "src" ? initialSource : Reflect.get(target, property);
      return typeof value === "function" ? value.bind(target) : value;
    },
  });
}

/**
 * expo-video's web view renders `player.src`, so its first render after `replaceAsync` loads the source a
 * second time, which silently pauses and rewinds it. A native view leaves loading to the player.
 */
export function BrowserVideoView({ player, ...props }: VideoViewProps): ReactNode {
  const pinnedPlayer = useMemo(() => player && pinSource(player), [player]);
  return <VideoView {...props} player={pinnedPlayer} />;
}
