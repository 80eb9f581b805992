import pLimit from "p-limit";
import { Piscina } from "piscina";
import { runExternalRead } from "../storage/external-reads";
import { LIMITS, UnreadableFileError } from "./limits";
import type { DecodeTasks } from "./worker/decode-worker";

const THREAD_COUNT = 2;
/** WebAssembly memory never shrinks, so idle threads end. */
const IDLE_TIMEOUT_MS = 10_000;

/** Queues outside the pool, so that a task's timeout doesn't count its wait. */
const limitConcurrency = pLimit(THREAD_COUNT);
const pool = new Piscina({
  filename: new URL("./decode-worker.mjs", import.meta.url).href,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
});

/**
 * Runs CPU-bound decoding off the main thread. A task past the timeout is ended with its thread.
 * `abortSignal` drops a task that hasn't started.
 */
export async function runDecodeTask<Name extends keyof DecodeTasks>(
  name: Name,
  input: Parameters<DecodeTasks[Name]>[0],
  abortSignal?: AbortSignal,
): Promise<Awaited<ReturnType<DecodeTasks[Name]>>> {
  async function runTask(volumeTimeoutSignal: AbortSignal): Promise<unknown> {
    const signal = AbortSignal.timeout(LIMITS.decodeTimeoutMs);
    try {
      return await pool.run({ name, input }, { signal: AbortSignal.any([signal, volumeTimeoutSignal]) });
    } catch (error) {
      if (signal.aborted) throw new Error(`${name} took over ${LIMITS.decodeTimeoutMs} ms`, { cause: error });
      const systemError = (error as { cause?: NodeJS.ErrnoException }).cause;
      if (systemError?.syscall) throw Object.assign(error as Error, systemError);
      // An error loses its class between threads.
      throw new UnreadableFileError(error instanceof Error ? error.message : String(error), { cause: error });
    }
  }
  const result = await runExternalRead(input.path, runTask, { limit: limitConcurrency, abortSignal });
  return result as Awaited<ReturnType<DecodeTasks[Name]>>;
}
