import type { Position } from "@mantel/contract/progress";
import { atom } from "jotai";
import type { Store } from "../storage";
import { isFinished } from "./completion";
import { isLargeMove, isVideo, type ProgressItem } from "./positions";

/** Seeks with shorter intervals are one run. */
const RUN_INTERVAL_MS = 20_000;

/** Consecutive seeks, of which the history keeps only the origin. */
interface JumpRun {
  origin: Position;
  lastSeekTimeMs: number;
  /** Whether the run has led far enough for `origin` to be kept. */
  isLarge: boolean;
  /** Whether one of its seeks was large by itself. */
  hasLargeSeek: boolean;
}

/** The run after a seek from `position` to `target`. It has another `origin` object if the seek began a new one. */
function extendRun(
  item: ProgressItem,
  run: JumpRun | null,
  position: Position,
  target: Position,
  timeMs: number,
): JumpRun {
  const isLargeSeek = isLargeMove(item, position, target);
  const isQuick = run !== null && Math.abs(timeMs - run.lastSeekTimeMs) < RUN_INTERVAL_MS;
  // After skipping far ahead in small steps, the user has a new position that a stray tap would lose.
  const isContinued = isQuick && !(isLargeSeek && run.isLarge && !run.hasLargeSeek);
  if (!isContinued)
    return { origin: position, lastSeekTimeMs: timeMs, isLarge: isLargeSeek, hasLargeSeek: isLargeSeek };
  return {
    origin: run.origin,
    lastSeekTimeMs: timeMs,
    isLarge: run.isLarge || isLargeSeek || isLargeMove(item, run.origin, target),
    hasLargeSeek: run.hasLargeSeek || isLargeSeek,
  };
}

/** Follows the seeks of one session. */
export class JumpTracker {
  /** Where the last jump began, while players and readers offer the way back. */
  readonly originAtom = atom<Position | null>(null);
  private run: JumpRun | null = null;

  constructor(private readonly store: Store) {}

  /** Returns the position that the history must keep, once for each run that leads far. */
  trackSeek(item: ProgressItem, position: Position, target: Position, timeMs: number): Position | null {
    const previousRun = this.run;
    const run = extendRun(item, previousRun, position, target, timeMs);
    this.run = run;
    if (!run.isLarge) return null;
    this.offerReturn(item, run.origin, target);
    return previousRun?.isLarge && previousRun.origin === run.origin ? null : run.origin;
  }

  /** A book offers the way back from any jump, and a video from one that completes it. */
  offerReturn(item: ProgressItem, origin: Position, target: Position): void {
    const isOffered =
      (target.completed || (!isVideo(item) && origin.percent > 0)) && !isFinished(item, origin);
    this.store.set(this.originAtom, isOffered ? origin : null);
  }

  dismissReturn(): void {
    this.store.set(this.originAtom, null);
  }

  /** The next seek begins a new run. */
  endRun(): void {
    this.run = null;
    this.dismissReturn();
  }
}
