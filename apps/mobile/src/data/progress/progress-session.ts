import { type HistoryReason, type Position, type Progress } from "@mantel/contract/progress";
import { atom, type PrimitiveAtom } from "jotai";
import { ApiError } from "../../api/errors";
import {
  deleteHiddenFlag,
  getProgress,
  putHiddenFlag,
  putHistoryEntry,
  putProgress,
} from "../../api/progress";
import type { Connection } from "../connection";
import type { PendingWrite } from "../pending-writes";
import { writeJson } from "../storage";
import { JumpTracker } from "./jump-tracker";
import { isLargeMove, isNoticeableJump, isSamePosition, type ProgressItem } from "./positions";
import {
  createSessionState,
  getSessionKey,
  isCurrentRecord,
  shouldAdoptRecord,
  type SessionState,
} from "./session-state";

/** A player whose last answer is more recent than this was online, and shows a conflict itself. */
const ONLINE_INTERVAL_MS = 30_000;

export type JumpReason = Extract<HistoryReason, "jump" | "restart" | "restore">;

export interface ProgressDependencies extends Pick<
  Connection,
  "store" | "storage" | "client" | "pendingWrites" | "createId" | "isOfflineAtom"
> {
  /** Gets each record that a progress route answers with. */
  onRecord?: (recordKey: string, record: Progress) => void;
  /** Only measures intervals, such as that of periodic writes. Default: `Date.now`. */
  getTimeMs?: () => number;
}

export type SessionEvent =
  /** `source`, a handle or an action such as Mark done, is about to change the position. */
  | { type: "activated"; source: unknown }
  /** The position changed without a player's doing. */
  | { type: "jumped"; shouldPause: boolean };

/** A player or a reader that has the session open. */
export interface SessionUser {
  readonly isPlaying: boolean;
  flush: () => void;
  handleSessionEvent: (event: SessionEvent) => void;
}

/** This device's one session for a record, shared by its players, its readers and Mark done. */
export class ProgressSession {
  readonly users = new Set<SessionUser>();
  /** Changes with each playback tick and page turn. */
  readonly stateAtom: PrimitiveAtom<SessionState>;
  readonly jumps: JumpTracker;
  /** Also the coalescing key of the session's writes. */
  private readonly storageKey: string;
  private hasUnwrittenPosition = false;
  private activeCheckCount = 0;
  private lastAnswerTimeMs = -Infinity;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly recordKey: string,
    initialState: SessionState,
    private readonly savedStateAtom: PrimitiveAtom<SessionState | null>,
  ) {
    this.stateAtom = atom(initialState);
    this.jumps = new JumpTracker(dependencies.store);
    this.storageKey = getSessionKey(recordKey);
  }

  get state(): SessionState {
    return this.dependencies.store.get(this.stateAtom);
  }

  get isOffline(): boolean {
    return this.dependencies.store.get(this.dependencies.isOfflineAtom);
  }

  get timeMs(): number {
    return this.dependencies.getTimeMs?.() ?? Date.now();
  }

  get isCheckingServer(): boolean {
    return this.activeCheckCount > 0;
  }

  get isPlaying(): boolean {
    return [...this.users].some(({ isPlaying }) => isPlaying);
  }

  notifyUsers(event: SessionEvent): void {
    for (const user of [...this.users]) user.handleSessionEvent(event);
  }

  /** Changes the position in memory only; `writePosition` stores and sends it. */
  setPosition(position: Position): void {
    if (isSamePosition(position, this.state.position)) return;
    this.hasUnwrittenPosition = true;
    this.setState({ ...this.state, position });
  }

  /** The same position, as another timeline or version states it. It needs no write. */
  restatePosition(position: Position): void {
    this.setState({ ...this.state, position });
  }

  /** Call it before the user's seek to `target`. It keeps where a run of seeks began, once the run leads far. */
  trackSeek(item: ProgressItem, target: Position): void {
    const origin = this.jumps.trackSeek(item, this.state.position, target, this.timeMs);
    if (origin) this.keepPosition(item, origin, "jump");
  }

  keepPosition(item: ProgressItem, position: Position, reason: HistoryReason): void {
    if (position.percent > 0) this.addHistoryEntry(item, this.dependencies.createId(), position, reason);
  }

  /** Does nothing for an unmoved position, unless `isForced`. */
  writePosition(item: ProgressItem, { isForced = false, isPeriodic = false } = {}): void {
    if (!this.hasUnwrittenPosition && !isForced) return;
    this.hasUnwrittenPosition = false;
    this.saveState({ ...this.state, sequenceNumber: this.state.sequenceNumber + 1 });

    const { position, sessionId, sequenceNumber, clientSessionStartedAt } = this.state;
    this.dependencies.pendingWrites.enqueue({
      type: "progress",
      payload: putProgress(item.id, { ...position, sessionId, sequenceNumber, clientSessionStartedAt }),
      description: `Save your place in “${item.title}”`,
      coalescingKey: this.storageKey,
      expectedStatuses: [409],
      skipRevalidation: isPeriodic,
    });
  }

  /** Moves to a position that the user chose outside a player, and keeps the previous one in the history. */
  jumpTo(item: ProgressItem, position: Position, reason: JumpReason, source: unknown): void {
    this.notifyUsers({ type: "activated", source });
    const origin = this.state.position;
    if (reason === "jump") this.trackSeek(item, position);
    else {
      this.jumps.endRun();
      if (isNoticeableJump(origin, position)) this.keepPosition(item, origin, reason);
      if (reason === "restart" && isLargeMove(item, origin, position))
        this.jumps.offerReturn(item, origin, position);
    }
    this.setState({ ...this.state, position, positionBeforeAdoption: null, refusedPosition: null });
    this.writePosition(item, { isForced: true });
    this.notifyUsers({ type: "jumped", shouldPause: false });
  }

  setHiddenFromContinue(item: ProgressItem, isHidden: boolean): void {
    const { sessionId, clientSessionStartedAt } = this.state;
    const payload = isHidden
      ? putHiddenFlag(item.id, { sessionId, clientSessionStartedAt })
      : deleteHiddenFlag(item.id);
    this.dependencies.pendingWrites.enqueue({
      type: "continue-visibility",
      payload,
      description: isHidden ? `Remove “${item.title}” from Continue` : `Put “${item.title}” back in Continue`,
      coalescingKey: payload.path,
      // The other edition of a shared pair writes the same record under another path.
      dependencyKeys: [this.storageKey],
    });
  }

  dismissRefusal(): void {
    if (this.state.refusedPosition) this.saveState({ ...this.state, refusedPosition: null });
  }

  dismissAdoption(): void {
    if (this.state.positionBeforeAdoption) this.saveState({ ...this.state, positionBeforeAdoption: null });
  }

  /** Reconciles with the server's record. Without an answer, the session carries on from its own. */
  async checkServer(item: ProgressItem): Promise<void> {
    this.activeCheckCount += 1;
    try {
      const record = await this.dependencies.client.send(getProgress(item.id));
      this.handleAnswer(record);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    } finally {
      this.activeCheckCount -= 1;
    }
  }

  /** For the record that a progress route has answered with. */
  handleAnswer(record: Progress, { isConflict = false } = {}): void {
    this.dependencies.onRecord?.(this.recordKey, record);
    this.reconcile({ id: record.itemId }, record, { isConflict });
    this.lastAnswerTimeMs = this.timeMs;
  }

  /** Adopts `record` if another session wrote it after this one started. */
  reconcile(
    item: Pick<ProgressItem, "id" | "pageCount">,
    record: Progress,
    { isConflict = false } = {},
  ): void {
    if (!shouldAdoptRecord(this.state, record)) return this.followTimeline(record);

    const { pendingWrites, createId } = this.dependencies;
    const { sessionId, sequenceNumber, position, positionBeforeAdoption, refusedPosition } = this.state;
    const isOwnWrite = ({ coalescingKey }: PendingWrite): boolean => coalescingKey === this.storageKey;
    const isUnsent = this.hasUnwrittenPosition || pendingWrites.getState().writes.some(isOwnWrite);
    const hasOwnPosition = sequenceNumber > 0 || this.hasUnwrittenPosition;
    const previousPosition = hasOwnPosition ? position : positionBeforeAdoption;
    const isNoticeable = previousPosition && isNoticeableJump(previousPosition, record);
    const wasOnline = this.isPlaying && Math.abs(this.timeMs - this.lastAnswerTimeMs) < ONLINE_INTERVAL_MS;
    const isLost = isLargeMove(item, position, record) || (position.completed && !record.completed);

    pendingWrites.remove(isOwnWrite);
    if (hasOwnPosition && isNoticeable)
      this.addHistoryEntry(item, sessionId, position, isUnsent ? "refused" : "replaced");
    this.hasUnwrittenPosition = false;
    this.jumps.endRun();
    this.saveState({
      ...createSessionState(createId(), record),
      positionBeforeAdoption: isNoticeable ? previousPosition : null,
      refusedPosition: isUnsent && isLost && !wasOnline ? position : refusedPosition,
    });
    this.notifyUsers({ type: "jumped", shouldPause: isConflict });
  }

  /** The server moves an audiobook's record with its file, without a new `updatedAt`. */
  private followTimeline(record: Progress): void {
    const { positionMs, partId, partOffsetMs, percent, completed } = record;
    if (!partId || this.hasUnwrittenPosition || this.isPlaying || !isCurrentRecord(this.state, record))
      return;
    const position = { ...this.state.position, positionMs, partId, partOffsetMs, percent, completed };
    if (isSamePosition(position, this.state.position) && partId === this.state.position.partId) return;
    this.saveState({ ...this.state, position });
    this.notifyUsers({ type: "jumped", shouldPause: false });
  }

  private addHistoryEntry(
    item: Pick<ProgressItem, "id">,
    entryId: string,
    position: Position,
    reason: HistoryReason,
  ): void {
    const body = { ...position, reason, sequenceNumber: this.state.sequenceNumber + 1 };
    this.dependencies.pendingWrites.enqueue({
      type: "progress-history",
      payload: putHistoryEntry(item.id, entryId, body),
      description: "Keep an earlier position",
      expectedStatuses: [404],
    });
  }

  private setState(state: SessionState): void {
    this.dependencies.store.set(this.stateAtom, state);
  }

  private saveState(state: SessionState): void {
    writeJson(this.dependencies.storage, this.storageKey, state);
    this.setState(state);
    this.dependencies.store.set(this.savedStateAtom, state);
  }
}
