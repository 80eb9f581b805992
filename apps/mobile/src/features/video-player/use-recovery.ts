import type { PlaybackSession } from "@mantel/contract/playback";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useIsOffline } from "../../data/account-provider";
import { usePreference } from "../../data/use-preference";
import { chooseRecovery, type FailureRecord, type PlayerFailure } from "./recovery";
import { addUndecodableFormat, UNDECODABLE_FORMATS } from "./undecodable-formats";
import type { VideoStream } from "./use-playback-session";
import type { VideoPlayback } from "./use-video-playback";

/** Keeps playback going after a player's failure or an outage. `hasFailed` means that only Retry is left. */
export function useRecovery(
  playback: VideoPlayback,
  stream: VideoStream,
): { hasFailed: boolean; retryPlayback: () => void } {
  const [undecodableFormats, setUndecodableFormats] = usePreference(UNDECODABLE_FORMATS);
  const [isUnplayable, setIsUnplayable] = useState(false);
  const isOffline = useIsOffline();
  const previousFailure = useRef<FailureRecord>(undefined);
  const hasPlayedOriginal = useRef(false);
  /** The stream that a transcode replaced. It is blamed only once the transcode plays. */
  const suspectedVideo = useRef<PlaybackSession["video"]>(null);
  const video = stream.session?.video ?? null;
  const isVideoReencoded = video?.reencoded ?? false;

  function retryPlayback(): void {
    previousFailure.current = undefined;
    setIsUnplayable(false);
    stream.reloadStream();
  }

  const handleFailure = useEffectEvent((failure: PlayerFailure) => {
    const record = { failure, positionMs: playback.getPositionMs(), timeMs: Date.now() };
    const recovery = chooseRecovery(record, previousFailure.current, isVideoReencoded);
    previousFailure.current = recovery === "reload" ? record : undefined;
    if (recovery === "reload") return stream.reloadStream();
    if (recovery === "fail") {
      playback.unload();
      return setIsUnplayable(true);
    }
    suspectedVideo.current = hasPlayedOriginal.current ? null : video;
    stream.reloadStream({ forceTranscode: true });
  });

  const handlePlaying = useEffectEvent(() => {
    hasPlayedOriginal.current ||= !isVideoReencoded;
    if (!suspectedVideo.current || !isVideoReencoded) return;
    setUndecodableFormats(addUndecodableFormat(undecodableFormats, suspectedVideo.current, Date.now()));
    suspectedVideo.current = null;
  });

  const handleReconnection = useEffectEvent(() => {
    if (stream.error !== undefined) retryPlayback();
  });

  useEffect(() => {
    if (playback.failure) handleFailure(playback.failure.cause);
  }, [playback.failure]);
  useEffect(() => {
    if (playback.state === "playing") handlePlaying();
  }, [playback.state]);
  useEffect(() => {
    if (!isOffline) handleReconnection();
  }, [isOffline]);

  return { hasFailed: isUnplayable || stream.error !== undefined, retryPlayback };
}
