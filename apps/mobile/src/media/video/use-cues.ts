import { useEffect, useState } from "react";
import type { ApiClient } from "../../api/client";
import { useAccount } from "../../data/account-provider";
import { parseCues, type Cue } from "./webvtt";

const FIRST_RETRY_DELAY_MS = 2_000;

/** Not through the API client, whose timeout is too short: the server may read a whole file to extract a track. */
async function fetchCues(client: ApiClient, path: string): Promise<Cue[] | null> {
  const response = await fetch(await client.resolveUrl(path), { credentials: "omit" });
  if (response.status >= 500) throw new Error(`The subtitle request returned status ${response.status}`);
  if (!response.ok) return null;
  const bytes = await response.arrayBuffer();
  // On Android, `arrayBuffer` resolves with a partial body when the connection ends midway.
  if (bytes.byteLength < Number(response.headers.get("content-length"))) {
    throw new Error("The subtitle response is shorter than its Content-Length");
  }
  return parseCues(new TextDecoder().decode(bytes));
}

/** Undefined while loading, which includes retries, and null for an unreadable track. Key the component by `path`. */
export function useCues(path: string, isDownloaded: boolean): Cue[] | null | undefined {
  const { client, downloads } = useAccount();
  const files = isDownloaded ? downloads?.directory.files : undefined;
  const [cues, setCues] = useState<Cue[] | null>();
  const [failureCount, setFailureCount] = useState(0);
  useEffect(() => {
    if (files)
      return void files
        .readText(path)
        .then(parseCues)
        .then(setCues, () => setCues(null));
    const loadCues = (): void =>
      void fetchCues(client, path).then(setCues, () => setFailureCount(failureCount + 1));
    const timer = setTimeout(loadCues, FIRST_RETRY_DELAY_MS * (2 ** failureCount - 1));
    return () => clearTimeout(timer);
  }, [client, files, path, failureCount]);
  return cues;
}
