import { useState } from "react";
import { useIsOffline } from "../../data/account-provider";

type ImageKey = string | undefined;

interface ImageFailures {
  failedKeys: ImageKey[];
  addFailure: (key: ImageKey) => void;
}

/** Forgets its failures when reachability or `isCurrent` changes, so that those images load again. */
export function useImageFailures(isCurrent: boolean): ImageFailures {
  const attemptKey = `${useIsOffline()}/${isCurrent}`;
  const [attempt, setAttempt] = useState({ attemptKey, failedKeys: [] as ImageKey[] });
  if (attempt.attemptKey !== attemptKey) setAttempt({ attemptKey, failedKeys: [] });
  return {
    failedKeys: attempt.failedKeys,
    addFailure: (key) => setAttempt({ attemptKey, failedKeys: [...attempt.failedKeys, key] }),
  };
}
