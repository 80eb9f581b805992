import {
  createPosition,
  type HistoryReason,
  type Position,
  type PositionInput,
} from "@mantel/contract/progress";
import { atom, type Atom } from "jotai";
import { completePosition, isNoticeableJump, type ProgressItem } from "./positions";
import type { JumpReason, ProgressSession, SessionEvent, SessionUser } from "./progress-session";

const WRITE_INTERVAL_MS = 10_000;
/** How far a player may advance between a request to seek and the seek. */
const LATE_TICK_RANGE_MS = 10_000;
/** A tick that is further from the previous one than playback at `MAXIMUM_SPEED` explains, plus this, follows a seek. */
const TICK_TOLERANCE_MS = 5_000;
const MAXIMUM_SPEED = 2;

export interface ProgressListener {
  /** Move the player or reader to `position`, without calling `reportSeek`. */
  onSeek: (position: Position) => void;
  /** Another device, or another player or reader on this one, has taken over. */
  onPause: () => void;
}

/** One player's or reader's access to a session. It starts no timers. */
export class ProgressHandle implements SessionUser {
  /** Resolves with the position to start from, once the server has answered or failed to; offline, at once. */
  readonly ready: Promise<Position>;
  /** The session's position. It changes with each tick, and when another player, reader or device moves it. */
  readonly positionAtom: Atom<Position>;
  /** Where a jump began, while the way back is on offer. */
  readonly jumpOriginAtom: Atom<Position | null>;
  isPlaying = false;
  private isClosed = false;
  private lastWriteTimeMs = 0;
  private lastTickTimeMs = 0;
  /** Includes ignored ticks, which still tell where the player is. */
  private lastTickMs = 0;
  /** Where the player is, or is seeking to. */
  private playerPosition: Position;
  /** Positions that the player may still report until its seek completes. It loads at 0. */
  private positionsBeforeSeekMs = [0];

  constructor(
    private readonly session: ProgressSession,
    private readonly item: ProgressItem,
    private readonly listener: ProgressListener,
  ) {
    this.positionAtom = atom((get) => completePosition(item, get(session.stateAtom).position));
    this.jumpOriginAtom = session.jumps.originAtom;
    this.playerPosition = this.position;
    session.users.add(this);
    // Offline, the check still runs, and a newer record in its answer reaches `listener.onSeek`.
    const serverCheck = session.checkServer(item);
    this.ready = (session.isOffline ? Promise.resolve() : serverCheck).then(() => this.position);
  }

  get position(): Position {
    return completePosition(this.item, this.session.state.position);
  }

  /** Call it before the player loads a source again, which resets it to 0. Returns the position to seek to. */
  prepareLoad(): Position {
    this.positionsBeforeSeekMs = [0];
    this.playerPosition = this.position;
    return this.position;
  }

  /** Before `prepareLoad`, states the position on the timeline of the source that is about to load. */
  restatePosition(position: Position): void {
    this.session.restatePosition(position);
  }

  /** Playback started, from the app or the lock screen. Checks the server, then writes at once. */
  async reportPlay(): Promise<void> {
    if (this.isPlaying || this.isClosed) return;
    this.session.notifyUsers({ type: "activated", source: this });
    this.isPlaying = true;
    this.session.dismissRefusal();
    this.lastWriteTimeMs = this.lastTickTimeMs = this.session.timeMs;
    this.seekToSessionPosition();
    await this.session.checkServer(this.item);
    if (this.isPlaying) this.session.writePosition(this.item, { isForced: true });
  }

  /** A playback tick. Ignored while paused and until a seek completes; written every 10 s. */
  reportPosition(input: PositionInput): void {
    const position = createPosition(input);
    this.lastTickMs = position.positionMs ?? 0;
    if (!this.isPlaying || this.isFromBeforeSeek(position)) return;
    if (this.isSystemSeek(position)) this.session.trackSeek(this.item, position);
    this.lastTickTimeMs = this.session.timeMs;
    this.positionsBeforeSeekMs = [];
    this.playerPosition = position;
    this.session.setPosition(position);

    // The absolute value keeps writes going after the clock is set back.
    if (Math.abs(this.session.timeMs - this.lastWriteTimeMs) < WRITE_INTERVAL_MS) return;
    this.lastWriteTimeMs = this.session.timeMs;
    this.session.writePosition(this.item, { isPeriodic: true });
  }

  /** The user scrubbed, skipped or chose a chapter. A large move keeps the earlier position in the history. */
  reportSeek(input: PositionInput): void {
    if (this.isClosed) return;
    this.session.trackSeek(this.item, completePosition(this.item, createPosition(input)));
    this.reportMove(input);
  }

  /** A page turn, or a seek that is part of playback, such as to the next file. `flush` writes it. */
  reportMove(input: PositionInput): void {
    if (this.isClosed) return;
    this.session.dismissRefusal();
    this.session.notifyUsers({ type: "activated", source: this });
    this.expectSeek(completePosition(this.item, createPosition(input)));
    this.session.setPosition(this.playerPosition);
  }

  /** Playback paused or ended. Report the last position first. */
  reportPause(): void {
    this.isPlaying = false;
    this.flush();
  }

  /** Writes the position if it has moved. Call it when the app goes to the background. */
  flush(): void {
    this.session.writePosition(this.item);
  }

  /** Seeks to `position` and keeps the current one in the history, as for "Go back" or starting over. */
  jumpTo(position: Position, reason: JumpReason): void {
    this.session.jumpTo(this.item, completePosition(this.item, position), reason, this);
  }

  /** Adds `position` to the history, and moves nothing. */
  keepPosition(position: Position, reason: HistoryReason): void {
    this.session.keepPosition(this.item, position, reason);
  }

  dismissRefusal(): void {
    this.session.dismissRefusal();
  }

  dismissJump(): void {
    this.session.jumps.dismissReturn();
  }

  /** A reader calls this when it returns to the foreground; `reportPlay` does it for a player. */
  async checkServer(): Promise<void> {
    await this.session.checkServer(this.item);
    if (!this.isClosed) this.seekToSessionPosition();
  }

  close(): void {
    this.reportPause();
    this.isClosed = true;
    this.session.users.delete(this);
    if (this.session.users.size === 0) this.dismissJump();
  }

  handleSessionEvent(event: SessionEvent): void {
    const shouldPause = event.type === "activated" ? event.source !== this : event.shouldPause;
    if (shouldPause && this.isPlaying) {
      this.reportPause();
      this.listener.onPause();
    }
    if (event.type === "jumped") this.seekToSessionPosition();
  }

  private seekToSessionPosition(): void {
    // A reader shows the start of a book that is marked done, and so must move when the mark goes.
    const isUnmarked = this.playerPosition.markedDone && !this.position.markedDone;
    this.playerPosition = { ...this.playerPosition, markedDone: this.position.markedDone };
    if (!isUnmarked && !isNoticeableJump(this.playerPosition, this.position)) return;
    this.expectSeek(this.position);
    this.listener.onSeek(this.position);
  }

  private expectSeek(target: Position): void {
    // For a position without a time, such as that of an unplayed item marked done, the player is at 0.
    this.positionsBeforeSeekMs.push(this.playerPosition.positionMs ?? 0, this.lastTickMs);
    this.playerPosition = target;
  }

  /** The lock screen, picture in picture and AirPlay seek the native player directly. */
  private isSystemSeek({ positionMs }: Position): boolean {
    const distanceMs = (positionMs ?? 0) - (this.playerPosition.positionMs ?? 0);
    const playableMs = Math.abs(this.session.timeMs - this.lastTickTimeMs) * MAXIMUM_SPEED;
    return distanceMs < -TICK_TOLERANCE_MS || distanceMs > playableMs + TICK_TOLERANCE_MS;
  }

  /** Without this check, a late tick would write the old position under the adopted session. */
  private isFromBeforeSeek({ positionMs }: Position): boolean {
    if (positionMs === null) return false;
    const distanceToTargetMs = Math.abs(positionMs - (this.playerPosition.positionMs ?? 0));
    const maximumDistanceMs = Math.min(distanceToTargetMs, LATE_TICK_RANGE_MS);
    return this.positionsBeforeSeekMs.some((beforeMs) => Math.abs(positionMs - beforeMs) < maximumDistanceMs);
  }
}
