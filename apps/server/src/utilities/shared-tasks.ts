/** As `SingleFlight`, but the signal that `start` gets fires once the `abortSignal` of every caller has. */
export type SharedTasks<Result> = (
  key: string,
  abortSignal: AbortSignal,
  start: (abortSignal: AbortSignal) => Promise<Result>,
) => Promise<Result>;

interface Task<Result> {
  result: Promise<Result>;
  cancellation: AbortController;
  callerCount: number;
}

export function createSharedTasks<Result>(): SharedTasks<Result> {
  const tasks = new Map<string, Task<Result>>();

  function startTask(key: string, start: (abortSignal: AbortSignal) => Promise<Result>): Task<Result> {
    const cancellation = new AbortController();
    const result = start(cancellation.signal).finally(() => {
      if (!cancellation.signal.aborted) tasks.delete(key);
    });
    const task = { result, cancellation, callerCount: 0 };
    tasks.set(key, task);
    return task;
  }

  return async (key, abortSignal, start) => {
    abortSignal.throwIfAborted();
    const task = tasks.get(key) ?? startTask(key, start);
    const removeCaller = (): void => {
      task.callerCount -= 1;
      if (task.callerCount > 0) return;
      tasks.delete(key);
      task.cancellation.abort(abortSignal.reason);
    };
    task.callerCount += 1;
    abortSignal.addEventListener("abort", removeCaller);
    return task.result.finally(() => abortSignal.removeEventListener("abort", removeCaller));
  };
}
