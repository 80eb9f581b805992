import {
  createPosition,
  NO_RECORD_TIMESTAMP,
  progressSchema,
  type Position,
  type Progress,
} from "@mantel/contract/progress";
import { atom, type Atom, type Getter, type PrimitiveAtom } from "jotai";
import type { WriteResult } from "../pending-writes";
import { readJson } from "../storage";
import { isFinished } from "./completion";
import { getProgressRecordKey, isVideo, START_POSITION, type ProgressItem } from "./positions";
import { ProgressHandle, type ProgressListener } from "./progress-handle";
import { ProgressSession, type JumpReason, type ProgressDependencies } from "./progress-session";
import { pruneStoredSessions, recordSessionUse } from "./session-pruning";
import {
  createSessionState,
  getSessionKey,
  isCurrentRecord,
  SESSION_KEY_PREFIX,
  sessionStateSchema,
  shouldAdoptRecord,
  type SessionState,
} from "./session-state";

const UNSENT_RECORD = {
  sessionId: "",
  updatedAt: NO_RECORD_TIMESTAMP,
  clientSessionStartedAt: NO_RECORD_TIMESTAMP,
};

/** One account's progress on this device. See docs/progress.md for the rules. */
export class ProgressStore {
  /** By record key, as is `savedStateAtoms`. */
  private readonly sessions = new Map<string, ProgressSession>();
  private readonly savedStateAtoms = new Map<string, PrimitiveAtom<SessionState | null>>();

  constructor(private readonly dependencies: ProgressDependencies) {
    const { store, pendingWrites } = dependencies;
    pruneStoredSessions(dependencies);
    store.sub(pendingWrites.resultAtom, () => this.handleWriteResult(store.get(pendingWrites.resultAtom)));
  }

  /** Opens `item` for a player or a reader, which must close the handle. */
  open(item: ProgressItem, listener: ProgressListener): ProgressHandle {
    return new ProgressHandle(this.getSession(item), item, listener);
  }

  /** The item's session as of its last write, adoption or dismissed notice. A playback tick doesn't change it. */
  getStateAtom(item: ProgressItem): Atom<SessionState | null> {
    return this.getSavedStateAtom(getProgressRecordKey(item));
  }

  /** `item.progress` with this device's position, unless the device has none or that record is as new. */
  readCurrentProgress(get: Getter, item: ProgressItem): Progress | null {
    const state = get(this.getStateAtom(item));
    if (!state?.sequenceNumber && !state?.positionBeforeAdoption) return item.progress;
    const record = item.progress;
    if (record && (shouldAdoptRecord(state, record) || isCurrentRecord(state, record))) return record;
    return { ...UNSENT_RECORD, itemId: item.id, ...item.progress, ...state.position };
  }

  /** Moves open players and readers to a newer `record`. One that plays pauses, as its next write would be refused. */
  followRecord(recordKey: string, record: Progress): void {
    const session = this.sessions.get(recordKey);
    // A player that has just started adopts the record from its own check, and plays on.
    if (!session?.users.size || (session.isPlaying && session.isCheckingServer)) return;
    session.reconcile({ id: record.itemId }, record, { isConflict: session.isPlaying });
  }

  /** Writes the position of every open player and reader that has moved. */
  flush(): void {
    for (const { users } of this.sessions.values()) for (const user of users) user.flush();
  }

  dismissAdoption(item: ProgressItem): void {
    this.findSession(getProgressRecordKey(item))?.dismissAdoption();
  }

  /** Keeps the position, except that one which would still count as done can only be undone to the start. */
  setCompleted(item: ProgressItem, markedDone: boolean): Promise<Position> {
    return this.updatePosition(item, "restart", (previousPosition) => {
      const position = createPosition({ ...previousPosition, markedDone, completed: markedDone });
      const isDone = isVideo(item) ? position.completed : isFinished(item, position);
      return isDone && !markedDone ? START_POSITION : position;
    });
  }

  restorePosition(item: ProgressItem, position: Position): Promise<Position> {
    return this.updatePosition(item, "restore", () => createPosition(position));
  }

  setHiddenFromContinue(item: ProgressItem, isHidden: boolean): void {
    this.getSession(item).setHiddenFromContinue(item, isHidden);
  }

  /** Resolves with the position that was replaced. */
  private async updatePosition(
    item: ProgressItem,
    reason: JumpReason,
    getPosition: (position: Position) => Position,
  ): Promise<Position> {
    const session = this.getSession(item);
    if (!session.isOffline) await session.checkServer(item);
    const previousPosition = session.state.position;
    session.jumpTo(item, getPosition(previousPosition), reason, this);
    return previousPosition;
  }

  private handleWriteResult(result: WriteResult | null): void {
    const recordKey = result?.write.coalescingKey?.slice(SESSION_KEY_PREFIX.length);
    const record = progressSchema.safeParse(result?.body).data;
    if (result?.write.type !== "progress" || recordKey === undefined || !record) return;
    const session = this.findSession(recordKey);
    if (session) session.handleAnswer(record, { isConflict: result.error !== null });
    else this.dependencies.onRecord?.(recordKey, record);
  }

  private getSavedStateAtom(recordKey: string): PrimitiveAtom<SessionState | null> {
    const stateAtom =
      this.savedStateAtoms.get(recordKey) ??
      atom(readJson(this.dependencies.storage, getSessionKey(recordKey), sessionStateSchema) ?? null);
    this.savedStateAtoms.set(recordKey, stateAtom);
    return stateAtom;
  }

  private addSession(recordKey: string, state: SessionState): ProgressSession {
    const session = new ProgressSession(
      this.dependencies,
      recordKey,
      state,
      this.getSavedStateAtom(recordKey),
    );
    this.sessions.set(recordKey, session);
    return session;
  }

  private findSession(recordKey: string): ProgressSession | null {
    const savedState = this.dependencies.store.get(this.getSavedStateAtom(recordKey));
    return this.sessions.get(recordKey) ?? (savedState && this.addSession(recordKey, savedState));
  }

  /** The item's session, started from or reconciled with the record that `item` carries. */
  private getSession(item: ProgressItem): ProgressSession {
    const recordKey = getProgressRecordKey(item);
    recordSessionUse(this.dependencies.storage, getSessionKey(recordKey));
    const session =
      this.findSession(recordKey) ??
      this.addSession(recordKey, createSessionState(this.dependencies.createId(), item.progress));
    if (item.progress) session.reconcile(item, item.progress);
    return session;
  }
}
