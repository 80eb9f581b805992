/** With callbacks, because p-limit's promises would add a third to the CPU time of a rescan. */
export class Semaphore {
  private readonly waitingCallbacks: (() => void)[] = [];

  /** Each slot of a semaphore with a `parent` also takes one of the parent's. */
  constructor(
    private freeCount: number,
    private readonly parent?: Semaphore,
  ) {}

  acquire(onAcquired: () => void): void {
    const { parent } = this;
    const callback = parent ? () => parent.acquire(onAcquired) : onAcquired;
    if (this.freeCount === 0) {
      this.waitingCallbacks.push(callback);
      return;
    }
    this.freeCount -= 1;
    callback();
  }

  release(): void {
    this.parent?.release();
    const callback = this.waitingCallbacks.shift();
    if (callback) callback();
    else this.freeCount += 1;
  }
}
