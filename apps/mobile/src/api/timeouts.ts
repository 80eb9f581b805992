/** Timers that can also be fired by hand, since Android stops JavaScript timers in the background. */
export class Timeouts {
  private readonly deadlines = new Map<() => void, number>();

  /** Returns the function that cancels it. */
  start(delayMs: number, onTimeout: () => void): () => void {
    const cancel = (): void => {
      clearTimeout(timer);
      this.deadlines.delete(expire);
    };
    const expire = (): void => {
      cancel();
      onTimeout();
    };
    const timer = setTimeout(expire, delayMs);
    this.deadlines.set(expire, Date.now() + delayMs);
    return cancel;
  }

  fireOverdue(): void {
    for (const [expire, deadlineMs] of this.deadlines) if (Date.now() > deadlineMs) expire();
  }
}
