import useSWRImmutable from "swr/immutable";
import { useAccount } from "../../../data/account-provider";
import { parseCues, type Cue } from "./webvtt";

/**
 * Not through the API client, whose timeout is too short: the server may read a whole file to extract a
 * track. Resolves with null when the server can't read the track.
 */
async function fetchCues(url: string): Promise<Cue[] | null> {
  const response = await fetch(url, { credentials: "omit" });
  if (response.status >= 500) throw new Error(`The subtitle request returned status ${response.status}`);
  return response.ok ? parseCues(await response.text()) : null;
}

/** Undefined while loading, which includes SWR's retries, and null for an unreadable track. */
export function useCues(path: string): Cue[] | null | undefined {
  const { client } = useAccount();
  return useSWRImmutable(client.resolveUrl(path), fetchCues, {
    shouldRetryOnError: true,
    errorRetryInterval: 2_000,
    revalidateOnMount: true,
  }).data;
}
