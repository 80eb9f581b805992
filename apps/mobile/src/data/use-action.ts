import { useState } from "react";
import { getErrorMessage } from "../api/errors";

interface Action {
  run: () => void;
  isRunning: boolean;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | null;
}

/** The state of a button that waits for the server. */
export function useAction(action: () => Promise<unknown>): Action {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction(): void {
    setIsRunning(true);
    setErrorMessage(null);
    action()
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsRunning(false));
  }

  return { run: runAction, isRunning, errorMessage };
}
