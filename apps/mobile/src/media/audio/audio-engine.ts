import type { Item } from "@mantel/contract/items";
import type { TrackQuery } from "@mantel/contract/tracks";
import { AppState } from "react-native";
import { ApiError, getErrorMessage } from "../../api/errors";
import { getItem } from "../../api/items";
import { readOpenBookId, writeOpenBookId } from "../../data/open-book-storage";
import { EMPTY_QUEUE, type Queue } from "../../data/queue-storage";
import { platformAtom } from "../../data/saved-servers";
import { activeStoresAtom } from "../../data/session";
import type { Store } from "../../data/storage";
import type { RemoteCommand, RepeatMode } from "../../platform/audio-types";
import { showToastAtom } from "../../ui/toast";
import { FILE_GONE_MESSAGE } from "../failure-text";
import { AudioOutput } from "./audio-output";
import {
  audioStoresAtom,
  bookRepeatModeAtom,
  chapterAtom,
  failureAtom,
  isBufferingAtom,
  isPlayingAtom,
  positionMsAtom,
  queueAtom,
  REPEAT_MODE,
  sleepTimerAtom,
  speedAtom,
  speedPreferenceAtom,
  unknownEntryAtom,
} from "./audio-state";
import { BookPlayback, type BookStart } from "./book-playback";
import { watchLostLibraries } from "./lost-libraries";
import { MusicPlayback } from "./music-playback";
import type { Playback } from "./playback";
import {
  addTracks,
  createStartQueue,
  filterEntries,
  getCurrentEntry,
  moveEntry,
  removeEntries,
  shuffleQueue,
  unshuffleQueue,
  type QueuePlacement,
  type QueueTrack,
} from "./queue";
import { createSleepTimer, isSleepTimerDue, type SleepLength } from "./sleep-timer";
import { synchronizeSystemControls } from "./system-controls";
import { SKIP_BACK_MS, SKIP_FORWARD_MS } from "./timeline";

/**
 * The audio controller. It follows the active account for the life of `store`, and gives the player to that
 * account's open book or else to its queue. It starts no timers.
 */
export class AudioEngine {
  private readonly output: AudioOutput;
  /** Null while no account is signed in. */
  private music: MusicPlayback | null = null;
  private book: BookPlayback | null = null;
  /** Counts the commands that supersede a track list that is still loading. */
  private startCount = 0;

  constructor(private readonly store: Store) {
    this.output = new AudioOutput(store.get(platformAtom).audio, {
      onPlayingChange: (isPlaying) => this.handlePlayingChange(isPlaying),
      onBufferingChange: (isBuffering) => store.set(isBufferingAtom, isBuffering),
      onPosition: (positionMs) =>
        this.advancePlayback(() => this.playback?.handlePosition(positionMs), false),
      onFinish: () => this.advancePlayback(() => this.playback?.handleFinish(), true),
      onError: () => this.playback?.loader.recoverFromFailure("error", store.get(positionMsAtom)),
      onRemoteCommand: (command) => this.runRemoteCommand(command),
    });
    synchronizeSystemControls(store, this.output);
    store.sub(speedAtom, () => this.output.setSpeed(store.get(speedAtom)));
    store.sub(unknownEntryAtom, () => this.fetchUnknownTrack());
    store.sub(activeStoresAtom, () => this.openActiveAccount());
    AppState.addEventListener("change", () => this.playback?.savePosition());
    watchLostLibraries(store, (libraryIds) => this.removeLibraries(libraryIds));
    this.openActiveAccount();
  }

  private get playback(): Playback | null {
    return this.book ?? this.music;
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
    if (!this.music) return;
    this.startCount += 1;
    const isResuming = start.positionMs === undefined && start.chapterIndex === undefined;
    const { book } = this;
    const isOpen = book?.item.id === item.id && (this.output.isPlaying || !book.isFinished);
    if (!isResuming || !isOpen) {
      this.releaseBook();
      this.output.pause();
      this.music.loader.release();
      writeOpenBookId(this.music.context.storage, item.id);
      this.book = new BookPlayback(this.music.context, item, start);
    }
    this.play();
  }

  /** Returns the player to the queue, paused. */
  closeAudiobook(): void {
    if (this.music) writeOpenBookId(this.music.context.storage, null);
    this.releaseBook();
  }

  playQueueEntry(key: number): void {
    this.closeAudiobook();
    const { entries, currentIndex } = this.store.get(queueAtom);
    const index = entries.findIndex((entry) => entry.key === key);
    if (index >= 0 && index !== currentIndex) this.music?.selectIndex(index);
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
    if (!this.book && this.output.isPlaying) this.editQueue((queue) => removeEntries(queue, () => true));
    else this.music?.startQueue(EMPTY_QUEUE);
  }

  setShuffled(isShuffled: boolean): void {
    this.editQueue(isShuffled ? shuffleQueue : unshuffleQueue);
  }

  setRepeatMode(repeatMode: RepeatMode): void {
    this.music?.context.preferences.set(REPEAT_MODE, repeatMode);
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
    this.playback?.seekBy(offsetMs);
  }

  skipToNext(): void {
    this.playback?.skipToNext();
  }

  skipToPrevious(): void {
    this.playback?.skipToPrevious();
  }

  /** Remembered for the open book, or for music. */
  setSpeed(speed: number): void {
    this.music?.context.preferences.set(this.store.get(speedPreferenceAtom), speed);
  }

  setSleepTimer(length: SleepLength | null): void {
    this.store.set(sleepTimerAtom, length === null ? null : createSleepTimer(length));
  }

  /** Ends a timer that is due, and pauses. */
  applySleepTimer(hasChapterEnded = false): void {
    if (!isSleepTimerDue(this.store.get(sleepTimerAtom), hasChapterEnded)) return;
    this.store.set(sleepTimerAtom, null);
    if (this.output.isPlaying) this.output.pause();
  }

  private releaseBook(): void {
    if (!this.book) return;
    this.output.pause();
    this.book.close();
    this.book = null;
    this.store.set(failureAtom, null);
  }

  /** Gives the player, paused, to the book that had it when the app ended. */
  private restoreBook({ context }: MusicPlayback): void {
    const itemId = readOpenBookId(context.storage);
    if (itemId === null) return;
    const openBook = (item: Item): void => {
      const isIdle = this.music?.context === context && !this.book && !this.output.isPlaying;
      if (isIdle && readOpenBookId(context.storage) === itemId)
        this.book = new BookPlayback(context, item, { isRestored: true });
    };
    const storedItem = context.items.get(itemId);
    // The system may have purged the cache. If the request fails too, the queue keeps the player.
    if (storedItem) openBook(storedItem);
    else context.responses.fetch(getItem(itemId)).then(openBook, () => {});
  }

  private editQueue(edit: (queue: Queue) => Queue): void {
    this.music?.setQueue(edit(this.store.get(queueAtom)));
  }

  /** Null when there are none, the request failed or the account has changed. */
  private async fetchTracks(query: TrackQuery): Promise<QueueTrack[] | null> {
    const { music } = this;
    if (!music) return null;
    try {
      const tracks = await music.fetchTracks(query);
      if (music !== this.music) return null;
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
    this.music?.startQueue(createStartQueue(tracks, isShuffled, firstTrackId));
    this.play();
  }

  private removeLibraries(libraryIds: Set<string>): void {
    const { music, book } = this;
    if (book && libraryIds.has(book.item.libraryId)) this.closeAudiobook();
    this.removeAlbums((albumId) => libraryIds.has(music?.context.items.get(albumId)?.libraryId ?? ""));
  }

  /** If the current song is removed, playback pauses at the next one that remains. */
  private removeAlbums(shouldRemove: (albumId: string) => boolean): void {
    const previousQueue = this.store.get(queueAtom);
    const queue = filterEntries(previousQueue, ({ albumId }) => !shouldRemove(albumId));
    if (getCurrentEntry(queue) === getCurrentEntry(previousQueue)) return this.music?.setQueue(queue);
    if (!this.book) {
      this.output.pause();
      this.store.set(failureAtom, null);
    }
    this.music?.startQueue(queue);
  }

  /** `unknownEntryAtom` changes again when an unreachable server is back, so only a refusal needs handling. */
  private fetchUnknownTrack(): void {
    const entry = this.store.get(unknownEntryAtom);
    const { music } = this;
    if (!entry || !music) return;
    music.fetchTracks({ itemId: entry.albumId }).catch((error: unknown) => {
      const isHidden = error instanceof ApiError && error.code === "item_not_found";
      if (isHidden && music === this.music) this.removeAlbums((albumId) => albumId === entry.albumId);
    });
  }

  private openActiveAccount(): void {
    const { store, output } = this;
    output.pause();
    this.releaseBook();
    this.music?.loader.release();
    store.set(queueAtom, EMPTY_QUEUE);
    store.set(audioStoresAtom, null);
    store.set(sleepTimerAtom, null);
    store.set(failureAtom, null);

    const stores = store.get(activeStoresAtom);
    const reportFailure = (message: string): void => this.reportFailure(message);
    this.music = stores && new MusicPlayback({ ...stores, output, reportFailure });
    store.set(audioStoresAtom, stores);
    if (this.music) this.restoreBook(this.music);
  }

  private reportFailure(message: string): void {
    this.output.pause();
    this.store.set(failureAtom, message);
    const action = message === FILE_GONE_MESSAGE ? undefined : { label: "Retry", onPress: () => this.play() };
    this.store.set(showToastAtom, { message, action });
  }

  private handlePlayingChange(isPlaying: boolean): void {
    this.store.set(isPlayingAtom, isPlaying);
    if (!isPlaying) return this.playback?.handlePause();
    if (!this.playback) return this.output.pause();
    if (isSleepTimerDue(this.store.get(sleepTimerAtom), false)) this.store.set(sleepTimerAtom, null);
    this.store.set(failureAtom, null);
    this.playback.loader.replaceOutdatedSource();
    this.playback.handlePlay();
  }

  /** Applies a player event, then does the work of the timers that Android stops in the background. */
  private advancePlayback(applyEvent: () => void, isEndOfFile: boolean): void {
    const previousChapter = this.store.get(chapterAtom);
    applyEvent();
    this.music?.context.client.abortOverdueRequests();
    const hasChapterEnded = previousChapter
      ? this.store.get(positionMsAtom) >= previousChapter.endMs
      : isEndOfFile;
    this.applySleepTimer(hasChapterEnded);
  }

  /** In a book, next and previous move by seconds, so that a stray press on headphones doesn't skip a chapter. */
  private runRemoteCommand(command: RemoteCommand): void {
    const handlers: Record<RemoteCommand, () => void> = {
      next: () => (this.book ? this.seekBy(SKIP_FORWARD_MS) : this.skipToNext()),
      previous: () => (this.book ? this.seekBy(-SKIP_BACK_MS) : this.skipToPrevious()),
      shuffleOn: () => this.setShuffled(true),
      shuffleOff: () => this.setShuffled(false),
      repeatOff: () => this.setRepeatMode("off"),
      repeatAll: () => this.setRepeatMode("all"),
      repeatOne: () => this.setRepeatMode("one"),
    };
    handlers[command]();
  }
}
