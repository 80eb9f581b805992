import type { Chapter, Item } from "@mantel/contract/items";
import type { PlaybackMode, PlaybackRequest, PlaybackSession, SeekPreviews } from "@mantel/contract/playback";
import { getItem } from "../api/items";
import { deletePlaybackSession, postPlayback } from "../api/playback";
import type { AccountStores } from "../data/account-stores";
import {
  AUDIO_LANGUAGE,
  AWAY_QUALITY,
  CELLULAR_QUALITY,
  getQualityLimits,
  isVideoKind,
  SUBTITLE_LANGUAGE,
  type Quality,
} from "../data/playback-preferences";
import { findDownloadedImage } from "../data/downloads/downloaded-images";
import { platformAtom } from "../data/saved-servers";
import { resolveDownloadedSource } from "./downloaded-source";
import { resolveReadingSource, type ReadingSource } from "./reading/resolve-reading-source";
import { restrictProfile, UNDECODABLE_FORMATS } from "./undecodable-formats";

const LOCK_SCREEN_ARTWORK_WIDTH = 720;
/** Half the lifetime of a signed URL, so that a source which is resumed lasts to its end. */
const RENEWAL_AGE_MS = 12 * 60 * 60_000;

type ChoiceField = "versionId" | "audioTrack" | "subtitleTrack" | "forceTranscode" | "startPositionMs";
/** An absent field follows the account's preferences. */
export type MediaChoices = Pick<PlaybackRequest, ChoiceField> & { quality?: Quality };

/** What a player needs for one item. A part's `uri` is absolute. What is requested later, such as subtitles, is relative. */
export interface MediaSource extends Omit<PlaybackSession, "id" | "streamUrl" | "parts" | "seekPreviews"> {
  quality: Quality;
  /** The address in each part's `uri`. Null for a download, whose subtitles' URLs are paths in `DownloadFiles`. */
  baseUrl: string | null;
  resolvedAtMs: number;
  /** In timeline order. Only an audiobook has several. `uri` is an HLS playlist unless `mode` is direct. */
  parts: { id?: string; uri: string; mode: PlaybackMode; startMs: number }[];
  chapters: Chapter[];
  seekPreviews: (Omit<SeekPreviews, "url"> & { getSheetPath: (sheetIndex: number) => string }) | null;
  /** Call it once the player has unloaded the parts. It never rejects. */
  release: () => Promise<void>;
}

export function getDefaultQuality(
  { store, addressAtom, preferences }: AccountStores,
  isCellular: boolean,
): Quality {
  if (isCellular) return preferences.get(CELLULAR_QUALITY);
  return store.get(addressAtom).isHome ? "original" : preferences.get(AWAY_QUALITY);
}

/** Whether a player must stop using `source`, for its address or for its age. */
export function isSourceOutdated({ store, addressAtom }: AccountStores, source: MediaSource): boolean {
  if (source.baseUrl === null) return false;
  const { url, trust } = store.get(addressAtom);
  return source.baseUrl !== url || trust === "untrusted" || Date.now() - source.resolvedAtMs > RENEWAL_AGE_MS;
}

function createRequest(
  stores: AccountStores,
  itemId: string,
  quality: Quality,
  choices: MediaChoices,
): PlaybackRequest {
  const { store, items, responses, preferences } = stores;
  const { deviceProfile } = store.get(platformAtom);
  const kind = items.get(itemId)?.kind ?? "track";
  const limits = getQualityLimits(kind, quality);
  if (!isVideoKind(kind)) return { ...choices, ...limits, profile: deviceProfile };

  const allVersions = responses.get(getItem(itemId))?.versions ?? [];
  const versions = allVersions.filter(({ id }) => !choices.versionId || id === choices.versionId);
  const profile = restrictProfile(deviceProfile, versions, preferences.get(UNDECODABLE_FORMATS), Date.now());
  return {
    ...choices,
    profile,
    audioLanguage: preferences.get(AUDIO_LANGUAGE),
    subtitleLanguage: preferences.get(SUBTITLE_LANGUAGE),
    ...limits,
  };
}

/** Opens a playback session on the server. The chapters and versions are those of the item's stored detail. */
async function resolvePlaybackSource(
  stores: AccountStores,
  itemId: string,
  { quality: chosenQuality, ...choices }: MediaChoices,
): Promise<MediaSource> {
  const { store, client, items, responses } = stores;
  const { isCellular } = await store.get(platformAtom).network.getState();
  const baseUrl = await client.resolveUrl("");
  const quality = chosenQuality ?? getDefaultQuality(stores, isCellular);
  const request = createRequest(stores, itemId, quality, choices);
  const [{ id, streamUrl, seekPreviews, ...session }] = await Promise.all([
    client.send(postPlayback(itemId, request)),
    // A book can start from a card, and a stored detail's chapters may predate a change of its files.
    items.get(itemId)?.kind === "audiobook" && responses.fetch(getItem(itemId)),
  ]);
  const parts = session.parts ?? [{ id: session.versionId, mode: session.mode, streamUrl, startMs: 0 }];
  return {
    ...session,
    quality,
    baseUrl,
    resolvedAtMs: Date.now(),
    parts: parts.map(({ streamUrl: path, ...part }) => ({ ...part, uri: baseUrl + path })),
    chapters: responses.get(getItem(itemId))?.chapters ?? [],
    seekPreviews: seekPreviews && {
      ...seekPreviews,
      getSheetPath: (sheetIndex) => `${seekPreviews.url}&sheet=${sheetIndex}`,
    },
    async release() {
      if (!session.video && parts.every(({ mode }) => mode === "direct")) return;
      // The server also ends an idle stream, so a failure needs no handling.
      await client.send(deletePlaybackSession(id)).catch(() => {});
    },
  };
}

/** The one way to an item's media: a book's text or pages without `choices`, and a player's parts with them. */
export function resolveMediaSource(stores: AccountStores, itemId: string): Promise<ReadingSource>;
export function resolveMediaSource(
  stores: AccountStores,
  itemId: string,
  choices: MediaChoices,
): Promise<MediaSource>;
export function resolveMediaSource(
  stores: AccountStores,
  itemId: string,
  choices?: MediaChoices,
): Promise<unknown> {
  if (!choices) return resolveReadingSource(stores, itemId, stores.store.get(platformAtom));
  return resolveDownloadedSource(stores, itemId, choices).then(
    (source) => source ?? resolvePlaybackSource(stores, itemId, choices),
  );
}

/**
 * Separate from the source, because the lock screen shows an item before its source has resolved. The system requests
 * the URL itself, so an address that isn't trusted gets none, except `shownUrl` while it is being checked.
 */
export function resolveLockScreenArtwork(
  { store, addressAtom, downloads }: AccountStores,
  item: Item,
  shownUrl: string | undefined,
): string | undefined {
  const { artworkUrl } = item;
  if (!artworkUrl) return undefined;
  const downloadedPath = downloads && findDownloadedImage(downloads, item, "artwork");
  const downloadedUri = downloadedPath && downloads.directory.files.getUri(downloadedPath);
  if (downloadedUri) return downloadedUri;
  const { url: baseUrl, trust } = store.get(addressAtom);
  const url = `${baseUrl}${artworkUrl}&width=${LOCK_SCREEN_ARTWORK_WIDTH}`;
  return trust === "trusted" || (trust === "unconfirmed" && url === shownUrl) ? url : undefined;
}
