import { useStore } from "jotai";
import { useEffect } from "react";
import type { Store } from "../../data/storage";
import { usePlatform } from "../../platform/context";
import { AudioEngine } from "./audio-engine";

const engines = new WeakMap<Store, AudioEngine>();

export function useAudioEngine(): AudioEngine {
  const store = useStore();
  const platform = usePlatform();
  const engine = engines.get(store) ?? new AudioEngine(store, platform);
  engines.set(store, engine);
  return engine;
}

/** Runs the engine. Render it once, above the router. */
export function AudioHost(): null {
  const engine = useAudioEngine();
  useEffect(() => engine.start(), [engine]);
  return null;
}

/** Pauses music or an audiobook when the calling component mounts, as a video player must. */
export function usePauseAudio(): void {
  const engine = useAudioEngine();
  useEffect(() => engine.pause(), [engine]);
}
