import type { PlaybackSession } from "@mantel/contract/playback";
import { useEffect, useState } from "react";
import { requestPlayback } from "../../api/playback";
import { useConnection } from "../../api/session";
import { usePlatform } from "../../platform/context";

interface PlaybackSessionResult {
  session?: PlaybackSession;
  error?: unknown;
}

/** The server's playback decision. `retry` asks again, which also reloads the stream. */
export function usePlaybackSession(
  itemId: string,
  versionId: string | undefined,
): PlaybackSessionResult & { retry: () => void } {
  const { client } = useConnection();
  const { deviceProfile } = usePlatform();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<PlaybackSessionResult>({});

  useEffect(() => {
    let isCurrent = true;
    requestPlayback(client, itemId, { profile: deviceProfile, versionId }).then(
      (session) => isCurrent && setResult({ session }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, itemId, versionId, deviceProfile, attemptCount]);

  function retry(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...result, retry };
}
