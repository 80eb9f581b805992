import type { ItemDetail } from "@mantel/contract/items";
import type { PlaybackSession, SubtitleTrack } from "@mantel/contract/playback";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { deletePlaybackSession, postPlayback } from "../../api/playback";
import { useAccount } from "../../data/account-provider";
import type { Quality } from "../../data/playback-preferences";
import { useStreamRequest, type StreamChoices } from "./use-stream-request";
import type { VideoPlayback } from "./use-video-playback";

export interface VideoStream {
  /** The latest decision. It stays while its successor loads. */
  session: PlaybackSession | undefined;
  /** The error of the latest request. */
  error: unknown;
  choices: StreamChoices;
  quality: Quality | undefined;
  subtitle: SubtitleTrack | undefined;
  /** Ends the session and continues at the same position in a new one. */
  reloadStream: (changes?: StreamChoices) => void;
  selectAudio: (index: number) => void;
  selectSubtitle: (track: SubtitleTrack | undefined) => void;
  selectQuality: (quality: Quality) => void;
}

function isBurnedIn(track: SubtitleTrack | undefined): boolean {
  return track !== undefined && track.url === undefined;
}

/** Asks the server how to play `item` and loads the answer into `playback`. One session is open at a time. */
export function usePlaybackSession(
  item: ItemDetail,
  versionId: string | undefined,
  playback: VideoPlayback,
): VideoStream {
  const { client } = useAccount();
  const [choices, setChoices] = useState<StreamChoices>({ versionId });
  const [reloadCount, setReloadCount] = useState(0);
  const [session, setSession] = useState<PlaybackSession>();
  const [error, setError] = useState<unknown>();
  const { quality, createRequest } = useStreamRequest(item, choices);
  const previousSessionEnd = useRef<Promise<unknown>>(Promise.resolve());

  const openSession = useEffectEvent(async (signal: AbortSignal) => {
    playback.unload();
    setError(undefined);
    await previousSessionEnd.current;
    const startPositionMs = await playback.resolveStartPositionMs();
    if (signal.aborted) return undefined;
    const openedSession = await client.send(postPlayback(item.id, createRequest(startPositionMs)));
    if (!signal.aborted) {
      setSession(openedSession);
      void playback.load(openedSession, signal);
    }
    return openedSession;
  });

  useEffect(() => {
    if (!playback.progress || !quality) return;
    const controller = new AbortController();
    const opening = openSession(controller.signal);
    opening.catch((requestError: unknown) => !controller.signal.aborted && setError(requestError));
    return () => {
      controller.abort();
      // When this request is lost, the server stops the idle stream by itself.
      previousSessionEnd.current = opening
        .then((openedSession) => openedSession && client.send(deletePlaybackSession(openedSession.id)))
        .catch(() => undefined);
    };
  }, [client, playback.progress, quality, reloadCount]);

  function applyChoices(changes: StreamChoices): void {
    setChoices((current) => ({ ...current, ...changes }));
  }

  function reloadStream(changes: StreamChoices = {}): void {
    applyChoices(changes);
    setReloadCount((count) => count + 1);
  }

  const subtitleIndex = choices.subtitleTrack === undefined ? session?.subtitleTrack : choices.subtitleTrack;
  const subtitle = session?.subtitleTracks.find(({ index }) => index === subtitleIndex);

  return {
    session,
    error,
    choices,
    quality,
    subtitle,
    reloadStream,
    // A track's index belongs to one version, so choosing a track fixes the version.
    selectAudio(index) {
      if (index !== (choices.audioTrack ?? session?.audioTrack)) {
        reloadStream({ audioTrack: index, versionId: session?.versionId });
      }
    },
    selectSubtitle(track) {
      if (track === subtitle) return;
      applyChoices(
        track ? { subtitleTrack: track.index, versionId: session?.versionId } : { subtitleTrack: null },
      );
      if (isBurnedIn(track) || isBurnedIn(subtitle)) reloadStream();
    },
    selectQuality: (selectedQuality) => applyChoices({ quality: selectedQuality }),
  };
}
