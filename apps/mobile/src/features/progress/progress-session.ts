import {
  createPosition,
  progressSchema,
  type HideFromContinueRequest,
  type HistoryWrite,
  type Position,
  type Progress,
  type ProgressWrite,
} from "@mantel/contract/progress";
import type { ApiClient } from "../../api/client";
import { createEmitter, type Emitter } from "../../api/emitter";
import { ApiError } from "../../api/errors";
import type { PendingWriteQueue } from "../../api/pending-writes";
import { writeJson } from "../../api/storage";
import type { KeyValueStorage } from "../../platform/types";
import { isNoticeableJump, isSamePosition, type ProgressItem } from "./positions";
import { createSessionState, shouldAdoptRecord, type SessionState } from "./session-state";

export interface ProgressDependencies {
  storage: KeyValueStorage;
  client: ApiClient;
  pendingWrites: PendingWriteQueue;
  createId: () => string;
  /** Only spaces out periodic writes. Default: `Date.now`. */
  getTimeMs?: () => number;
}

export type SessionEvent =
  /** `source`, a handle or an action such as Mark done, is about to change the position. */
  | { type: "activated"; source: unknown }
  /** The position changed without a player's doing. */
  | { type: "jumped"; shouldPause: boolean };

/** This device's one session for a record, shared by its players, its readers and Mark done. */
export class ProgressSession {
  readonly events: Emitter<SessionEvent> = createEmitter();
  private hasUnwrittenPosition = false;

  constructor(
    private readonly dependencies: ProgressDependencies,
    /** Also the coalescing key of the session's writes. */
    private readonly storageKey: string,
    private currentState: SessionState,
    private readonly onChange: () => void,
  ) {}

  get state(): SessionState {
    return this.currentState;
  }

  /** Changes the position in memory only; `writePosition` stores and sends it. */
  setPosition(position: Position): void {
    if (isSamePosition(position, this.state.position)) return;
    this.currentState = { ...this.state, position };
    this.hasUnwrittenPosition = true;
  }

  /** Does nothing for an unmoved position, unless `isForced`. */
  writePosition(item: ProgressItem, { isForced = false, isPeriodic = false } = {}): void {
    if (!this.hasUnwrittenPosition && !isForced) return;
    this.hasUnwrittenPosition = false;
    this.saveState({ ...this.state, sequenceNumber: this.state.sequenceNumber + 1 });

    const { position, sessionId, sequenceNumber, clientSessionStartedAt } = this.state;
    const body: ProgressWrite = { ...position, sessionId, sequenceNumber, clientSessionStartedAt };
    this.dependencies.pendingWrites.enqueue({
      type: "progress",
      payload: { method: "PUT", path: `/api/progress/${item.id}`, body },
      description: `Save your place in “${item.title}”`,
      coalescingKey: this.storageKey,
      expectedStatuses: [409],
      skipRevalidation: isPeriodic,
    });
  }

  /** Moves to a position that the user chose outside a player, and keeps the previous one in the history. */
  jumpTo(item: ProgressItem, position: Position, source: unknown): void {
    this.events.emit({ type: "activated", source });
    if (this.state.position.percent > 0 && isNoticeableJump(this.state.position, position)) {
      this.addHistoryEntry(item, this.dependencies.createId());
    }
    this.currentState = { ...this.state, position, positionBeforeAdoption: null };
    this.writePosition(item, { isForced: true });
    this.events.emit({ type: "jumped", shouldPause: false });
  }

  setHiddenFromContinue(item: ProgressItem, isHidden: boolean): void {
    const { sessionId, clientSessionStartedAt } = this.state;
    const body: HideFromContinueRequest = { sessionId, clientSessionStartedAt };
    const path = getHiddenFlagPath(item);
    this.dependencies.pendingWrites.enqueue({
      type: "continue-visibility",
      payload: isHidden ? { method: "PUT", path, body } : { method: "DELETE", path },
      description: isHidden ? `Remove “${item.title}” from Continue` : `Put “${item.title}” back in Continue`,
      coalescingKey: path,
    });
  }

  dismissAdoption(): void {
    if (this.state.positionBeforeAdoption) this.saveState({ ...this.state, positionBeforeAdoption: null });
  }

  /** Reconciles with the server's record. Without an answer, the session carries on from its own. */
  async checkServer(item: ProgressItem): Promise<void> {
    try {
      this.reconcile(item, await this.dependencies.client.get(`/api/progress/${item.id}`, progressSchema));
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
    this.events.emit({ type: "jumped", shouldPause: isConflict });
  }

  private addHistoryEntry(item: Pick<ProgressItem, "id">, entryId: string): void {
    const body: HistoryWrite = { ...this.state.position, sequenceNumber: this.state.sequenceNumber + 1 };
    this.dependencies.pendingWrites.enqueue({
      type: "progress-history",
      payload: { method: "PUT", path: `/api/progress/${item.id}/history/${entryId}`, body },
      description: "Keep an earlier position",
      expectedStatuses: [404],
    });
  }

  private saveState(state: SessionState): void {
    this.currentState = state;
    writeJson(this.dependencies.storage, this.storageKey, state);
    this.onChange();
  }
}

export function getHiddenFlagPath(item: Pick<ProgressItem, "id">): string {
  return `/api/progress/${item.id}/hidden`;
}
