import { Semaphore } from "./semaphore";
import { THREAD_LIMITS } from "./thread-pool";

const SLOW_CALL_MS = 500;

/** Has the shape of a system call's error, so that no caller takes it for a damaged file. */
export class VolumeTimeoutError extends Error {
  readonly code = "ETIMEDOUT";
  readonly syscall = "access";

  constructor(readonly directory: string) {
    super(`${directory} isn't responding. Check its disk or its network mount.`);
  }
}

/**
 * A circuit breaker for the file system calls below one directory. A blocked call can't be cancelled, so it keeps
 * its thread, and the breaker stays open until it has returned.
 */
export class Volume {
  state: "responsive" | "slow" | "unresponsive" = "responsive";
  /** Each is called once, when the volume becomes unresponsive. */
  readonly timeoutListeners = new Set<(error: VolumeTimeoutError) => void>();
  /** Oldest first. */
  private readonly runningCalls = new Set<{ startTimeMs: number }>();
  private readonly ownThreads = new Semaphore(THREAD_LIMITS.volume);

  constructor(
    readonly directory: string,
    /** Undefined for the mount on "/", and on a system without a mount table. */
    readonly mountId: string | undefined,
    /** Waiting for one of these counts toward the timeout. */
    private readonly sharedThreads: Semaphore,
  ) {}

  get isUnresponsive(): boolean {
    return this.state === "unresponsive";
  }

  get hasRunningCalls(): boolean {
    return this.runningCalls.size > 0;
  }

  assertResponsive(): void {
    if (this.isUnresponsive) throw new VolumeTimeoutError(this.directory);
  }

  /** `discardResult` gets a result that arrives after the returned promise was rejected. */
  runCall<Result>(call: () => Promise<Result>, discardResult?: (result: Result) => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.assertResponsive();
      this.timeoutListeners.add(reject);
      this.queueCall(async () => {
        if (!this.timeoutListeners.has(reject)) return;
        try {
          const result = await call();
          if (this.timeoutListeners.delete(reject)) resolve(result);
          else discardResult?.(result);
        } catch (error) {
          this.timeoutListeners.delete(reject);
          reject(error instanceof Error ? error : new Error(String(error)));
        }
      });
    });
  }

  /** Also while the volume is unresponsive, for a call that must run eventually, such as `close`. Ignores its error. */
  queueCall(call: () => Promise<void>): void {
    this.ownThreads.acquire(() => {
      const runningCall = { startTimeMs: performance.now() };
      this.runningCalls.add(runningCall);
      const releaseThread = (): void => {
        this.runningCalls.delete(runningCall);
        this.sharedThreads.release();
        this.ownThreads.release();
      };
      this.sharedThreads.acquire(() => void call().then(releaseThread, releaseThread));
    });
  }

  /** Opens the breaker if a call has run for longer than `timeoutMs`, and closes it otherwise. */
  updateState(timeoutMs: number): void {
    const [oldestCall] = this.runningCalls;
    const durationMs = oldestCall ? performance.now() - oldestCall.startTimeMs : 0;
    if (durationMs <= timeoutMs) {
      this.state = durationMs > SLOW_CALL_MS ? "slow" : "responsive";
      return;
    }
    this.state = "unresponsive";
    for (const listener of this.timeoutListeners) listener(new VolumeTimeoutError(this.directory));
    this.timeoutListeners.clear();
  }
}
