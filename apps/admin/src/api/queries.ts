import { useState } from "react";
import useSWR, { mutate, type SWRConfiguration, type SWRResponse } from "swr";
import { sendRequest, type ApiError } from "./client";

const QUERY_TIMEOUT_MS = 30_000;
export const ACCOUNT_PATH = "/api/account";

export type Query<Data> = SWRResponse<Data, ApiError>;

export function useQuery<Data>(path: string | null, options?: SWRConfiguration<Data, ApiError>): Query<Data> {
  return useSWR<Data, ApiError>(
    path,
    (key: string) => sendRequest<Data>("GET", key, undefined, QUERY_TIMEOUT_MS),
    {
      // An ended session shows the sign-in form in place of every page.
      onError: (error, key) => void (error.status === 401 && key !== ACCOUNT_PATH && mutate(ACCOUNT_PATH)),
      shouldRetryOnError: (error) => error.status === 0 || error.status >= 500,
      ...options,
    },
  );
}

export async function refreshQueries(): Promise<void> {
  await mutate(() => true);
}

export interface Action {
  /** Runs a change, then refreshes what is on screen. Resolves with whether it succeeded. */
  run: (change: () => Promise<unknown>) => Promise<boolean>;
  isPending: boolean;
  error: ApiError | undefined;
}

export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, "run">>({ isPending: false, error: undefined });

  async function runChange(change: () => Promise<unknown>): Promise<boolean> {
    setState({ isPending: true, error: undefined });
    const error = await change().then(
      () => undefined,
      (failure: ApiError) => failure,
    );
    await refreshQueries();
    setState({ isPending: false, error });
    return error === undefined;
  }
  return { ...state, run: runChange };
}
