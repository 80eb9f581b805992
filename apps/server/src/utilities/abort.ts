/** Rejects when `signal` fires, also if the code behind `promise` ignores the signal. */
export function raceWithSignal<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithReason = (): void => reject(signal.reason as Error);
    if (signal.aborted) rejectWithReason();
    signal.addEventListener("abort", rejectWithReason);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", rejectWithReason));
  });
}
