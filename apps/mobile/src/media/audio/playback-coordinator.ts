import type { Item } from "@mantel/contract/items";
import { AppState } from "react-native";
import { EMPTY_QUEUE } from "../../data/queue-storage";
import { activeStoresAtom } from "../../data/session";
import { type Store } from "../../data/storage";
import type { RemoteCommand } from "../../platform/audio-types";
import type { PlatformAdapters } from "../../platform/types";
import { showToastAtom } from "../../ui/toast";
import { AudioOutput } from "./audio-output";
import {
  chapterAtom,
  failureAtom,
  isBufferingAtom,
  isPlayingAtom,
  isShuffledAtom,
  nowPlayingAtom,
  positionMsAtom,
  queueAtom,
  repeatModeAtom,
  sleepTimerAtom,
  speedAtom,
} from "./audio-state";
import { BookPlayback, type BookStart } from "./book-playback";
import { MusicPlayback } from "./music-playback";
import { REPEAT_MODE, type Playback, type PlaybackContext } from "./playback";
import { isSleepTimerDue } from "./sleep-timer";
import { SystemControls } from "./system-controls";

export interface AccountAudio {
  context: PlaybackContext;
  music: MusicPlayback;
  book: BookPlayback | null;
}

/** Follows the active account, and routes the player's events to its open book or else to its queue. */
export class PlaybackCoordinator {
  readonly output: AudioOutput;
  /** Null while no account is signed in. */
  account: AccountAudio | null = null;
  private readonly systemControls: SystemControls;

  constructor(
    private readonly store: Store,
    private readonly platform: PlatformAdapters,
    onRemoteCommand: (command: RemoteCommand) => void,
  ) {
    this.output = new AudioOutput(platform.audio, {
      onPlayingChange: (isPlaying) => this.handlePlayingChange(isPlaying),
      onBufferingChange: (isBuffering) => store.set(isBufferingAtom, isBuffering),
      onPosition: (positionMs) =>
        this.advancePlayback(() => this.playback?.handlePosition(positionMs), false),
      onFinish: () => this.advancePlayback(() => this.playback?.handleFinish(), true),
      onError: () => this.playback?.handleError(),
      onRemoteCommand,
    });
    this.systemControls = new SystemControls(() => this.output.player);
  }

  get playback(): Playback | undefined {
    return this.account?.book ?? this.account?.music;
  }

  /** Follows the active account until the returned function is called. */
  start(): () => void {
    this.openAccount();
    const appStateSubscription = AppState.addEventListener("change", () => this.playback?.savePosition());
    const unsubscribers = [
      this.store.sub(activeStoresAtom, () => this.openAccount()),
      ...[nowPlayingAtom, isShuffledAtom, repeatModeAtom].map((displayedAtom) =>
        this.store.sub(displayedAtom, () => this.updateSystemControls()),
      ),
    ];
    return () => {
      appStateSubscription.remove();
      for (const unsubscribe of unsubscribers) unsubscribe();
      this.closeAccount();
    };
  }

  /** Gives the player to `item`, paused. */
  openBook(item: Item, start: BookStart): void {
    if (!this.account) return;
    this.output.pause();
    this.playback?.release();
    this.account.book = new BookPlayback(this.account.context, item, start);
    this.applySpeed();
  }

  /** Returns the player to the queue, paused. */
  closeBook(): void {
    if (!this.account?.book) return;
    this.output.pause();
    this.account.book.release();
    this.account.book = null;
    this.showQueuePosition();
  }

  applySpeed(): void {
    if (!this.account || !this.playback) return;
    const speed = this.account.context.connection.preferences.get(this.playback.speedPreference);
    this.output.setSpeed(speed);
    this.store.set(speedAtom, speed);
  }

  private openAccount(): void {
    this.closeAccount();
    const connection = this.store.get(activeStoresAtom);
    if (!connection) return;
    const { store, platform, output } = this;
    const context = {
      store,
      platform,
      output,
      connection,
      reportFailure: (message: string) => this.reportFailure(message),
    };
    this.account = { context, music: new MusicPlayback(context), book: null };
    store.set(repeatModeAtom, connection.preferences.get(REPEAT_MODE));
    this.showQueuePosition();
  }

  private closeAccount(): void {
    if (!this.account) return;
    this.output.pause();
    this.playback?.release();
    this.account = null;
    this.systemControls.hide();
    this.store.set(queueAtom, EMPTY_QUEUE);
    this.store.set(sleepTimerAtom, null);
  }

  private showQueuePosition(): void {
    this.store.set(positionMsAtom, this.account?.music.positionMs ?? 0);
    this.store.set(failureAtom, null);
    this.applySpeed();
  }

  private reportFailure(message: string): void {
    this.output.pause();
    this.store.set(failureAtom, message);
    this.store.set(showToastAtom, { message });
  }

  private handlePlayingChange(isPlaying: boolean): void {
    this.store.set(isPlayingAtom, isPlaying);
    if (!isPlaying) return this.playback?.handlePause();
    if (!this.playback) return this.output.pause();
    if (isSleepTimerDue(this.store.get(sleepTimerAtom), false)) this.store.set(sleepTimerAtom, null);
    this.store.set(failureAtom, null);
    this.updateSystemControls();
    this.playback.handlePlay();
  }

  /** Applies a player event, then does the work of the timers that Android stops in the background. */
  private advancePlayback(applyEvent: () => void, isEndOfFile: boolean): void {
    const previousChapter = this.store.get(chapterAtom);
    applyEvent();
    this.account?.context.connection.client.abortOverdueRequests();
    const hasChapterEnded = previousChapter
      ? this.store.get(positionMsAtom) >= previousChapter.endMs
      : isEndOfFile;
    if (!isSleepTimerDue(this.store.get(sleepTimerAtom), hasChapterEnded)) return;
    this.store.set(sleepTimerAtom, null);
    if (this.output.isPlaying) this.output.pause();
  }

  /** A restored queue doesn't take the lock screen until it plays. */
  private updateSystemControls(): void {
    const nowPlaying = this.store.get(nowPlayingAtom);
    if (!nowPlaying || !this.account) return this.systemControls.hide();
    if (!this.output.isPlaying && !this.systemControls.isShown) return;
    this.systemControls.show(nowPlaying, this.account.context.connection.client);
    this.systemControls.showQueueModes(this.store.get(isShuffledAtom), this.store.get(repeatModeAtom));
  }
}
