import { atom, useAtomValue } from "jotai";
import type { AudioEngine } from "./audio-engine";

/** Set once, when the app's store is created. */
export const audioEngineAtom = atom<AudioEngine | null>(null);

export function useAudioEngine(): AudioEngine {
  const engine = useAtomValue(audioEngineAtom);
  if (!engine) throw new Error("useAudioEngine requires a store from createAppStore");
  return engine;
}
