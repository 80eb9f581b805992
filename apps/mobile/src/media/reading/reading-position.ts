import { parsePageLocator } from "@mantel/contract/pages";
import { createPosition, type Position, type PositionInput } from "@mantel/contract/progress";
import type { MoveCause } from "@mantel/epub-view/messages";
import { atom, type Atom } from "jotai";
import {
  completePosition,
  getScreenFraction,
  START_POSITION,
  type ProgressItem,
} from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import type { Store } from "../../data/storage";

const WRITE_DELAY_MS = 5000;
/** After more page turns than this, the user is reading on. */
const LOOKUP_TURN_COUNT = 2;
/** A page that is looked at for this long goes into the history. */
const LOOKUP_HOLD_MS = 60_000;

/** A page that the reader shows instead of the stored position. */
interface UnstoredPage {
  position: Position;
  /** `reopened`: the start of a finished book. `loading`: a page that counts once it has loaded. */
  type: "lookup" | "reopened" | "loading";
  /** Whether it is reached from the stored position by more than one page turn. */
  isJump: boolean;
}

/** Differs between two pages, and between two screens of a strip. */
function getPageKey(item: ProgressItem, position: Position): string {
  const location = parsePageLocator(position.locator);
  if (!location) return String(position.percent);
  return `${location.pageIndex}/${Math.round(location.offset / getScreenFraction(item, position))}`;
}

/** Decides which of a reader's moves change the stored position, for EPUBs, PDFs and comics alike. */
export class ReadingPosition {
  /** What the reader shows, as it is stored or would be. */
  readonly shownAtom: Atom<Position>;
  /** Whether `goBack` leads anywhere. */
  readonly canGoBackAtom: Atom<boolean>;
  private readonly unstoredAtom = atom<UnstoredPage | null>(null);
  /** Since the last move that wasn't a page turn. */
  private turnCount = Infinity;
  private isReopened = false;
  private writeTimer: ReturnType<typeof setTimeout> | undefined;
  private holdTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: Store,
    private readonly item: ProgressItem,
    private readonly progress: ProgressHandle,
  ) {
    this.shownAtom = atom((get) => get(this.unstoredAtom)?.position ?? get(progress.positionAtom));
    this.canGoBackAtom = atom(
      (get) => get(this.unstoredAtom)?.type === "lookup" || get(progress.jumpOriginAtom) !== null,
    );
  }

  get shown(): Position {
    return this.store.get(this.shownAtom);
  }

  private get unstored(): UnstoredPage | null {
    return this.store.get(this.unstoredAtom);
  }

  /** Shows the start of a finished book, which stays finished until the user moves on from there. */
  reopenAtStart(): void {
    this.isReopened = true;
    this.setUnstored({ position: START_POSITION, type: "reopened", isJump: true });
  }

  jumpTo(...parameters: Parameters<ProgressHandle["jumpTo"]>): void {
    this.turnCount = 0;
    this.progress.jumpTo(...parameters);
  }

  /** The user moved to `input`. Unless `isLoaded`, it is stored only by `reportLoad`. */
  reportMove(input: PositionInput, cause: MoveCause, isLoaded = true): void {
    const position = completePosition(this.item, createPosition(input));
    const { unstored } = this;
    if (cause === "turn" && unstored?.type === "reopened" && position.percent === 0) return;
    const isNewPage = getPageKey(this.item, position) !== getPageKey(this.item, this.shown);
    this.turnCount = cause === "turn" ? this.turnCount + Number(isNewPage) : 0;
    const isLookup =
      cause === "lookup" ||
      (cause === "turn" && unstored?.type === "lookup" && this.turnCount <= LOOKUP_TURN_COUNT);
    const isJump = cause !== "turn" || unstored !== null;
    if (cause === "lookup") this.startHoldTimer();
    if (isLookup || !isLoaded) this.setUnstored({ position, type: isLookup ? "lookup" : "loading", isJump });
    else this.storePosition(position, isJump);
  }

  /** The shown page is on screen. */
  reportLoad(): void {
    const { unstored } = this;
    if (unstored?.type === "loading") this.storePosition(unstored.position, unstored.isJump);
  }

  /** The book's only page is on screen, so no page turn will ever record it. */
  reportOnlyPage(input: PositionInput): void {
    if (!this.unstored && !this.progress.position.completed) this.storePosition(createPosition(input), false);
  }

  /** Returns from a lookup to the stored position, or else undoes the last jump. */
  goBack(): void {
    const origin = this.store.get(this.progress.jumpOriginAtom);
    if (this.unstored?.type !== "lookup" && origin) this.progress.jumpTo(origin, "restore");
    if (this.isReopened) this.reopenAtStart();
    else this.followStoredPosition();
  }

  /** Declines the way back. A lookup becomes the stored position. */
  stayHere(isLoaded: boolean): void {
    const { unstored } = this;
    if (unstored?.type === "lookup") {
      this.setUnstored({ ...unstored, type: "loading" });
      if (isLoaded) this.reportLoad();
    }
    this.progress.dismissJump();
  }

  followStoredPosition(): void {
    this.isReopened = false;
    this.setUnstored(null);
  }

  close(): void {
    clearTimeout(this.writeTimer);
    clearTimeout(this.holdTimer);
  }

  private setUnstored(page: UnstoredPage | null): void {
    this.store.set(this.unstoredAtom, page);
  }

  private startHoldTimer(): void {
    clearTimeout(this.holdTimer);
    this.holdTimer = setTimeout(() => {
      if (this.unstored?.type === "lookup") this.progress.keepPosition(this.unstored.position, "lookup");
    }, LOOKUP_HOLD_MS);
  }

  private storePosition(position: Position, isJump: boolean): void {
    if (this.isReopened) this.progress.keepPosition(this.progress.position, "restart");
    if (isJump && !this.isReopened) this.progress.reportSeek(position);
    else this.progress.reportMove(position);
    this.followStoredPosition();
    if (this.turnCount > LOOKUP_TURN_COUNT && !position.completed) this.progress.dismissJump();
    clearTimeout(this.writeTimer);
    this.writeTimer = setTimeout(() => this.progress.flush(), WRITE_DELAY_MS);
  }
}
