import type { VideoPlayer } from "expo-video";
import { AppState } from "react-native";

/** Picture in picture reports its start after the app has gone to the background, and its end before it returns. */
const GRACE_PERIOD_MS = 2_000;

/**
 * Pauses a video that plays in the background without picture in picture or AirPlay. On Android, expo-video
 * leaves a view that may enter picture in picture playing: with the screen locked, and after its window is closed.
 */
export class BackgroundGuard {
  private isInPictureInPicture = false;
  private hiddenSinceMs: number | null = null;

  constructor(private readonly player: VideoPlayer) {}

  setPictureInPicture(isActive: boolean): void {
    this.isInPictureInPicture = isActive;
  }

  /** Call it on each of the player's ticks, because Android stops timers in the background. */
  pauseIfHidden(): void {
    const { player } = this;
    const isVisible =
      AppState.currentState !== "background" || this.isInPictureInPicture || player.isExternalPlaybackActive;
    this.hiddenSinceMs = isVisible || !player.playing ? null : (this.hiddenSinceMs ?? Date.now());
    if (this.hiddenSinceMs !== null && Date.now() - this.hiddenSinceMs >= GRACE_PERIOD_MS) player.pause();
  }
}
