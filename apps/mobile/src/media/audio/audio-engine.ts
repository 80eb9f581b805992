import type { Item } from "@mantel/contract/items";
import type { TrackQuery } from "@mantel/contract/tracks";
import { getErrorMessage } from "../../api/errors";
import { EMPTY_QUEUE, type Queue } from "../../data/queue-storage";
import { type Store } from "../../data/storage";
import type { RepeatMode } from "../../platform/audio-types";
import type { PlatformAdapters } from "../../platform/types";
import { showToastAtom } from "../../ui/toast";
import { bookRepeatModeAtom, positionMsAtom, queueAtom, repeatModeAtom, sleepTimerAtom } from "./audio-state";
import type { BookStart } from "./book-playback";
import { REPEAT_MODE } from "./playback";
import { PlaybackCoordinator, type AccountAudio } from "./playback-coordinator";
import {
  addTracks,
  moveEntry,
  removeEntries,
  shuffleQueue,
  unshuffleQueue,
  type QueuePlacement,
  type QueueTrack,
} from "./queue";
import { createStartQueue, fetchQueueTracks } from "./queue-source";
import { runRemoteCommand } from "./remote-commands";
import { createSleepTimer, type SleepLength } from "./sleep-timer";

/** Every audio command of the app. It outlives screens and starts no timers. */
export class AudioEngine {
  private readonly coordinator: PlaybackCoordinator;
  /** Counts the commands that supersede a track list that is still loading. */
  private startCount = 0;

  constructor(
    private readonly store: Store,
    platform: PlatformAdapters,
  ) {
    this.coordinator = new PlaybackCoordinator(store, platform, (command) =>
      runRemoteCommand(this, command, Boolean(this.account?.book)),
    );
  }

  private get account(): AccountAudio | null {
    return this.coordinator.account;
  }

  /** Follows the active account until the returned function is called. */
  start(): () => void {
    return this.coordinator.start();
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
    const songs = `${tracks.length.toLocaleString("en")} ${tracks.length === 1 ? "song" : "songs"}`;
    this.store.set(showToastAtom, {
      message: placement === "next" ? `${songs} will play next` : `${songs} added to the queue`,
    });
  }

  playAudiobook(item: Item, start: BookStart = {}): void {
    if (!this.account) return;
    this.startCount += 1;
    const isResuming = start.positionMs === undefined && start.chapterIndex === undefined;
    if (!isResuming || this.account.book?.item.id !== item.id) this.coordinator.openBook(item, start);
    this.play();
  }

  /** Returns the player to the queue, paused. */
  closeAudiobook(): void {
    this.coordinator.closeBook();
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
    if (account.book) {
      account.music.positionMs = 0;
      account.music.setQueue(EMPTY_QUEUE);
    } else if (this.coordinator.output.isPlaying) {
      this.editQueue((queue) => removeEntries(queue, () => true));
    } else {
      account.music.startQueue(EMPTY_QUEUE);
    }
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
    this.coordinator.output.play();
  }

  pause(): void {
    this.startCount += 1;
    this.coordinator.output.pause();
  }

  togglePlayback(): void {
    if (this.coordinator.output.isPlaying) this.pause();
    else this.play();
  }

  /** `positionMs` is within the song, or on the book's timeline. */
  seekTo(positionMs: number): void {
    this.coordinator.playback?.seekTo(positionMs);
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.store.get(positionMsAtom) + offsetMs);
  }

  skipToNext(): void {
    this.coordinator.playback?.skipToNext();
  }

  skipToPrevious(): void {
    this.coordinator.playback?.skipToPrevious();
  }

  /** Remembered for the open book, or for music. */
  setSpeed(speed: number): void {
    const { playback } = this.coordinator;
    if (playback) this.account?.context.connection.preferences.set(playback.speedPreference, speed);
    this.coordinator.applySpeed();
  }

  setSleepTimer(length: SleepLength | null): void {
    this.store.set(sleepTimerAtom, length === null ? null : createSleepTimer(length));
  }

  private editQueue(edit: (queue: Queue) => Queue): void {
    this.account?.music.setQueue(edit(this.store.get(queueAtom)));
  }

  /** Null when there are none, the request failed or the account has changed. */
  private async fetchTracks(query: TrackQuery): Promise<QueueTrack[] | null> {
    const { account } = this;
    if (!account) return null;
    try {
      const tracks = await fetchQueueTracks(account.context.connection, query);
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
}
