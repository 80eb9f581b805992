import { useSegments } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { nowPlayingAtom } from "../media/audio/audio-state";
import { useAudioEngine } from "../media/audio/use-audio-engine";
import { useRemote } from "../platform/context";

/** The segments of the routes that use the key for their own playback. */
const OWN_PLAYBACK_SEGMENTS = ["watch", "(panels)", "photos"];

/** Makes the remote's play/pause key control music and audiobooks while the viewer browses. */
export function usePlayPauseKey(): void {
  const remote = useRemote();
  const engine = useAudioEngine();
  const hasAudio = useAtomValue(nowPlayingAtom) !== null;
  const segments: string[] = useSegments();
  const isEnabled = hasAudio && !segments.some((segment) => OWN_PLAYBACK_SEGMENTS.includes(segment));
  useEffect(
    () =>
      isEnabled ? remote.addKeyListener((key) => key === "playPause" && engine.togglePlayback()) : undefined,
    [remote, engine, isEnabled],
  );
}
