import pLimit, { type LimitFunction } from "p-limit";

/** Rejects without calling `run` if `abortSignal` has fired by the call's turn. */
export type KeyedLimit = <Result>(
  key: string,
  abortSignal: AbortSignal,
  run: () => Promise<Result>,
) => Promise<Result>;

/** Runs at most `concurrency` calls per key at a time. Keys are never removed, so they must be few. */
export function createKeyedLimit(concurrency: number): KeyedLimit {
  const limits = new Map<string, LimitFunction>();
  return (key, abortSignal, run) => {
    const limit = limits.get(key) ?? pLimit(concurrency);
    limits.set(key, limit);
    return limit(() => {
      abortSignal.throwIfAborted();
      return run();
    });
  };
}
