import type { Item } from "@mantel/contract/items";
import type { TrackQuery } from "@mantel/contract/tracks";
import { AppState } from "react-native";
import { z } from "zod";
import { getErrorMessage } from "../../../api/errors";
import type { Preference } from "../../../api/preference-store";
import { activeConnectionAtom } from "../../../api/session";
import type { RepeatMode } from "../../../platform/audio-types";
import type { PlatformAdapters } from "../../../platform/types";
import { showToastAtom } from "../../../ui/toast";
import { formatCount, KIND_NOUNS } from "../../cards/item-text";
import {
  bookRepeatModeAtom,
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
} from "../audio-state";
import {
  addTracks,
  EMPTY_QUEUE,
  moveEntry,
  removeEntries,
  shuffleQueue,
  unshuffleQueue,
  type Queue,
  type QueuePlacement,
  type QueueTrack,
} from "../queue";
import { createSleepTimer, isSleepTimerDue, type SleepLength } from "../sleep-timer";
import { AudioOutput } from "./audio-output";
import { BookPlayback, type BookStart } from "./book-playback";
import { MusicPlayback } from "./music-playback";
import type { Playback, PlaybackContext, Store } from "./playback";
import { createStartQueue, fetchQueueTracks } from "./queue-source";
import { runRemoteCommand } from "./remote-commands";
import { SystemControls } from "./system-controls";

const REPEAT_MODE: Preference<RepeatMode> = {
  key: "audio.repeatMode",
  schema: z.enum(["off", "all", "one"]),
  defaultValue: "off",
};

interface AccountAudio {
  context: PlaybackContext;
  music: MusicPlayback;
  book: BookPlayback | null;
  unsubscribe: () => void;
}

/** Every audio command of the app. It outlives screens, follows the active account and starts no timers. */
export class AudioEngine {
  private readonly output: AudioOutput;
  private readonly systemControls: SystemControls;
  private account: AccountAudio | null = null;
  /** Counts the commands that supersede a track list that is still loading. */
  private startCount = 0;

  constructor(
    private readonly store: Store,
    private readonly platform: PlatformAdapters,
  ) {
    this.output = new AudioOutput(platform.audio, {
      onPlayingChange: (isPlaying) => this.handlePlayingChange(isPlaying),
      onBufferingChange: (isBuffering) => store.set(isBufferingAtom, isBuffering),
      onPosition: (positionMs) =>
        this.advancePlayback(() => this.playback?.handlePosition(positionMs), false),
      onFinish: () => this.advancePlayback(() => this.playback?.handleFinish(), true),
      onError: () => this.playback?.handleError(),
      onRemoteCommand: (command) => runRemoteCommand(this, command, Boolean(this.account?.book)),
    });
    this.systemControls = new SystemControls(() => this.output.player);
  }

  private get playback(): Playback | undefined {
    return this.account?.book ?? this.account?.music;
  }

  /** Follows the active account until the returned function is called. */
  start(): () => void {
    this.openAccount();
    const appStateSubscription = AppState.addEventListener("change", () => this.playback?.savePosition());
    const unsubscribers = [
      this.store.sub(activeConnectionAtom, () => this.openAccount()),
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

  /** Replaces the queue with an artist, an album, or the album of a track from that track on. */
  playMusic(item: Item, { shuffle = false } = {}): Promise<void> {
    const itemId = item.kind === "track" ? (item.parentId ?? item.id) : item.id;
    return this.playTracks({ itemId }, shuffle, item.id);
  }

  shuffleLibrary(libraryId: string | undefined): Promise<void> {
    return this.playTracks({ libraryId }, true);
  }

  async enqueue(item: Item, placement: QueuePlacement): Promise<void> {
    const tracks = await this.fetchTracks({ itemId: item.id });
    if (!tracks) return;
    this.editQueue((queue) => addTracks(queue, tracks, placement));
    const songs = formatCount(tracks.length, KIND_NOUNS.track);
    this.store.set(showToastAtom, {
      message: placement === "next" ? `${songs} will play next` : `${songs} added to the queue`,
    });
  }

  playAudiobook(item: Item, start: BookStart = {}): void {
    if (!this.account) return;
    this.startCount += 1;
    const isResuming = start.positionMs === undefined && start.chapterIndex === undefined;
    if (!isResuming || this.account.book?.item.id !== item.id) {
      this.output.pause();
      this.playback?.release();
      this.account.book = new BookPlayback(this.account.context, item, start);
      this.applySpeed();
    }
    this.play();
  }

  /** Returns the player to the queue, paused. */
  closeAudiobook(): void {
    if (!this.account?.book) return;
    this.output.pause();
    this.account.book.release();
    this.account.book = null;
    this.showQueuePosition();
  }

  playQueueEntry(key: number): void {
    this.closeAudiobook();
    const { entries, currentIndex } = this.store.get(queueAtom);
    const index = entries.findIndex((entry) => entry.key === key);
    if (index >= 0 && index !== currentIndex) this.account?.music.selectIndex(index);
    this.play();
  }

  moveQueueEntry(key: number, offset: number): void {
    this.editQueue((queue) => moveEntry(queue, key, offset));
  }

  removeQueueEntry(removedKey: number): void {
    this.editQueue((queue) => removeEntries(queue, (key) => key === removedKey));
  }

  /** A song that is playing plays on. */
  clearQueue(): void {
    const { account } = this;
    if (!account) return;
    if (!account.book && !this.output.isPlaying) return account.music.startQueue(EMPTY_QUEUE);
    if (!account.book) return this.editQueue((queue) => removeEntries(queue, () => true));
    account.music.positionMs = 0;
    account.music.setQueue(EMPTY_QUEUE);
  }

  setShuffled(isShuffled: boolean): void {
    this.editQueue(isShuffled ? shuffleQueue : unshuffleQueue);
  }

  setRepeatMode(repeatMode: RepeatMode): void {
    this.account?.context.connection.preferences.set(REPEAT_MODE, repeatMode);
    this.store.set(repeatModeAtom, repeatMode);
  }

  setBookRepeatMode(repeatMode: RepeatMode): void {
    this.store.set(bookRepeatModeAtom, repeatMode);
  }

  play(): void {
    this.output.play();
  }

  pause(): void {
    this.startCount += 1;
    this.output.pause();
  }

  togglePlayback(): void {
    if (this.output.isPlaying) this.pause();
    else this.play();
  }

  /** `positionMs` is within the song, or on the book's timeline. */
  seekTo(positionMs: number): void {
    this.playback?.seekTo(positionMs);
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.store.get(positionMsAtom) + offsetMs);
  }

  skipToNext(): void {
    this.playback?.skipToNext();
  }

  skipToPrevious(): void {
    this.playback?.skipToPrevious();
  }

  /** Remembered for the open book, or for music. */
  setSpeed(speed: number): void {
    if (this.playback) this.account?.context.connection.preferences.set(this.playback.speedPreference, speed);
    this.applySpeed();
  }

  setSleepTimer(length: SleepLength | null): void {
    this.store.set(sleepTimerAtom, length === null ? null : createSleepTimer(length));
  }

  private openAccount(): void {
    this.closeAccount();
    const connection = this.store.get(activeConnectionAtom);
    if (!connection) return;
    const { store, platform, output } = this;
    const context = { store, platform, output, connection, fail: (message: string) => this.fail(message) };
    const unsubscribe = connection.signOuts.subscribe(() => this.closeAccount());
    this.account = { context, music: new MusicPlayback(context), book: null, unsubscribe };
    store.set(repeatModeAtom, connection.preferences.get(REPEAT_MODE));
    this.showQueuePosition();
  }

  private closeAccount(): void {
    if (!this.account) return;
    this.pause();
    this.playback?.release();
    this.account.unsubscribe();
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

  private applySpeed(): void {
    if (!this.account || !this.playback) return;
    const speed = this.account.context.connection.preferences.get(this.playback.speedPreference);
    this.output.setSpeed(speed);
    this.store.set(speedAtom, speed);
  }

  private editQueue(edit: (queue: Queue) => Queue): void {
    this.account?.music.setQueue(edit(this.store.get(queueAtom)));
  }

  /** Null when there are none, the request failed or the account has changed. */
  private async fetchTracks(query: TrackQuery): Promise<QueueTrack[] | null> {
    const { account } = this;
    if (!account) return null;
    try {
      const tracks = await fetchQueueTracks(account.context.connection.client, query);
      if (account !== this.account) return null;
      if (tracks.length > 0) return tracks;
      this.store.set(showToastAtom, { message: "There are no songs to play" });
    } catch (error) {
      this.store.set(showToastAtom, { message: getErrorMessage(error) });
    }
    return null;
  }

  private async playTracks(query: TrackQuery, isShuffled: boolean, firstTrackId?: string): Promise<void> {
    const startCount = ++this.startCount;
    const tracks = await this.fetchTracks(query);
    if (!tracks || startCount !== this.startCount) return;
    this.closeAudiobook();
    this.account?.music.startQueue(createStartQueue(tracks, isShuffled, firstTrackId));
    this.play();
  }

  private fail(message: string): void {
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
