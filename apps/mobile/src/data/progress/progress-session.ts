import { createPosition, type Position, type Progress } from "@mantel/contract/progress";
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
import { writeJson } from "../storage";
import { isNoticeableJump, isSamePosition, type ProgressItem } from "./positions";
import { createSessionState, getSessionKey, shouldAdoptRecord, type SessionState } from "./session-state";

export interface ProgressDependencies extends Pick<
  Connection,
  "store" | "storage" | "client" | "pendingWrites" | "createId" | "isOfflineAtom"
> {
  /** Gets each record that a progress route answers with. */
  onRecord?: (recordKey: string, record: Progress) => void;
  /** Only spaces out periodic writes. Default: `Date.now`. */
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
  /** Also the coalescing key of the session's writes. */
  private readonly storageKey: string;
  private hasUnwrittenPosition = false;

  constructor(
    private readonly dependencies: ProgressDependencies,
    private readonly recordKey: string,
    initialState: SessionState,
    private readonly savedStateAtom: PrimitiveAtom<SessionState | null>,
  ) {
    this.stateAtom = atom(initialState);
    this.storageKey = getSessionKey(recordKey);
  }

  get state(): SessionState {
    return this.dependencies.store.get(this.stateAtom);
  }

  get isOffline(): boolean {
    return this.dependencies.store.get(this.dependencies.isOfflineAtom);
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
  jumpTo(item: ProgressItem, position: Position, source: unknown): void {
    this.notifyUsers({ type: "activated", source });
    if (this.state.position.percent > 0 && isNoticeableJump(this.state.position, position)) {
      this.addHistoryEntry(item, this.dependencies.createId());
    }
    this.setState({ ...this.state, position, positionBeforeAdoption: null });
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

  dismissAdoption(): void {
    if (this.state.positionBeforeAdoption) this.saveState({ ...this.state, positionBeforeAdoption: null });
  }

  /** Reconciles with the server's record. Without an answer, the session carries on from its own. */
  async checkServer(item: ProgressItem): Promise<void> {
    try {
      const record = await this.dependencies.client.send(getProgress(item.id));
      this.dependencies.onRecord?.(this.recordKey, record);
      this.reconcile(item, record);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  /** Adopts `record` if another session wrote it after this one started. */
  reconcile(item: Pick<ProgressItem, "id">, record: Progress, { isConflict = false } = {}): void {
    if (!shouldAdoptRecord(this.state, record)) return;

    const { pendingWrites, createId } = this.dependencies;
    const { sessionId, sequenceNumber, position, positionBeforeAdoption } = this.state;
    const hasOwnPosition = sequenceNumber > 0 || this.hasUnwrittenPosition;
    const previousPosition = hasOwnPosition ? position : positionBeforeAdoption;
    const isNoticeable = previousPosition && isNoticeableJump(previousPosition, createPosition(record));

    pendingWrites.remove(({ coalescingKey }) => coalescingKey === this.storageKey);
    if (hasOwnPosition && isNoticeable) this.addHistoryEntry(item, sessionId);
    this.hasUnwrittenPosition = false;
    this.saveState({
      ...createSessionState(createId(), record),
      positionBeforeAdoption: isNoticeable ? previousPosition : null,
    });
    this.notifyUsers({ type: "jumped", shouldPause: isConflict });
  }

  private addHistoryEntry(item: Pick<ProgressItem, "id">, entryId: string): void {
    const body = { ...this.state.position, sequenceNumber: this.state.sequenceNumber + 1 };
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
