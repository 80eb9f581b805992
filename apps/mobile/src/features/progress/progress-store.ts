import { COMPLETED_PERCENT, createPosition, progressSchema, type Position } from "@mantel/contract/progress";
import { createEmitter } from "../../api/emitter";
import type { WriteResult } from "../../api/pending-writes";
import { readJson } from "../../api/storage";
import { getProgressRecordKey, START_POSITION, type ProgressItem } from "./positions";
import { ProgressHandle, type ProgressListener } from "./progress-handle";
import { ProgressSession, type ProgressDependencies } from "./progress-session";
import {
  createSessionState,
  sessionStateSchema,
  shouldAdoptRecord,
  type SessionState,
} from "./session-state";
import { pruneStoredSessions, recordSessionUse, SESSION_KEY_PREFIX } from "./session-pruning";

const getStorageKey = (item: ProgressItem): string => SESSION_KEY_PREFIX + getProgressRecordKey(item);

/** One account's progress on this device. See docs/progress.md for the rules. */
export class ProgressStore {
  /** By storage key. Null caches the absence of a stored session. */
  private readonly sessions = new Map<string, ProgressSession | null>();
  private readonly changes = createEmitter();
  /** Notifies after each write, adoption and dismissed notice, not after a playback tick. */
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly dependencies: ProgressDependencies) {
    pruneStoredSessions(dependencies);
    dependencies.pendingWrites.subscribeToResults((result) => this.handleWriteResult(result));
  }

  /** Opens `item` for a player or a reader, which must close the handle. */
  open(item: ProgressItem, listener: ProgressListener): ProgressHandle {
    return new ProgressHandle(this.getSession(item), item, listener, this.dependencies.getTimeMs ?? Date.now);
  }

  /** This device's position, or null when it has none or `item.progress` is newer. */
  getLocalPosition(item: ProgressItem): Position | null {
    const state = this.findSession(getStorageKey(item))?.state;
    if (!state?.sequenceNumber && !state?.positionBeforeAdoption) return null;
    return item.progress && shouldAdoptRecord(state, item.progress) ? null : state.position;
  }

  /** Not null while "Continued from another device" is due. */
  getPositionBeforeAdoption(item: ProgressItem): Position | null {
    return this.findSession(getStorageKey(item))?.state.positionBeforeAdoption ?? null;
  }

  dismissAdoption(item: ProgressItem): void {
    this.findSession(getStorageKey(item))?.dismissAdoption();
  }

  /** Keeps the position, except that an item past `COMPLETED_PERCENT` can only be undone to its start. */
  setCompleted(item: ProgressItem, completed: boolean): Promise<Position> {
    return this.updatePosition(item, (position) =>
      !completed && position.percent >= COMPLETED_PERCENT ? START_POSITION : { ...position, completed },
    );
  }

  restorePosition(item: ProgressItem, position: Position): Promise<Position> {
    return this.updatePosition(item, () => createPosition(position));
  }

  setHiddenFromContinue(item: ProgressItem, isHidden: boolean): void {
    this.getSession(item).setHiddenFromContinue(item, isHidden);
  }

  /** Resolves with the position that was replaced. */
  private async updatePosition(
    item: ProgressItem,
    getPosition: (position: Position) => Position,
  ): Promise<Position> {
    const session = this.getSession(item);
    await session.checkServer(item);
    const previousPosition = session.state.position;
    session.jumpTo(item, getPosition(previousPosition), this);
    return previousPosition;
  }

  private handleWriteResult({ write, error, body }: WriteResult): void {
    if (write.type !== "progress" || write.coalescingKey === undefined) return;
    const record = progressSchema.safeParse(body).data;
    if (!record) return;
    const session = this.findSession(write.coalescingKey);
    session?.reconcile({ id: record.itemId }, record, { isConflict: error !== null });
  }

  private addSession(storageKey: string, state: SessionState): ProgressSession {
    const session = new ProgressSession(this.dependencies, storageKey, state, this.changes.emit);
    this.sessions.set(storageKey, session);
    return session;
  }

  private findSession(storageKey: string): ProgressSession | null {
    if (!this.sessions.has(storageKey)) {
      const state = readJson(this.dependencies.storage, storageKey, sessionStateSchema);
      if (state) this.addSession(storageKey, state);
      else this.sessions.set(storageKey, null);
    }
    return this.sessions.get(storageKey) ?? null;
  }

  /** The item's session, started from or reconciled with the record that `item` carries. */
  private getSession(item: ProgressItem): ProgressSession {
    const storageKey = getStorageKey(item);
    recordSessionUse(this.dependencies.storage, storageKey);
    const session =
      this.findSession(storageKey) ??
      this.addSession(storageKey, createSessionState(this.dependencies.createId(), item.progress));
    if (item.progress) session.reconcile(item, item.progress);
    return session;
  }
}

const stores = new WeakMap<ProgressDependencies, ProgressStore>();

/** The one store of a `Connection`. */
export function getProgressStore(connection: ProgressDependencies): ProgressStore {
  const store = stores.get(connection) ?? new ProgressStore(connection);
  stores.set(connection, store);
  return store;
}
