import type { ApiClient } from "../../api/client";
import type { AudioPlayer, RepeatMode } from "../../platform/audio-types";
import type { NowPlaying } from "./audio-state";

const ARTWORK_WIDTH = 720;

/** What the lock screen and the media notification show. */
export class SystemControls {
  isShown = false;
  private layout: "skip" | "queue" | null = null;

  constructor(private readonly getPlayer: () => AudioPlayer) {}

  show({ title, artist, source, isBook }: NowPlaying, client: ApiClient): void {
    const player = this.getPlayer();
    this.isShown = true;
    const metadata = {
      title,
      artist: artist ?? "",
      albumTitle: source.title,
      artworkUrl: source.artworkUrl
        ? `${client.resolveUrl(source.artworkUrl)}&width=${ARTWORK_WIDTH}`
        : undefined,
    };
    const layout = isBook || !player.setQueueModes ? "skip" : "queue";
    if (layout === this.layout) return player.updateLockScreenMetadata(metadata);
    this.layout = layout;
    const showsSkip = layout === "skip";
    player.setActiveForLockScreen(true, metadata, {
      showSeekBackward: showsSkip,
      showSeekForward: showsSkip,
    });
  }

  showQueueModes(isShuffled: boolean, repeatMode: RepeatMode): void {
    this.getPlayer().setQueueModes?.(isShuffled, repeatMode);
  }

  hide(): void {
    if (!this.isShown) return;
    this.isShown = false;
    const player = this.getPlayer();
    // Without the patch, iOS adds its command handlers again on each activation, so the controls stay active.
    if (!player.setQueueModes)
      return player.updateLockScreenMetadata({ title: "", artist: "", albumTitle: "" });
    player.setActiveForLockScreen(false);
    this.layout = null;
  }
}
