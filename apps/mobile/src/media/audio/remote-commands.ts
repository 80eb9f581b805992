import type { RemoteCommand, RepeatMode } from "../../platform/audio-types";
import { SKIP_BACK_MS, SKIP_FORWARD_MS } from "./timeline";

interface CommandTarget {
  seekBy: (offsetMs: number) => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  setShuffled: (isShuffled: boolean) => void;
  setRepeatMode: (repeatMode: RepeatMode) => void;
}

/** In a book, next and previous move by seconds, so that a stray press on headphones doesn't skip a chapter. */
export function runRemoteCommand(target: CommandTarget, command: RemoteCommand, isBook: boolean): void {
  const handlers: Record<RemoteCommand, () => void> = {
    next: () => (isBook ? target.seekBy(SKIP_FORWARD_MS) : target.skipToNext()),
    previous: () => (isBook ? target.seekBy(-SKIP_BACK_MS) : target.skipToPrevious()),
    shuffleOn: () => target.setShuffled(true),
    shuffleOff: () => target.setShuffled(false),
    repeatOff: () => target.setRepeatMode("off"),
    repeatAll: () => target.setRepeatMode("all"),
    repeatOne: () => target.setRepeatMode("one"),
  };
  handlers[command]();
}
