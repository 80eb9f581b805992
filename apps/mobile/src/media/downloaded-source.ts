import type { Item } from "@mantel/contract/items";
import { getItem } from "../api/items";
import type { AccountStores } from "../data/account-stores";
import type { DownloadEntry, DownloadManifest } from "../data/downloads/download-index";
import type { MediaChoices, MediaSource } from "./resolve-media-source";
import { findVersion, isSameEdition } from "./video/video-start";

/** After this long without the server's record, a file on disk starts at the stored position. A later one is adopted. */
const SERVER_CHECK_TIMEOUT_MS = 1000;

type Playback = NonNullable<DownloadManifest["playback"]>;

/** For an item that needs no server, so that a silent one doesn't delay it. */
export function limitServerCheck(serverCheck: Promise<unknown>): Promise<unknown> {
  return Promise.race([serverCheck, new Promise((resolve) => setTimeout(resolve, SERVER_CHECK_TIMEOUT_MS))]);
}

export function waitForPosition(
  { downloads }: AccountStores,
  item: Item,
  ready: Promise<unknown>,
): Promise<unknown> {
  return downloads?.isComplete(item.id) ? limitServerCheck(ready) : ready;
}

/** Whether the download has what the viewer chose. Another encoding of the chosen edition stands in for it. */
function satisfiesChoices(
  { responses }: AccountStores,
  { itemId, quality }: DownloadEntry,
  playback: Playback,
  choices: MediaChoices,
): boolean {
  const detail = choices.versionId === undefined ? undefined : responses.get(getItem(itemId));
  const chosenVersion = detail && findVersion(detail, choices.versionId);
  const ownVersion = detail?.versions.find(({ id }) => id === playback.versionId);
  const isOtherEdition = chosenVersion && ownVersion && !isSameEdition(chosenVersion, ownVersion);
  return (
    !isOtherEdition &&
    !choices.forceTranscode &&
    (choices.quality ?? quality) === quality &&
    (choices.audioTrack ?? playback.audioTrack) === playback.audioTrack &&
    (typeof choices.subtitleTrack !== "number" ||
      playback.subtitleTracks.some(({ index }) => index === choices.subtitleTrack))
  );
}

/** Null unless the item is downloaded. While the server is reachable, a choice that the download lacks gives null too. */
export async function resolveDownloadedSource(
  stores: AccountStores,
  itemId: string,
  choices: MediaChoices,
): Promise<MediaSource | null> {
  const { store, isOfflineAtom, downloads, responses } = stores;
  const download = await downloads?.openDownload(itemId);
  const playback = download?.manifest.playback;
  if (!downloads || !download || !playback) return null;
  const { entry, manifest } = download;
  const isOnlySource = store.get(isOfflineAtom) && !choices.forceTranscode;
  if (!isOnlySource && !satisfiesChoices(stores, entry, playback, choices)) return null;

  const { directory } = downloads;
  const parts = manifest.files
    .filter(({ role }) => role === "media")
    .map(async (file) => ({
      id: file.partId,
      uri: await directory.files.resolveUri(directory.getPath(entry.groupId, file)),
      mode: "direct" as const,
      startMs: file.startMs ?? 0,
    }));
  const resolvedParts = await Promise.all(parts);
  const release = downloads.retainForPlayback(itemId);
  return {
    ...playback,
    quality: entry.quality,
    baseUrl: null,
    resolvedAtMs: Date.now(),
    parts: resolvedParts,
    subtitleTracks: playback.subtitleTracks.map((track) => {
      const file = manifest.files.find(({ trackIndex }) => trackIndex === track.index);
      return { ...track, url: file && directory.getPath(entry.groupId, file) };
    }),
    chapters: responses.get(getItem(itemId))?.chapters ?? [],
    seekPreviews: null,
    release: () => Promise.resolve(release()),
  };
}
