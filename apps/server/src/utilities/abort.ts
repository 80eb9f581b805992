/** Settles as `work` does, or rejects with the reason of `abortSignal` as soon as that fires. `work` continues. */
export function raceWithAbort<Result>(work: Promise<Result>, abortSignal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithReason = (): void => reject(abortSignal.reason as Error);
    if (abortSignal.aborted) rejectWithReason();
    abortSignal.addEventListener("abort", rejectWithReason);
    void work.then(resolve, reject).finally(() => abortSignal.removeEventListener("abort", rejectWithReason));
  });
}
