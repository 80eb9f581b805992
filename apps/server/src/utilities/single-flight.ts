/** Calls `start`, unless a call with the same `key` is pending; then it returns that call's promise. */
export type SingleFlight<Result> = (key: string, start: () => Promise<Result>) => Promise<Result>;

/** No result is kept: once a promise settles, the next call with its key starts again. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, start) => {
    const result = pendingResults.get(key) ?? start().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
