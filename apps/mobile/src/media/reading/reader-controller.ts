import type { ItemDetail } from "@mantel/contract/items";
import { deriveTextPosition } from "@mantel/contract/position-mapping";
import { createPosition, type PositionInput } from "@mantel/contract/progress";
import type { MoveCause } from "@mantel/epub-view/messages";
import { atom, type Atom } from "jotai";
import { AppState } from "react-native";
import { hasStatus, isNotFound } from "../../api/errors";
import { getItem } from "../../api/items";
import type { AccountStores } from "../../data/account-stores";
import { isFinished } from "../../data/progress/completion";
import { START_POSITION } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { limitServerCheck } from "../downloaded-source";
import { resolveMediaSource } from "../resolve-media-source";
import { ReadingPosition } from "./reading-position";
import { type ReadingSource } from "./resolve-reading-source";

/** Where to open instead of the stored position. */
export interface ReaderStart {
  fromStart: boolean;
  chapterIndex: number | undefined;
  /** Opens at the text that the linked audiobook narrates at this time. */
  audioPositionMs: number | undefined;
}

export interface ReaderLocation {
  /** Of the visible page. Null until the book is open. */
  position: PositionInput | null;
  /** -1 before the first chapter. */
  chapterIndex: number;
  /** Each chapter's start: a percentage in an EPUB, otherwise a page index. */
  chapterStarts: number[];
}

/** One open book: its source and its progress. The reader's screen and its sheets read the same one. */
export abstract class ReaderController {
  abstract readonly locationAtom: Atom<ReaderLocation>;
  readonly itemAtom: Atom<ItemDetail>;
  /** Why the book can't be shown. A failed update of an open book isn't such an error. */
  readonly errorAtom = atom<Error | null>(null);
  readonly progress: ProgressHandle;
  readonly position: ReadingPosition;
  protected source: ReadingSource | null = null;
  private readonly serverCheck: Promise<unknown>;
  private readonly listeners: { remove: () => void }[];
  private hasLoadFailed = false;
  private isClosed = false;

  constructor(
    protected readonly stores: AccountStores,
    item: ItemDetail,
    private start: ReaderStart | null,
  ) {
    const { store, responses, progress, isOfflineAtom } = stores;
    this.itemAtom = atom((get) => get(responses.getAtom(getItem(item.id))) ?? item);
    this.progress = progress.open(item, {
      onSeek: () => {
        this.position.followStoredPosition();
        this.showPosition?.();
      },
      onPause: () => {},
    });
    this.position = new ReadingPosition(store, item, this.progress);
    this.serverCheck = limitServerCheck(this.progress.ready);
    const retryLoad = (): unknown => this.hasLoadFailed && !store.get(isOfflineAtom) && this.loadSource();
    this.listeners = [
      { remove: store.sub(isOfflineAtom, retryLoad) },
      AppState.addEventListener("change", (appState) => {
        if (appState === "active") void this.progress.checkServer();
        else this.progress.flush();
      }),
    ];
  }

  abstract goToChapter(chapterIndex: number, cause: MoveCause): void;
  abstract stayHere(): void;
  protected abstract showSource(source: ReadingSource, isNewRevision: boolean): void;
  /** For a view that doesn't follow `position.shownAtom`. */
  protected showPosition?(): void;

  goBack(): void {
    this.position.goBack();
    this.showPosition?.();
  }

  /** Shows the book's source, then each of its updates. */
  async loadSource(): Promise<void> {
    const { stores } = this;
    this.hasLoadFailed = false;
    stores.store.set(this.errorAtom, null);
    try {
      let source: ReadingSource | null = await resolveMediaSource(stores, this.item.id);
      while (source && !this.isClosed) {
        const isNewRevision = source.revision !== this.source?.revision;
        this.source = source;
        this.showSource(source, isNewRevision);
        source = (await source.resolveUpdate?.()) ?? null;
      }
    } catch (error) {
      this.hasLoadFailed = true;
      if (this.source && !isNotFound(error) && !hasStatus(error, 422)) return;
      this.source = null;
      stores.store.set(this.errorAtom, error as Error);
    }
  }

  /** Writes the position if it has moved. */
  close(): void {
    this.isClosed = true;
    this.position.close();
    for (const listener of this.listeners) listener.remove();
    this.source?.release();
    this.progress.close();
  }

  protected get item(): ItemDetail {
    return this.stores.store.get(this.itemAtom);
  }

  /** Waits for the server's record. The first call applies `start`, and resolves with its `chapterIndex`. */
  protected async applyStart(): Promise<number | undefined> {
    await this.serverCheck;
    if (!this.start || this.isClosed) return undefined;
    const { fromStart, chapterIndex, audioPositionMs: positionMs } = this.start;
    const { alignment, linkMode } = this.item;
    this.start = null;
    this.progress.dismissRefusal();
    if (positionMs !== undefined && alignment) {
      // A shared pair is at the player's position already, or at a newer one from another device.
      const position = deriveTextPosition(alignment, createPosition({ positionMs, percent: 0 }));
      if (linkMode !== "shared") this.position.jumpTo(position, "jump");
    } else if (chapterIndex === undefined) {
      if (fromStart) this.position.jumpTo(START_POSITION, "restart");
      else if (isFinished(this.item, this.progress.position)) this.position.reopenAtStart();
    }
    return chapterIndex;
  }
}
